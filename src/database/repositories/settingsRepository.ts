import { DEFAULT_SETTINGS, type Settings } from '../../domain/model';
import type { SqlConnection, SqlRow } from '../../platform/sqlDriver';
import { createTable } from '../table';

/** SQLite stores these as 0 or 1. */
const BOOLEAN_COLUMNS = [
  'shareIncludeMood',
  'shareIncludeSymptoms',
  'hapticsEnabled',
  'checkInEnabled',
  'checkInOfferDismissed',
  'privacyNoteDismissed',
  'appLockEnabled',
  'widgetDetailsHidden',
] satisfies (keyof Settings)[];

function convertBooleanColumns(
  source: object,
  convertValue: (value: unknown) => boolean | number,
): object {
  const converted: Record<string, unknown> = { ...source };
  for (const column of BOOLEAN_COLUMNS) {
    if (converted[column] !== null) {
      converted[column] = convertValue(converted[column]);
    }
  }
  return converted;
}

export function createSettingsRepository(connection: SqlConnection) {
  const table = createTable<SqlRow>(connection, {
    name: 'settings',
    columns: Object.keys(DEFAULT_SETTINGS),
    derivedColumns: { id: () => 1 },
    key: 'id',
    orderBy: 'id',
  });
  return {
    /** The table stays empty until the first setting changes. */
    read(): Settings {
      const [row] = table.selectRows();
      return row
        ? (convertBooleanColumns(row, Boolean) as Settings)
        : DEFAULT_SETTINGS;
    },
    save: (settings: Settings) =>
      table.saveRow(convertBooleanColumns(settings, Number) as SqlRow),
    removeAll: () => table.deleteRows(),
  };
}
