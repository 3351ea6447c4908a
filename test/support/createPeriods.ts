import { addDays, type LocalDate } from '../../src/domain/date';
import type { PeriodRecord } from '../../src/domain/model';

export function createPeriod(
  startDate: LocalDate,
  endDate: LocalDate | null = addDays(startDate, 4),
): PeriodRecord {
  return {
    id: `period-${startDate}`,
    startDate,
    endDate,
    createdAt: 0,
    cycleReview: null,
  };
}

/** Returns closed five-day periods whose last start is `lastStartDate`, with `cycleLengths` between the starts, oldest first. */
export function createPeriods(
  cycleLengths: readonly number[],
  lastStartDate: LocalDate = '2027-02-26',
): PeriodRecord[] {
  return cycleLengths
    .reduceRight(
      (startDates, length) => [addDays(startDates[0]!, -length), ...startDates],
      [lastStartDate],
    )
    .map(startDate => createPeriod(startDate));
}
