import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { Stepper } from '../../components/Stepper';
import { listResumablePauses } from '../../domain/cycle';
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
  const activePause = useAppStore(state =>
    listResumablePauses(state.trackingPauses, state.currentDate).at(0),
  );
  const toggleTracking = useAppStore(state =>
    activePause ? state.resumeTracking : state.pauseTracking,
  );
  const attemptWrite = useAttemptWrite();
  const title = activePause
    ? t('periods.settings.pausedSince', {
        date: formatDate(activePause.startDate, 'longDate'),
      })
    : t('periods.settings.pauseTitle');
  return (
    <Card title={title}>
      <AppText color="textMuted">{t('periods.settings.pauseHint')}</AppText>
      <Button
        variant={activePause ? 'primary' : 'secondary'}
        icon={activePause ? Play : Pause}
        label={
          activePause
            ? t('periods.actions.resume')
            : t('periods.settings.pause')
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
