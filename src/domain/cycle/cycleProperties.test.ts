import fc from 'fast-check';
import { createPeriods } from '../../../test/support/createPeriods';
import {
  getCycleMarks,
  getCycleStatus,
  getPhasesByDate,
  suggestEndDate,
  validatePeriod,
} from '.';
import { addDays, listDates } from '../date';

const LAST_START_DATE = '2027-02-26';

const diaryArbitrary = fc
  .record({
    cycleLengths: fc.array(fc.integer({ min: 10, max: 70 }), { maxLength: 10 }),
    excludedIndex: fc.nat(12),
    isLastOpen: fc.boolean(),
    elapsedDays: fc.integer({ min: 4, max: 70 }),
    pmsWindowDays: fc.integer({ min: 3, max: 11 }),
    pauseOffsets: fc.array(fc.integer({ min: -120, max: 60 }), {
      maxLength: 1,
    }),
  })
  .map(values => {
    const currentDate = addDays(LAST_START_DATE, values.elapsedDays);
    const periods = createPeriods(values.cycleLengths, LAST_START_DATE).map(
      (period, index) => ({
        ...period,
        endDate:
          values.isLastOpen && period.startDate === LAST_START_DATE
            ? null
            : period.endDate,
        cycleReview: index === values.excludedIndex ? 'excluded' : null,
      }),
    );
    const trackingPauses = values.pauseOffsets.map(offset => ({
      startDate: addDays(LAST_START_DATE, offset),
      endDate: addDays(LAST_START_DATE, offset + 10),
    }));
    return {
      periods,
      currentDate,
      range: { startDate: addDays(currentDate, -120), endDate: currentDate },
      options: { pmsWindowDays: values.pmsWindowDays, trackingPauses },
    };
  });

function assertForAllDiaries(assertDiary) {
  fc.assert(fc.property(diaryArbitrary, assertDiary), {
    seed: 2027,
    numRuns: 200,
  });
}

test('the status does not depend on the order of the records', () => {
  assertForAllDiaries(({ periods, currentDate, options }) => {
    expect(getCycleStatus(periods.toReversed(), currentDate, options)).toEqual(
      getCycleStatus(periods, currentDate, options),
    );
  });
});

test('the status of a date ignores later periods', () => {
  assertForAllDiaries(({ periods, range: { startDate }, options }) => {
    const earlierPeriods = periods.filter(
      period => period.startDate <= startDate,
    );
    expect(getCycleStatus(periods, startDate, options)).toEqual(
      getCycleStatus(earlierPeriods, startDate, options),
    );
  });
});

test('the phases of a range equal the status of each date', () => {
  assertForAllDiaries(({ periods, range, options }) => {
    expect([...getPhasesByDate(periods, range, options)]).toEqual(
      listDates(range).map(date => [
        date,
        getCycleStatus(periods, date, options).phase,
      ]),
    );
  });
});

test('the segment that holds the cycle day has the current phase', () => {
  assertForAllDiaries(({ periods, currentDate, options }) => {
    const status = getCycleStatus(periods, currentDate, options);
    fc.pre(status.noPredictionReason === null);
    const segment = status.phaseSegments.find(
      ({ firstCycleDay, dayCount }) =>
        status.cycleDay < firstCycleDay + dayCount,
    );
    expect(segment.phase).toBe(status.phase);
  });
});

test('today is tinted exactly when its phase is PMS', () => {
  assertForAllDiaries(({ periods, currentDate, range, options }) => {
    const mark = getCycleMarks(periods, range, currentDate, options).get(
      currentDate,
    );
    expect(mark.isTinted).toBe(
      getCycleStatus(periods, currentDate, options).phase === 'pms',
    );
  });
});

test('no past day is hatched', () => {
  assertForAllDiaries(({ periods, currentDate, range, options }) => {
    const marks = [...getCycleMarks(periods, range, currentDate, options)];
    expect(
      marks.filter(([date, mark]) => mark.isHatched && date < currentDate),
    ).toEqual([]);
  });
});

test('no filled day is tinted', () => {
  assertForAllDiaries(({ periods, currentDate, range, options }) => {
    const marks = [
      ...getCycleMarks(periods, range, currentDate, options).values(),
    ];
    expect(marks.filter(mark => mark.isFilled && mark.isTinted)).toEqual([]);
  });
});

test('a suggested end is valid whenever its start is', () => {
  assertForAllDiaries(({ periods, currentDate, range: { startDate } }) => {
    fc.pre(
      !validatePeriod({ startDate, endDate: startDate }, periods, currentDate),
    );
    const endDate = suggestEndDate(startDate, periods, currentDate);
    expect(
      validatePeriod({ startDate, endDate }, periods, currentDate),
    ).toBeNull();
  });
});
