import type { TrackingPause } from '../../domain/model';
import type { SqlConnection } from '../../platform/sqlDriver';
import { createTable } from '../table';
import { createRecordOperations } from './operations';

export function createTrackingPauseRepository(connection: SqlConnection) {
  const table = createTable<TrackingPause>(connection, {
    name: 'trackingPauses',
    columns: ['id', 'startDate', 'endDate'],
    key: 'id',
    orderBy: 'startDate, id',
  });
  return createRecordOperations(table);
}
