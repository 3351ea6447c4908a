import type { Database } from '../../database/database';
import { clearDiary, readDiary, writeDiary } from '../../database/diaryTables';
import { toRestoredDiary, type Backup } from '../../domain/backup/backupFormat';
import type { DiaryRecords } from '../../domain/backup/diaryRecords';
import { planMerge } from '../../domain/backup/planMerge';
import { hasSupportPlan } from '../../domain/model';

/** Adds what the diary lacks, and returns those records. Call it inside a transaction. */
export function mergeIntoDiary(
  database: Database,
  records: DiaryRecords,
): DiaryRecords {
  const diary = readDiary(database);
  const { additions, updatedPeriods } = planMerge(diary, records);
  writeDiary(database, {
    ...additions,
    periods: [...updatedPeriods, ...additions.periods],
    supportPlan: hasSupportPlan(additions.supportPlan)
      ? additions.supportPlan
      : diary.supportPlan,
    settings: diary.settings,
  });
  return additions;
}

/** Replaces everything but the device state. Call it inside a transaction. */
export function replaceDiary(database: Database, backup: Backup): void {
  const diary = toRestoredDiary(backup, database.settings.read());
  clearDiary(database);
  writeDiary(database, diary);
}
