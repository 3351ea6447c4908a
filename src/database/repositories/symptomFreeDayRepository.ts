import type { LocalDate } from '../../domain/date';
import type { SymptomFreeDay } from '../../domain/model';
import type { SqlConnection } from '../../platform/sqlDriver';
import { createTable } from '../table';
import { createEntryOperations } from './operations';

export function createSymptomFreeDayRepository(connection: SqlConnection) {
  const table = createTable<SymptomFreeDay>(connection, {
    name: 'symptomFreeDays',
    columns: ['date'],
    key: 'date',
    orderBy: 'date',
  });
  return {
    ...createEntryOperations(table),
    remove: (date: LocalDate) => table.deleteRows('date = ?', [date]),
  };
}
