import {
  createDayNote,
  createMoodEntry,
  createSymptomEntry,
} from '../../../test/support/createEntries';
import { createTestDatabase } from '../../../test/support/createTestDatabase';
import {
  CHECK_IN_ITEMS,
  DEFAULT_SETTINGS,
  MAX_DAY_NOTE_LENGTH,
  MAX_MOOD_NOTE_LENGTH,
  SYMPTOMS,
} from '../../domain/model';

const date = '2027-03-21';

/** One valid record per table. */
const RECORDS = {
  periods: {
    id: 'period',
    startDate: '2027-03-01',
    endDate: '2027-03-15',
    createdAt: 1,
    cycleReview: 'kept',
  },
  trackingPauses: { id: 'pause', startDate: date, endDate: null },
  moodEntries: createMoodEntry({ note: "'); DROP TABLE periods; -- 日記" }),
  symptomEntries: createSymptomEntry(),
  symptomFreeDays: { date },
  dayNotes: createDayNote(),
  checkInRatings: { date, item: 'sleep', rating: 6, enteredDate: date },
  treatments: {
    id: 'treatment',
    name: 'Magnesium',
    dose: '',
    startDate: date,
    endDate: null,
  },
  reminders: {
    id: 'reminder',
    time: '21:00',
    message: 'How was today?',
    enabled: true,
    notificationId: null,
    cycleWindow: { daysBeforePeriod: 7, durationDays: 3 },
  },
};

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});

function saveRecord(tableName, changes = {}) {
  database[tableName].save({ ...RECORDS[tableName], ...changes });
}

describe.each([
  ['periods', ['period']],
  ['trackingPauses', ['pause']],
  ['moodEntries', [RECORDS.moodEntries.id]],
  ['symptomEntries', [date, 'headache']],
  ['symptomFreeDays', [date]],
  ['dayNotes', [date]],
  ['checkInRatings', [date, 'sleep']],
  ['treatments', ['treatment']],
  ['reminders', ['reminder']],
])('%s', (tableName, key) => {
  test('returns a record as it was saved', () => {
    saveRecord(tableName);
    expect(database[tableName].listAll()).toEqual([RECORDS[tableName]]);
  });

  test('keeps one row when a record is saved twice', () => {
    saveRecord(tableName);
    saveRecord(tableName);
    expect(database[tableName].listAll()).toHaveLength(1);
  });

  test('removes a record by its key', () => {
    saveRecord(tableName);
    database[tableName].remove(...key);
    expect(database[tableName].listAll()).toEqual([]);
  });
});

describe('constraints', () => {
  test.each([
    ['an end before the start', 'periods', { endDate: '2027-02-28' }],
    ['a length of 16 days', 'periods', { endDate: '2027-03-16' }],
    ['an unknown review', 'periods', { cycleReview: 'maybe' }],
    ['an end before the start', 'trackingPauses', { endDate: '2027-03-20' }],
    ['anger level 4', 'moodEntries', { kind: 'anger', level: 4 }],
    ['happiness level 6', 'moodEntries', { level: 6 }],
    ['level 0', 'moodEntries', { level: 0 }],
    ['an unknown kind', 'moodEntries', { kind: 'sadness' }],
    ['a day that does not exist', 'moodEntries', { date: '2027-02-29' }],
    ['another date format', 'moodEntries', { date: '21/03/2027' }],
    [
      'a long note',
      'moodEntries',
      { note: 'a'.repeat(MAX_MOOD_NOTE_LENGTH + 1) },
    ],
    ['an unknown symptom', 'symptomEntries', { symptom: 'fever' }],
    ['an unknown severity', 'symptomEntries', { severity: 'extreme' }],
    ['empty text', 'dayNotes', { text: '' }],
    ['long text', 'dayNotes', { text: 'a'.repeat(MAX_DAY_NOTE_LENGTH + 1) }],
    ['rating 7', 'checkInRatings', { rating: 7 }],
    ['an empty name', 'treatments', { name: '' }],
    ['the time 24:00', 'reminders', { time: '24:00' }],
    ['a long message', 'reminders', { message: 'a'.repeat(81) }],
  ])('rejects %s in %s', (_problem, tableName, changes) => {
    expect(() => saveRecord(tableName, changes)).toThrow('CHECK constraint');
  });

  test.each(['periods', 'trackingPauses'])(
    'rejects a second open record in %s',
    tableName => {
      saveRecord(tableName, { endDate: null });
      expect(() =>
        saveRecord(tableName, {
          id: 'second',
          startDate: '2027-04-01',
          endDate: null,
        }),
      ).toThrow('UNIQUE constraint');
    },
  );

  test('rejects two periods with the same start', () => {
    saveRecord('periods');
    expect(() => saveRecord('periods', { id: 'second' })).toThrow(
      'UNIQUE constraint',
    );
  });

  test('counts the length of a note in code points', () => {
    const note = '𠮷'.repeat(MAX_MOOD_NOTE_LENGTH);
    saveRecord('moodEntries', { note });
    expect(database.moodEntries.listAll()[0].note).toBe(note);
  });

  test('accepts every symptom of the model', () => {
    SYMPTOMS.forEach(symptom =>
      saveRecord('symptomEntries', { id: symptom, symptom }),
    );
    expect(database.symptomEntries.listAll()).toHaveLength(SYMPTOMS.length);
  });

  test('accepts every check-in item of the model', () => {
    CHECK_IN_ITEMS.forEach(item => saveRecord('checkInRatings', { item }));
    expect(database.checkInRatings.listAll()).toHaveLength(
      CHECK_IN_ITEMS.length,
    );
  });
});

describe('entries by date', () => {
  test('includes both ends of a range, oldest first', () => {
    ['2027-04-01', '2027-03-31', '2027-03-01', '2027-02-28'].forEach(
      entryDate =>
        database.moodEntries.save(createMoodEntry({ date: entryDate })),
    );
    const entries = database.moodEntries.listInRange({
      startDate: '2027-03-01',
      endDate: '2027-03-31',
    });
    expect(entries.map(entry => entry.date)).toEqual([
      '2027-03-01',
      '2027-03-31',
    ]);
  });

  test('has no first date while the table is empty', () => {
    expect(database.moodEntries.getFirstDate()).toBeNull();
  });

  test('replaces the severity of a symptom on the same date', () => {
    saveRecord('symptomEntries');
    saveRecord('symptomEntries', { id: 'second', severity: 'severe' });
    expect(database.symptomEntries.listAll()).toMatchObject([
      { severity: 'severe' },
    ]);
  });
});

describe('single-row tables', () => {
  test('returns the default settings before any is saved', () => {
    expect(database.settings.read()).toEqual(DEFAULT_SETTINGS);
  });

  test.each([true, false, null])('keeps the setting value %s', value => {
    const settings = { ...DEFAULT_SETTINGS, widgetDetailsHidden: value };
    database.settings.save(settings);
    expect(database.settings.read()).toEqual(settings);
  });

  test('replaces the support plan', () => {
    const plan = { contactName: 'Sam', contactPhone: '', planText: 'Walk' };
    database.supportPlan.save({ ...plan, contactName: 'Alex' });
    database.supportPlan.save(plan);
    expect(database.supportPlan.read()).toEqual(plan);
  });
});
