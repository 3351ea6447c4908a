import type { LocalDate } from '../date';
import { buildHistory } from './buildHistory';
import { parseCsvRows } from './csvRows';
import { parseFileContent, type FileContent } from './fileContent';
import { parseClueData } from './formats/clueData';
import { parseClueMeasurements } from './formats/clueMeasurements';
import { parseDrip } from './formats/drip';
import { parseFlo } from './formats/flo';
import { parseSpreadsheet } from './formats/spreadsheet';
import { createUnknownFormatError } from './importError';
import type { ImportedHistory, ImportOptions, ParsedRecords } from './types';

function parseRecords(
  content: FileContent,
  options: ImportOptions,
): ParsedRecords | null {
  if (content.syntax === 'json') {
    return (
      parseClueMeasurements(content.value) ??
      parseClueData(content.value) ??
      parseFlo(content.value)
    );
  }
  const rows = parseCsvRows(content.text);
  return parseDrip(rows, options) ?? parseSpreadsheet(rows, options);
}

export function parseImportContent(
  content: FileContent,
  currentDate: LocalDate,
  options: ImportOptions = {},
): ImportedHistory {
  const records = parseRecords(content, options);
  if (!records) {
    throw createUnknownFormatError('unrecognized');
  }
  return buildHistory(records, currentDate);
}

/** Recognizes another app's export by its content. Throws only `ImportError`. */
export function parseImportFile(
  text: string,
  currentDate: LocalDate,
  options?: ImportOptions,
): ImportedHistory {
  return parseImportContent(parseFileContent(text), currentDate, options);
}
