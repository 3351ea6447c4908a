import initSqlJs from 'sql.js';
import {
  createFakeAdapters,
  type DeviceOptions,
  type FakeAdapters,
} from '../../dev/fakes/fakeAdapters';
import { createFakeClock } from '../../dev/fakes/fakeClock';
import {
  createScenario,
  installDiary,
  type ScenarioName,
} from '../../dev/scenarios';
import {
  createDiary,
  type DiaryOverrides,
} from '../../dev/scenarios/createDiary';
import { readViewText } from './readViewText';

export interface TestOptions extends DeviceOptions {
  /** The local date and time. The default is `2027-03-21T14:05`. */
  now?: string;
  /** The default is `Europe/Berlin`. */
  timeZone?: string;
  /** The default is `empty`. Null is a fresh install, which shows the privacy note. */
  scenario?: ScenarioName | null;
  seed?: number;
  /** Tables and settings that replace those of the scenario. */
  diary?: DiaryOverrides;
}

// Loaded at import, because sql.js does not finish loading under fake timers.
const sqlJsPromise = initSqlJs();

/**
 * Returns a fake of every adapter, with the diary on disk and no open database.
 *
 * @example
 * const adapters = await createTestAdapters({ scenario: 'threePeriods' });
 * const store = await launchStore(adapters);
 */
export async function createTestAdapters({
  now = '2027-03-21T14:05',
  timeZone = 'Europe/Berlin',
  scenario = 'empty',
  seed,
  diary,
  ...deviceOptions
}: TestOptions = {}): Promise<FakeAdapters> {
  const clock = createFakeClock(timeZone);
  clock.setNow(now);
  const adapters = createFakeAdapters(
    { sqlJs: await sqlJsPromise, clock, renderView: readViewText },
    deviceOptions,
  );
  if (scenario) {
    installDiary(
      adapters.sqlDriver,
      createDiary(diary, createScenario(scenario, clock, seed)),
    );
  }
  return adapters;
}
