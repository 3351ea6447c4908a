import type { MoodEntry } from '../../domain/model';
import { toSearchText } from '../../domain/text';
import type { SqlConnection } from '../../platform/sqlDriver';
import { createTable } from '../table';
import { createEntryOperations } from './operations';

export function createMoodEntryRepository(connection: SqlConnection) {
  const table = createTable<MoodEntry>(connection, {
    name: 'moodEntries',
    columns: [
      'id',
      'kind',
      'level',
      'note',
      'recordedAt',
      'date',
      'utcOffsetMinutes',
      'updatedAt',
      'origin',
    ],
    derivedColumns: { searchText: entry => toSearchText(entry.note) },
    key: 'id',
    orderBy: 'date, recordedAt, rowid',
  });
  return {
    ...createEntryOperations(table),
    findById: (id: string) => table.selectRows('id = ?', [id])[0] ?? null,
    remove: (id: string) => table.deleteRows('id = ?', [id]),
  };
}
