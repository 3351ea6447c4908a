import { openDatabase, type Database } from '../../src/database/database';
import { createTestAdapters, type TestOptions } from './createTestAdapters';

/**
 * Returns a migrated database on real SQLite. Without options, every table is empty.
 *
 * @example
 * const database = await createTestDatabase({ diary: { moodEntries } });
 */
export async function createTestDatabase(
  options: TestOptions = { scenario: null },
): Promise<Database> {
  return openDatabase((await createTestAdapters(options)).sqlDriver);
}
