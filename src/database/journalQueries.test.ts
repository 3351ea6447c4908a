import {
  createDayNote,
  createMoodEntry,
  createSymptomEntry,
} from '../../test/support/createEntries';
import { createTestDatabase } from '../../test/support/createTestDatabase';
import { ALL_ENTRIES } from '../domain/journal';

const ANGER = { type: 'mood', kind: 'anger' };
const CRAMPS = { type: 'symptom', symptom: 'cramps' };

const ANGRY_ENTRY = createMoodEntry({
  date: '2027-03-10',
  kind: 'anger',
  level: 2,
  note: 'Queue at the CAFÉ',
  recordedAt: 1,
});
const HAPPY_ENTRY = createMoodEntry({ date: '2027-03-10', recordedAt: 2 });

const DIARY = {
  moodEntries: [
    ANGRY_ENTRY,
    HAPPY_ENTRY,
    createMoodEntry({ date: '2027-03-05', note: 'Café with Sam, 100% fun' }),
    createMoodEntry({ date: '2027-03-04', kind: 'anger', note: "It's a_b" }),
  ],
  symptomEntries: [
    createSymptomEntry({ date: '2027-03-12', symptom: 'cramps' }),
    createSymptomEntry({ date: '2027-03-10', symptom: 'cramps' }),
    createSymptomEntry({
      date: '2027-03-10',
      symptom: 'nausea',
      severity: 'severe',
    }),
  ],
  dayNotes: [
    createDayNote({ date: '2027-03-11', text: 'Read in a cafe' }),
    createDayNote({ date: '2027-03-10', text: 'Early night' }),
  ],
};

let journal;

beforeAll(async () => {
  ({ journal } = await createTestDatabase({ diary: DIARY }));
});

describe('listDates', () => {
  const listDays = (criteria, limit = 30) =>
    journal
      .listDates({ ...ALL_ENTRIES, ...criteria }, limit)
      .map(date => Number(date.slice(8)));

  test('lists each date with any entry once, newest first', () => {
    expect(listDays({})).toEqual([12, 11, 10, 5, 4]);
  });

  test('stops at the limit', () => {
    expect(listDays({}, 2)).toEqual([12, 11]);
  });

  test('searches mood notes and day notes without case or accents', () => {
    expect(listDays({ searchInput: 'cafè' })).toEqual([11, 10, 5]);
  });

  test.each([
    ['%', [5]],
    ['_', [4]],
    ["'", [4]],
    ['\\', []],
  ])('treats %s as plain text', (searchInput, expectedDays) => {
    expect(listDays({ searchInput })).toEqual(expectedDays);
  });

  test('treats white space and NUL as no search', () => {
    expect(listDays({ searchInput: ' \0 ' })).toEqual(listDays({}));
  });

  test('filters by mood kind', () => {
    expect(listDays({ filter: ANGER })).toEqual([10, 4]);
  });

  test('filters by symptom', () => {
    expect(listDays({ filter: CRAMPS })).toEqual([12, 10]);
  });

  test('searches only the notes of the filtered mood kind', () => {
    expect(listDays({ filter: ANGER, searchInput: 'cafe' })).toEqual([10]);
  });

  test('searches only the days that have the filtered symptom', () => {
    expect(listDays({ filter: CRAMPS, searchInput: 'cafe' })).toEqual([10]);
  });
});

describe('readDay', () => {
  const readDay = criteria =>
    journal.readDay('2027-03-10', { ...ALL_ENTRIES, ...criteria });

  test('returns the newest mood and the most severe symptom first', () => {
    expect(readDay({})).toEqual({
      moodEntries: [HAPPY_ENTRY, ANGRY_ENTRY],
      symptomEntries: [
        { symptom: 'nausea', severity: 'severe' },
        { symptom: 'cramps', severity: 'mild' },
      ],
      dayNote: 'Early night',
      isSymptomFree: false,
      ratingCount: 0,
    });
  });

  test('returns only the notes that match a search', () => {
    expect(readDay({ searchInput: 'night' })).toEqual({
      moodEntries: [],
      symptomEntries: [],
      dayNote: 'Early night',
      isSymptomFree: false,
      ratingCount: 0,
    });
  });

  test('returns only the filtered mood kind', () => {
    expect(readDay({ filter: ANGER })).toEqual({
      moodEntries: [ANGRY_ENTRY],
      symptomEntries: [],
      dayNote: null,
      isSymptomFree: false,
      ratingCount: 0,
    });
  });

  test('returns the filtered symptom beside the notes that match', () => {
    expect(readDay({ filter: CRAMPS, searchInput: 'queue' })).toEqual({
      moodEntries: [ANGRY_ENTRY],
      symptomEntries: [{ symptom: 'cramps', severity: 'mild' }],
      dayNote: null,
      isSymptomFree: false,
      ratingCount: 0,
    });
  });
});
