import type { DateRange, LocalDate } from '../domain/date';
import type { TableName } from '../domain/model';
import type { SqlConnection, SqlValue } from '../platform/sqlDriver';

interface TableDefinition<Row> {
  name: TableName;
  /** Columns have the names of the record's fields, so rows need no mapping. */
  columns: readonly (keyof Row & string)[];
  /** Columns that are computed from the record when it is saved, and never selected. */
  derivedColumns?: Record<string, (row: Row) => SqlValue>;
  /** The columns that identify a row in `saveRow`. */
  key: string;
  orderBy: string;
}

export type Table<Row extends Record<keyof Row, SqlValue>> = ReturnType<
  typeof createTable<Row>
>;

/** The statements that all repositories share. Values are always bound as parameters. */
export function createTable<Row extends Record<keyof Row, SqlValue>>(
  connection: SqlConnection,
  { name, columns, derivedColumns = {}, key, orderBy }: TableDefinition<Row>,
) {
  const writtenColumns = [...columns, ...Object.keys(derivedColumns)];
  const derivations = Object.values(derivedColumns);
  const upsertSql = `INSERT INTO ${name} (${writtenColumns.join(', ')})
    VALUES (${writtenColumns.map(() => '?').join(', ')})
    ON CONFLICT (${key}) DO UPDATE
    SET ${writtenColumns.map(column => `${column} = excluded.${column}`).join(', ')}`;

  function selectRows(condition = 'TRUE', parameters: SqlValue[] = []): Row[] {
    const sql = `SELECT ${columns.join(', ')} FROM ${name} WHERE ${condition} ORDER BY ${orderBy}`;
    return connection.execute(sql, parameters) as Row[];
  }

  return {
    selectRows,
    selectDateRange: ({ startDate, endDate }: DateRange) =>
      selectRows('date BETWEEN ? AND ?', [startDate, endDate]),
    selectFirstDate: () =>
      connection.execute(`SELECT min(date) AS date FROM ${name}`)[0]
        ?.date as LocalDate | null,
    saveRow(row: Row): void {
      connection.execute(upsertSql, [
        ...columns.map(column => row[column]),
        ...derivations.map(deriveValue => deriveValue(row)),
      ]);
    },
    deleteRows(condition = 'TRUE', parameters: SqlValue[] = []): void {
      connection.execute(`DELETE FROM ${name} WHERE ${condition}`, parameters);
    },
  };
}
