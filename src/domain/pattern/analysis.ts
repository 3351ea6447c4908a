import { getMean } from '../mean';
import {
  classifyWindows,
  getRatingThresholds,
  isElevated,
  LEVEL_THRESHOLDS,
  summarizeWindow,
  type DayValue,
  type Thresholds,
  type WindowClassification,
  type WindowSummary,
} from './classification';
import type { DailyValues } from './dailyValues';
import {
  getValueScale,
  isRatingItem,
  PATTERN_ITEMS,
  RATING_ITEMS,
  type PatternItem,
} from './items';
import {
  POSTMENSTRUAL_SPAN,
  PREMENSTRUAL_SPAN,
  sliceSpan,
  WINDOW_DAY_COUNT,
  type PeriodWindow,
} from './windows';

export const MIN_PATTERN_CYCLE_COUNT = 2;

/** A window and the values of its `range`. */
export interface WindowValues extends PeriodWindow {
  dailyValues: DailyValues;
}

/** One item around one logged start. */
export interface CycleResult extends PeriodWindow {
  /** Days −14 to 10. */
  values: DayValue[];
  premenstrual: WindowSummary;
  postmenstrual: WindowSummary;
  classification: WindowClassification;
}

export type PatternVerdict = 'pattern' | 'noPattern' | 'insufficientData';

export interface ItemPattern {
  item: PatternItem;
  verdict: PatternVerdict;
  /** In the order of the analyzed windows. */
  cycles: CycleResult[];
  /** Cycles with enough known days in both windows. */
  scorableCount: number;
  elevatedCount: number;
  /** Elevated cycles with no high day on days 4 to 10. */
  clearedCount: number;
  /** Scorable cycles that are still needed for a verdict. */
  missingCycleCount: number;
  knownDayCount: number;
  /** True if the item was above the lowest value of its scale on any day. */
  hasOccurred: boolean;
}

/** Returns the highest check-in rating on any item, or 1 without ratings. */
export function getMaxRating(shownValues: readonly DailyValues[]): number {
  let maxRating = 1;
  for (const { series } of shownValues) {
    for (const item of RATING_ITEMS) {
      for (const rating of series[item]) {
        if (rating !== null && rating > maxRating) {
          maxRating = rating;
        }
      }
    }
  }
  return maxRating;
}

function compareCycle(
  { period, range, dailyValues }: WindowValues,
  item: PatternItem,
  thresholds: Thresholds,
): CycleResult {
  const values = dailyValues.series[item];
  const premenstrual = summarizeWindow(
    sliceSpan(values, PREMENSTRUAL_SPAN),
    thresholds,
  );
  const postmenstrual = summarizeWindow(
    sliceSpan(values, POSTMENSTRUAL_SPAN),
    thresholds,
  );
  const classification = classifyWindows(
    premenstrual,
    postmenstrual,
    thresholds,
  );
  return { period, range, values, premenstrual, postmenstrual, classification };
}

/** Requires more than half of the cycles: "at least half" reports far more patterns in noise. */
function getVerdict(
  elevatedCount: number,
  scorableCount: number,
): PatternVerdict {
  if (scorableCount < MIN_PATTERN_CYCLE_COUNT) {
    return 'insufficientData';
  }
  return elevatedCount >= MIN_PATTERN_CYCLE_COUNT &&
    2 * elevatedCount > scorableCount
    ? 'pattern'
    : 'noPattern';
}

function analyzeItem(
  windows: readonly WindowValues[],
  item: PatternItem,
  thresholds: Thresholds,
): ItemPattern {
  const cycles = windows.map(window => compareCycle(window, item, thresholds));
  const { minValue } = getValueScale(item);
  let scorableCount = 0;
  let elevatedCount = 0;
  let clearedCount = 0;
  let knownDayCount = 0;
  let hasOccurred = false;
  for (const { classification, values } of cycles) {
    const total = summarizeWindow(values, thresholds);
    scorableCount += classification === 'insufficientData' ? 0 : 1;
    elevatedCount += isElevated(classification) ? 1 : 0;
    clearedCount += classification === 'elevatedCleared' ? 1 : 0;
    knownDayCount += total.knownDayCount;
    hasOccurred ||= total.sum > minValue * total.knownDayCount;
  }
  return {
    item,
    verdict: getVerdict(elevatedCount, scorableCount),
    cycles,
    scorableCount,
    elevatedCount,
    clearedCount,
    missingCycleCount: Math.max(0, MIN_PATTERN_CYCLE_COUNT - scorableCount),
    knownDayCount,
    hasOccurred,
  };
}

/**
 * Returns one result for each of `PATTERN_ITEMS`, in that order. `windows` must be complete.
 * A caller that shows more days than the windows passes the `maxRating` of all of them.
 */
export function analyzePatterns(
  windows: readonly WindowValues[],
  maxRating = getMaxRating(windows.map(({ dailyValues }) => dailyValues)),
): ItemPattern[] {
  const ratingThresholds = getRatingThresholds(maxRating);
  return PATTERN_ITEMS.map(item =>
    analyzeItem(
      windows,
      item,
      isRatingItem(item) ? ratingThresholds : LEVEL_THRESHOLDS,
    ),
  );
}

const VERDICT_RANKS: Record<PatternVerdict, number> = {
  pattern: 0,
  noPattern: 1,
  insufficientData: 2,
};

/** Keeps the items that occurred: patterns first, then by elevated cycles, then in item order. */
export function rankPatterns(patterns: readonly ItemPattern[]): ItemPattern[] {
  return patterns
    .filter(({ hasOccurred }) => hasOccurred)
    .sort(
      (first, second) =>
        VERDICT_RANKS[first.verdict] - VERDICT_RANKS[second.verdict] ||
        second.elevatedCount - first.elevatedCount ||
        PATTERN_ITEMS.indexOf(first.item) - PATTERN_ITEMS.indexOf(second.item),
    );
}

/** The verdict of the whole diary: a pattern in any item, or else whether any item could be compared. */
export function getOverallVerdict(
  patterns: readonly ItemPattern[],
): PatternVerdict {
  const verdicts = patterns.map(({ verdict }) => verdict);
  if (verdicts.includes('pattern')) {
    return 'pattern';
  }
  return verdicts.includes('noPattern') ? 'noPattern' : 'insufficientData';
}

/** Returns the mean of the known values, or null if there is none. */
export function getMeanOfKnown(values: readonly DayValue[]): number | null {
  const knownValues = values.filter(value => value !== null);
  return knownValues.length === 0 ? null : getMean(knownValues);
}

/** Returns the mean over the cycles for each of days −14 to 10. */
export function getAveragesByDay({ cycles }: ItemPattern): DayValue[] {
  return Array.from({ length: WINDOW_DAY_COUNT }, (_, dayIndex) =>
    getMeanOfKnown(cycles.map(cycle => cycle.values[dayIndex] ?? null)),
  );
}
