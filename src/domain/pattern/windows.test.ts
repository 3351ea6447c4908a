import {
  createPeriod,
  createPeriods,
} from '../../../test/support/createPeriods';
import { DEFAULT_CYCLE_OPTIONS, type CycleOptions } from '../cycle';
import { listDates } from '../date';
import type { PeriodRecord } from '../model';
import {
  findProgressWindow,
  getOverlapSpan,
  isWindowComplete,
  listPeriodWindows,
  POSTMENSTRUAL_SPAN,
  PREMENSTRUAL_SPAN,
  sliceSpan,
} from './windows';

const [marchWindow] = listPeriodWindows([createPeriod('2027-03-15')]);

/** Starts on 4 December, 1 January, 29 January and 26 February. */
const FOUR_PERIODS = createPeriods([28, 28, 28]);

function listStartDates(
  periods: PeriodRecord[],
  options?: Partial<CycleOptions>,
) {
  return listPeriodWindows(periods, {
    ...DEFAULT_CYCLE_OPTIONS,
    ...options,
  }).map(({ period }) => period.startDate);
}

test.each([
  ['premenstrual', PREMENSTRUAL_SPAN, '2027-03-08', '2027-03-14'],
  ['postmenstrual', POSTMENSTRUAL_SPAN, '2027-03-18', '2027-03-24'],
])('the %s days of a start on 15 March', (_, span, startDate, endDate) => {
  expect(sliceSpan(listDates(marchWindow.range), span)).toEqual(
    listDates({ startDate, endDate }),
  );
});

test.each([
  ['2027-03-24', false],
  ['2027-03-25', true],
])('a window is complete only after day 10: %s', (currentDate, expected) => {
  expect(isWindowComplete(marchWindow, currentDate)).toBe(expected);
});

test('two starts 16 days apart are both skipped', () => {
  expect(listStartDates(createPeriods([28, 16]))).toEqual(['2027-01-13']);
});

test('starts 17 days apart are kept', () => {
  expect(listStartDates(createPeriods([17]))).toHaveLength(2);
});

test('no day of an excluded cycle is compared', () => {
  const periods = FOUR_PERIODS.map(period =>
    period.startDate === '2027-01-01'
      ? { ...period, cycleReview: 'excluded' }
      : period,
  );
  expect(listStartDates(periods)).toEqual(['2026-12-04', '2027-02-26']);
});

test('a cycle that spans a pause is left out', () => {
  const trackingPauses = [{ startDate: '2027-01-12', endDate: '2027-01-14' }];
  expect(listStartDates(FOUR_PERIODS, { trackingPauses })).toEqual([
    '2026-12-04',
    '2027-02-26',
  ]);
});

test.each([
  ['2027-03-07', 3],
  ['2027-03-08', 4],
])('an open pause from %s leaves %i windows', (startDate, expected) => {
  const trackingPauses = [{ startDate, endDate: null }];
  expect(listStartDates(FOUR_PERIODS, { trackingPauses })).toHaveLength(
    expected,
  );
});

test.each([
  ['2027-01-01', null, { startIndex: 0, dayCount: 24 }],
  ['2027-03-15', '2027-03-16', { startIndex: 14, dayCount: 2 }],
  ['2027-02-01', '2027-02-28', null],
  ['2027-03-25', null, null],
])('the span of a treatment from %s to %s', (startDate, endDate, expected) => {
  expect(getOverlapSpan(marchWindow.range, { startDate, endDate })).toEqual(
    expected,
  );
});

describe('findProgressWindow', () => {
  test.each([
    ['the latest start through its day 10', '2027-03-07', '2027-02-26', false],
    ['the predicted start after day 10', '2027-03-08', '2027-03-26', true],
    [
      'the current date while the period is late',
      '2027-03-29',
      '2027-03-29',
      true,
    ],
    [
      'the latest start without a prediction',
      '2027-06-01',
      '2027-02-26',
      false,
    ],
  ])('uses %s', (_name, currentDate, startDate, isPredicted) => {
    expect(findProgressWindow(FOUR_PERIODS, currentDate)).toMatchObject({
      period: { startDate },
      isPredicted,
    });
  });
});
