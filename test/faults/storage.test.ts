import { DATABASE_PATH } from '../../dev/fakes/sqlJsDriver';
import { DATABASE_FILE_NAME } from '../../src/database/database';
import { readDiary } from '../../src/database/diaryTables';
import { serializeBackup } from '../../src/domain/backup/backupFormat';
import { DEFAULT_REMINDER_DRAFT } from '../../src/domain/reminder';
import { loadImportText } from '../../src/services/backup/loadImport';
import { recoverFromBackup } from '../../src/services/backup/recoverDatabase';
import { createDiary } from '../../dev/scenarios/createDiary';
import { createReminder } from '../support/createRecords';
import { createTestAdapters } from '../support/createTestAdapters';
import { launchStore } from '../support/launchStore';

const TODAY = '2027-03-21';
const MOOD = { kind: 'anger', level: 2 };
const TREATMENT = { name: 'Iron', dose: '', startDate: TODAY, endDate: null };

/** Returns a diary with a row in every table. Diaries of different months share no record. */
function createFullDiary(month) {
  const id = month;
  const date = `${month}-10`;
  const interval = { id, startDate: date, endDate: `${month}-14` };
  const instants = { recordedAt: 0, updatedAt: 0, utcOffsetMinutes: 0 };
  return createDiary({
    periods: [{ ...interval, createdAt: 0, cycleReview: 'kept' }],
    trackingPauses: [interval],
    moodEntries: [{ ...MOOD, ...instants, id, date, note: '', origin: 'user' }],
    symptomEntries: [
      { id, date, symptom: 'acne', severity: 'severe', origin: 'user' },
    ],
    symptomFreeDays: [{ date: `${month}-11` }],
    dayNotes: [{ date, text: month, updatedAt: 0 }],
    checkInRatings: [{ date, item: 'sleep', rating: 3, enteredDate: date }],
    treatments: [{ ...TREATMENT, ...interval }],
    reminders: [createReminder({ id, message: month })],
    supportPlan: { contactName: month, contactPhone: '', planText: '' },
  });
}

const ID = '2027-01';
const DATE = '2027-01-10';
const SYMPTOM_FREE_DATE = '2027-01-11';
const DIARY = createFullDiary(ID);
const BACKUP_DIARY = createFullDiary('2027-02');

/** Each write is one transaction. */
const WRITES = {
  logMood: state => state.logMood(MOOD),
  saveMoodEntry: state =>
    state.saveMoodEntry(
      { ...MOOD, date: DATE, time: '08:00', note: 'Edited' },
      DIARY.moodEntries[0],
    ),
  deleteMoodEntry: state => state.deleteMoodEntry(ID),
  stepSymptom: state => state.stepSymptom(SYMPTOM_FREE_DATE, 'acne'),
  clearSymptom: state => state.clearSymptom(DATE, 'acne'),
  setSymptomFree: state => state.setSymptomFree(TODAY, true),
  saveDayNote: state => state.saveDayNote(DATE, 'Edited'),
  setCheckInRating: state => state.setCheckInRating(DATE, 'sleep', 6),
  savePeriods: state =>
    state.savePeriods([
      { id: ID, startDate: '2027-01-09', endDate: DATE },
      { startDate: TODAY, endDate: null },
    ]),
  deletePeriod: state => state.deletePeriod(ID),
  reviewCycle: state => state.reviewCycle(ID, 'excluded'),
  undoPeriodChange: ({ undoPeriodChange, periods }) =>
    undoPeriodChange({ periods, previousPeriods: BACKUP_DIARY.periods }),
  pauseTracking: state => state.pauseTracking(),
  resumeTracking: state => {
    state.adapters.clock.setNow('2027-01-12T12:00');
    state.resumeTracking();
  },
  saveTreatment: state => state.saveTreatment(TREATMENT),
  deleteTreatment: state => state.deleteTreatment(ID),
  saveSupportPlan: state => state.saveSupportPlan(BACKUP_DIARY.supportPlan),
  saveReminder: state =>
    state.saveReminder({ ...DEFAULT_REMINDER_DRAFT, enabled: false }),
  deleteReminder: state => state.deleteReminder(ID),
  updateSettings: state => state.updateSettings({ themeColor: 'mint' }),
  mergeRecords: (state, backup) => state.mergeRecords(backup.records),
  restoreBackup: (state, backup) => state.restoreBackup(backup),
  deleteAllData: state => state.deleteAllData(),
};

/**
 * Counts the statements of every connection, and fails the one at `injector.failureIndex`.
 * After such an error, SQLite may or may not have rolled the transaction back.
 */
function createFailureInjector({ sqlDriver }, { message, rollsBack }) {
  const injector = {
    statements: [],
    failureIndex: -1,
    failStatement(index) {
      injector.statements = [];
      injector.failureIndex = index;
    },
    getFailedStatement: () => injector.statements[injector.failureIndex],
  };
  const { openDatabase } = sqlDriver;
  sqlDriver.openDatabase = fileName => {
    const connection = openDatabase(fileName);
    let isInTransaction = false;
    function execute(sql, parameters) {
      if (injector.statements.push(sql) - 1 === injector.failureIndex) {
        if (rollsBack && isInTransaction) {
          execute('ROLLBACK');
        }
        throw new Error(message);
      }
      const rows = connection.execute(sql, parameters);
      if (/^(BEGIN|COMMIT|ROLLBACK)/.test(sql)) {
        isInTransaction = sql.startsWith('BEGIN');
      }
      return rows;
    }
    return { ...connection, execute };
  };
  return injector;
}

function loadBackup({ clock }, diary) {
  return loadImportText(serializeBackup(diary, TODAY), clock);
}

