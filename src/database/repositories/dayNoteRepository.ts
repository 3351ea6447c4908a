import type { LocalDate } from '../../domain/date';
import type { DayNote } from '../../domain/model';
import { toSearchText } from '../../domain/text';
import type { SqlConnection } from '../../platform/sqlDriver';
import { createTable } from '../table';
import { createEntryOperations } from './operations';

export function createDayNoteRepository(connection: SqlConnection) {
  const table = createTable<DayNote>(connection, {
    name: 'dayNotes',
    columns: ['date', 'text', 'updatedAt'],
    derivedColumns: { searchText: note => toSearchText(note.text) },
    key: 'date',
    orderBy: 'date',
  });
  return {
    ...createEntryOperations(table),
    remove: (date: LocalDate) => table.deleteRows('date = ?', [date]),
  };
}
