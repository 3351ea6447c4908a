import type { LocalDate } from '../../domain/date';
import type { Symptom, SymptomEntry } from '../../domain/model';
import type { SqlConnection } from '../../platform/sqlDriver';
import { createTable } from '../table';

export function createSymptomEntryRepository(connection: SqlConnection) {
  const table = createTable<SymptomEntry>(connection, {
    name: 'symptomEntries',
    columns: ['id', 'date', 'symptom', 'severity', 'origin'],
    key: 'date, symptom',
    orderBy: 'date, symptom',
  });
  return {
    listAll: () => table.selectRows(),
    listInRange: table.selectDateRange,
    getFirstDate: table.selectFirstDate,
    save: table.saveRow,
    remove: (date: LocalDate, symptom: Symptom) =>
      table.deleteRows('date = ? AND symptom = ?', [date, symptom]),
    removeAll: () => table.deleteRows(),
  };
}
