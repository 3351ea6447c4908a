import { open } from 'react-native-nitro-sqlite';
import { describeEachPlatform } from '../../../test/support/platforms';
import { createFileSystem } from './fileSystem';
import { createSqlDriver } from './sqlDriver';

jest.mock('react-native-nitro-sqlite', () => ({ open: jest.fn() }));
jest.mock('react-native-fs', () => ({ DocumentDirectoryPath: '/documents' }));

describeEachPlatform(() => {
  const nativeConnection = { execute: jest.fn(), close: jest.fn() };
  const openConnection = () => createSqlDriver().openDatabase('diary.sqlite');

  beforeEach(() => {
    jest.clearAllMocks();
    open.mockReturnValue(nativeConnection);
    nativeConnection.execute.mockReturnValue({
      rowsAffected: 0,
      rows: { _array: [{ level: 2 }], length: 1 },
    });
  });

  test('opens the file in the directory that is excluded from backup', () => {
    openConnection();
    const [{ name, location }] = open.mock.calls[0];
    expect(`/documents/${location}/${name}`).toBe(
      `${createFileSystem().privateDirectory}/diary.sqlite`,
    );
  });

  test('returns the rows as an array', () => {
    expect(openConnection().execute('SELECT 2 AS level')).toEqual([
      { level: 2 },
    ]);
  });

  test('binds values as parameters', () => {
    openConnection().execute('SELECT ?, ?', ["it's", null]);
    expect(nativeConnection.execute).toHaveBeenCalledWith('SELECT ?, ?', [
      "it's",
      null,
    ]);
  });

  test('throws when a statement fails', () => {
    nativeConnection.execute.mockImplementationOnce(() => {
      throw new Error('database or disk is full');
    });
    expect(() => openConnection().execute('COMMIT')).toThrow('disk is full');
  });

  test('closes the native connection', () => {
    openConnection().close();
    expect(nativeConnection.close).toHaveBeenCalledTimes(1);
  });
});
