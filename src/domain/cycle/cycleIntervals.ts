import { getDaysBetween, type LocalDate } from '../date';
import { DEFAULT_CYCLE_OPTIONS, type CycleOptions } from './cycleOptions';
import { sortPeriods, type CyclePeriod } from './periodSearch';

const MIN_CYCLE_LENGTH = 15;
export const MAX_CYCLE_LENGTH = 60;

/** Only `valid` intervals count toward the average. `irregular` means a length outside 15 to 60 days. */
export type CycleIntervalStatus = 'valid' | 'irregular' | 'excluded' | 'paused';

/** The days from one period start up to, and not including, the next. */
export interface CycleInterval<Period extends CyclePeriod = CyclePeriod> {
  /** The record that starts the interval and stores its `cycleReview`. */
  period: Period;
  nextStartDate: LocalDate;
  length: number;
  status: CycleIntervalStatus;
}

export function createCycleInterval<Period extends CyclePeriod>(
  period: Period,
  nextStartDate: LocalDate,
  { trackingPauses }: CycleOptions,
): CycleInterval<Period> {
  const length = getDaysBetween(period.startDate, nextStartDate);
  const spansPause = trackingPauses.some(
    ({ startDate, endDate }) =>
      startDate < nextStartDate &&
      (endDate === null || endDate > period.startDate),
  );
  let status: CycleIntervalStatus = 'valid';
  if (spansPause) {
    status = 'paused';
  } else if (period.cycleReview === 'excluded') {
    status = 'excluded';
  } else if (length < MIN_CYCLE_LENGTH || length > MAX_CYCLE_LENGTH) {
    status = 'irregular';
  }
  return { period, nextStartDate, length, status };
}

/** Returns every interval between consecutive starts, oldest first. */
export function listCycleIntervals<Period extends CyclePeriod>(
  periods: readonly Period[],
  options: CycleOptions = DEFAULT_CYCLE_OPTIONS,
): CycleInterval<Period>[] {
  const sortedPeriods = sortPeriods(periods);
  return sortedPeriods
    .slice(1)
    .map((nextPeriod, index) =>
      createCycleInterval(sortedPeriods[index]!, nextPeriod.startDate, options),
    );
}
