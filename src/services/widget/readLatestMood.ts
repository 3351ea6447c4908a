import type { Database } from '../../database/database';
import type { LocalDate } from '../../domain/date';
import type { Mood } from '../../domain/model';

export function readLatestMood(
  database: Database,
  date: LocalDate,
): Mood | null {
  const entries = database.moodEntries.listInRange({
    startDate: date,
    endDate: date,
  });
  return entries[entries.length - 1] ?? null;
}
