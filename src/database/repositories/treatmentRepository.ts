import type { Treatment } from '../../domain/model';
import type { SqlConnection } from '../../platform/sqlDriver';
import { createTable } from '../table';

export function createTreatmentRepository(connection: SqlConnection) {
  const table = createTable<Treatment>(connection, {
    name: 'treatments',
    columns: ['id', 'name', 'dose', 'startDate', 'endDate'],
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
