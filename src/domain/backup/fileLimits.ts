import type { LocalDate } from '../date';
import { createUnknownFormatError, ImportError } from '../import/importError';

const BYTES_PER_MEGABYTE = 1024 * 1024;
const MAX_IMPORT_MEGABYTES = 50;
/**
 * An export has no size limit, and decades of long notes exceed `MAX_IMPORT_MEGABYTES`.
 * This value stays under Hermes's longest string.
 */
const MAX_BACKUP_MEGABYTES = 250;

export const BACKUP_FILE_PREFIX = 'ebbnote-backup';
const CSV_FILE_PREFIX = 'ebbnote-diary';

export type ExportFormat = 'json' | 'csv';

export function getExportFileName(
  format: ExportFormat,
  date: LocalDate,
): string {
  return `${format === 'json' ? BACKUP_FILE_PREFIX : CSV_FILE_PREFIX}-${date}.${format}`;
}

/** Throws for what the name and size reveal before the file is read. `byteCount` is null if unknown. */
export function checkFileMetadata(
  fileName: string,
  byteCount: number | null,
): void {
  const name = fileName.toLowerCase();
  const maxMegabytes = name.includes(BACKUP_FILE_PREFIX)
    ? MAX_BACKUP_MEGABYTES
    : MAX_IMPORT_MEGABYTES;
  if (byteCount !== null && byteCount > maxMegabytes * BYTES_PER_MEGABYTE) {
    throw new ImportError({ code: 'fileTooLarge', maxMegabytes });
  }
  if (byteCount === 0) {
    throw createUnknownFormatError('empty');
  }
  // A phone cannot read these as text, so their signature is never seen.
  if (/\.(zip|xlsx|ods|numbers)$/.test(name)) {
    throw createUnknownFormatError('archive');
  }
  if (name.startsWith(CSV_FILE_PREFIX) && name.endsWith('.csv')) {
    throw createUnknownFormatError('diaryCsv');
  }
}
