import type { LocalDate } from '../../domain/date';
import type { DayNote } from '../../domain/model';
import { toSearchText } from '../../domain/text';
import type { SqlConnection } from '../../platform/sqlDriver';
import { createTable } from '../table';

export function createDayNoteRepository(connection: SqlConnection) {
  const table = createTable<DayNote>(connection, {
    name: 'dayNotes',
    columns: ['date', 'text', 'updatedAt'],
    derivedColumns: { searchText: note => toSearchText(note.text) },
    key: 'date',
    orderBy: 'date',
  });
  return {
    listAll: () => table.selectRows(),
    listInRange: table.selectDateRange,
    getFirstDate: table.selectFirstDate,
    save: table.saveRow,
    remove: (date: LocalDate) => table.deleteRows('date = ?', [date]),
    removeAll: () => table.deleteRows(),
  };
}
