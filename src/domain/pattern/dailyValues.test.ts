import {
  createMoodEntry,
  createSymptomEntry,
} from '../../../test/support/createEntries';
import {
  buildDailyValues,
  listLoggedDays,
  type PatternEntries,
} from './dailyValues';
import { PATTERN_ITEMS } from './items';

const date = '2027-03-02';

function buildThreeDays(entries: Partial<PatternEntries>) {
  return buildDailyValues(
    {
      moodEntries: [],
      symptomEntries: [],
      symptomFreeDays: [],
      checkInRatings: [],
      ...entries,
    },
    { startDate: '2027-03-01', endDate: '2027-03-03' },
  );
}

test('an unlogged day is unknown for every item, never zero', () => {
  const { series } = buildThreeDays({ symptomFreeDays: [{ date }] });
  expect(PATTERN_ITEMS.filter(item => series[item][0] !== null)).toEqual([]);
});

test('a symptom entry makes anger and the other symptoms zero', () => {
  const { series } = buildThreeDays({
    symptomEntries: [
      createSymptomEntry({ date, symptom: 'cramps', severity: 'severe' }),
      createSymptomEntry({ date, symptom: 'acne', severity: 'mild' }),
    ],
  });
  expect(series).toMatchObject({
    anger: [null, 0, null],
    'symptoms.cramps': [null, 3, null],
    'symptoms.acne': [null, 1, null],
    'symptoms.nausea': [null, 0, null],
  });
});

test('a "No symptoms" mark makes anger and symptoms zero but no rating known', () => {
  expect(buildThreeDays({ symptomFreeDays: [{ date }] }).series).toMatchObject({
    anger: [null, 0, null],
    'symptoms.anxiety': [null, 0, null],
    'checkInItems.anxiety': [null, null, null],
  });
});

test('a happiness entry makes anger zero and leaves symptoms unknown', () => {
  const moodEntries = [createMoodEntry({ date, kind: 'happiness', level: 5 })];
  expect(buildThreeDays({ moodEntries }).series).toMatchObject({
    anger: [null, 0, null],
    'symptoms.cramps': [null, null, null],
  });
});

test('anger is the highest level of the day', () => {
  const moodEntries = [1, 3, 2].map(level =>
    createMoodEntry({ date, kind: 'anger', level }),
  );
  const { series } = buildThreeDays({
    moodEntries,
    symptomFreeDays: [{ date }],
  });
  expect(series.anger).toEqual([null, 3, null]);
});

test('a rating makes only its own item known', () => {
  const { series } = buildThreeDays({
    checkInRatings: [{ date, item: 'anxiety', rating: 5, enteredDate: date }],
  });
  expect(PATTERN_ITEMS.filter(item => series[item][1] !== null)).toEqual([
    'checkInItems.anxiety',
  ]);
});

test('imported entries make no day known', () => {
  const dailyValues = buildThreeDays({
    moodEntries: [createMoodEntry({ date, kind: 'anger', origin: 'import' })],
    symptomEntries: [createSymptomEntry({ date, origin: 'import' })],
  });
  expect(listLoggedDays(dailyValues)).toEqual([false, false, false]);
});

test('entries outside the range are ignored', () => {
  const { series } = buildThreeDays({
    symptomFreeDays: [{ date: '2027-02-28' }, { date: '2027-03-04' }],
  });
  expect(series.anger).toEqual([null, null, null]);
});
