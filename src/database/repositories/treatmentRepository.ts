import type { Treatment } from '../../domain/model';
import type { SqlConnection } from '../../platform/sqlDriver';
import { createTable } from '../table';
import { createRecordOperations } from './operations';

export function createTreatmentRepository(connection: SqlConnection) {
  const table = createTable<Treatment>(connection, {
    name: 'treatments',
    columns: ['id', 'name', 'dose', 'startDate', 'endDate'],
    key: 'id',
    orderBy: 'startDate, id',
  });
  return createRecordOperations(table);
}
