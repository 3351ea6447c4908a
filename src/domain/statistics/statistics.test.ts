import {
  createMoodEntry,
  createSymptomEntry,
} from '../../../test/support/createEntries';
import { createPeriods } from '../../../test/support/createPeriods';
import { DEFAULT_CYCLE_OPTIONS } from '../cycle';
import {
  getMoodTrend,
  getPhaseTable,
  getStatisticsRange,
  rankSymptomDays,
} from '.';

const SUNDAY = 0;
const MONDAY = 1;

const createAnger = (date, level) =>
  createMoodEntry({ date, kind: 'anger', level });
const createHappiness = (date, level) =>
  createMoodEntry({ date, kind: 'happiness', level });
const createSymptom = (date, symptom, severity = 'mild') =>
  createSymptomEntry({ date, symptom, severity });

test.each([
  ['2027-03-21', 1, '2027-02-22'],
  ['2027-03-21', 6, '2026-09-22'],
  ['2027-03-31', 1, '2027-03-01'],
  ['2027-05-29', 3, '2027-03-01'],
])('on %s, %i months start on %s', (endDate, monthCount, startDate) => {
  expect(getStatisticsRange(endDate, monthCount)).toEqual({
    startDate,
    endDate,
  });
});

describe('the anger trend', () => {
  // From a Wednesday to a Sunday.
  const range = { startDate: '2027-03-03', endDate: '2027-03-21' };
  const entries = [
    createAnger('2027-03-03', 1),
    createAnger('2027-03-04', 1),
    createAnger('2027-03-07', 2),
    createHappiness('2027-03-10', 5),
    createAnger('2027-03-21', 3),
  ];

  test('averages entries, not weeks, and rounds a half up', () => {
    // (1 + 1 + 2 + 3) / 4 = 1.75
    expect(getMoodTrend('anger', entries, range, MONDAY).average).toBe(1.8);
  });

  test('has a gap for a week without anger', () => {
    expect(getMoodTrend('anger', entries, range, MONDAY).weeks).toEqual([
      { startDate: '2027-03-03', average: 1.3 },
      { startDate: '2027-03-08', average: null },
      { startDate: '2027-03-15', average: 3 },
    ]);
  });

  test('follows the first weekday', () => {
    expect(
      getMoodTrend('anger', entries, range, SUNDAY).weeks.map(
        week => week.average,
      ),
    ).toEqual([1, 2, null, 3]);
  });

  test('is absent with only happiness entries', () => {
    expect(
      getMoodTrend('anger', [createHappiness('2027-03-10', 5)], range, MONDAY),
    ).toBeNull();
  });
});

describe('symptom days', () => {
  test('are split by severity', () => {
    const [bloating] = rankSymptomDays([
      createSymptom('2027-03-01', 'bloating', 'mild'),
      createSymptom('2027-03-02', 'bloating', 'severe'),
      createSymptom('2027-03-03', 'bloating', 'severe'),
    ]);
    expect(bloating).toMatchObject({
      dayCount: 3,
      dayCountBySeverity: { mild: 1, moderate: 0, severe: 2 },
    });
  });

  test('rank by days, then summed severity, then the order of the symptom list', () => {
    const ranking = rankSymptomDays([
      createSymptom('2027-03-01', 'acne'),
      createSymptom('2027-03-01', 'cramps'),
      createSymptom('2027-03-01', 'nausea', 'severe'),
      createSymptom('2027-03-01', 'cravings'),
      createSymptom('2027-03-02', 'cravings'),
    ]);
    expect(ranking.map(({ symptom }) => symptom)).toEqual([
      'cravings',
      'nausea',
      'cramps',
      'acne',
    ]);
  });
});

describe('the phase table', () => {
  // Starts on 1 January, 29 January and 26 February predict 26 March. Menstrual ends on 2 March,
  // ovulation is 11 to 13 March, luteal is 14 to 18 March, and PMS starts on 19 March.
  const THREE_PERIODS = createPeriods([28, 28]);
  const range = { startDate: '2026-12-01', endDate: '2027-05-31' };

  function createTable({
    moodEntries = [],
    symptomEntries = [],
    periods = THREE_PERIODS,
    ...options
  }) {
    return getPhaseTable({ moodEntries, symptomEntries }, periods, range, {
      ...DEFAULT_CYCLE_OPTIONS,
      ...options,
    });
  }

  const listAngerPhases = ({ rows }) =>
    rows.filter(row => row.averageAnger !== null).map(row => row.phase);

  test('averages each mood by phase, with null for a phase without entries', () => {
    const { rows } = createTable({
      moodEntries: [
        createAnger('2027-03-02', 1),
        createHappiness('2027-03-03', 4),
        createHappiness('2027-03-10', 5),
        createAnger('2027-03-18', 2),
        createAnger('2027-03-19', 2),
        createAnger('2027-03-20', 3),
        createHappiness('2027-03-20', 1),
      ],
    });
    expect(
      rows.map(row => [row.phase, row.averageAnger, row.averageHappiness]),
    ).toEqual([
      ['menstrual', 1, null],
      ['follicular', null, 4.5],
      ['ovulation', null, null],
      ['luteal', 2, null],
      ['pms', 2.5, 1],
    ]);
  });

  test('lists the top 3 symptoms of a phase', () => {
    const { rows } = createTable({
      symptomEntries: [
        ...['headache', 'cramps', 'bloating', 'acne'].map(symptom =>
          createSymptom('2027-03-19', symptom),
        ),
        createSymptom('2027-03-20', 'acne'),
      ],
    });
    expect(rows[4].topSymptoms).toEqual(['acne', 'headache', 'cramps']);
  });

  test('follows the PMS window setting', () => {
    const moodEntries = [createAnger('2027-03-16', 2)];
    expect(
      listAngerPhases(createTable({ moodEntries, pmsWindowDays: 10 })),
    ).toEqual(['pms']);
  });

  test('keeps the phase that a day had before an early period arrived', () => {
    const table = createTable({
      moodEntries: [createAnger('2027-03-17', 2)],
      periods: createPeriods([28, 28, 20], '2027-03-18'),
    });
    expect(listAngerPhases(table)).toEqual(['luteal']);
  });

  test('counts the entries without a known phase by reason', () => {
    const { skippedEntries } = createTable({
      moodEntries: [
        createAnger('2026-12-20', 1),
        createAnger('2027-02-25', 1),
        createAnger('2027-05-02', 1),
        createAnger('2027-05-20', 1),
      ],
      symptomEntries: [createSymptom('2027-02-25', 'acne')],
      trackingPauses: [{ startDate: '2027-05-01', endDate: '2027-05-05' }],
    });
    expect(skippedEntries).toEqual([
      { reason: 'tooFewPeriods', entryCount: 3 },
      { reason: 'paused', entryCount: 1 },
      { reason: 'noRecentPeriod', entryCount: 1 },
    ]);
  });

  test('has no rows when every entry is skipped', () => {
    const moodEntries = [createAnger('2027-03-17', 2)];
    expect(createTable({ moodEntries, periods: [] }).rows).toEqual([]);
  });
});
