import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { Stepper } from '../../components/Stepper';
import { MAX_PMS_WINDOW_DAYS, MIN_PMS_WINDOW_DAYS } from '../../domain/model';
import { useAppStore } from '../../hooks/useAppStore';
import { useAttemptWrite } from '../../hooks/useAttemptWrite';
import { useLocalization } from '../../hooks/useLocalization';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';

function PmsWindowCard() {
  const { t } = useLocalization();
  const dayCount = useAppStore(state => state.settings.pmsWindowDays);
  const updateSettings = useUpdateSettings();
  return (
    <Card title={t('periods.settings.pmsWindow')}>
      <AppText color="textMuted">{t('periods.settings.pmsWindowHint')}</AppText>
      <Stepper
        label={t('periods.settings.pmsWindow')}
        value={dayCount}
        minValue={MIN_PMS_WINDOW_DAYS}
        maxValue={MAX_PMS_WINDOW_DAYS}
        formatValue={count => t('common.dayCount', { count })}
        onChange={pmsWindowDays => updateSettings({ pmsWindowDays })}
      />
    </Card>
  );
}

function PauseCard() {
  const { t, formatDate } = useLocalization();
  const openPause = useAppStore(state =>
    state.trackingPauses.find(pause => pause.endDate === null),
  );
  const toggleTracking = useAppStore(state =>
    openPause ? state.resumeTracking : state.pauseTracking,
  );
  const attemptWrite = useAttemptWrite();
  const title = openPause
    ? t('periods.settings.pausedSince', {
        date: formatDate(openPause.startDate, 'longDate'),
      })
    : t('periods.settings.pauseTitle');
  return (
    <Card title={title}>
      <AppText color="textMuted">{t('periods.settings.pauseHint')}</AppText>
      <Button
        variant={openPause ? 'primary' : 'secondary'}
        icon={openPause ? Play : Pause}
        label={
          openPause ? t('periods.actions.resume') : t('periods.settings.pause')
        }
        onPress={() => attemptWrite(toggleTracking)}
      />
    </Card>
  );
}

export function CycleSettingsScreen() {
  const { t } = useLocalization();
  return (
    <Screen title={t('periods.settings.title')}>
      <PmsWindowCard />
      <PauseCard />
    </Screen>
  );
}
