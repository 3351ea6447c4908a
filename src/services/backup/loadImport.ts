import type { Backup } from '../../domain/backup/backupFormat';
import {
  EMPTY_RECORDS,
  type DiaryRecords,
} from '../../domain/backup/diaryRecords';
import { checkFileMetadata } from '../../domain/backup/fileLimits';
import {
  isBackup,
  validateBackup,
  type ProgressListener,
} from '../../domain/backup/validateBackup';
import {
  parseFileContent,
  parseImportContent,
  toDiaryRecords,
  type ImportOptions,
  type ImportSource,
  type SkippedItem,
} from '../../domain/import';
import { readClock, type Clock } from '../../platform/clock';
import type { PickedDocument } from '../../platform/documentPicker';
import type { FileSystem } from '../../platform/fileSystem';
import { attemptCleanup } from '../attemptCleanup';
import { createId } from '../createId';

export interface LoadedBackup extends Backup {
  source: 'backup';
}

export interface LoadedHistory {
  source: ImportSource;
  records: DiaryRecords;
  skippedItems: SkippedItem[];
  estimatedEndCount: number;
}

export type LoadedFile = LoadedBackup | LoadedHistory;

/** Checks the size before reading, and leaves no copy of the file behind. */
export async function readPickedDocument(
  fileSystem: FileSystem,
  picked: PickedDocument,
): Promise<string> {
  try {
    checkFileMetadata(picked.name, picked.byteCount);
    const path = await picked.createLocalCopy();
    // A document provider may report no size, or a wrong one.
    checkFileMetadata(picked.name, await fileSystem.getFileSize(path));
    return await fileSystem.readTextFile(path);
  } finally {
    // iOS makes its own temporary copy as soon as a file is picked.
    await attemptCleanup(fileSystem.clearCaches());
  }
}

/** Parses and validates a backup or another app's export. It writes nothing. */
export async function loadImportText(
  text: string,
  clock: Clock,
  options: ImportOptions & { onProgress?: ProgressListener } = {},
): Promise<LoadedFile> {
  const content = parseFileContent(text);
  if (content.syntax === 'json' && isBackup(content.value)) {
    return {
      source: 'backup',
      ...(await validateBackup(content.value, options.onProgress)),
    };
  }
  const { date, instant } = readClock(clock);
  const history = parseImportContent(content, date, options);
  return {
    source: history.source,
    records: {
      ...EMPTY_RECORDS,
      ...toDiaryRecords(history, {
        instant,
        timeZone: clock.getTimeZone(),
        createId,
      }),
    },
    skippedItems: history.skippedItems,
    estimatedEndCount: history.periods.filter(period => period.isEndEstimated)
      .length,
  };
}
