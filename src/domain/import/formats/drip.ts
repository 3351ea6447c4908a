import type { CsvRow } from '../csvRows';
import { detectDateOrder, parseDateCell } from '../dateCell';
import type { ImportOptions, Meaning, ParsedRecords } from '../types';
import { createVocabulary, normalizeTerm } from '../vocabulary';

const DATE_COLUMN = normalizeTerm('date');
const BLEEDING_COLUMN = normalizeTerm('bleeding.value');
const EXCLUDE_COLUMN = normalizeTerm('bleeding.exclude');
const NOTE_COLUMNS = ['note.value', 'pain.note', 'mood.note'].map(
  normalizeTerm,
);
const NON_FLAG_COLUMNS = [
  DATE_COLUMN,
  BLEEDING_COLUMN,
  EXCLUDE_COLUMN,
  ...NOTE_COLUMNS,
];

// A spreadsheet saves booleans in its own language.
const TRUE_PATTERN =
  /^(true|1|yes|y|x|wahr|vrai|verdadero|verdadeiro|vero|waar)$/i;
const FALSE_PATTERN = /^(|false|no|n|falsch|faux|falso|onwaar)$/i;

const getFlagMeaning = createVocabulary({
  'pain.cramps': 'cramps',
  'pain.headache': 'headache',
  'pain.migraine': 'headache',
  'pain.backache': 'lowerBackPain',
  'pain.nausea': 'nausea',
  'pain.tenderBreasts': 'breastTenderness',
  'mood.anxious': 'anxiety',
  'mood.fatigue': 'fatigue',
  'mood.angry': 'anger',
  'mood.happy': 'happiness',
});

type DripDay = Map<string, string>;

function isHeader(row: CsvRow): boolean {
  const columnNames = row.cells.map(normalizeTerm);
  return (
    columnNames.includes(DATE_COLUMN) && columnNames.includes(BLEEDING_COLUMN)
  );
}

function readBleeding(day: DripDay): Meaning[] {
  const value = day.get(BLEEDING_COLUMN);
  if (!value) {
    return [];
  }
  if (TRUE_PATTERN.test(day.get(EXCLUDE_COLUMN) ?? '')) {
    return ['excludedInSource'];
  }
  const intensity = parseFloat(value);
  if (intensity === 0) {
    return ['spotting'];
  }
  return [intensity >= 1 && intensity <= 3 ? 'bleeding' : 'noEquivalent'];
}

function readFlags(day: DripDay): Meaning[] {
  return [...day]
    .filter(
      ([column, value]) =>
        !NON_FLAG_COLUMNS.includes(column) && !FALSE_PATTERN.test(value),
    )
    .map(([column, value]) =>
      TRUE_PATTERN.test(value) ? getFlagMeaning(column) : 'noEquivalent',
    );
}

/** Returns null if `rows` have no drip header. */
export function parseDrip(
  rows: readonly CsvRow[],
  options: ImportOptions,
): ParsedRecords | null {
  const header = rows.find(isHeader);
  if (!header) {
    return null;
  }
  const columnNames = header.cells.map(normalizeTerm);
  const dateIndex = columnNames.indexOf(DATE_COLUMN);
  const bodyRows = rows.filter(row => row.rowNumber > header.rowNumber);
  const datedRows = bodyRows.filter(row =>
    /\d/.test(row.cells[dateIndex] ?? ''),
  );
  const order =
    options.dateOrder ??
    detectDateOrder(datedRows.map(row => row.cells[dateIndex]!));
  const days = datedRows.map(({ cells, rowNumber }) => ({
    date: parseDateCell({ text: cells[dateIndex]!, rowNumber }, order),
    day: new Map(columnNames.map((name, index) => [name, cells[index] ?? ''])),
  }));
  return {
    source: 'drip',
    observations: days.flatMap(({ date, day }) =>
      [...readBleeding(day), ...readFlags(day)].map(meaning => ({
        date,
        meaning,
      })),
    ),
    notes: days.flatMap(({ date, day }) =>
      NOTE_COLUMNS.map(column => ({
        date,
        text: (day.get(column) ?? '').replaceAll('""', '"'),
      })),
    ),
    unreadableCount: bodyRows.length - datedRows.length,
  };
}
