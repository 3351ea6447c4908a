import {
  createPeriod,
  createPeriods,
} from '../../../test/support/createPeriods';
import {
  canStayOpen,
  clearStaleReviews,
  getDefaultEndDate,
  suggestEndDate,
} from '.';

const CURRENT_DATE = '2027-03-21';
const periods = createPeriods([28, 28]);

test.each([
  ['one average length later', '2027-03-10', '2027-03-14'],
  ['today at the latest', '2027-03-19', '2027-03-21'],
  ['before the next start', '2027-02-24', '2027-02-25'],
])('the suggested end is %s', (_, startDate, expectedDate) => {
  expect(suggestEndDate(startDate, periods, CURRENT_DATE)).toBe(expectedDate);
});

test.each([
  ['2027-03-16', '2027-03-20'],
  ['2027-03-17', null],
])('the default end for a start on %s is %s', (startDate, expectedDate) => {
  expect(getDefaultEndDate(startDate, periods, CURRENT_DATE)).toBe(
    expectedDate,
  );
});

test.each([
  ['2027-03-07', '2027-03-21', true],
  ['2027-03-06', '2027-03-21', false],
  ['2027-02-20', '2027-03-01', false],
])('canStayOpen from %s on %s is %s', (startDate, currentDate, expected) => {
  expect(canStayOpen(startDate, periods, currentDate)).toBe(expected);
});

describe('the review of the second interval', () => {
  const reviewed = periods.with(1, { ...periods[1], cycleReview: 'excluded' });
  const changePeriod = (index, changes) =>
    reviewed.with(index, { ...reviewed[index], ...changes });

  test.each([
    ['its start moves', changePeriod(1, { startDate: '2027-01-28' }), null],
    [
      'the next start moves',
      changePeriod(2, { startDate: '2027-02-25' }),
      null,
    ],
    ['the next period is deleted', reviewed.slice(0, 2), null],
    [
      'a period is added inside it',
      [...reviewed, createPeriod('2027-02-12')],
      null,
    ],
    [
      'only an end changes',
      changePeriod(1, { endDate: '2027-01-31' }),
      'excluded',
    ],
    [
      'an earlier start moves',
      changePeriod(0, { startDate: '2026-12-31' }),
      'excluded',
    ],
  ])('after %s', (_, nextPeriods, expectedReview) => {
    expect(clearStaleReviews(reviewed, nextPeriods)[1].cycleReview).toBe(
      expectedReview,
    );
  });
});
