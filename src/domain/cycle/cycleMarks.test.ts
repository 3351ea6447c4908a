import {
  createPeriod,
  createPeriods,
} from '../../../test/support/createPeriods';
import { DEFAULT_CYCLE_OPTIONS, getCycleMarks } from '.';
import { getDayOfMonth, getMonthRange } from '../date';

const periods = createPeriods([28, 28]);
const openPeriods = periods.with(2, createPeriod('2027-02-26', null));

function listMarkedDays(markedPeriods, month, currentDate, options?) {
  const range = getMonthRange(`${month}-01`);
  const marks = [...getCycleMarks(markedPeriods, range, currentDate, options)];
  const listDays = flag =>
    marks.filter(([, mark]) => mark[flag]).map(([date]) => getDayOfMonth(date));
  return {
    filled: listDays('isFilled'),
    hatched: listDays('isHatched'),
    tinted: listDays('isTinted'),
  };
}

test('marks nothing without periods', () => {
  expect(listMarkedDays([], '2027-03', '2027-03-21')).toEqual({
    filled: [],
    hatched: [],
    tinted: [],
  });
});

test('marks the logged period, the PMS window and the predicted period', () => {
  expect(listMarkedDays(periods, '2027-03', '2027-03-21')).toEqual({
    filled: [1, 2],
    hatched: [26, 27, 28, 29, 30],
    tinted: [19, 20, 21, 22, 23, 24, 25],
  });
});

test('hatches the third predicted period', () => {
  expect(listMarkedDays(periods, '2027-05', '2027-03-21').hatched).toEqual([
    21, 22, 23, 24, 25,
  ]);
});

test('hatches no fourth period', () => {
  expect(listMarkedDays(periods, '2027-06', '2027-03-21').hatched).toEqual([]);
});

test('fills an open period up to today and hatches the rest', () => {
  expect(listMarkedDays(openPeriods, '2027-02', '2027-02-27')).toMatchObject({
    filled: [1, 2, 26, 27],
    hatched: [28],
  });
});

test('fills a forgotten open period for the average length only', () => {
  expect(listMarkedDays(openPeriods, '2027-03', '2027-03-21').filled).toEqual([
    1, 2,
  ]);
});

describe('while the period is late', () => {
  test('hatches what remains of it and tints up to today', () => {
    expect(listMarkedDays(periods, '2027-03', '2027-03-28')).toMatchObject({
      hatched: [28, 29, 30],
      tinted: [19, 20, 21, 22, 23, 24, 25, 26, 27, 28],
    });
  });

  test('marks no later prediction', () => {
    expect(listMarkedDays(periods, '2027-04', '2027-03-28')).toMatchObject({
      hatched: [],
      tinted: [],
    });
  });
});

test('drops the current tint more than 60 days after the last start', () => {
  expect(listMarkedDays(periods, '2027-03', '2027-04-28').tinted).toEqual([]);
});

test('tints the window before a start that ends a valid interval', () => {
  expect(listMarkedDays(periods, '2027-01', '2027-03-21').tinted).toEqual([
    22, 23, 24, 25, 26, 27, 28,
  ]);
});

test('tints no window before a start that ends an irregular interval', () => {
  expect(
    listMarkedDays(createPeriods([28, 28, 70]), '2027-02', '2027-03-21').tinted,
  ).toEqual([]);
});

test('tints nothing without an average cycle length', () => {
  expect(
    listMarkedDays(createPeriods([28]), '2027-02', '2027-03-21').tinted,
  ).toEqual([]);
});

test('follows the PMS window setting', () => {
  const options = { ...DEFAULT_CYCLE_OPTIONS, pmsWindowDays: 3 };
  expect(
    listMarkedDays(periods, '2027-03', '2027-03-21', options).tinted,
  ).toEqual([23, 24, 25]);
});

test('keeps only logged days during a pause', () => {
  const options = {
    ...DEFAULT_CYCLE_OPTIONS,
    trackingPauses: [{ startDate: '2027-03-20', endDate: null }],
  };
  expect(listMarkedDays(periods, '2027-03', '2027-03-21', options)).toEqual({
    filled: [1, 2],
    hatched: [],
    tinted: [],
  });
});
