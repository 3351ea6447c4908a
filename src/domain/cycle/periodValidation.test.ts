import { createPeriod } from '../../../test/support/createPeriods';
import { findInvalidPeriod, validatePeriod } from '.';

const CURRENT_DATE = '2027-03-21';

describe('beside a period from 1 to 5 February', () => {
  const otherPeriods = [createPeriod('2027-02-01', '2027-02-05')];

  test.each([
    ['2027-03-01', '2027-03-15'],
    ['2027-03-21', '2027-03-21'],
    ['2027-03-21', null],
    ['2027-02-06', '2027-02-07'],
    ['2027-01-30', '2027-01-31'],
  ])('accepts %s to %s', (startDate, endDate) => {
    expect(
      validatePeriod({ startDate, endDate }, otherPeriods, CURRENT_DATE),
    ).toBeNull();
  });

  test.each([
    ['2027-02-29', null, 'invalidDate', 'startDate'],
    ['2027-03-01', '5 March', 'invalidDate', 'endDate'],
    ['2027-03-22', null, 'startInFuture', 'startDate'],
    ['2027-03-20', '2027-03-22', 'endInFuture', 'endDate'],
    ['2027-03-05', '2027-03-04', 'endBeforeStart', 'endDate'],
    ['2027-03-01', '2027-03-16', 'tooLong', 'endDate'],
    ['2027-02-05', '2027-02-07', 'overlap', 'startDate'],
    ['2027-01-30', '2027-02-01', 'overlap', 'endDate'],
    ['2027-01-30', '2027-02-08', 'overlap', 'endDate'],
    ['2027-01-01', null, 'endRequired', 'endDate'],
  ])('rejects %s to %s as %s in %s', (startDate, endDate, code, field) => {
    expect(
      validatePeriod({ startDate, endDate }, otherPeriods, CURRENT_DATE),
    ).toMatchObject({ code, field });
  });
});

describe('beside an open period', () => {
  const otherPeriods = [createPeriod('2027-02-26', null)];

  test('accepts an earlier closed period', () => {
    expect(
      validatePeriod(createPeriod('2027-01-29'), otherPeriods, CURRENT_DATE),
    ).toBeNull();
  });

  test('rejects a later period', () => {
    expect(
      validatePeriod(createPeriod('2027-03-15'), otherPeriods, CURRENT_DATE)
        .code,
    ).toBe('earlierPeriodOpen');
  });
});

describe('a list', () => {
  test('is valid in any order', () => {
    expect(
      findInvalidPeriod(
        [createPeriod('2027-02-26', null), createPeriod('2027-01-29')],
        CURRENT_DATE,
      ),
    ).toBeNull();
  });

  test('is invalid at the earlier of two overlapping periods', () => {
    const periods = [createPeriod('2027-01-03'), createPeriod('2027-01-01')];
    expect(findInvalidPeriod(periods, CURRENT_DATE)).toMatchObject({
      period: periods[1],
      problem: { code: 'overlap' },
    });
  });
});
