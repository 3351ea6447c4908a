import type { SqlConnection } from '../../platform/sqlDriver';
import { runInTransaction } from '../transaction';
import { INITIAL_SCHEMA } from './001-initialSchema';

/** The migration at index N upgrades schema version N to N + 1. A released migration never changes. */
const MIGRATIONS: readonly (readonly string[])[] = [INITIAL_SCHEMA];

export const SCHEMA_VERSION = MIGRATIONS.length;

export class NewerSchemaError extends Error {
  constructor(storedVersion: number) {
    super(
      `user_version ${storedVersion} is newer than SCHEMA_VERSION ${SCHEMA_VERSION}`,
    );
  }
}

export function migrateDatabase(connection: SqlConnection): void {
  const storedVersion = Number(
    connection.execute('PRAGMA user_version')[0]?.user_version,
  );
  if (storedVersion > SCHEMA_VERSION) {
    throw new NewerSchemaError(storedVersion);
  }
  MIGRATIONS.slice(storedVersion).forEach((statements, index) => {
    runInTransaction(connection, () => {
      statements.forEach(statement => connection.execute(statement));
      connection.execute(`PRAGMA user_version = ${storedVersion + index + 1}`);
    });
  });
}
