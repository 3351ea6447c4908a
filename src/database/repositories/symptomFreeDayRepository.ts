import type { LocalDate } from '../../domain/date';
import type { SymptomFreeDay } from '../../domain/model';
import type { SqlConnection } from '../../platform/sqlDriver';
import { createTable } from '../table';

export function createSymptomFreeDayRepository(connection: SqlConnection) {
  const table = createTable<SymptomFreeDay>(connection, {
    name: 'symptomFreeDays',
    columns: ['date'],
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
