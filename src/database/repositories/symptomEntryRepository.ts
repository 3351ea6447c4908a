import type { LocalDate } from '../../domain/date';
import type { Symptom, SymptomEntry } from '../../domain/model';
import type { SqlConnection } from '../../platform/sqlDriver';
import { createTable } from '../table';
import { createEntryOperations } from './operations';

export function createSymptomEntryRepository(connection: SqlConnection) {
  const table = createTable<SymptomEntry>(connection, {
    name: 'symptomEntries',
    columns: ['id', 'date', 'symptom', 'severity', 'origin'],
    key: 'date, symptom',
    orderBy: 'date, symptom',
  });
  return {
    ...createEntryOperations(table),
    remove: (date: LocalDate, symptom: Symptom) =>
      table.deleteRows('date = ? AND symptom = ?', [date, symptom]),
  };
}
