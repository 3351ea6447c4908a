import type { Database } from '../database/database';
import type { CycleOptions, CyclePeriod } from '../domain/cycle';
import type { DateRange, LocalDate } from '../domain/date';
import type { TableName } from '../domain/model';
import {
  buildDailyValues,
  createPatternOverview,
  isWindowComplete,
  listPeriodWindows,
  type DailyValues,
  type PatternOverview,
  type PeriodWindow,
  type WindowValues,
} from '../domain/pattern';

/** The entry tables that the functions below read. */
export const PATTERN_TABLES: readonly TableName[] = [
  'moodEntries',
  'symptomEntries',
  'symptomFreeDays',
  'checkInRatings',
];

const MAX_OVERVIEW_CYCLE_COUNT = 12;

export function readDailyValues(
  database: Database,
  range: DateRange,
): DailyValues {
  return buildDailyValues(
    {
      moodEntries: database.moodEntries.listInRange(range),
      symptomEntries: database.symptomEntries.listInRange(range),
      symptomFreeDays: database.symptomFreeDays.listInRange(range),
      checkInRatings: database.checkInRatings.listInRange(range),
    },
    range,
  );
}

/** Reads each window separately, so that a long gap between periods costs nothing. */
export function readWindowValues(
  database: Database,
  windows: readonly PeriodWindow[],
): WindowValues[] {
  return windows.map(window => ({
    ...window,
    dailyValues: readDailyValues(database, window.range),
  }));
}

/** Analyzes the last 12 windows that are complete on `currentDate`. */
export function readPatternOverview(
  database: Database,
  periods: readonly CyclePeriod[],
  currentDate: LocalDate,
  options: CycleOptions,
): PatternOverview {
  const windows = listPeriodWindows(periods, options)
    .filter(window => isWindowComplete(window, currentDate))
    .slice(-MAX_OVERVIEW_CYCLE_COUNT);
  return createPatternOverview(readWindowValues(database, windows));
}
