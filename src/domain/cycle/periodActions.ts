import { countDays, getDaysBetween, type LocalDate } from '../date';
import { MAX_PERIOD_LENGTH, type PeriodDates } from '../model';
import { getAveragePeriodLength } from './averages';
import type { CycleStatus } from './cycleStatus';
import { findPeriodIndex, sortPeriods } from './periodSearch';

/** A day at most this far before a logged start may be that period's real start. */
const MAX_START_MOVE_DAYS = 7;
const PERIOD_DUE_DAYS = 7;
/** Bleeding that resumes after at most this many days probably belongs to the same period. */
export const MAX_BLEEDING_GAP_DAYS = 2;

export type CurrentPeriodAction<Period> =
  | { type: 'start' }
  | {
      /**
       * `askEnd`: open past the average length. `confirmEnd`: open past 15 days.
       * `askReopen`: ended a few days ago. `edit`: starts after the current date.
       */
      type: 'end' | 'askEnd' | 'confirmEnd' | 'reopen' | 'askReopen' | 'edit';
      period: Period;
    };

/** Returns what the period button does on `currentDate`. */
export function getCurrentPeriodAction<Period extends PeriodDates>(
  periods: readonly Period[],
  currentDate: LocalDate,
): CurrentPeriodAction<Period> {
  const period = sortPeriods(periods)[periods.length - 1];
  if (!period) {
    return { type: 'start' };
  }
  // After westward travel, the start and the end can be later than `currentDate`.
  if (period.startDate > currentDate) {
    return { type: 'edit', period };
  }
  const dayCount = countDays({ ...period, endDate: currentDate });
  if (period.endDate !== null) {
    if (period.endDate >= currentDate) {
      return { type: 'reopen', period };
    }
    const gapDays = getDaysBetween(period.endDate, currentDate) - 1;
    return gapDays <= MAX_BLEEDING_GAP_DAYS && dayCount <= MAX_PERIOD_LENGTH
      ? { type: 'askReopen', period }
      : { type: 'start' };
  }
  if (dayCount > MAX_PERIOD_LENGTH) {
    return { type: 'confirmEnd', period };
  }
  return {
    type: dayCount > getAveragePeriodLength(periods) ? 'askEnd' : 'end',
    period,
  };
}

/** True from 7 days before the predicted start, within its likely range, and whenever there is no prediction. */
export function isPeriodDue(
  { daysUntilPeriod, predictionRange }: CycleStatus,
  currentDate: LocalDate,
): boolean {
  return (
    daysUntilPeriod === null ||
    daysUntilPeriod <= PERIOD_DUE_DAYS ||
    (predictionRange !== null && currentDate >= predictionRange.earliestDate)
  );
}

export interface DayPeriods<Period> {
  /** The period that includes the date. An open one lasts for the average length. */
  containingPeriod: Period | null;
  /** The period whose end can be set to the date. */
  endablePeriod: Period | null;
  /** The period whose start can be moved back to the date. */
  movablePeriod: Period | null;
}

/** Returns the records that marking `date` as a start or an end would change. */
export function getDayPeriods<Period extends PeriodDates>(
  periods: readonly Period[],
  date: LocalDate,
): DayPeriods<Period> {
  const sortedPeriods = sortPeriods(periods);
  const index = findPeriodIndex(sortedPeriods, date);
  const period = sortedPeriods[index];
  const nextPeriod = sortedPeriods[index + 1];

  const periodDay = period ? countDays({ ...period, endDate: date }) : Infinity;
  const isContained = period?.endDate
    ? date <= period.endDate
    : periodDay <= getAveragePeriodLength(periods);
  const isEndable = periodDay <= MAX_PERIOD_LENGTH && period?.endDate !== date;
  const isMovable =
    !isContained &&
    nextPeriod !== undefined &&
    getDaysBetween(date, nextPeriod.startDate) <= MAX_START_MOVE_DAYS &&
    getDaysBetween(date, nextPeriod.endDate ?? date) < MAX_PERIOD_LENGTH;

  return {
    containingPeriod: period && isContained ? period : null,
    endablePeriod: period && isEndable ? period : null,
    movablePeriod: isMovable ? nextPeriod : null,
  };
}
