import { DATABASE_PATH } from '../../dev/fakes/sqlJsDriver';
import { createMoodEntry } from '../../test/support/createEntries';
import { createTestAdapters } from '../../test/support/createTestAdapters';
import { createTestDatabase } from '../../test/support/createTestDatabase';
import { DATABASE_FILE_NAME, openDatabase } from './database';
import { clearDiary, readDiary, writeDiary } from './diaryTables';
import { NewerSchemaError, SCHEMA_VERSION } from './migrations';

const createFreshInstall = () => createTestAdapters({ scenario: null });

function executeOnFile(sqlDriver, sql) {
  const connection = sqlDriver.openDatabase(DATABASE_FILE_NAME);
  const rows = connection.execute(sql);
  connection.close();
  return rows;
}

describe('openDatabase', () => {
  test('migrates a new file to the current version', async () => {
    const { sqlDriver } = await createFreshInstall();
    openDatabase(sqlDriver).close();
    expect(executeOnFile(sqlDriver, 'PRAGMA user_version')).toEqual([
      { user_version: SCHEMA_VERSION },
    ]);
  });

  test('keeps temporary tables in memory', async () => {
    const { sqlDriver } = await createFreshInstall();
    const connection = sqlDriver.openDatabase(DATABASE_FILE_NAME);
    connection.execute('PRAGMA temp_store = FILE');
    openDatabase({ openDatabase: () => connection });
    expect(connection.execute('PRAGMA temp_store')).toEqual([
      { temp_store: 2 },
    ]);
  });

  test('creates only STRICT tables', async () => {
    const { sqlDriver } = await createFreshInstall();
    openDatabase(sqlDriver).close();
    const sql =
      "SELECT name FROM pragma_table_list WHERE NOT strict AND name NOT GLOB 'sqlite_*'";
    expect(executeOnFile(sqlDriver, sql)).toEqual([]);
  });

  test('keeps the rows of a current file', async () => {
    const { sqlDriver } = await createFreshInstall();
    const database = openDatabase(sqlDriver);
    database.moodEntries.save(createMoodEntry());
    database.close();
    expect(openDatabase(sqlDriver).moodEntries.listAll()).toHaveLength(1);
  });

  test('rolls back a migration that fails partway', async () => {
    const { sqlDriver } = await createFreshInstall();
    sqlDriver.failurePattern = /CREATE TABLE settings/;
    expect(() => openDatabase(sqlDriver)).toThrow('disk I/O error');
    expect(executeOnFile(sqlDriver, 'SELECT name FROM sqlite_schema')).toEqual(
      [],
    );
  });

  test('refuses a newer schema and leaves the file unchanged', async () => {
    const { sqlDriver, disk } = await createTestAdapters();
    executeOnFile(sqlDriver, `PRAGMA user_version = ${SCHEMA_VERSION + 1}`);
    const contents = disk.readText(DATABASE_PATH);
    expect(() => openDatabase(sqlDriver)).toThrow(NewerSchemaError);
    expect(disk.readText(DATABASE_PATH)).toBe(contents);
  });

  test('refuses a corrupt file and leaves it unchanged', async () => {
    const { sqlDriver, disk } = await createFreshInstall();
    const contents = 'corrupt '.repeat(100);
    disk.writeFile(DATABASE_PATH, contents);
    expect(() => openDatabase(sqlDriver)).toThrow('not a database');
    expect(disk.readText(DATABASE_PATH)).toBe(contents);
  });

  test('erases the text of a deleted note from the file', async () => {
    const { sqlDriver, disk } = await createFreshInstall();
    const { moodEntries } = openDatabase(sqlDriver);
    const entry = createMoodEntry({ note: 'confidential' });
    moodEntries.save(entry);
    expect(disk.readText(DATABASE_PATH)).toMatch(/confidential/i);
    moodEntries.remove(entry.id);
    expect(disk.readText(DATABASE_PATH)).not.toMatch(/confidential/i);
  });
});

describe('runInTransaction', () => {
  test('undoes earlier writes when the operation throws', async () => {
    const { runInTransaction, moodEntries } = await createTestDatabase();
    expect(() =>
      runInTransaction(() => {
        moodEntries.save(createMoodEntry());
        moodEntries.save(createMoodEntry({ level: 9 }));
      }),
    ).toThrow('constraint failed');
    expect(moodEntries.listAll()).toEqual([]);
  });

  test('undoes the writes when the commit fails', async () => {
    const { sqlDriver } = await createFreshInstall();
    const { runInTransaction, moodEntries } = openDatabase(sqlDriver);
    sqlDriver.failurePattern = /COMMIT/;
    expect(() =>
      runInTransaction(() => moodEntries.save(createMoodEntry())),
    ).toThrow('disk I/O error');
    expect(moodEntries.listAll()).toEqual([]);
  });

  test('reports the original error when the rollback fails too', async () => {
    const { sqlDriver, disk } = await createFreshInstall();
    const { runInTransaction, moodEntries } = openDatabase(sqlDriver);
    disk.isFull = true;
    sqlDriver.failurePattern = /ROLLBACK/;
    expect(() =>
      runInTransaction(() => moodEntries.save(createMoodEntry())),
    ).toThrow('disk is full');
  });
});

describe('the whole diary', () => {
  test('is the same after it is written to another database', async () => {
    const diary = readDiary(
      await createTestDatabase({ scenario: 'sixMonths' }),
    );
    const database = await createTestDatabase();
    writeDiary(database, diary);
    expect(readDiary(database)).toEqual(diary);
  });

  test('equals a fresh install after it is cleared', async () => {
    const database = await createTestDatabase({ scenario: 'sixMonths' });
    clearDiary(database);
    expect(readDiary(database)).toEqual(readDiary(await createTestDatabase()));
  });
});
