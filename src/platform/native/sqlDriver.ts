import { open } from 'react-native-nitro-sqlite';
import type { SqlDriver, SqlRow } from '../sqlDriver';
import { PRIVATE_DIRECTORY_NAME } from './privateDirectory';

/** Uses only the synchronous API, which throws while an asynchronous call is queued. */
export function createSqlDriver(): SqlDriver {
  return {
    openDatabase(fileName) {
      const connection = open({
        name: fileName,
        location: PRIVATE_DIRECTORY_NAME,
      });
      return {
        execute: (sql, parameters = []) =>
          connection.execute<SqlRow>(sql, [...parameters]).rows._array,
        close: () => connection.close(),
      };
    },
  };
}
