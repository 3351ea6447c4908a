import { clearDiary } from '../../database/diaryTables';
import type { Backup } from '../../domain/backup/backupFormat';
import type { DiaryRecords } from '../../domain/backup/diaryRecords';
import type { ExportFormat } from '../../domain/backup/fileLimits';
import { TABLE_NAMES } from '../../domain/model';
import { eraseResidualData } from '../../services/backup/eraseResidualData';
import {
  mergeIntoDiary,
  replaceDiary,
} from '../../services/backup/restoreDiary';
import type { LockSlice } from './lockSlice';
import type { SliceCreator } from './sliceCreator';

export interface BackupSlice {
  /** Only a saved JSON export sets `lastExportDate`, because only that can be restored. */
  exportDiary(format: ExportFormat): Promise<'saved' | 'cancelled'>;
  /** Returns the records that were added. */
  mergeRecords(records: DiaryRecords): DiaryRecords;
  restoreBackup(backup: Backup): void;
  /** Rejects if the rows remain. Resolves to false if they are gone and a later step failed. */
  deleteAllData(): Promise<boolean>;
}

export const createBackupSlice: SliceCreator<BackupSlice, LockSlice> = (
  _set,
  get,
) => ({
  async exportDiary(format) {
    // Loaded on demand, which keeps the CSV library out of the launch.
    const { saveExport } = await import('../../services/backup/saveExport');
    const { localization, runWithLockSuspended, syncClock, updateSettings } =
      get();
    const { date } = syncClock();
    const result = await runWithLockSuspended(() =>
      saveExport(get(), { format, date, localization }),
    );
    if (result === 'saved' && format === 'json') {
      try {
        updateSettings({ lastExportDate: date });
      } catch {
        // The backup exists, so it is not reported as failed. Only its date is not shown.
      }
    }
    return result;
  },

  mergeRecords: records =>
    get().commitWrite(TABLE_NAMES, database =>
      mergeIntoDiary(database, records),
    ),

  restoreBackup: backup =>
    get().commitWrite(TABLE_NAMES, database => replaceDiary(database, backup)),

  async deleteAllData() {
    get().commitWrite(TABLE_NAMES, clearDiary);
    return eraseResidualData(get());
  },
});
