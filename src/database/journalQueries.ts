import type { SqlConnection } from '../platform/sqlDriver';

export function createJournalQueries(_connection: SqlConnection) {
  return {};
}
