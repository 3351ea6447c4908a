import { addDays, type LocalDate } from '../date';
import { createCycleInterval, type CycleInterval } from './cycleIntervals';
import { DEFAULT_CYCLE_OPTIONS, type CycleOptions } from './cycleOptions';
import { sortPeriods, type CyclePeriod } from './periodSearch';
import { AVERAGE_SAMPLE_SIZE, listRecentCycleLengths } from './recentLengths';

const MIN_BASELINE_INTERVAL_COUNT = 3;
/** A percentage keeps the comparison exact: 1.6 has no exact binary representation. */
const LONG_INTERVAL_PERCENT = 160;

export interface LongInterval<
  Period extends CyclePeriod = CyclePeriod,
> extends CycleInterval<Period> {
  /** Where an unlogged period would have started: one median length into the interval. */
  suggestedStartDate: LocalDate;
}

function getMedian(values: readonly number[]): number {
  const sortedValues = [...values].sort((first, second) => first - second);
  const middle = (sortedValues.length - 1) / 2;
  return (
    (sortedValues[Math.floor(middle)]! + sortedValues[Math.ceil(middle)]!) / 2
  );
}

/**
 * Returns the latest unreviewed interval that is at least 1.6 times the median of the previous
 * 3 to 6 valid ones. Only the last 6 intervals are examined, so an import raises no old questions.
 */
export function findLongInterval<Period extends CyclePeriod>(
  periods: readonly Period[],
  options: CycleOptions = DEFAULT_CYCLE_OPTIONS,
): LongInterval<Period> | null {
  const sortedPeriods = sortPeriods(periods);
  const lastIndex = sortedPeriods.length - 2;
  const firstIndex = Math.max(lastIndex - AVERAGE_SAMPLE_SIZE + 1, 0);
  for (let index = lastIndex; index >= firstIndex; index--) {
    const period = sortedPeriods[index]!;
    const nextStartDate = sortedPeriods[index + 1]!.startDate;
    const interval = createCycleInterval(period, nextStartDate, options);
    const baseline = listRecentCycleLengths(sortedPeriods, index, options);
    if (
      period.cycleReview ||
      interval.status === 'paused' ||
      baseline.length < MIN_BASELINE_INTERVAL_COUNT
    ) {
      continue;
    }
    const median = getMedian(baseline);
    if (interval.length * 100 >= median * LONG_INTERVAL_PERCENT) {
      const suggestedStartDate = addDays(period.startDate, Math.round(median));
      return { ...interval, suggestedStartDate };
    }
  }
  return null;
}
