import { getMean } from '../mean';
import { sortPeriods, type CyclePeriod } from './periodSearch';
import { listRecentPeriodLengths } from './recentLengths';

export const DEFAULT_PERIOD_LENGTH = 5;
export const REQUIRED_PERIOD_COUNT = 3;

/** Returns null for fewer than 2 `cycleLengths`. */
export function averageCycleLengths(
  cycleLengths: readonly number[],
): number | null {
  return cycleLengths.length < REQUIRED_PERIOD_COUNT - 1
    ? null
    : Math.round(getMean(cycleLengths));
}

export function averagePeriodLengths(periodLengths: readonly number[]): number {
  return periodLengths.length === 0
    ? DEFAULT_PERIOD_LENGTH
    : Math.round(getMean(periodLengths));
}

/** The rounded mean of the last 6 closed periods, or 5 with none. */
export function getAveragePeriodLength(
  periods: readonly CyclePeriod[],
): number {
  return averagePeriodLengths(
    listRecentPeriodLengths(sortPeriods(periods), periods.length - 1),
  );
}
