/** Null is a day that was not logged. It is never treated as the lowest value. */
export type DayValue = number | null;

export type WindowClassification =
  'insufficientData' | 'notElevated' | 'elevatedCleared' | 'elevatedPersistent';

export const MIN_KNOWN_DAYS_PER_WINDOW = 4;
const MIN_HIGH_DAYS = 2;

export interface Thresholds {
  /** The lowest value of a high day. */
  highValue: number;
  /** The required increase of the mean, in tenths of a point. */
  minIncreaseTenths: number;
}

/** For anger and symptoms, from 0 to 3. */
export const LEVEL_THRESHOLDS: Thresholds = {
  highValue: 2,
  minIncreaseTenths: 10,
};

/** For check-in ratings, from 1 to 6. The increase is 30% of the range that the person uses. */
export function getRatingThresholds(maxRating: number): Thresholds {
  return { highValue: 4, minIncreaseTenths: 3 * (maxRating - 1) };
}

export interface WindowSummary {
  knownDayCount: number;
  highDayCount: number;
  sum: number;
  /** Null without a known day. */
  mean: number | null;
}

export function summarizeWindow(
  values: readonly DayValue[],
  { highValue }: Thresholds,
): WindowSummary {
  let knownDayCount = 0;
  let highDayCount = 0;
  let sum = 0;
  for (const value of values) {
    if (value !== null) {
      knownDayCount += 1;
      highDayCount += value >= highValue ? 1 : 0;
      sum += value;
    }
  }
  const mean = knownDayCount === 0 ? null : sum / knownDayCount;
  return { knownDayCount, highDayCount, sum, mean };
}

/** Cross-multiplies the means, because floating point rejects an increase that equals the threshold. */
function hasRequiredIncrease(
  premenstrual: WindowSummary,
  postmenstrual: WindowSummary,
  { minIncreaseTenths }: Thresholds,
): boolean {
  const numerator =
    premenstrual.sum * postmenstrual.knownDayCount -
    postmenstrual.sum * premenstrual.knownDayCount;
  const denominator = premenstrual.knownDayCount * postmenstrual.knownDayCount;
  return 10 * numerator >= minIncreaseTenths * denominator;
}

export function classifyWindows(
  premenstrual: WindowSummary,
  postmenstrual: WindowSummary,
  thresholds: Thresholds,
): WindowClassification {
  if (
    premenstrual.knownDayCount < MIN_KNOWN_DAYS_PER_WINDOW ||
    postmenstrual.knownDayCount < MIN_KNOWN_DAYS_PER_WINDOW
  ) {
    return 'insufficientData';
  }
  if (
    premenstrual.highDayCount < MIN_HIGH_DAYS ||
    !hasRequiredIncrease(premenstrual, postmenstrual, thresholds)
  ) {
    return 'notElevated';
  }
  return postmenstrual.highDayCount === 0
    ? 'elevatedCleared'
    : 'elevatedPersistent';
}

/**
 * The C-PASS method (Eisenlohr-Moul et al., 2017) for one item in one cycle.
 * `maxRating` is the person's highest rating on any item.
 */
export function classifyRatingWindows(
  premenstrualRatings: readonly DayValue[],
  postmenstrualRatings: readonly DayValue[],
  maxRating: number,
): WindowClassification {
  const thresholds = getRatingThresholds(maxRating);
  return classifyWindows(
    summarizeWindow(premenstrualRatings, thresholds),
    summarizeWindow(postmenstrualRatings, thresholds),
    thresholds,
  );
}

export function isElevated(classification: WindowClassification): boolean {
  return (
    classification === 'elevatedCleared' ||
    classification === 'elevatedPersistent'
  );
}
