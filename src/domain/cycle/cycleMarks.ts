import { listDates, toEpochDay, type DateRange, type LocalDate } from '../date';
import { createCycleInterval } from './cycleIntervals';
import {
  createCycleModel,
  getCycleDay,
  listPredictedStartDays,
  type CycleModel,
} from './cycleModel';
import {
  DEFAULT_CYCLE_OPTIONS,
  isTrackingPaused,
  type CycleOptions,
} from './cycleOptions';
import { findPeriodIndex, sortPeriods, type CyclePeriod } from './periodSearch';

export interface CycleMark {
  /** A logged period day. It is never hatched or tinted. */
  isFilled: boolean;
  /** A predicted period day. */
  isHatched: boolean;
  /** A day in a PMS window. */
  isTinted: boolean;
}

/** Epoch days, both included. It is empty when `lastDay` precedes `firstDay`. */
type EpochDaySpan = readonly [firstDay: number, lastDay: number];

interface MarkSpans {
  filled: EpochDaySpan[];
  hatched: EpochDaySpan[];
  tinted: EpochDaySpan[];
}

function includesDay(
  spans: readonly EpochDaySpan[],
  epochDay: number,
): boolean {
  return spans.some(span => span[0] <= epochDay && epochDay <= span[1]);
}

/** Adds the logged periods in `range`, and the PMS window before each start that ends a valid interval. */
function addLoggedSpans(
  spans: MarkSpans,
  sortedPeriods: readonly CyclePeriod[],
  range: DateRange,
  options: CycleOptions,
): void {
  const firstIndex = findPeriodIndex(sortedPeriods, range.startDate);
  const lastIndex = findPeriodIndex(sortedPeriods, range.endDate);
  for (let index = Math.max(firstIndex, 0); index <= lastIndex; index++) {
    const period = sortedPeriods[index]!;
    const startDay = toEpochDay(period.startDate);
    spans.filled.push([
      startDay,
      toEpochDay(period.endDate ?? period.startDate),
    ]);

    const nextPeriod = sortedPeriods[index + 1];
    const interval =
      nextPeriod && createCycleInterval(period, nextPeriod.startDate, options);
    if (interval?.status === 'valid') {
      const nextStartDay = startDay + interval.length;
      spans.tinted.push([
        nextStartDay - options.pmsWindowDays,
        nextStartDay - 1,
      ]);
    }
  }
}

function addOpenPeriodSpans(
  spans: MarkSpans,
  { startEpochDay, menstrualDayCount }: CycleModel,
  currentDay: number,
): void {
  const lastDay = startEpochDay + menstrualDayCount - 1;
  spans.filled.push([startEpochDay, Math.min(currentDay, lastDay)]);
  spans.hatched.push([currentDay + 1, lastDay]);
}

function addPredictedSpans(
  spans: MarkSpans,
  cycle: CycleModel,
  currentDay: number,
): void {
  const startDays = listPredictedStartDays(
    cycle,
    getCycleDay(cycle, currentDay),
  );
  for (const startDay of startDays) {
    spans.hatched.push([
      Math.max(startDay, currentDay),
      startDay + cycle.avgPeriodLength - 1,
    ]);
    // The phase stays PMS from the predicted day on, so the tint runs up to `currentDay`.
    spans.tinted.push([
      startDay - cycle.pmsWindowDays,
      Math.max(startDay - 1, currentDay),
    ]);
    if (startDay < currentDay) {
      // Later predictions depend on a start that is already late.
      return;
    }
  }
}

/** Returns the calendar marks of every date in `range`, as seen on `currentDate`. */
export function getCycleMarks(
  periods: readonly CyclePeriod[],
  range: DateRange,
  currentDate: LocalDate,
  options: CycleOptions = DEFAULT_CYCLE_OPTIONS,
): Map<LocalDate, CycleMark> {
  const sortedPeriods = sortPeriods(periods);
  const currentIndex = findPeriodIndex(sortedPeriods, currentDate);
  const currentDay = toEpochDay(currentDate);
  const cycle =
    currentIndex < 0
      ? null
      : createCycleModel(sortedPeriods, currentIndex, options);

  const spans: MarkSpans = { filled: [], hatched: [], tinted: [] };
  addLoggedSpans(spans, sortedPeriods, range, options);
  if (cycle) {
    addPredictedSpans(spans, cycle, currentDay);
    if (sortedPeriods[currentIndex]?.endDate === null) {
      addOpenPeriodSpans(spans, cycle, currentDay);
    }
  }

  const canHatch = !isTrackingPaused(currentDate, options);
  const canTint = canHatch && cycle !== null && cycle.avgCycleLength !== null;
  const firstDay = toEpochDay(range.startDate);
  const marksByDate = new Map<LocalDate, CycleMark>();
  listDates(range).forEach((date, offset) => {
    const epochDay = firstDay + offset;
    const isFilled = includesDay(spans.filled, epochDay);
    marksByDate.set(date, {
      isFilled,
      isHatched: canHatch && !isFilled && includesDay(spans.hatched, epochDay),
      isTinted:
        canTint &&
        !isFilled &&
        includesDay(spans.tinted, epochDay) &&
        !isTrackingPaused(date, options),
    });
  });
  return marksByDate;
}
