import type { ListTableName, Row } from './backupSchema';

const UNIQUE_KEYS: { [Name in ListTableName]: (row: Row<Name>) => string[] } = {
  periods: row => [`id ${row.id}`, row.startDate],
  trackingPauses: row => [`id ${row.id}`, ...(row.endDate ? [] : ['open'])],
  moodEntries: row => [row.id],
  symptomEntries: row => [`id ${row.id}`, row.date + row.symptom],
  symptomFreeDays: row => [row.date],
  dayNotes: row => [row.date],
  checkInRatings: row => [row.date + row.item],
  treatments: row => [row.id],
  reminders: row => [row.id],
};

/** Returns one key for each of the table's unique constraints. Rows that share a key collide. */
export function listUniqueKeys<Name extends ListTableName>(
  tableName: Name,
  row: Row<Name>,
): string[] {
  return UNIQUE_KEYS[tableName](row);
}
