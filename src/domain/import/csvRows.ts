import Papa from 'papaparse';
import { hasDateShape } from './dateCell';
import { createUnknownFormatError } from './importError';

const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_LENGTH = 20_000;
/** Matches a quoted field, or captures an unquoted one that starts with a doubled quote. */
const FIELD_WITH_LEADING_QUOTE =
  /(^|,)(?:"[^"]*(?:""[^"]*)*"(?= *(?:,|$))|(""[^,\n]*))/gm;

export interface CsvRow {
  /** As a spreadsheet numbers it, from 1. */
  rowNumber: number;
  cells: string[];
}

/** Papa Parse guesses from field counts, which a title row or a comma in a date misleads. */
function detectDelimiter(text: string): string {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const dateCounts = DELIMITERS.map(
    delimiter =>
      Papa.parse<string[]>(sample, { delimiter })
        .data.flat()
        .filter(hasDateShape).length,
  );
  return DELIMITERS[dateCounts.indexOf(Math.max(...dateCounts))]!;
}

/** drip doubles quotes without quoting the field. At a field's start, that would swallow later rows. */
function quoteMalformedFields(text: string): string {
  return text.replace(FIELD_WITH_LEADING_QUOTE, (match, prefix, field) =>
    field ? `${prefix}"${field}"` : match,
  );
}

/** Returns the rows that are not empty, with trimmed cells. */
export function parseCsvRows(fileText: string): CsvRow[] {
  const text = fileText.replace(/\r\n?/g, '\n');
  const delimiter = detectDelimiter(text);
  const { data, errors } = Papa.parse<string[]>(
    delimiter === ',' ? quoteMalformedFields(text) : text,
    { delimiter, newline: '\n' },
  );
  if (errors.length > 0) {
    throw createUnknownFormatError('truncated');
  }
  return data
    .map((cells, index) => ({
      rowNumber: index + 1,
      cells: cells.map(cell => cell.trim()),
    }))
    .filter(row => row.cells.some(Boolean));
}
