import { readDiary } from '../../database/diaryTables';
import { serializeBackup } from '../../domain/backup/backupFormat';
import {
  getExportFileName,
  type ExportFormat,
} from '../../domain/backup/fileLimits';
import type { LocalDate } from '../../domain/date';
import type { Localization } from '../../i18n/localization';
import { attemptCleanup } from '../attemptCleanup';
import { getShareDirectory } from '../fileSharing';
import type { ServiceContext } from '../initializeApp';
import { createDiaryCsv } from './diaryCsv';

const MIME_TYPES = { json: 'application/json', csv: 'text/csv' };

interface ExportRequest {
  format: ExportFormat;
  date: LocalDate;
  localization: Localization;
}

/** Writes the export to a temporary file, lets the user save a copy, and removes that file. */
export async function saveExport(
  { adapters: { documentPicker, fileSystem }, database }: ServiceContext,
  { format, date, localization }: ExportRequest,
): Promise<'saved' | 'cancelled'> {
  const diary = readDiary(database);
  const text =
    format === 'json'
      ? serializeBackup(diary, date)
      : createDiaryCsv(diary, localization);
  // Android can end the process while the picker is open. The next launch then removes the file.
  const directory = getShareDirectory(fileSystem);
  const path = `${directory}/${getExportFileName(format, date)}`;
  try {
    await fileSystem.createDirectory(directory);
    await fileSystem.writeTextFile(path, text);
    return await documentPicker.saveDocument(path, MIME_TYPES[format]);
  } finally {
    await attemptCleanup(fileSystem.removePath(path));
  }
}
