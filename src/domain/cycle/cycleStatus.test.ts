import {
  createPeriod,
  createPeriods,
} from '../../../test/support/createPeriods';
import {
  DEFAULT_CYCLE_OPTIONS,
  getAveragePeriodLength,
  getCycleStatus,
  getPredictionRange,
  listCycleIntervals,
} from '.';

// 1 January, 29 January and 26 February 2027. The next start is predicted for 26 March.
const periods = createPeriods([28, 28]);

function createPauseOptions(startDate, endDate) {
  return { ...DEFAULT_CYCLE_OPTIONS, trackingPauses: [{ startDate, endDate }] };
}

describe('phase', () => {
  test.each([
    ['2027-02-26', 'menstrual', 28],
    ['2027-03-02', 'menstrual', 24],
    ['2027-03-03', 'follicular', 23],
    ['2027-03-10', 'follicular', 16],
    ['2027-03-11', 'ovulation', 15],
    ['2027-03-13', 'ovulation', 13],
    ['2027-03-14', 'luteal', 12],
    ['2027-03-18', 'luteal', 8],
    ['2027-03-19', 'pms', 7],
    ['2027-03-26', 'pms', 0],
    ['2027-04-27', 'pms', -32],
    ['2027-04-28', 'unknown', null],
  ])(
    'on %s is %s, with %s days until the period',
    (date, phase, daysUntilPeriod) => {
      expect(getCycleStatus(periods, date)).toMatchObject({
        phase,
        daysUntilPeriod,
      });
    },
  );

  test('is menstrual on a logged day of the only period', () => {
    expect(
      getCycleStatus([createPeriod('2027-03-01')], '2027-03-05').phase,
    ).toBe('menstrual');
  });

  test.each([
    ['2027-02-28', 'menstrual'],
    ['2027-03-01', 'follicular'],
  ])(
    'of an open period with an average length of 3 is, on %s, %s',
    (date, phase) => {
      const shortPeriods = [
        createPeriod('2027-01-01', '2027-01-03'),
        createPeriod('2027-01-29', '2027-01-31'),
        createPeriod('2027-02-26', null),
      ];
      expect(getCycleStatus(shortPeriods, date).phase).toBe(phase);
    },
  );

  test.each([
    [3, '2027-03-22', 'luteal'],
    [3, '2027-03-23', 'pms'],
    [11, '2027-03-14', 'luteal'],
    [11, '2027-03-15', 'pms'],
  ])('with a %i-day PMS window is, on %s, %s', (pmsWindowDays, date, phase) => {
    const options = { ...DEFAULT_CYCLE_OPTIONS, pmsWindowDays };
    expect(getCycleStatus(periods, date, options).phase).toBe(phase);
  });

  test('segments divide the cycle in phase order', () => {
    expect(getCycleStatus(periods, '2027-03-21').phaseSegments).toEqual([
      { phase: 'menstrual', firstCycleDay: 1, dayCount: 5 },
      { phase: 'follicular', firstCycleDay: 6, dayCount: 8 },
      { phase: 'ovulation', firstCycleDay: 14, dayCount: 3 },
      { phase: 'luteal', firstCycleDay: 17, dayCount: 5 },
      { phase: 'pms', firstCycleDay: 22, dayCount: 7 },
    ]);
  });
});

describe('prediction', () => {
  test('has three starts, one average cycle apart', () => {
    expect(getCycleStatus(periods, '2027-03-21').predictedStarts).toEqual([
      '2027-03-26',
      '2027-04-23',
      '2027-05-21',
    ]);
  });

  test('does not move while the period is late', () => {
    expect(getCycleStatus(periods, '2027-04-25').predictedStarts[0]).toBe(
      '2027-03-26',
    );
  });

  test.each([
    ['tooFewPeriods', [28], '2027-03-21'],
    ['irregularCycles', [28, 61], '2027-03-21'],
    ['irregularCycles', [14, 28], '2027-03-21'],
    ['noRecentPeriod', [28, 28], '2027-04-28'],
  ])(
    'is missing because of %s for intervals %j on %s',
    (reason, lengths, date) => {
      expect(
        getCycleStatus(createPeriods(lengths), date).noPredictionReason,
      ).toBe(reason);
    },
  );

  test('is missing because of excludedCycles when one of two intervals is excluded', () => {
    const reviewedPeriods = periods.with(0, {
      ...periods[0],
      cycleReview: 'excluded',
    });
    expect(
      getCycleStatus(reviewedPeriods, '2027-03-21').noPredictionReason,
    ).toBe('excludedCycles');
  });

  test.each([
    [[28, 28], '2027-03-24', '2027-03-28'],
    [[28, 28, 28, 28, 28, 28], '2027-03-25', '2027-03-27'],
    [[24, 32], '2027-03-20', '2027-04-01'],
  ])(
    'for intervals %j is likely from %s to %s',
    (lengths, earliestDate, latestDate) => {
      expect(getPredictionRange(createPeriods(lengths), '2027-03-05')).toEqual({
        earliestDate,
        latestDate,
      });
    },
  );
});

describe('averages', () => {
  test.each([
    [[28], null],
    [[28, 29], 29],
    [[15, 60], 38],
    [[14, 30, 61, 30], 30],
    [[50, 26, 26, 26, 90, 26, 26, 26], 26],
  ])('the cycle length of intervals %j is %s', (lengths, expectedLength) => {
    expect(
      getCycleStatus(createPeriods(lengths), '2027-03-21').avgCycleLength,
    ).toBe(expectedLength);
  });

  test('the period length is 5 without a closed period', () => {
    expect(getAveragePeriodLength([createPeriod('2027-03-01', null)])).toBe(5);
  });

  test('the period length rounds half up', () => {
    const closedPeriods = [
      createPeriod('2027-01-01', '2027-01-03'),
      createPeriod('2027-02-01', '2027-02-04'),
    ];
    expect(getAveragePeriodLength(closedPeriods)).toBe(4);
  });

  test('the period length ignores all but the last 6 periods', () => {
    const longPeriod = createPeriod('2026-01-01', '2026-01-15');
    expect(
      getAveragePeriodLength([
        longPeriod,
        ...createPeriods([28, 28, 28, 28, 28]),
      ]),
    ).toBe(5);
  });
});

describe('a pause', () => {
  test('hides the phase and the prediction, also on a period day', () => {
    expect(
      getCycleStatus(
        periods,
        '2027-02-28',
        createPauseOptions('2027-02-27', null),
      ),
    ).toMatchObject({
      phase: 'unknown',
      cycleDay: null,
      predictedStarts: [],
      noPredictionReason: 'paused',
    });
  });

  test('no longer applies on the day that tracking resumes', () => {
    const options = createPauseOptions('2027-03-10', '2027-03-21');
    expect(getCycleStatus(periods, '2027-03-21', options).phase).toBe('pms');
  });

  test.each([
    ['2027-01-10', '2027-01-29', ['paused', 'valid']],
    ['2027-01-28', '2027-01-30', ['paused', 'paused']],
    ['2027-01-29', null, ['valid', 'paused']],
    ['2027-02-26', null, ['valid', 'valid']],
  ])(
    'from %s to %s makes the intervals %j',
    (startDate, endDate, expectedStatuses) => {
      const intervals = listCycleIntervals(
        periods,
        createPauseOptions(startDate, endDate),
      );
      expect(intervals.map(interval => interval.status)).toEqual(
        expectedStatuses,
      );
    },
  );
});
