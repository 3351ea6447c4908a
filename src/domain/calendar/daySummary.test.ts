import { summarizeDays } from './daySummary';

const date = '2027-03-21';

test('keeps the highest level of each kind, not the latest', () => {
  const moodEntries = [
    { date, kind: 'anger', level: 3 },
    { date, kind: 'happiness', level: 4 },
    { date, kind: 'anger', level: 1 },
  ];
  expect(summarizeDays(moodEntries, []).get(date).highestLevels).toEqual({
    anger: 3,
    happiness: 4,
  });
});

test('counts the symptoms of each date separately', () => {
  const summaries = summarizeDays(
    [],
    [{ date }, { date: '2027-03-20' }, { date }],
  );
  expect(summaries.get(date).symptomCount).toBe(2);
});
