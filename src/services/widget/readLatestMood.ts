import type { Database } from '../../database/database';
import type { LocalDate } from '../../domain/date';
import { getLatestEntry } from '../../domain/entries';
import type { Mood } from '../../domain/model';

export function readLatestMood(
  database: Database,
  date: LocalDate,
): Mood | null {
  return getLatestEntry(
    database.moodEntries.listInRange({ startDate: date, endDate: date }),
  );
}
