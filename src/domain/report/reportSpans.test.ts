import { createPeriods } from '../../../test/support/createPeriods';
import { DEFAULT_CYCLE_OPTIONS } from '../cycle';
import { listReportSpans } from '.';

function listSpans(periods, firstEntryDate = null) {
  return listReportSpans(
    { periods, options: DEFAULT_CYCLE_OPTIONS, currentDate: '2027-03-21' },
    firstEntryDate,
  ).map(({ range, status }) => [range.startDate, range.endDate, status]);
}

test('the last cycle is unfinished and ends on the current date', () => {
  expect(listSpans(createPeriods([28]))).toEqual([
    ['2027-01-29', '2027-02-25', 'valid'],
    ['2027-02-26', '2027-03-21', 'unfinished'],
  ]);
});

test('without periods, the spans are the months since the first entry', () => {
  expect(listSpans([], '2027-02-14')).toEqual([
    ['2027-02-01', '2027-02-28', 'valid'],
    ['2027-03-01', '2027-03-21', 'unfinished'],
  ]);
});

test('a start after the current date is ignored', () => {
  expect(listSpans(createPeriods([28], '2027-03-22'))).toEqual([
    ['2027-02-22', '2027-03-21', 'unfinished'],
  ]);
});

test('an empty diary has no span', () => {
  expect(listSpans([])).toEqual([]);
});
