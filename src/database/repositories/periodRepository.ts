import type { PeriodRecord } from '../../domain/model';
import type { SqlConnection } from '../../platform/sqlDriver';
import { createTable } from '../table';

export function createPeriodRepository(connection: SqlConnection) {
  const table = createTable<PeriodRecord>(connection, {
    name: 'periods',
    columns: ['id', 'startDate', 'endDate', 'createdAt', 'cycleReview'],
    key: 'id',
    orderBy: 'startDate, id',
  });
  return {
    listAll: () => table.selectRows(),
    save: table.saveRow,
    remove: (id: string) => table.deleteRows('id = ?', [id]),
    removeAll: () => table.deleteRows(),
  };
}
