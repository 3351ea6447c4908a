import { isLocalDate, type LocalDate } from '../date';
import { getWordMeaning } from './calendarNames';
import { ImportError } from './importError';
import type { DateOrder } from './types';

const MAX_CELL_LENGTH = 64;
const MONTHS_PER_YEAR = 12;
const MIN_DATE: LocalDate = '1900-01-01';
const MAX_GREGORIAN_YEAR = 2400;
const BUDDHIST_ERA_OFFSET = 543;
const THAI_ZERO = '๐'.charCodeAt(0);

const TIME_SUFFIX =
  /(T|\s)\d{1,2}:\d{2}[\d:.\s]*([AP]\.?M\.?|Z|UTC|GMT)?\s?([+-][\d:]+)?$/i;
const COMPACT_DATE = /^(\d{4})(\d{2})(\d{2})$/;
const WORD = /[^\d\s,/()'_\u2010-\u2015.-][^\d\s,/()'_\u2010-\u2015-]*/g;

interface DateFields {
  year: string;
  /** With `isOrderKnown` false, these two are in the order of the cell and can be swapped. */
  day: number;
  month: number;
  isOrderKnown: boolean;
}

export interface DateCell {
  text: string;
  rowNumber: number;
}

function normalizeCell(text: string): string {
  return text
    .replace(/[๐-๙]/g, digit => String(digit.charCodeAt(0) - THAI_ZERO))
    .normalize('NFKC')
    .trim()
    .replace(TIME_SUFFIX, '')
    .replace(COMPACT_DATE, '$1-$2-$3');
}

/** Returns null unless the whole of `cellText` has the shape of a date. The date may not exist. */
function splitDate(cellText: string): DateFields | null {
  if (cellText.length > MAX_CELL_LENGTH) {
    return null;
  }
  const text = normalizeCell(cellText);
  const [first, second, third, fourth] = text.match(/\d+/g) ?? [];
  if (!first || !second || fourth) {
    return null;
  }
  const meanings = (text.match(WORD) ?? []).map(getWordMeaning);
  if (meanings.includes(undefined)) {
    return null;
  }
  const isYearFirst = first.length > 2 || /[年년]/.test(text);
  if (third) {
    return isYearFirst
      ? {
          year: first,
          month: Number(second),
          day: Number(third),
          isOrderKnown: true,
        }
      : {
          year: third,
          day: Number(first),
          month: Number(second),
          isOrderKnown: false,
        };
  }
  // The last name wins, because a leading weekday can spell a month: "mar 5 ene 2027".
  const month = meanings.filter(Boolean).pop();
  const [year, day] = isYearFirst ? [first, second] : [second, first];
  return month ? { year, month, day: Number(day), isOrderKnown: true } : null;
}

export function hasDateShape(text: string): boolean {
  return splitDate(text) !== null;
}

function isPlausibleDate(date: string): boolean {
  return isLocalDate(date) && date >= MIN_DATE;
}

function toGregorianYear(yearText: string): number {
  const year = Number(yearText);
  if (yearText.length === 2) {
    return 2000 + year;
  }
  return year > MAX_GREGORIAN_YEAR ? year - BUDDHIST_ERA_OFFSET : year;
}

function toLocalDate(fields: DateFields, order: DateOrder): LocalDate | null {
  const year = toGregorianYear(fields.year);
  const isSwapped = !fields.isOrderKnown && order === 'monthFirst';
  const monthAndDay = isSwapped
    ? [fields.day, fields.month]
    : [fields.month, fields.day];
  const date = [
    year,
    ...monthAndDay.map(value => String(value).padStart(2, '0')),
  ].join('-');
  return isPlausibleDate(date) ? date : null;
}

function createInvalidDateError({ text, rowNumber }: DateCell): ImportError {
  return new ImportError({
    code: 'invalidDate',
    rowNumber,
    value: text.slice(0, MAX_CELL_LENGTH),
  });
}

/** Settles the order from a field over 12. Throws if none does and the order changes a date. */
export function detectDateOrder(cellTexts: readonly string[]): DateOrder {
  let ambiguityError: ImportError | undefined;
  for (const value of cellTexts) {
    const fields = splitDate(value);
    if (!fields || fields.isOrderKnown) {
      continue;
    }
    if (Math.max(fields.day, fields.month) > MONTHS_PER_YEAR) {
      return fields.day > MONTHS_PER_YEAR ? 'dayFirst' : 'monthFirst';
    }
    const dayFirstDate = toLocalDate(fields, 'dayFirst');
    const monthFirstDate = toLocalDate(fields, 'monthFirst');
    if (dayFirstDate && monthFirstDate && dayFirstDate !== monthFirstDate) {
      ambiguityError ??= new ImportError({
        code: 'ambiguousDateOrder',
        value,
        dayFirstDate,
        monthFirstDate,
      });
    }
  }
  if (ambiguityError) {
    throw ambiguityError;
  }
  return 'dayFirst';
}

/** Reads a date as a person or a spreadsheet writes it. */
export function parseDateCell(cell: DateCell, order: DateOrder): LocalDate {
  const fields = splitDate(cell.text);
  const date = fields && toLocalDate(fields, order);
  if (!date) {
    throw createInvalidDateError(cell);
  }
  return date;
}

/** Takes the day of an ISO date or date-time as written, with no time zone conversion. */
export function parseIsoDate(text: string, rowNumber: number): LocalDate {
  const date = text.slice(0, 10);
  if (!isPlausibleDate(date)) {
    throw createInvalidDateError({ text, rowNumber });
  }
  return date;
}
