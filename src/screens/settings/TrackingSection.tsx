import { useNavigation } from '@react-navigation/native';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import FileText from 'lucide-react-native/icons/file-text';
import Pill from 'lucide-react-native/icons/pill';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { LinkRow, SwitchRow } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { useAppStore } from '../../hooks/useAppStore';
import { useCheckInSetting } from '../../hooks/useCheckInSetting';
import { useCycleStatus } from '../../hooks/useCycleStatus';
import { useTreatments } from '../../hooks/useTreatments';

export function TrackingSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const settings = useAppStore(state => state.settings);
  const isPaused = useCycleStatus().noPredictionReason === 'paused';
  const ongoingCount = useTreatments().filter(
    ({ endDate }) => endDate === null,
  ).length;
  const { changeCheckInEnabled } = useCheckInSetting();
  return (
    <RowGroup title={t('settings.sections.tracking')}>
      <LinkRow
        icon={RefreshCw}
        label={t('settings.cycle')}
        value={
          isPaused
            ? t('settings.cyclePaused')
            : t('settings.pmsWindow', { count: settings.pmsWindowDays })
        }
        onPress={() => navigation.navigate('CycleSettings')}
      />
      <SwitchRow
        icon={ClipboardCheck}
        label={t('settings.checkIn')}
        description={t('settings.checkInDescription')}
        isOn={settings.checkInEnabled}
        onChange={changeCheckInEnabled}
      />
      <LinkRow
        icon={Pill}
        label={t('settings.treatments')}
        value={
          ongoingCount > 0
            ? t('settings.ongoingTreatmentCount', { count: ongoingCount })
            : undefined
        }
        onPress={() => navigation.navigate('Treatments')}
      />
      <LinkRow
        icon={FileText}
        label={t('settings.report')}
        onPress={() => navigation.navigate('Report')}
      />
    </RowGroup>
  );
}
