import type { LocalDate } from '../date';
import type { CycleReview, PeriodDates } from '../model';

/** The fields of a period record that cycle calculations read. */
export interface CyclePeriod extends PeriodDates {
  cycleReview?: CycleReview | null;
}

/** Returns `periods` by ascending start. Sorted input, which the store holds, is not copied. */
export function sortPeriods<Period extends PeriodDates>(
  periods: readonly Period[],
): readonly Period[] {
  const isSorted = periods.every(
    (period, index) =>
      index === 0 || periods[index - 1]!.startDate <= period.startDate,
  );
  return isSorted
    ? periods
    : [...periods].sort((first, second) =>
        first.startDate < second.startDate ? -1 : 1,
      );
}

/** Binary search for the last period that starts on or before `date`. Returns -1 if there is none. */
export function findPeriodIndex(
  sortedPeriods: readonly PeriodDates[],
  date: LocalDate,
): number {
  let low = 0;
  let high = sortedPeriods.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (sortedPeriods[middle]!.startDate <= date) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low - 1;
}
