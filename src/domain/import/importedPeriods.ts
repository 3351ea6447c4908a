import { MAX_BLEEDING_GAP_DAYS, sortPeriods } from '../cycle';
import {
  countDays,
  getDaysBetween,
  type DateRange,
  type LocalDate,
} from '../date';
import { MAX_PERIOD_LENGTH } from '../model';
import type { ImportedPeriod, SkippedItem, SkipReason } from './types';

export function groupBleedingDays(dates: readonly LocalDate[]): DateRange[] {
  const periods: DateRange[] = [];
  for (const date of [...dates].sort()) {
    const latestPeriod = periods[periods.length - 1];
    if (
      latestPeriod &&
      getDaysBetween(latestPeriod.endDate, date) <= MAX_BLEEDING_GAP_DAYS + 1
    ) {
      latestPeriod.endDate = date;
    } else {
      periods.push({ startDate: date, endDate: date });
    }
  }
  return periods;
}

function findOwnProblem(
  { startDate, endDate }: ImportedPeriod,
  currentDate: LocalDate,
): SkipReason | null {
  if (startDate > currentDate) {
    return 'future';
  }
  if (endDate === null) {
    return null;
  }
  if (endDate < startDate) {
    return 'periodReversed';
  }
  return countDays({ startDate, endDate }) > MAX_PERIOD_LENGTH
    ? 'periodTooLong'
    : null;
}

function openIfOngoing(
  period: ImportedPeriod,
  currentDate: LocalDate,
): ImportedPeriod {
  const hasEnded = period.endDate !== null && period.endDate < currentDate;
  return hasEnded ? period : { startDate: period.startDate, endDate: null };
}

/** Returns the periods that are valid as a list. Of two that overlap, the earlier one stays. */
export function selectValidPeriods(
  candidates: readonly ImportedPeriod[],
  currentDate: LocalDate,
): { periods: ImportedPeriod[]; skippedItems: SkippedItem[] } {
  const skippedItems: SkippedItem[] = [];
  const distinctPeriods = new Map(
    candidates.map(period => [`${period.startDate}/${period.endDate}`, period]),
  );
  const plausiblePeriods = sortPeriods([...distinctPeriods.values()]).filter(
    period => {
      const reason = findOwnProblem(period, currentDate);
      if (reason) {
        skippedItems.push({ reason, period });
      }
      return !reason;
    },
  );

  const acceptedPeriods: ImportedPeriod[] = [];
  plausiblePeriods.forEach((candidate, index) => {
    const period = openIfOngoing(candidate, currentDate);
    const previousEndDate =
      acceptedPeriods[acceptedPeriods.length - 1]?.endDate ?? '';
    if (period.startDate <= previousEndDate) {
      skippedItems.push({ reason: 'periodOverlap', period: candidate });
    } else if (period.endDate === null && index < plausiblePeriods.length - 1) {
      skippedItems.push({ reason: 'periodWithoutEnd', period: candidate });
    } else {
      acceptedPeriods.push(period);
    }
  });
  return { periods: acceptedPeriods, skippedItems };
}
