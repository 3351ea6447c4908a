import { countDays, isLocalDate, type LocalDate } from '../date';
import { MAX_PERIOD_LENGTH, type PeriodDates } from '../model';
import { sortPeriods } from './periodSearch';

export type PeriodProblem =
  | {
      code:
        | 'invalidDate'
        | 'startInFuture'
        | 'endBeforeStart'
        | 'endInFuture'
        | 'tooLong';
      field: keyof PeriodDates;
    }
  | {
      /** `endRequired`: a later period exists. `earlierPeriodOpen`: an earlier one has no end. */
      code: 'overlap' | 'endRequired' | 'earlierPeriodOpen';
      field: keyof PeriodDates;
      conflictingPeriod: PeriodDates;
    };

function validateDates(
  { startDate, endDate }: PeriodDates,
  currentDate: LocalDate,
): PeriodProblem | null {
  if (!isLocalDate(startDate)) {
    return { code: 'invalidDate', field: 'startDate' };
  }
  if (startDate > currentDate) {
    return { code: 'startInFuture', field: 'startDate' };
  }
  if (endDate === null) {
    return null;
  }
  if (!isLocalDate(endDate)) {
    return { code: 'invalidDate', field: 'endDate' };
  }
  if (endDate < startDate) {
    return { code: 'endBeforeStart', field: 'endDate' };
  }
  if (endDate > currentDate) {
    return { code: 'endInFuture', field: 'endDate' };
  }
  return countDays({ startDate, endDate }) > MAX_PERIOD_LENGTH
    ? { code: 'tooLong', field: 'endDate' }
    : null;
}

function findConflict(
  period: PeriodDates,
  conflictingPeriod: PeriodDates,
): PeriodProblem | null {
  const { startDate, endDate } = conflictingPeriod;
  if (period.startDate < startDate) {
    if (period.endDate === null) {
      return { code: 'endRequired', field: 'endDate', conflictingPeriod };
    }
    return period.endDate >= startDate
      ? { code: 'overlap', field: 'endDate', conflictingPeriod }
      : null;
  }
  if (period.startDate <= (endDate ?? startDate)) {
    return { code: 'overlap', field: 'startDate', conflictingPeriod };
  }
  return endDate === null
    ? { code: 'earlierPeriodOpen', field: 'startDate', conflictingPeriod }
    : null;
}

/** Returns the first problem, or null. `otherPeriods` must not include the record that is being edited. */
export function validatePeriod(
  period: PeriodDates,
  otherPeriods: readonly PeriodDates[],
  currentDate: LocalDate,
): PeriodProblem | null {
  return sortPeriods(otherPeriods).reduce(
    (problem, otherPeriod) => problem ?? findConflict(period, otherPeriod),
    validateDates(period, currentDate),
  );
}

/** Validates a whole list in any order. Returns its earliest invalid period, or null. */
export function findInvalidPeriod<Period extends PeriodDates>(
  periods: readonly Period[],
  currentDate: LocalDate,
): { period: Period; problem: PeriodProblem } | null {
  const sortedPeriods = sortPeriods(periods);
  for (const [index, period] of sortedPeriods.entries()) {
    const nextPeriods = sortedPeriods.slice(index + 1, index + 2);
    const problem = validatePeriod(period, nextPeriods, currentDate);
    if (problem) {
      return { period, problem };
    }
  }
  return null;
}
