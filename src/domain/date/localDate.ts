/** A calendar day, `YYYY-MM-DD`. String order equals chronological order. */
export type LocalDate = string;

/** 0 is Sunday and 6 is Saturday. */
export type Weekday = 0 | 1 | 2 | 3 | 4 | 5 | 6;

/** Both ends are included. */
export interface DateRange {
  startDate: LocalDate;
  endDate: LocalDate;
}

export const DAYS_PER_WEEK = 7;
export const MILLISECONDS_PER_DAY = 86_400_000;

const LOCAL_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;
const EPOCH_WEEKDAY = 4;

/** Returns the number of days since 1970-01-01. */
export function toEpochDay(date: LocalDate): number {
  return Date.parse(date) / MILLISECONDS_PER_DAY;
}

export function fromEpochDay(epochDay: number): LocalDate {
  return new Date(epochDay * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}

/** Rejects other formats and days that do not exist, such as 2027-02-29. */
export function isLocalDate(text: string): boolean {
  if (!LOCAL_DATE_PATTERN.test(text)) {
    return false;
  }
  const epochDay = toEpochDay(text);
  return !Number.isNaN(epochDay) && fromEpochDay(epochDay) === text;
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return fromEpochDay(toEpochDay(date) + dayCount);
}

/** Returns `laterDate` minus `earlierDate`, in days. */
export function getDaysBetween(
  earlierDate: LocalDate,
  laterDate: LocalDate,
): number {
  return toEpochDay(laterDate) - toEpochDay(earlierDate);
}

export function getEarlierDate(first: LocalDate, second: LocalDate): LocalDate {
  return first < second ? first : second;
}

export function getLaterDate(first: LocalDate, second: LocalDate): LocalDate {
  return first > second ? first : second;
}

export function countDays({ startDate, endDate }: DateRange): number {
  return getDaysBetween(startDate, endDate) + 1;
}

export function listDates(range: DateRange): LocalDate[] {
  const firstDay = toEpochDay(range.startDate);
  return Array.from({ length: countDays(range) }, (_, index) =>
    fromEpochDay(firstDay + index),
  );
}

export function getDayOfMonth(date: LocalDate): number {
  return Number(date.slice(8));
}

export function getWeekday(date: LocalDate): Weekday {
  const remainder = (toEpochDay(date) + EPOCH_WEEKDAY) % DAYS_PER_WEEK;
  return ((remainder + DAYS_PER_WEEK) % DAYS_PER_WEEK) as Weekday;
}

export function getWeekStart(
  date: LocalDate,
  firstWeekday: Weekday,
): LocalDate {
  const offset =
    (getWeekday(date) - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return addDays(date, -offset);
}

export function getMonthStart(date: LocalDate): LocalDate {
  return `${date.slice(0, 8)}01`;
}

function getShiftedMonthEnd(date: LocalDate, monthCount: number): LocalDate {
  const year = Number(date.slice(0, 4));
  const month = Number(date.slice(5, 7));
  // Date.UTC counts months from 0, and day 0 is the last day of the month before.
  return fromEpochDay(
    Date.UTC(year, month + monthCount, 0) / MILLISECONDS_PER_DAY,
  );
}

export function getMonthRange(date: LocalDate): DateRange {
  return {
    startDate: getMonthStart(date),
    endDate: getShiftedMonthEnd(date, 0),
  };
}

/** Clamps to the end of the target month: 31 March minus one month is 28 February. */
export function addMonths(date: LocalDate, monthCount: number): LocalDate {
  const monthEnd = getShiftedMonthEnd(date, monthCount);
  return getEarlierDate(monthEnd.slice(0, 8) + date.slice(8), monthEnd);
}

export function toDayRange(date: LocalDate): DateRange {
  return { startDate: date, endDate: date };
}
