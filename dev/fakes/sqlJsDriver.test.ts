import { createTestAdapters } from '../../test/support/createTestAdapters';
import { PRIVATE_DIRECTORY } from './fakeDisk';

const FILE_NAME = 'notes.sqlite';
const FILE_PATH = `${PRIVATE_DIRECTORY}/${FILE_NAME}`;

async function openNotes() {
  const { sqlDriver, disk } = await createTestAdapters({ scenario: null });
  const connection = sqlDriver.openDatabase(FILE_NAME);
  connection.execute('CREATE TABLE notes (text TEXT)');
  const addNote = text =>
    connection.execute('INSERT INTO notes VALUES (?)', [text]);
  return { sqlDriver, disk, connection, addNote };
}

test('only the first statement of a call runs', async () => {
  const { connection } = await openNotes();

  connection.execute("INSERT INTO notes VALUES ('a'); DELETE FROM notes");

  expect(connection.execute('SELECT * FROM notes')).toEqual([{ text: 'a' }]);
});

test('opening an open database throws', async () => {
  const { sqlDriver } = await openNotes();

  expect(() => sqlDriver.openDatabase(FILE_NAME)).toThrow('already open');
});

test('an undefined parameter throws', async () => {
  const { addNote } = await openNotes();

  expect(() => addNote(undefined)).toThrow('parameters[0] is undefined');
});

test('text is cut at NUL', async () => {
  const { connection, addNote } = await openNotes();

  addNote('a\0b');

  expect(connection.execute('SELECT * FROM notes')).toEqual([{ text: 'a' }]);
});

test('a write to a full disk throws', async () => {
  const { disk, addNote } = await openNotes();

  disk.isFull = true;

  expect(() => addNote('a')).toThrow('disk is full');
});

test('the file of an open database holds its committed rows', async () => {
  const { disk, addNote } = await openNotes();

  addNote('committed text');

  expect(disk.readText(FILE_PATH)).toContain('committed text');
});

test('reading the file keeps the pragmas of the connection', async () => {
  const { disk, connection } = await openNotes();
  connection.execute('PRAGMA secure_delete = ON');

  disk.readBytes(FILE_PATH);

  expect(connection.execute('PRAGMA secure_delete')).toEqual([
    { secure_delete: 1 },
  ]);
});

test('a corrupt file fails at the first query and is left unchanged', async () => {
  const { sqlDriver, disk } = await openNotes();
  sqlDriver.closeAllConnections();
  disk.writeFile(FILE_PATH, 'corrupt content');
  const connection = sqlDriver.openDatabase(FILE_NAME);

  expect(() => connection.execute('SELECT * FROM notes')).toThrow(
    'not a database',
  );
  connection.close();
  expect(disk.readText(FILE_PATH)).toBe('corrupt content');
});
