import type { SqlValue } from '../../platform/sqlDriver';
import type { Table } from '../table';

/** For a small table whose rows have an `id`. */
export function createRecordOperations<Row extends Record<keyof Row, SqlValue>>(
  table: Table<Row>,
) {
  return {
    listAll: () => table.selectRows(),
    save: table.saveRow,
    remove: (id: string) => table.deleteRows('id = ?', [id]),
    removeAll: () => table.deleteRows(),
  };
}

/** For a table whose rows have an indexed `date`. Lists are oldest first. */
export function createEntryOperations<Row extends Record<keyof Row, SqlValue>>(
  table: Table<Row>,
) {
  return {
    listAll: () => table.selectRows(),
    listInRange: table.selectDateRange,
    getFirstDate: table.selectFirstDate,
    save: table.saveRow,
    removeAll: () => table.deleteRows(),
  };
}
