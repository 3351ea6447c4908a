import { DATABASE_FILE_NAME, openDatabase } from '../../database/database';
import { writeDiary } from '../../database/diaryTables';
import { toRestoredDiary, type Backup } from '../../domain/backup/backupFormat';
import { DEFAULT_SETTINGS } from '../../domain/model';
import type { PlatformAdapters } from '../../platform/adapters';
import { closeApp } from '../initializeApp';

const STAGING_FILE_NAME = 'restoring.sqlite';
/** A rollback journal belongs to its database and can be needed to repair it. */
const FILE_SUFFIXES = ['', '-journal'];

/** Renames the database that does not open, so that the next launch creates an empty one. */
export async function preserveDatabase(
  adapters: PlatformAdapters,
): Promise<void> {
  const { clock, fileSystem } = adapters;
  await closeApp(adapters);
  const preservedName = `preserved-${clock.getInstant()}.sqlite`;
  for (const suffix of FILE_SUFFIXES) {
    const path = `${fileSystem.privateDirectory}/${DATABASE_FILE_NAME}${suffix}`;
    if (await fileSystem.hasFile(path)) {
      await fileSystem.moveFile(
        path,
        `${fileSystem.privateDirectory}/${preservedName}${suffix}`,
      );
    }
  }
}

/** Builds the new database completely before the one that does not open is moved aside. */
export async function recoverFromBackup(
  adapters: PlatformAdapters,
  backup: Backup,
): Promise<void> {
  const { fileSystem, sqlDriver } = adapters;
  const stagingPath = `${fileSystem.privateDirectory}/${STAGING_FILE_NAME}`;
  const diary = toRestoredDiary(backup, {
    ...DEFAULT_SETTINGS,
    privacyNoteDismissed: true,
  });
  await fileSystem.removePath(stagingPath);
  const database = openDatabase(sqlDriver, STAGING_FILE_NAME);
  try {
    database.runInTransaction(() => writeDiary(database, diary));
  } finally {
    database.close();
  }
  await preserveDatabase(adapters);
  await fileSystem.moveFile(
    stagingPath,
    `${fileSystem.privateDirectory}/${DATABASE_FILE_NAME}`,
  );
}
