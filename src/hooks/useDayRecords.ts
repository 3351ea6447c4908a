import { useCallback, useMemo } from 'react';
import type { Database } from '../database/database';
import { toDayRange, type LocalDate } from '../domain/date';
import type { Diary, EntryTableName } from '../domain/model';
import { useDiaryQuery } from './useDiaryQuery';

/** Returns the records that `tableName` holds for `date`. */
export function useDayRecords<Name extends EntryTableName>(
  tableName: Name,
  date: LocalDate,
): Diary[Name] {
  const tableNames = useMemo(() => [tableName], [tableName]);
  const runQuery = useCallback(
    (database: Database) =>
      database[tableName].listInRange(toDayRange(date)) as Diary[Name],
    [date, tableName],
  );
  return useDiaryQuery(tableNames, runQuery);
}
