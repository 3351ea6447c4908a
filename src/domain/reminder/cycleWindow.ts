import { addDays, type DateRange, type LocalDate } from '../date';
import type { CycleWindow } from '../model';

export const DEFAULT_CYCLE_WINDOW: CycleWindow = {
  daysBeforePeriod: 7,
  durationDays: 7,
};

/** The range can extend past `predictedStart`, so that it continues while the period is late. */
export function getCycleWindowRange(
  { daysBeforePeriod, durationDays }: CycleWindow,
  predictedStart: LocalDate,
): DateRange {
  const startDate = addDays(predictedStart, -daysBeforePeriod);
  return { startDate, endDate: addDays(startDate, durationDays - 1) };
}
