import type { CycleStatus, PredictionRange } from '../domain/cycle';
import type { LocalDate } from '../domain/date';
import type { Localization } from './localization';

export interface CountdownText {
  /** "5 days", or the reason when there is no prediction. */
  headline: string;
  /** "until period". Null when there is no prediction. */
  caption: string | null;
  /** "5 days until period" */
  sentence: string;
}

export function getCountdownText(
  {
    daysUntilPeriod,
    noPredictionReason,
  }: Pick<CycleStatus, 'daysUntilPeriod' | 'noPredictionReason'>,
  { t }: Localization,
): CountdownText {
  if (daysUntilPeriod === null) {
    const reason = t(
      `cycle.noPrediction.${noPredictionReason ?? 'tooFewPeriods'}`,
    );
    return { headline: reason, caption: null, sentence: reason };
  }
  if (daysUntilPeriod === 0) {
    return {
      headline: t('cycle.countdown.todayHeadline'),
      caption: t('cycle.countdown.todayCaption'),
      sentence: t('cycle.countdown.today'),
    };
  }
  const count = Math.abs(daysUntilPeriod);
  const direction = daysUntilPeriod > 0 ? 'until' : 'late';
  return {
    headline: t('common.dayCount', { count }),
    caption: t(`cycle.countdown.${direction}Caption`),
    sentence: t(`cycle.countdown.${direction}`, { count }),
  };
}

export function getPhaseText(
  { phase }: Pick<CycleStatus, 'phase'>,
  { t }: Localization,
): string {
  return t(`common.phases.${phase}`);
}

/** "Day 24 of cycle" */
export function getCycleDayText(
  { cycleDay }: Pick<CycleStatus, 'cycleDay'>,
  { t }: Localization,
): string | null {
  return cycleDay === null ? null : t('cycle.cycleDay', { day: cycleDay });
}

/** "Likely between 24 March and 28 March" */
function getLikelyRangeText(
  { earliestDate, latestDate }: PredictionRange,
  { t, formatDate }: Localization,
): string {
  return t('cycle.likelyRange', {
    start: formatDate(earliestDate, 'dayMonth'),
    end: formatDate(latestDate, 'dayMonth'),
  });
}

/** The likely range, or a calm line once the period is late. Null without a prediction. */
export function getPredictionNoteText(
  { predictionRange, predictedStarts: [predictedStart] }: CycleStatus,
  currentDate: LocalDate,
  localization: Localization,
): string | null {
  const { t, formatDate } = localization;
  if (!predictionRange || !predictedStart) {
    return null;
  }
  if (currentDate <= predictedStart) {
    return getLikelyRangeText(predictionRange, localization);
  }
  const { latestDate } = predictionRange;
  return currentDate <= latestDate
    ? t('cycle.lateInRange', { date: formatDate(latestDate, 'dayMonth') })
    : t('cycle.lateAfterRange', {
        date: formatDate(predictedStart, 'dayMonth'),
      });
}

/** "PMS, 5 days until period, Day 24 of cycle", for screen readers. */
export function getCycleSummaryText(
  status: CycleStatus,
  localization: Localization,
): string {
  return [
    getPhaseText(status, localization),
    getCountdownText(status, localization).sentence,
    getCycleDayText(status, localization),
  ]
    .filter(text => text !== null)
    .join(localization.t('common.listSeparator'));
}
