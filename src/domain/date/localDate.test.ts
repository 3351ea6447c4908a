import fc from 'fast-check';
import {
  addDays,
  addMonths,
  countDays,
  fromEpochDay,
  getDaysBetween,
  getMonthRange,
  getWeekday,
  getWeekStart,
  isLocalDate,
  listDates,
  toEpochDay,
} from '.';

test.each([
  ['2028-02-29', true],
  ['2027-02-29', false],
  ['2027-04-31', false],
  ['2027-13-01', false],
  ['2027-3-1', false],
  ['2027-03-01T00:00', false],
  ['', false],
])('isLocalDate(%j) is %s', (text, expected) => {
  expect(isLocalDate(text)).toBe(expected);
});

test.each([
  ['a leap day', '2028-02-28', '2028-02-29'],
  ['a common February', '2027-02-28', '2027-03-01'],
  ['the new year', '2026-12-31', '2027-01-01'],
  ['the start of DST in Los Angeles', '2027-03-14', '2027-03-15'],
  ['the end of DST in Berlin', '2027-10-31', '2027-11-01'],
])('adds one day across %s', (_, date, expectedDate) => {
  expect(addDays(date, 1)).toBe(expectedDate);
});

test('counts both ends of a range', () => {
  expect(countDays({ startDate: '2027-03-01', endDate: '2027-03-15' })).toBe(
    15,
  );
});

test('lists 29 February in a leap year', () => {
  expect(listDates({ startDate: '2028-02-28', endDate: '2028-03-01' })).toEqual(
    ['2028-02-28', '2028-02-29', '2028-03-01'],
  );
});

test.each([
  ['2027-03-31', -1, '2027-02-28'],
  ['2028-03-31', -1, '2028-02-29'],
  ['2028-02-29', 12, '2029-02-28'],
  ['2027-01-15', -3, '2026-10-15'],
])('%s plus %i months is %s', (date, monthCount, expectedDate) => {
  expect(addMonths(date, monthCount)).toBe(expectedDate);
});

test('the range of a leap February ends on the 29th', () => {
  expect(getMonthRange('2028-02-10')).toEqual({
    startDate: '2028-02-01',
    endDate: '2028-02-29',
  });
});

test.each([
  ['2027-08-01', 0],
  ['2028-02-29', 2],
  ['1969-12-27', 6],
])('the weekday of %s is %i', (date, expectedWeekday) => {
  expect(getWeekday(date)).toBe(expectedWeekday);
});

test.each([
  [0, '2027-08-01'],
  [1, '2027-07-26'],
  [6, '2027-07-31'],
])(
  'with first weekday %i, a month that starts on Sunday has its first week from %s',
  (firstWeekday, expectedDate) => {
    expect(getWeekStart('2027-08-01', firstWeekday)).toBe(expectedDate);
  },
);

describe('for any date', () => {
  const epochDayArbitrary = fc.integer({ min: 0, max: 40_000 });
  const parameters = { seed: 2027 };

  test('the epoch day survives a round trip', () => {
    fc.assert(
      fc.property(epochDayArbitrary, epochDay => {
        expect(toEpochDay(fromEpochDay(epochDay))).toBe(epochDay);
      }),
      parameters,
    );
  });

  test('getDaysBetween reverses addDays', () => {
    fc.assert(
      fc.property(
        epochDayArbitrary.map(fromEpochDay),
        fc.integer({ min: -4000, max: 4000 }),
        (date, dayCount) => {
          expect(getDaysBetween(date, addDays(date, dayCount))).toBe(dayCount);
        },
      ),
      parameters,
    );
  });
});
