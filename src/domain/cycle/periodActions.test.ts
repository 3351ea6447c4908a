import {
  createPeriod,
  createPeriods,
} from '../../../test/support/createPeriods';
import {
  getCurrentPeriodAction,
  getCycleStatus,
  getDayPeriods,
  isPeriodDue,
} from '.';

test.each([
  [null, '2027-03-01', 'end'],
  [null, '2027-03-05', 'end'],
  [null, '2027-03-06', 'askEnd'],
  [null, '2027-03-15', 'askEnd'],
  [null, '2027-03-16', 'confirmEnd'],
  ['2027-03-05', '2027-03-05', 'reopen'],
  ['2027-03-05', '2027-03-06', 'askReopen'],
  ['2027-03-05', '2027-03-08', 'askReopen'],
  ['2027-03-05', '2027-03-09', 'start'],
  ['2027-03-15', '2027-03-16', 'start'],
  [null, '2027-02-28', 'edit'],
])(
  'for a period from 1 March to %s, the action on %s is %s',
  (endDate, currentDate, expectedType) => {
    expect(
      getCurrentPeriodAction([createPeriod('2027-03-01', endDate)], currentDate)
        .type,
    ).toBe(expectedType);
  },
);

test.each([
  [[], '2027-03-05', true],
  [[28, 28], '2027-03-18', false],
  [[28, 28], '2027-03-19', true],
  [[20, 36], '2027-03-16', true],
])('isPeriodDue after intervals %j on %s is %s', (lengths, date, expected) => {
  expect(isPeriodDue(getCycleStatus(createPeriods(lengths), date), date)).toBe(
    expected,
  );
});

describe('around a period from 10 to 14 March', () => {
  const period = createPeriod('2027-03-10');

  test.each([
    ['2027-03-02', []],
    ['2027-03-03', ['movablePeriod']],
    ['2027-03-10', ['containingPeriod', 'endablePeriod']],
    ['2027-03-14', ['containingPeriod']],
    ['2027-03-24', ['endablePeriod']],
    ['2027-03-25', []],
  ])('%s has %j', (date, expectedKeys) => {
    const dayPeriods = getDayPeriods([period], date);
    expect(
      Object.keys(dayPeriods).filter(key => dayPeriods[key] === period),
    ).toEqual(expectedKeys);
  });
});

test('a start cannot move so far that the period exceeds 15 days', () => {
  const periods = [createPeriod('2027-03-10', '2027-03-23')];
  expect(getDayPeriods(periods, '2027-03-08').movablePeriod).toBeNull();
});
