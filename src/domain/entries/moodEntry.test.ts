import { toZonedDateTime } from '../date';
import { getEntryTime, resolveEntryTime, validateMoodEntry } from './moodEntry';

const BERLIN_ENTRY = {
  note: '',
  date: '2027-03-21',
  recordedAt: Date.parse('2027-03-21T13:05:42Z'),
  utcOffsetMinutes: 60,
};
const TOKYO = 'Asia/Tokyo';
const NOW = toZonedDateTime(Date.parse('2027-03-25T03:00:30Z'), TOKYO);

test('the entry time uses the stored offset', () => {
  expect(getEntryTime(BERLIN_ENTRY)).toBe('14:05');
});

test('an unchanged time keeps its instant', () => {
  const { instant } = resolveEntryTime(
    { date: '2027-03-21', time: '14:05' },
    BERLIN_ENTRY,
    NOW,
    TOKYO,
  );
  expect(instant).toBe(BERLIN_ENTRY.recordedAt);
});

test('another time on the same day keeps the stored offset', () => {
  expect(
    resolveEntryTime(
      { date: '2027-03-21', time: '09:00' },
      BERLIN_ENTRY,
      NOW,
      TOKYO,
    ),
  ).toMatchObject({ time: '09:00', utcOffsetMinutes: 60 });
});

test('another day takes the offset of the current zone', () => {
  expect(
    resolveEntryTime(
      { date: '2027-03-24', time: '09:00' },
      BERLIN_ENTRY,
      NOW,
      TOKYO,
    ),
  ).toMatchObject({ date: '2027-03-24', utcOffsetMinutes: 540 });
});

test('a new entry in the current minute sorts after earlier ones of that minute', () => {
  expect(resolveEntryTime(NOW, null, NOW, TOKYO).instant).toBe(NOW.instant);
});

test('an entry stays valid after the clock was set back', () => {
  const earlierNow = toZonedDateTime(BERLIN_ENTRY.recordedAt - 1, TOKYO);
  expect(validateMoodEntry(BERLIN_ENTRY, BERLIN_ENTRY, earlierNow)).toBeNull();
});
