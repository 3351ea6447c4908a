import type { SqlConnection } from '../platform/sqlDriver';

function rollBack(connection: SqlConnection): void {
  try {
    connection.execute('ROLLBACK');
  } catch {
    // After a full disk or an I/O error, SQLite has already rolled back.
  }
}

/** `operation` must be synchronous: all callers share one connection. */
export function runInTransaction<Result>(
  connection: SqlConnection,
  operation: () => Result,
): Result {
  connection.execute('BEGIN IMMEDIATE');
  try {
    const result = operation();
    connection.execute('COMMIT');
    return result;
  } catch (error) {
    rollBack(connection);
    throw error;
  }
}
