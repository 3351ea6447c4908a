import * as v from 'valibot';
import { findInvalidPeriod } from '../cycle';
import { ImportError } from '../import/importError';
import { MAX_REMINDER_COUNT } from '../model';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  LAST_DATE,
  type Backup,
} from './backupFormat';
import {
  DateSchema,
  ROW_SCHEMAS,
  SettingsSchema,
  SupportPlanSchema,
  type ListTableName,
  type Row,
} from './backupSchema';
import type { DiaryRecords } from './diaryRecords';
import { listUniqueKeys } from './uniqueKeys';

const ROWS_PER_CHUNK = 2000;
const LIST_TABLE_NAMES = Object.keys(ROW_SCHEMAS) as ListTableName[];

const MarkerSchema = v.looseObject({ format: v.literal(BACKUP_FORMAT) });
const VersionSchema = v.object({
  version: v.pipe(v.number(), v.integer(), v.minValue(1)),
});
const FileSchema = v.object({
  exportDate: DateSchema,
  ...v.entriesFromList(LIST_TABLE_NAMES, v.array(v.unknown())),
  supportPlan: SupportPlanSchema,
  settings: SettingsSchema,
});

/** Receives the validated share of the rows, from 0 to 1. Validation waits for its result. */
export type ProgressListener = (fraction: number) => Promise<void> | void;

export function isBackup(json: unknown): boolean {
  return v.is(MarkerSchema, json);
}

function createInvalidBackupError(
  path: (string | number | null)[],
): ImportError {
  return new ImportError({
    code: 'invalidBackup',
    path: path.filter(key => key !== null).join('.'),
  });
}

function parseValue<Output>(
  schema: v.GenericSchema<unknown, Output>,
  value: unknown,
  path: (string | number)[] = [],
): Output {
  const result = v.safeParse(schema, value, { abortEarly: true });
  if (!result.success) {
    throw createInvalidBackupError([...path, v.getDotPath(result.issues[0])]);
  }
  return result.output;
}

async function parseTable<Name extends ListTableName>(
  tableName: Name,
  values: readonly unknown[],
  onChunkParsed: (rowCount: number) => Promise<void> | void,
): Promise<Row<Name>[]> {
  const rows: Row<Name>[] = [];
  const usedKeys = new Set<string>();
  for (let offset = 0; offset < values.length; offset += ROWS_PER_CHUNK) {
    const chunk = values.slice(offset, offset + ROWS_PER_CHUNK);
    for (const value of chunk) {
      const path = [tableName, rows.length];
      const row = parseValue<Row<Name>>(ROW_SCHEMAS[tableName], value, path);
      const keys = listUniqueKeys(tableName, row);
      if (keys.some(key => usedKeys.has(key))) {
        throw createInvalidBackupError(path);
      }
      keys.forEach(key => usedKeys.add(key));
      rows.push(row);
    }
    await onChunkParsed(chunk.length);
  }
  return rows;
}

function checkTableRules({ periods, reminders }: DiaryRecords): void {
  const invalidPeriod = findInvalidPeriod(periods, LAST_DATE);
  if (invalidPeriod) {
    throw createInvalidBackupError([
      'periods',
      periods.indexOf(invalidPeriod.period),
    ]);
  }
  if (reminders.length > MAX_REMINDER_COUNT) {
    throw createInvalidBackupError(['reminders', MAX_REMINDER_COUNT]);
  }
}

/** Checks every value and every rule between records. Rejects only with `ImportError`. */
export async function validateBackup(
  json: unknown,
  onProgress?: ProgressListener,
): Promise<Backup> {
  if (parseValue(VersionSchema, json).version > BACKUP_VERSION) {
    throw new ImportError({ code: 'newerVersion' });
  }
  const { exportDate, supportPlan, settings, ...tables } = parseValue(
    FileSchema,
    json,
  );
  const totalRowCount = LIST_TABLE_NAMES.reduce(
    (sum, name) => sum + tables[name].length,
    0,
  );
  let parsedRowCount = 0;
  const records = { supportPlan } as DiaryRecords;
  for (const name of LIST_TABLE_NAMES) {
    const rows = await parseTable(name, tables[name], rowCount => {
      parsedRowCount += rowCount;
      return onProgress?.(parsedRowCount / totalRowCount);
    });
    Object.assign(records, { [name]: rows });
  }
  checkTableRules(records);
  return { exportDate, records, settings };
}
