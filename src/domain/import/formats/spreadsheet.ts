import { sortPeriods } from '../../cycle';
import { addDays } from '../../date';
import type { CsvRow } from '../csvRows';
import { detectDateOrder, hasDateShape, parseDateCell } from '../dateCell';
import type {
  DateOrder,
  ImportedPeriod,
  ImportOptions,
  ParsedRecords,
} from '../types';

export const ESTIMATED_PERIOD_LENGTH = 5;

/** Such as "2027-01" or "29.1.": meant as a date, unlike a title that holds a year. */
const INCOMPLETE_DATE = /^\d+[-/.]\d[\d\s/.-]*$/;

interface PeriodRow {
  rowNumber: number;
  startText: string;
  endText: string;
}

/** Returns the indexes of the columns in which most values of the dated rows are dates. */
function findDateColumns(rows: readonly CsvRow[]): number[] {
  const datedRows = rows.filter(row => row.cells.some(hasDateShape));
  const columnCount = datedRows.reduce(
    (count, row) => Math.max(count, row.cells.length),
    0,
  );
  return Array.from({ length: columnCount }, (_, index) => index).filter(
    index => {
      const values = datedRows
        .map(row => row.cells[index] ?? '')
        .filter(hasDigit);
      return (
        values.length > 0 &&
        values.filter(isMeantAsDate).length * 2 >= values.length &&
        values.some(hasDateShape)
      );
    },
  );
}

function hasDigit(text: string): boolean {
  return /[\d０-９๐-๙]/.test(text);
}

function isMeantAsDate(text: string): boolean {
  return hasDateShape(text) || INCOMPLETE_DATE.test(text);
}

function parsePeriodRow(
  { rowNumber, startText, endText }: PeriodRow,
  order: DateOrder,
): ImportedPeriod {
  const startDate = parseDateCell({ text: startText, rowNumber }, order);
  return hasDigit(endText)
    ? { startDate, endDate: parseDateCell({ text: endText, rowNumber }, order) }
    : {
        startDate,
        endDate: addDays(startDate, ESTIMATED_PERIOD_LENGTH - 1),
        isEndEstimated: true,
      };
}

function isMostlyOverlapping(periods: readonly ImportedPeriod[]): boolean {
  const distinctPeriods = sortPeriods([
    ...new Map(periods.map(period => [period.startDate, period])).values(),
  ]);
  const overlapCount = distinctPeriods.filter(
    (period, index) =>
      period.startDate <= (distinctPeriods[index - 1]?.endDate ?? ''),
  ).length;
  return overlapCount * 2 > distinctPeriods.length;
}

/** One reversed row is a typing error. Several, and most of them, mean that the end column comes first. */
function isMostlyReversed(periods: readonly ImportedPeriod[]): boolean {
  const reversedCount = periods.filter(
    ({ startDate, endDate }) => endDate !== null && endDate < startDate,
  ).length;
  return reversedCount > 1 && reversedCount * 2 > periods.length;
}

function parseColumns(
  rows: readonly CsvRow[],
  startIndex: number,
  endIndex: number,
  options: ImportOptions,
) {
  const allRows = rows.map(({ rowNumber, cells }) => ({
    rowNumber,
    startText: cells[startIndex] ?? '',
    endText: cells[endIndex] ?? '',
  }));
  // The rows above the first date are the title and the header.
  const bodyRows = allRows.slice(
    allRows.findIndex(row => isMeantAsDate(row.startText)),
  );
  const periodRows = bodyRows.filter(row => hasDigit(row.startText));
  const order =
    options.dateOrder ??
    detectDateOrder(periodRows.flatMap(row => [row.startText, row.endText]));
  return {
    periods: periodRows.map(row => parsePeriodRow(row, order)),
    unreadableCount: bodyRows.length - periodRows.length,
  };
}

/** Returns null unless `rows` list one period each. */
export function parseSpreadsheet(
  rows: readonly CsvRow[],
  options: ImportOptions,
): ParsedRecords | null {
  const [firstIndex, secondIndex = -1] = findDateColumns(rows);
  if (firstIndex === undefined) {
    return null;
  }
  const startFirst = parseColumns(rows, firstIndex, secondIndex, options);
  const records = isMostlyReversed(startFirst.periods)
    ? parseColumns(rows, secondIndex, firstIndex, options)
    : startFirst;
  return isMostlyOverlapping(records.periods)
    ? null
    : { source: 'spreadsheet', ...records };
}
