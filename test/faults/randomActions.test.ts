import { readDiary } from '../../src/database/diaryTables';
import { serializeBackup } from '../../src/domain/backup/backupFormat';
import { replaceDiary } from '../../src/services/backup/restoreDiary';
import { loadImportText } from '../../src/services/backup/loadImport';
import { WIDGET_REFRESH_DELAY_MILLISECONDS } from '../../src/store/effects/widgetEffect';
import { createTestDatabase } from '../support/createTestDatabase';
import * as deviceActions from './model/deviceActions';
import { toModel } from './model/diaryModel';
import * as entryActions from './model/entryActions';
import * as periodActions from './model/periodActions';
import { createSession } from './model/session';

// A longer run: FAULT_ACTION_COUNT=100000 npx jest randomActions
// One failed sequence again: FAULT_SEED=<seed> FAULT_ACTION_COUNT=250 npx jest randomActions
const ACTION_COUNT = Number(process.env.FAULT_ACTION_COUNT ?? 1000);
const FIRST_SEED = Number(process.env.FAULT_SEED ?? 1);
const ACTIONS_PER_SEQUENCE = 250;
const SEEDS = Array.from(
  { length: Math.ceil(ACTION_COUNT / ACTIONS_PER_SEQUENCE) },
  (_, index) => FIRST_SEED + index,
);

const ACTIONS = { ...entryActions, ...periodActions, ...deviceActions };
const DEFAULT_WEIGHT = 4;
/** Actions that discard data are rare, so that the diary grows. */
const WEIGHTS = {
  deleteAllData: 1,
  restoreBackup: 2,
  addPastPeriod: 10,
  advanceClock: 12,
  stepSymptom: 10,
  updateSetting: 10,
};
const WEIGHTED_ACTION_NAMES = Object.keys(ACTIONS).flatMap(name =>
  Array(WEIGHTS[name] ?? DEFAULT_WEIGHT).fill(name),
);

function expectStoreMatchesDatabase({ getState, getNow }, diary) {
  const { periods, trackingPauses, reminders, settings, currentDate } =
    getState();
  expect({ ...diary, periods, trackingPauses, reminders, settings }).toEqual(
    diary,
  );
  expect(currentDate).toBe(getNow().date);
}

function expectDailyRemindersScheduled({ adapters, model, getState }) {
  const expectedTimes = Object.values(model.reminders)
    .filter(reminder => reminder.enabled && !reminder.cycleWindow)
    .map(reminder => reminder.time);
  const scheduledTimes = adapters.notifier.scheduled.flatMap(
    notification => notification.time ?? [],
  );
  expect(scheduledTimes.sort()).toEqual(expectedTimes.sort());
  expect(getState().hasSchedulingError).toBe(false);
}

/** The widget effect clears the timeline if it throws, so this also covers the cycle calculation. */
function expectWidgetPublished({ adapters, model }) {
  expect(adapters.widgetHost.timelineJson !== null).toBe(
    model.settings.privacyNoteDismissed,
  );
}

async function expectBackupRestores(session, diary, targetDatabase) {
  const { date } = session.getNow();
  const backup = await loadImportText(
    serializeBackup(diary, date),
    session.adapters.clock,
  );
  targetDatabase.runInTransaction(() => replaceDiary(targetDatabase, backup));
  const { model } = session;
  expect(toModel(readDiary(targetDatabase))).toEqual({
    ...model,
    settings: {
      ...model.settings,
      lastExportDate: date,
      privacyNoteDismissed: false,
    },
  });
}

async function expectInvariants(session, targetDatabase) {
  const diary = readDiary(session.getState().database);
  expect(toModel(diary)).toEqual(session.model);
  expectStoreMatchesDatabase(session, diary);
  expectDailyRemindersScheduled(session);
  expectWidgetPublished(session);
  await expectBackupRestores(session, diary, targetDatabase);
}

afterEach(() => {
  jest.useRealTimers();
});

test.each(SEEDS)(
  'the app matches the model after every action of seed %i',
  async seed => {
    const targetDatabase = await createTestDatabase();
    jest.useFakeTimers();
    const session = await createSession(seed);
    const actionNames = [];
    try {
      while (actionNames.length < ACTIONS_PER_SEQUENCE) {
        const name = session.random.getItem(WEIGHTED_ACTION_NAMES);
        actionNames.push(name);
        await ACTIONS[name](session);
        await jest.advanceTimersByTimeAsync(WIDGET_REFRESH_DELAY_MILLISECONDS);
        await expectInvariants(session, targetDatabase);
      }
    } catch (error) {
      throw new Error(
        `Action ${actionNames.length} failed. Latest actions: ${actionNames.slice(-8).join(', ')}\n${error.stack}`,
      );
    } finally {
      session.stopApp();
      targetDatabase.close();
    }
  },
);
