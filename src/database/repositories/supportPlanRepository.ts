import { EMPTY_SUPPORT_PLAN, type SupportPlan } from '../../domain/model';
import type { SqlConnection } from '../../platform/sqlDriver';
import { createTable } from '../table';

export function createSupportPlanRepository(connection: SqlConnection) {
  const table = createTable<SupportPlan>(connection, {
    name: 'supportPlan',
    columns: ['contactName', 'contactPhone', 'planText'],
    derivedColumns: { id: () => 1 },
    key: 'id',
    orderBy: 'id',
  });
  return {
    read: () => table.selectRows()[0] ?? EMPTY_SUPPORT_PLAN,
    save: table.saveRow,
    removeAll: () => table.deleteRows(),
  };
}
