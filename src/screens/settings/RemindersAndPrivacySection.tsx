import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useTranslation } from 'react-i18next';
import { LinkRow } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { useAppStore } from '../../hooks/useAppStore';
import { AppLockRow } from './AppLockRow';

export function RemindersAndPrivacySection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const enabledCount = useAppStore(
    state => state.reminders.filter(reminder => reminder.enabled).length,
  );
  return (
    <RowGroup title={t('settings.sections.remindersAndPrivacy')}>
      <LinkRow
        icon={Bell}
        label={t('settings.reminders')}
        value={
          enabledCount > 0
            ? t('settings.enabledReminderCount', { count: enabledCount })
            : t('settings.remindersOff')
        }
        onPress={() => navigation.navigate('Reminders')}
      />
      <AppLockRow />
      <LinkRow
        icon={LayoutGrid}
        label={t('settings.widget')}
        onPress={() => navigation.navigate('Widget')}
      />
    </RowGroup>
  );
}
