import type { SqlJsStatic, Statement } from 'sql.js';
import { DATABASE_FILE_NAME } from '../../src/database/database';
import type {
  SqlConnection,
  SqlDriver,
  SqlRow,
  SqlValue,
} from '../../src/platform/sqlDriver';
import { PRIVATE_DIRECTORY, type FakeDisk } from './fakeDisk';

export const DATABASE_PATH = `${PRIVATE_DIRECTORY}/${DATABASE_FILE_NAME}`;

const WRITE_PATTERN =
  /^\s*(INSERT|UPDATE|DELETE|CREATE|ALTER|DROP|VACUUM|PRAGMA user_version =)/i;

export interface SqlJsDriver extends SqlDriver {
  /** Statements that match throw an I/O error. For all writes, set `disk.isFull`. */
  failurePattern: RegExp | null;
  getOpenConnection(fileName: string): SqlConnection | undefined;
  /** Closes every connection, as the end of the process does. */
  closeAllConnections(): void;
}

/** The phone's driver rejects `undefined` and cuts text at the first NUL. */
function toBoundValue(value: SqlValue | undefined, index: number): SqlValue {
  if (value === undefined) {
    throw new TypeError(`parameters[${index}] is undefined`);
  }
  return typeof value === 'string' ? (value.split('\0')[0] ?? '') : value;
}

/** Decodes the column names once. `getAsObject` decodes them for every row. */
function readRows(statement: Statement): SqlRow[] {
  const columnNames = statement.getColumnNames();
  const rows: SqlRow[] = [];
  try {
    while (statement.step()) {
      const values = statement.get();
      const row: Record<string, unknown> = {};
      columnNames.forEach((name, index) => (row[name] = values[index]));
      rows.push(row as SqlRow);
    }
  } finally {
    statement.reset();
  }
  return rows;
}

function openConnection(
  sqlJs: SqlJsStatic,
  disk: FakeDisk,
  path: string,
): SqlConnection {
  if (!disk.hasPath(path)) {
    disk.writeFile(path, '');
  }
  const file = disk.getFile(path);
  let bytes = file.getBytes();
  let hasUnexportedWrites = false;
  const database = new sqlJs.Database(Uint8Array.from(bytes));
  // sql.js emulates a file lock in JavaScript, which takes longer than most queries.
  database.run('PRAGMA locking_mode = EXCLUSIVE');
  const statements = new Map<string, Statement>();

  // export() throws for a corrupt file, which must stay readable as it is.
  function exportWrites(): Uint8Array {
    if (hasUnexportedWrites) {
      bytes = database.export();
      hasUnexportedWrites = false;
    }
    return bytes;
  }
  file.getBytes = exportWrites;

  return {
    execute(sql, parameters = []) {
      const isWrite = WRITE_PATTERN.test(sql);
      if (isWrite && disk.isFull) {
        throw new Error('database or disk is full');
      }
      // prepare() compiles the first statement and ignores the rest, as the phone does.
      const statement = statements.get(sql) ?? database.prepare(sql);
      statements.set(sql, statement);
      statement.bind(parameters.map(toBoundValue));
      const rows = readRows(statement);
      if (isWrite) {
        hasUnexportedWrites = true;
        disk.notifyChange();
      }
      return rows;
    },
    close() {
      exportWrites();
      database.close();
    },
  };
}

/** Real SQLite, with its files in the private directory of `disk`. */
export function createSqlJsDriver(
  sqlJs: SqlJsStatic,
  disk: FakeDisk,
): SqlJsDriver {
  const connections = new Map<string, SqlConnection>();
  const driver: SqlJsDriver = {
    failurePattern: null,
    openDatabase(fileName) {
      if (connections.has(fileName)) {
        throw new Error(`Database "${fileName}" is already open`);
      }
      const path = `${PRIVATE_DIRECTORY}/${fileName}`;
      const connection = openConnection(sqlJs, disk, path);
      connections.set(fileName, connection);
      const isOpen = () => connections.get(fileName) === connection;
      return {
        execute(sql, parameters) {
          if (!isOpen()) {
            throw new Error(`Database "${fileName}" is not open`);
          }
          if (driver.failurePattern?.test(sql)) {
            throw new Error('disk I/O error');
          }
          return connection.execute(sql, parameters);
        },
        close() {
          if (isOpen()) {
            connections.delete(fileName);
            connection.close();
          }
        },
      };
    },
    getOpenConnection: fileName => connections.get(fileName),
    closeAllConnections() {
      connections.forEach(connection => connection.close());
      connections.clear();
    },
  };
  return driver;
}
