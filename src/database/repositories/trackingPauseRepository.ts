import type { TrackingPause } from '../../domain/model';
import type { SqlConnection } from '../../platform/sqlDriver';
import { createTable } from '../table';

export function createTrackingPauseRepository(connection: SqlConnection) {
  const table = createTable<TrackingPause>(connection, {
    name: 'trackingPauses',
    columns: ['id', 'startDate', 'endDate'],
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
