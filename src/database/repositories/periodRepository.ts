import type { PeriodRecord } from '../../domain/model';
import type { SqlConnection } from '../../platform/sqlDriver';
import { createTable } from '../table';
import { createRecordOperations } from './operations';

export function createPeriodRepository(connection: SqlConnection) {
  const table = createTable<PeriodRecord>(connection, {
    name: 'periods',
    columns: ['id', 'startDate', 'endDate', 'createdAt', 'cycleReview'],
    key: 'id',
    orderBy: 'startDate, id',
  });
  return createRecordOperations(table);
}
