import {
  addDays,
  addMonths,
  DAYS_PER_WEEK,
  getEarlierDate,
  getLaterDate,
  getMonthRange,
  getMonthStart,
  getWeekStart,
  listDates,
  type LocalDate,
  type Weekday,
} from '../date';

export const MAX_WEEKS_PER_MONTH = 6;

/** Leaves room to log periods from before the first record. */
const MONTHS_BEFORE_FIRST_RECORD = 24;
/** Three predicted cycles of 60 days end well within it. */
const MONTHS_AHEAD = 12;
/** Bounds the page count when an imported record has an implausible year. */
const MAX_MONTHS_BEHIND = 600;

/** Seven columns. A day of another month is null. */
export type Week = (LocalDate | null)[];

/** Consecutive columns of one week. */
export interface ColumnSpan {
  firstColumn: number;
  columnCount: number;
}

export function listWeekdays(firstWeekday: Weekday): Weekday[] {
  return Array.from(
    { length: DAYS_PER_WEEK },
    (_, column) => ((firstWeekday + column) % DAYS_PER_WEEK) as Weekday,
  );
}

export function listWeeks(month: LocalDate, firstWeekday: Weekday): Week[] {
  const { startDate, endDate } = getMonthRange(month);
  const cells = listDates({
    startDate: getWeekStart(startDate, firstWeekday),
    endDate: addDays(getWeekStart(endDate, firstWeekday), DAYS_PER_WEEK - 1),
  }).map(date => (startDate <= date && date <= endDate ? date : null));
  return Array.from({ length: cells.length / DAYS_PER_WEEK }, (_, row) =>
    cells.slice(row * DAYS_PER_WEEK, (row + 1) * DAYS_PER_WEEK),
  );
}

/** Returns the maximal spans of `week` whose dates satisfy `isIncluded`. */
export function listColumnSpans(
  week: Week,
  isIncluded: (date: LocalDate) => boolean,
): ColumnSpan[] {
  const spans: ColumnSpan[] = [];
  week.forEach((date, column) => {
    if (date === null || !isIncluded(date)) {
      return;
    }
    const lastSpan = spans[spans.length - 1];
    if (lastSpan && lastSpan.firstColumn + lastSpan.columnCount === column) {
      lastSpan.columnCount += 1;
    } else {
      spans.push({ firstColumn: column, columnCount: 1 });
    }
  });
  return spans;
}

/** Returns the first day of every month that the calendar can show, oldest first. */
export function listCalendarMonths(
  firstRecordDate: LocalDate,
  currentDate: LocalDate,
): LocalDate[] {
  const historyStart = getLaterDate(
    getEarlierDate(firstRecordDate, currentDate),
    addMonths(currentDate, -MAX_MONTHS_BEHIND),
  );
  const lastMonth = addMonths(getMonthStart(currentDate), MONTHS_AHEAD);
  const months: LocalDate[] = [];
  let month = addMonths(
    getMonthStart(historyStart),
    -MONTHS_BEFORE_FIRST_RECORD,
  );
  while (month <= lastMonth) {
    months.push(month);
    month = addMonths(month, 1);
  }
  return months;
}
