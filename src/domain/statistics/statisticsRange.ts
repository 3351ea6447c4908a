import { addDays, addMonths, type DateRange, type LocalDate } from '../date';

export const RANGE_MONTH_COUNTS = [1, 3, 6] as const;
export type RangeMonthCount = (typeof RANGE_MONTH_COUNTS)[number];

/** Ends on `currentDate` and starts the day after the same date `monthCount` months earlier. */
export function getStatisticsRange(
  currentDate: LocalDate,
  monthCount: RangeMonthCount,
): DateRange {
  return {
    startDate: addDays(addMonths(currentDate, -monthCount), 1),
    endDate: currentDate,
  };
}
