import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Vibrate from 'lucide-react-native/icons/vibrate';
import { useTranslation } from 'react-i18next';
import { LinkRow, SwitchRow } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { useAppStore } from '../../hooks/useAppStore';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';
import { FirstWeekdayRow } from './FirstWeekdayRow';

export function GeneralSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasHaptics = useAppStore(state => state.settings.hapticsEnabled);
  const updateSettings = useUpdateSettings();
  return (
    <RowGroup title={t('settings.sections.general')}>
      <FirstWeekdayRow />
      <SwitchRow
        icon={Vibrate}
        label={t('settings.haptics')}
        isOn={hasHaptics}
        onChange={hapticsEnabled => updateSettings({ hapticsEnabled })}
      />
      <LinkRow
        icon={LifeBuoy}
        label={t('settings.help')}
        onPress={() => navigation.navigate('Help')}
      />
      <LinkRow
        icon={Info}
        label={t('settings.about.title')}
        onPress={() => navigation.navigate('About')}
      />
    </RowGroup>
  );
}
