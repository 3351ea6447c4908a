import { createPeriods } from '../../../test/support/createPeriods';
import { DEFAULT_CYCLE_OPTIONS, findLongInterval, getCycleStatus } from '.';

describe('six intervals of 28 days and then one of 56', () => {
  const periods = createPeriods([28, 28, 28, 28, 28, 28, 56]);
  const reviewLongInterval = cycleReview =>
    periods.with(6, { ...periods[6], cycleReview });

  test('raise the question, with a start in the middle', () => {
    expect(findLongInterval(periods)).toMatchObject({
      length: 56,
      suggestedStartDate: '2027-01-29',
    });
  });

  test('average 33 days while the long one is kept', () => {
    expect(
      getCycleStatus(reviewLongInterval('kept'), '2027-03-21').avgCycleLength,
    ).toBe(33);
  });

  test('average 28 days once the long one is excluded', () => {
    expect(
      getCycleStatus(reviewLongInterval('excluded'), '2027-03-21')
        .avgCycleLength,
    ).toBe(28);
  });

  test.each(['kept', 'excluded'])('raise no question once it is %s', review => {
    expect(findLongInterval(reviewLongInterval(review))).toBeNull();
  });

  test('raise no question if the long one spans a pause', () => {
    const trackingPauses = [{ startDate: '2027-01-20', endDate: '2027-02-01' }];
    expect(
      findLongInterval(periods, { ...DEFAULT_CYCLE_OPTIONS, trackingPauses }),
    ).toBeNull();
  });
});

test.each([
  [[30, 30, 30, 48], 48],
  [[30, 30, 30, 47], undefined],
  [[28, 28, 56], undefined],
  [[26, 28, 32, 40, 48], 48],
  [[28, 28, 28, 56, 28, 28, 28, 28, 28], 56],
  [[28, 28, 28, 56, 28, 28, 28, 28, 28, 28], undefined],
])('the long interval of %j is %s', (lengths, expectedLength) => {
  expect(findLongInterval(createPeriods(lengths))?.length).toBe(expectedLength);
});
