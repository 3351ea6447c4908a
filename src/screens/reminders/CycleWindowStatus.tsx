import { AppText } from '../../components/AppText';
import type { CycleWindow } from '../../domain/model';
import { getCycleWindowRange } from '../../domain/reminder';
import { useAppStore } from '../../hooks/useAppStore';
import { useCycleStatus } from '../../hooks/useCycleStatus';
import { useLocalization } from '../../hooks/useLocalization';

/** Says on which dates a cycle reminder fires, or why it is silent. */
export function CycleWindowStatus({
  cycleWindow,
}: {
  cycleWindow: CycleWindow;
}) {
  const { t, formatDate } = useLocalization();
  const currentDate = useAppStore(state => state.currentDate);
  const { predictedStarts, noPredictionReason } = useCycleStatus();

  function describeStatus(): string {
    const [predictedStart] = predictedStarts;
    if (predictedStart === undefined) {
      return noPredictionReason === 'paused'
        ? t('reminders.cycleStatus.paused')
        : t('reminders.cycleStatus.noPrediction');
    }
    const range = getCycleWindowRange(cycleWindow, predictedStart);
    if (range.endDate < currentDate) {
      return t('reminders.cycleStatus.finished');
    }
    const start = formatDate(range.startDate, 'shortDayMonth');
    const end = formatDate(range.endDate, 'shortDayMonth');
    return t('reminders.cycleStatus.dates', {
      dates: start === end ? start : t('common.dateRange', { start, end }),
    });
  }

  return (
    <AppText variant="footnote" weight="semibold" color="accentStrong">
      {describeStatus()}
    </AppText>
  );
}
