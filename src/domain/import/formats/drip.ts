import type { CsvRow } from '../csvRows';
import { detectDateOrder, parseDateCell } from '../dateCell';
import type { ImportOptions, Meaning, ParsedRecords } from '../types';
import { createVocabulary } from '../vocabulary';

const NOTE_COLUMNS = ['note.value', 'pain.note', 'mood.note'];
const NON_FLAG_COLUMNS = [
  'date',
  'bleeding.value',
  'bleeding.exclude',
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

function listColumnNames({ cells }: CsvRow): string[] {
  return cells.map(cell => cell.toLowerCase().replace(/[\s_-]/g, '.'));
}

function isHeader(row: CsvRow): boolean {
  const columnNames = listColumnNames(row);
  return columnNames.includes('date') && columnNames.includes('bleeding.value');
}

function readBleeding(day: DripDay): Meaning[] {
  const value = day.get('bleeding.value');
  if (!value) {
    return [];
  }
  if (TRUE_PATTERN.test(day.get('bleeding.exclude') ?? '')) {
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
  const columnNames = listColumnNames(header);
  const dateIndex = columnNames.indexOf('date');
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
