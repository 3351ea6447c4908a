import {
  DEFAULT_CYCLE_OPTIONS,
  getCycleStatus,
  listCycleIntervals,
  overlapsPause,
  sortPeriods,
  type CycleInterval,
  type CycleOptions,
  type CyclePeriod,
} from '../cycle';
import {
  addDays,
  countDays,
  getDaysBetween,
  getEarlierDate,
  getLaterDate,
  type DateRange,
  type LocalDate,
} from '../date';
import type { Treatment } from '../model';

/** A run of days, as an index and a length within `PeriodWindow.range`. */
export interface DaySpan {
  startIndex: number;
  dayCount: number;
}

/** The index of day 1, the period's start. There is no day 0. */
export const PERIOD_START_INDEX = 14;
/** Days −14 to 10. */
export const WINDOW_DAY_COUNT = PERIOD_START_INDEX + 10;
/** Days −7 to −1. The PMS window setting does not move them. */
export const PREMENSTRUAL_SPAN: DaySpan = {
  startIndex: PERIOD_START_INDEX - 7,
  dayCount: 7,
};
/** Days 4 to 10. */
export const POSTMENSTRUAL_SPAN: DaySpan = {
  startIndex: PERIOD_START_INDEX + 3,
  dayCount: 7,
};

/** With closer starts, days 4 to 10 of one would overlap days −7 to −1 of the next. */
const MIN_START_DISTANCE = 17;

/** The days around one logged start. */
export interface PeriodWindow {
  period: CyclePeriod;
  /** Days −14 to 10. */
  range: DateRange;
}

export function sliceSpan<Value>(
  values: readonly Value[],
  { startIndex, dayCount }: DaySpan,
): Value[] {
  return values.slice(startIndex, startIndex + dayCount);
}

function createPeriodWindow(period: CyclePeriod): PeriodWindow {
  const startDate = addDays(period.startDate, -PERIOD_START_INDEX);
  const endDate = addDays(startDate, WINDOW_DAY_COUNT - 1);
  return { period, range: { startDate, endDate } };
}

function isUsableInterval(interval: CycleInterval | undefined): boolean {
  return (
    interval === undefined ||
    (interval.length >= MIN_START_DISTANCE &&
      interval.status !== 'excluded' &&
      interval.status !== 'paused')
  );
}

/**
 * Returns the windows around the logged starts, oldest first. A window takes days from the
 * cycles on both sides of its start, so an excluded, paused or short cycle removes two windows.
 * The first and the last start have no interval on one side, so pauses are also checked by range.
 */
export function listPeriodWindows(
  periods: readonly CyclePeriod[],
  options: CycleOptions = DEFAULT_CYCLE_OPTIONS,
): PeriodWindow[] {
  const intervals = listCycleIntervals(periods, options);
  return sortPeriods(periods)
    .filter(
      (_, index) =>
        isUsableInterval(intervals[index - 1]) &&
        isUsableInterval(intervals[index]),
    )
    .map(createPeriodWindow)
    .filter(({ range }) => !overlapsPause(range, options));
}

/** A window is compared only after its day 10 has passed. */
export function isWindowComplete(
  { range }: PeriodWindow,
  currentDate: LocalDate,
): boolean {
  return range.endDate < currentDate;
}

export interface ProgressWindow extends PeriodWindow {
  /** True if `period` starts on the predicted date and is not logged yet. */
  isPredicted: boolean;
}

/**
 * Returns the window that logging can still fill: the latest one until its day 10 has passed,
 * then the one around the predicted start. A late period starts on `currentDate` at the earliest.
 */
export function findProgressWindow(
  periods: readonly CyclePeriod[],
  currentDate: LocalDate,
  options: CycleOptions = DEFAULT_CYCLE_OPTIONS,
): ProgressWindow | undefined {
  const [latestWindow] = listPeriodWindows(periods, options).slice(-1);
  const [predictedStart] = getCycleStatus(
    periods,
    currentDate,
    options,
  ).predictedStarts;
  const isInProgress =
    latestWindow && !isWindowComplete(latestWindow, currentDate);
  if (isInProgress || predictedStart === undefined) {
    return latestWindow && { ...latestWindow, isPredicted: false };
  }
  const startDate = getLaterDate(predictedStart, currentDate);
  return {
    ...createPeriodWindow({ startDate, endDate: null }),
    isPredicted: true,
  };
}

/** Returns the days of `range` that a treatment covers, or null if it covers none. */
export function getOverlapSpan(
  range: DateRange,
  treatment: Pick<Treatment, 'startDate' | 'endDate'>,
): DaySpan | null {
  const startDate = getLaterDate(range.startDate, treatment.startDate);
  const endDate = getEarlierDate(
    range.endDate,
    treatment.endDate ?? range.endDate,
  );
  return startDate > endDate
    ? null
    : {
        startIndex: getDaysBetween(range.startDate, startDate),
        dayCount: countDays({ startDate, endDate }),
      };
}
