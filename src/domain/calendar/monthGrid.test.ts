import fc from 'fast-check';
import { addMonths, getMonthRange, getWeekday, listDates } from '../date';
import {
  listCalendarMonths,
  listColumnSpans,
  listWeekdays,
  listWeeks,
  MAX_WEEKS_PER_MONTH,
} from './monthGrid';

const SUNDAY = 0;
const MONDAY = 1;

describe('listWeeks', () => {
  test('starts a month that begins on Sunday in the last column of a Monday week', () => {
    expect(listWeeks('2027-08-01', MONDAY)[0]).toEqual([
      ...Array(6).fill(null),
      '2027-08-01',
    ]);
  });

  test('starts the same month in the first column of a Sunday week', () => {
    expect(listWeeks('2027-08-01', SUNDAY)[0][0]).toBe('2027-08-01');
  });

  test.each([
    ['2027-02-01', 4],
    ['2027-03-01', 5],
    ['2027-05-01', 6],
  ])('lays out %s in %i Monday weeks', (month, weekCount) => {
    expect(listWeeks(month, MONDAY)).toHaveLength(weekCount);
  });

  test('includes 29 February in a leap year', () => {
    expect(listWeeks('2028-02-01', MONDAY).flat()).toContain('2028-02-29');
  });

  test('puts every day of any month once under its weekday', () => {
    fc.assert(
      fc.property(fc.nat(1200), fc.nat(6), (monthOffset, firstWeekday) => {
        const month = addMonths('1960-01-01', monthOffset);
        const weeks = listWeeks(month, firstWeekday);
        const weekdays = listWeekdays(firstWeekday);
        expect(weeks.length).toBeLessThanOrEqual(MAX_WEEKS_PER_MONTH);
        expect(weeks.flat().filter(Boolean)).toEqual(
          listDates(getMonthRange(month)),
        );
        return weeks.every(week =>
          week.every(
            (date, column) => !date || getWeekday(date) === weekdays[column],
          ),
        );
      }),
      { seed: 1 },
    );
  });
});

describe('listColumnSpans', () => {
  const [firstWeek] = listWeeks('2027-04-01', MONDAY);

  test('joins adjacent days and skips the cells of other months', () => {
    expect(listColumnSpans(firstWeek, () => true)).toEqual([
      { firstColumn: 3, columnCount: 4 },
    ]);
  });

  test('splits at an excluded day', () => {
    expect(listColumnSpans(firstWeek, date => date !== '2027-04-02')).toEqual([
      { firstColumn: 3, columnCount: 1 },
      { firstColumn: 5, columnCount: 2 },
    ]);
  });
});

describe('listCalendarMonths', () => {
  const CURRENT_DATE = '2027-03-31';

  test('starts two years before the first record', () => {
    expect(listCalendarMonths('2017-06-15', CURRENT_DATE)[0]).toBe(
      '2015-06-01',
    );
  });

  test('ends a year after the current month', () => {
    expect(listCalendarMonths(CURRENT_DATE, CURRENT_DATE).pop()).toBe(
      '2028-03-01',
    );
  });

  test('includes the current month when the clock is set before every record', () => {
    expect(listCalendarMonths('2035-01-01', CURRENT_DATE)).toContain(
      '2027-03-01',
    );
  });

  test('stays bounded for a record with an implausible year', () => {
    expect(listCalendarMonths('0027-01-01', CURRENT_DATE)[0]).toBe(
      '1975-03-01',
    );
  });
});
