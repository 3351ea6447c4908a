import { createRandom } from '../../../dev/scenarios/random';
import { startEffects } from '../../../src/store/effects';
import { createTestAdapters } from '../../support/createTestAdapters';
import { launchStore } from '../../support/launchStore';
import { createEmptyModel, readWallClock, shiftDate } from './diaryModel';

/** Pairs of what is typed and what must be stored. */
const TEXT_SAMPLES = [
  ['', ''],
  [' \n', ''],
  [' Long walk ', 'Long walk'],
  ["'); DROP TABLE periods; --", "'); DROP TABLE periods; --"],
  ['👩‍👩‍👧 e\u0301\nเหนื่อย', '👩‍👩‍👧 e\u0301\nเหนื่อย'],
  ['a\0b', 'ab'],
  ['a\ud83db', 'a\ufffdb'],
];

/** Holds the running app, the model that it must match, and the seeded input generators. */
export async function createSession(seed: number) {
  const adapters = await createTestAdapters({
    scenario: null,
    notifications: 'granted',
  });
  const random = createRandom(seed);
  let store;
  let stopEffects = () => {};

  const session = {
    adapters,
    random,
    model: createEmptyModel(),
    /** The latest period change, with the model's periods before it. */
    undo: null,
    /** The latest exported file, with the model at that time. */
    backup: null,
    getState: () => store.getState(),
    getNow: () => readWallClock(adapters.clock),
    pickPastDate: (maxAgeDays = 10) =>
      shiftDate(session.getNow().date, -random.getInteger(0, maxAgeDays)),
    /** Returns undefined for an empty `table`. */
    pickKey: table => random.getItem(Object.keys(table)),
    pickText() {
      const [typedText, storedText] = random.getItem(TEXT_SAMPLES);
      return { typedText, storedText };
    },
    async restartApp() {
      stopEffects();
      store = await launchStore(adapters);
      stopEffects = startEffects(store);
      session.undo = null;
    },
    stopApp() {
      stopEffects();
      adapters.sqlDriver.closeAllConnections();
    },
  };
  await session.restartApp();
  return session;
}

/** The app generates ids, so the model adopts the one that it does not know yet. */
export function findNewId(rows, table) {
  return rows.find(({ id }) => !(id in table))?.id;
}
