import type { Database } from '../../database/database';
import {
  isLateNight,
  type LocalDate,
  type ZonedDateTime,
} from '../../domain/date';
import {
  TABLE_NAMES,
  type Diary,
  type Settings,
  type TableName,
} from '../../domain/model';
import type { Localization } from '../../i18n/localization';
import { readClock } from '../../platform/clock';
import type { AppRuntime, ServiceContext } from '../../services/initializeApp';

/** The small tables that the store holds in full. Others are read with `useDiaryQuery`. */
type ResidentTables = Pick<
  Diary,
  'periods' | 'trackingPauses' | 'reminders' | 'settings'
>;

export interface DiarySlice extends ResidentTables, ServiceContext {
  localization: Localization;
  currentDate: LocalDate;
  isLateNight: boolean;
  /** Increments with every committed write to the table. */
  revisions: Record<TableName, number>;
  /** Reads the clock and updates `currentDate`. Every action that needs the date or time calls it. */
  syncClock(): ZonedDateTime;
  /**
   * Runs `write` in one transaction and then publishes the changes to `tableNames`.
   * If it throws, neither the database nor the store has changed.
   */
  commitWrite<Result>(
    tableNames: readonly TableName[],
    write: (database: Database) => Result,
  ): Result;
  updateSettings(changes: Partial<Settings>): void;
}

function readResidentTables(
  database: Database,
  tableNames: readonly TableName[],
): Partial<ResidentTables> {
  return {
    ...(tableNames.includes('periods') && {
      periods: database.periods.listAll(),
    }),
    ...(tableNames.includes('trackingPauses') && {
      trackingPauses: database.trackingPauses.listAll(),
    }),
    ...(tableNames.includes('reminders') && {
      reminders: database.reminders.listAll(),
    }),
    ...(tableNames.includes('settings') && {
      settings: database.settings.read(),
    }),
  };
}

function toClockState({ date, time }: ZonedDateTime) {
  return { currentDate: date, isLateNight: isLateNight(time) };
}

export function createDiarySlice(
  set: (changes: Partial<DiarySlice>) => void,
  get: () => DiarySlice,
  { adapters, database, initialLocalization }: AppRuntime,
): DiarySlice {
  return {
    ...(readResidentTables(database, TABLE_NAMES) as ResidentTables),
    adapters,
    database,
    localization: initialLocalization,
    ...toClockState(readClock(adapters.clock)),
    revisions: Object.fromEntries(
      TABLE_NAMES.map(name => [name, 0]),
    ) as DiarySlice['revisions'],

    syncClock() {
      const now = readClock(adapters.clock);
      const clockState = toClockState(now);
      if (
        clockState.currentDate !== get().currentDate ||
        clockState.isLateNight !== get().isLateNight
      ) {
        set(clockState);
      }
      return now;
    },

    commitWrite(tableNames, write) {
      const { result, residentTables } = database.runInTransaction(() => ({
        result: write(database),
        residentTables: readResidentTables(database, tableNames),
      }));
      const revisions = { ...get().revisions };
      tableNames.forEach(name => (revisions[name] += 1));
      set({ ...residentTables, revisions });
      return result;
    },

    updateSettings(changes) {
      get().commitWrite(['settings'], () =>
        database.settings.save({ ...get().settings, ...changes }),
      );
    },
  };
}
