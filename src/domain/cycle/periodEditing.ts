import {
  addDays,
  getDaysBetween,
  getEarlierDate,
  type LocalDate,
} from '../date';
import {
  MAX_PERIOD_LENGTH,
  type PeriodDates,
  type PeriodRecord,
} from '../model';
import { getAveragePeriodLength } from './averages';
import { sortPeriods } from './periodSearch';

/** Returns start + average length − 1, but never after `currentDate`, or on or after the next start. */
export function suggestEndDate(
  startDate: LocalDate,
  periods: readonly PeriodDates[],
  currentDate: LocalDate,
): LocalDate {
  const nextPeriod = sortPeriods(periods).find(
    period => period.startDate > startDate,
  );
  const latestEndDate = nextPeriod
    ? getEarlierDate(currentDate, addDays(nextPeriod.startDate, -1))
    : currentDate;
  return getEarlierDate(
    addDays(startDate, getAveragePeriodLength(periods) - 1),
    latestEndDate,
  );
}

/** True if a period from `startDate` would be the latest one and could still be going on `currentDate`. */
export function canStayOpen(
  startDate: LocalDate,
  periods: readonly PeriodDates[],
  currentDate: LocalDate,
): boolean {
  return (
    getDaysBetween(startDate, currentDate) < MAX_PERIOD_LENGTH &&
    periods.every(period => period.startDate <= startDate)
  );
}

/** Returns the end that a form prefills: null for a latest period that is probably still going. */
export function getDefaultEndDate(
  startDate: LocalDate,
  periods: readonly PeriodDates[],
  currentDate: LocalDate,
): LocalDate | null {
  const endDate = suggestEndDate(startDate, periods, currentDate);
  return endDate < currentDate ? endDate : null;
}

function getIntervalKeysById(
  periods: readonly PeriodRecord[],
): Map<string, string> {
  const sortedPeriods = sortPeriods(periods);
  return new Map(
    sortedPeriods.map(({ id, startDate }, index) => [
      id,
      `${startDate}/${sortedPeriods[index + 1]?.startDate}`,
    ]),
  );
}

/** Returns `periods` with a null `cycleReview` wherever the interval's dates differ from `previousPeriods`. */
export function clearStaleReviews(
  previousPeriods: readonly PeriodRecord[],
  periods: readonly PeriodRecord[],
): PeriodRecord[] {
  const previousKeys = getIntervalKeysById(previousPeriods);
  const keys = getIntervalKeysById(periods);
  return periods.map(period =>
    period.cycleReview === null ||
    keys.get(period.id) === previousKeys.get(period.id)
      ? period
      : { ...period, cycleReview: null },
  );
}
