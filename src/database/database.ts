import type { SqlConnection, SqlDriver } from '../platform/sqlDriver';
import { createJournalQueries } from './journalQueries';
import { migrateDatabase } from './migrations';
import { createCheckInRatingRepository } from './repositories/checkInRatingRepository';
import { createDayNoteRepository } from './repositories/dayNoteRepository';
import { createMoodEntryRepository } from './repositories/moodEntryRepository';
import { createPeriodRepository } from './repositories/periodRepository';
import { createReminderRepository } from './repositories/reminderRepository';
import { createSettingsRepository } from './repositories/settingsRepository';
import { createSupportPlanRepository } from './repositories/supportPlanRepository';
import { createSymptomEntryRepository } from './repositories/symptomEntryRepository';
import { createSymptomFreeDayRepository } from './repositories/symptomFreeDayRepository';
import { createTrackingPauseRepository } from './repositories/trackingPauseRepository';
import { createTreatmentRepository } from './repositories/treatmentRepository';
import { runInTransaction } from './transaction';

export const DATABASE_FILE_NAME = 'ebbnote.sqlite';

export type Database = ReturnType<typeof createDatabase>;

function createDatabase(connection: SqlConnection) {
  return {
    periods: createPeriodRepository(connection),
    trackingPauses: createTrackingPauseRepository(connection),
    moodEntries: createMoodEntryRepository(connection),
    symptomEntries: createSymptomEntryRepository(connection),
    symptomFreeDays: createSymptomFreeDayRepository(connection),
    dayNotes: createDayNoteRepository(connection),
    checkInRatings: createCheckInRatingRepository(connection),
    treatments: createTreatmentRepository(connection),
    reminders: createReminderRepository(connection),
    supportPlan: createSupportPlanRepository(connection),
    settings: createSettingsRepository(connection),
    journal: createJournalQueries(connection),
    runInTransaction: <Result>(operation: () => Result) =>
      runInTransaction(connection, operation),
    /** Rebuilds the file without its free pages. It cannot run inside a transaction. */
    vacuum(): void {
      connection.execute('VACUUM');
    },
    /** Reads the whole file, and throws if any part is damaged or unreadable. */
    checkIntegrity(): void {
      const [row] = connection.execute('PRAGMA quick_check(1)');
      if (row?.quick_check !== 'ok') {
        throw new Error(`quick_check reported: ${row?.quick_check}`);
      }
    },
    close: () => connection.close(),
  };
}

/** Opens and migrates the database. On failure the file is closed and left as it was. */
export function openDatabase(
  driver: SqlDriver,
  fileName = DATABASE_FILE_NAME,
): Database {
  const connection = driver.openDatabase(fileName);
  try {
    // Without it, deleted notes stay readable in the file. So they would in
    // WAL mode, which is why the default rollback journal is kept.
    connection.execute('PRAGMA secure_delete = ON');
    // Android 12 and earlier give SQLite no temporary directory, so VACUUM and
    // large sorts would fail with SQLITE_IOERR_GETTEMPPATH.
    connection.execute('PRAGMA temp_store = MEMORY');
    migrateDatabase(connection);
    return createDatabase(connection);
  } catch (error) {
    connection.close();
    throw error;
  }
}