function expectStoreMatchesDatabase(store) {
  const { database, periods, trackingPauses, reminders, settings } =
    store.getState();
  expect(readDiary(database)).toMatchObject({
    periods,
    trackingPauses,
    reminders,
    settings,
  });
}

/** Runs `attempt` with statement 0 failing, then 1, and so on, until it resolves. */
async function failEachStatement(injector, attempt, expectUnchanged) {
  for (let index = 0; ; index++) {
    injector.failStatement(index);
    try {
      const result = await attempt();
      const ignoredStatement = injector.getFailedStatement();
      injector.failStatement(-1);
      return { result, ignoredStatement, failureCount: index };
    } catch (error) {
      if (!injector.getFailedStatement()) {
        throw error;
      }
      injector.failStatement(-1);
      await expectUnchanged(error);
    }
  }
}

describe.each([
  { message: 'database or disk is full', rollsBack: true },
  { message: 'database or disk is full', rollsBack: false },
  { message: 'disk I/O error', rollsBack: true },
  { message: 'disk I/O error', rollsBack: false },
])('"$message" (automatic rollback: $rollsBack)', failure => {
  async function createDevice(options = { diary: DIARY }) {
    const adapters = await createTestAdapters(options);
    return { adapters, injector: createFailureInjector(adapters, failure) };
  }

  test.each(Object.keys(WRITES))(
    'at any statement of %s is thrown, changes nothing and allows a retry',
    async name => {
      const { adapters, injector } = await createDevice();
      const backup = await loadBackup(adapters, BACKUP_DIARY);
      const store = await launchStore(adapters);
      const { database, revisions } = store.getState();

      const { ignoredStatement } = await failEachStatement(
        injector,
        () => WRITES[name](store.getState(), backup),
        error => {
          expect(error.message).toBe(failure.message);
          expect(readDiary(database)).toEqual(DIARY);
          expect(store.getState().revisions).toBe(revisions);
          expectStoreMatchesDatabase(store);
        },
      );

      // VACUUM follows the commit of deleteAllData, and has its own test.
      expect([undefined, 'VACUUM']).toContain(ignoredStatement);
      expectStoreMatchesDatabase(store);
      const savedDiary = readDiary(database);
      expect(savedDiary).not.toEqual(DIARY);
      const restartedStore = await launchStore(adapters);
      expect(readDiary(restartedStore.getState().database)).toEqual(savedDiary);
    },
  );

  test('at the VACUUM of deleteAllData is reported as incomplete', async () => {
    const { adapters, injector } = await createDevice();
    const store = await launchStore(adapters);
    const outcome = await failEachStatement(
      injector,
      store.getState().deleteAllData,
      () => {},
    );
    expect(outcome).toMatchObject({
      ignoredStatement: 'VACUUM',
      result: false,
    });
  });

  test('at any statement after a reminder is saved leaves it scheduled, or reports the error', async () => {
    for (let index = 0; ; index++) {
      const { adapters, injector } = await createDevice({});
      const store = await launchStore(adapters);
      const scheduling = store.getState().saveReminder(DEFAULT_REMINDER_DRAFT);
      injector.failStatement(index);
      const isEnabled = await scheduling;
      const hasFailed = Boolean(injector.getFailedStatement());
      injector.failStatement(-1);
      await store.getState().syncReminders();

      expect(store.getState()).toMatchObject({
        reminders: [{ enabled: isEnabled }],
        hasSchedulingError: hasFailed,
      });
      expect(adapters.notifier.scheduled).toHaveLength(Number(isEnabled));
      expectStoreMatchesDatabase(store);
      if (!hasFailed) {
        break;
      }
    }
  });

  test('at any statement of the migration leaves no schema or a complete one', async () => {
    const { adapters, injector } = await createDevice({ scenario: null });
    function readSchema() {
      adapters.sqlDriver.closeAllConnections();
      const connection = adapters.sqlDriver.openDatabase(DATABASE_FILE_NAME);
      return JSON.stringify([
        connection.execute('PRAGMA user_version'),
        connection.execute('SELECT sql FROM sqlite_schema'),
      ]);
    }
    const emptySchema = readSchema();
    const schemas = new Set();

    await failEachStatement(
      injector,
      () => {
        adapters.sqlDriver.closeAllConnections();
        adapters.disk.removePath(DATABASE_PATH);
        return launchStore(adapters);
      },
      () => schemas.add(readSchema()),
    );

    expect([...schemas]).toEqual([emptySchema, readSchema()]);
  });

  test('at any statement of a recovery leaves the corrupt file unchanged', async () => {
    const { adapters, injector } = await createDevice({ scenario: null });
    adapters.disk.writeFile(DATABASE_PATH, 'corrupt');
    const backup = await loadBackup(adapters, DIARY);

    await failEachStatement(
      injector,
      () => recoverFromBackup(adapters, backup),
      () => expect(adapters.disk.readText(DATABASE_PATH)).toBe('corrupt'),
    );

    const { database } = (await launchStore(adapters)).getState();
    expect(readDiary(database)).toMatchObject(backup.records);
  });
});

test('a restore that exhausts SQLite’s page limit changes nothing', async () => {
  const adapters = await createTestAdapters({ diary: DIARY });
  const source = await launchStore(
    await createTestAdapters({ scenario: 'sixMonths' }),
  );
  const backup = await loadBackup(
    adapters,
    readDiary(source.getState().database),
  );
  const { database, restoreBackup } = (await launchStore(adapters)).getState();
  // SQLite raises this limit to the current size, and then reports a full disk itself.
  adapters.sqlDriver
    .getOpenConnection(DATABASE_FILE_NAME)
    .execute('PRAGMA max_page_count = 1');

  expect(() => restoreBackup(backup)).toThrow('database or disk is full');
  expect(readDiary(database)).toEqual(DIARY);
});
