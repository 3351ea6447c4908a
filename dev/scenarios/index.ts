import { openDatabase } from '../../src/database/database';
import { writeDiary } from '../../src/database/diaryTables';
import type { Diary } from '../../src/domain/model';
import { readClock, type Clock } from '../../src/platform/clock';
import type { SqlDriver } from '../../src/platform/sqlDriver';
import { createDiary } from './createDiary';
import { createCycles, createPeriod } from './cycles';
import { createHistory } from './history';
import { createRandom, type Random } from './random';

const SCENARIOS = {
  empty: () => createDiary(),
  /** On 21 March 2027: five days each from 1 January, 29 January and 26 February. */
  threePeriods: (clock, random) =>
    createDiary({
      periods: createCycles(readClock(clock).date, 2, () => ({
        cycleLength: 28,
        periodLength: 5,
      })).map(cycle => createPeriod(cycle, random)),
    }),
  sixMonths: (clock, random) =>
    createHistory(clock, random, { pastCycleCount: 6, checkInDayCount: 120 }),
  oneYear: (clock, random) =>
    createHistory(clock, random, { pastCycleCount: 12, checkInDayCount: 240 }),
  tenYears: (clock, random) =>
    createHistory(clock, random, {
      pastCycleCount: 130,
      checkInDayCount: 1200,
    }),
} satisfies Record<string, (clock: Clock, random: Random) => Diary>;

export type ScenarioName = keyof typeof SCENARIOS;

export const SCENARIO_NAMES = Object.keys(SCENARIOS) as ScenarioName[];

/** Dates are relative to `clock`: in every scenario with periods, today is cycle day 24 of 28. */
export function createScenario(
  name: ScenarioName,
  clock: Clock,
  seed = 1,
): Diary {
  return SCENARIOS[name](clock, createRandom(seed));
}

/** Writes `diary` to the app's database file. Call it before the app opens that file. */
export function installDiary(sqlDriver: SqlDriver, diary: Diary): void {
  const database = openDatabase(sqlDriver);
  database.runInTransaction(() => writeDiary(database, diary));
  database.close();
}
