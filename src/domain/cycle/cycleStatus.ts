import { fromEpochDay, toEpochDay, type LocalDate } from '../date';
import type { KnownPhase, Phase } from '../model';
import { DEFAULT_PERIOD_LENGTH, REQUIRED_PERIOD_COUNT } from './averages';
import { listCycleIntervals } from './cycleIntervals';
import {
  createCycleModel,
  getCycleDay,
  getDaysUntilPeriod,
  getPhase,
  listPredictedStartDays,
  type CycleModel,
} from './cycleModel';
import {
  DEFAULT_CYCLE_OPTIONS,
  isTrackingPaused,
  type CycleOptions,
} from './cycleOptions';
import { findPeriodIndex, sortPeriods, type CyclePeriod } from './periodSearch';

/** Scales the mean absolute deviation to a range that holds about 4 in 5 real starts. */
const RANGE_WIDTH_FACTOR = 1.5;
/** The deviation, in days, of one assumed extra interval. It keeps a short history's range from collapsing. */
const PRIOR_DEVIATION = 4;

export type NoPredictionReason =
  | 'paused'
  | 'tooFewPeriods'
  | 'irregularCycles'
  | 'excludedCycles'
  | 'noRecentPeriod';

export interface PredictionRange {
  earliestDate: LocalDate;
  latestDate: LocalDate;
}

/** Consecutive cycle days in one phase. */
export interface PhaseSegment {
  phase: KnownPhase;
  firstCycleDay: number;
  dayCount: number;
}

export interface CycleStatus {
  phase: Phase;
  /** Null before the first period and while tracking is paused. */
  cycleDay: number | null;
  /** 0 on the predicted day and negative after it. */
  daysUntilPeriod: number | null;
  avgCycleLength: number | null;
  avgPeriodLength: number;
  predictedStarts: LocalDate[];
  /** The likely range of the first predicted start. */
  predictionRange: PredictionRange | null;
  /** The whole cycle, extended to `cycleDay` while the period is late. Empty without a prediction. */
  phaseSegments: PhaseSegment[];
  /** Null when there is a prediction. */
  noPredictionReason: NoPredictionReason | null;
  /** The number of periods that start on or before the date. */
  periodCount: number;
}

const EMPTY_STATUS: CycleStatus = {
  phase: 'unknown',
  cycleDay: null,
  daysUntilPeriod: null,
  avgCycleLength: null,
  avgPeriodLength: DEFAULT_PERIOD_LENGTH,
  predictedStarts: [],
  predictionRange: null,
  phaseSegments: [],
  noPredictionReason: 'tooFewPeriods',
  periodCount: 0,
};

function createPredictionRange(
  { startEpochDay, cycleLengths }: CycleModel,
  avgCycleLength: number,
): PredictionRange {
  const totalDeviation = cycleLengths.reduce(
    (sum, length) => sum + Math.abs(length - avgCycleLength),
    PRIOR_DEVIATION,
  );
  const halfWidth = Math.round(
    (RANGE_WIDTH_FACTOR * totalDeviation) / (cycleLengths.length + 1),
  );
  const predictedDay = startEpochDay + avgCycleLength;
  return {
    earliestDate: fromEpochDay(predictedDay - halfWidth),
    latestDate: fromEpochDay(predictedDay + halfWidth),
  };
}

function listPhaseSegments(
  cycle: CycleModel,
  lastCycleDay: number,
): PhaseSegment[] {
  const segments: PhaseSegment[] = [];
  for (let cycleDay = 1; cycleDay <= lastCycleDay; cycleDay++) {
    const phase = getPhase(cycle, cycleDay);
    const lastSegment = segments[segments.length - 1];
    if (lastSegment?.phase === phase) {
      lastSegment.dayCount += 1;
    } else if (phase !== 'unknown') {
      segments.push({ phase, firstCycleDay: cycleDay, dayCount: 1 });
    }
  }
  return segments;
}

function getNoAverageReason(
  periods: readonly CyclePeriod[],
  options: CycleOptions,
): NoPredictionReason {
  if (periods.length < REQUIRED_PERIOD_COUNT) {
    return 'tooFewPeriods';
  }
  const hasExcludedInterval = listCycleIntervals(periods, options).some(
    ({ status }) => status === 'excluded' || status === 'paused',
  );
  return hasExcludedInterval ? 'excludedCycles' : 'irregularCycles';
}

/** Returns the status as it was on `date`: periods that start after it are ignored. */
export function getCycleStatus(
  periods: readonly CyclePeriod[],
  date: LocalDate,
  options: CycleOptions = DEFAULT_CYCLE_OPTIONS,
): CycleStatus {
  const sortedPeriods = sortPeriods(periods);
  const periodIndex = findPeriodIndex(sortedPeriods, date);
  const isPaused = isTrackingPaused(date, options);
  if (periodIndex < 0) {
    return isPaused
      ? { ...EMPTY_STATUS, noPredictionReason: 'paused' }
      : EMPTY_STATUS;
  }

  const cycle = createCycleModel(sortedPeriods, periodIndex, options);
  const { avgCycleLength, avgPeriodLength } = cycle;
  const periodCount = periodIndex + 1;
  const history = { avgCycleLength, avgPeriodLength, periodCount };
  if (isPaused) {
    return { ...EMPTY_STATUS, ...history, noPredictionReason: 'paused' };
  }

  const cycleDay = getCycleDay(cycle, toEpochDay(date));
  const phase = getPhase(cycle, cycleDay);
  const daysUntilPeriod = getDaysUntilPeriod(cycle, cycleDay);
  if (avgCycleLength === null || daysUntilPeriod === null) {
    const noPredictionReason =
      avgCycleLength === null
        ? getNoAverageReason(sortedPeriods.slice(0, periodCount), options)
        : 'noRecentPeriod';
    return { ...EMPTY_STATUS, ...history, phase, cycleDay, noPredictionReason };
  }

  return {
    phase,
    cycleDay,
    daysUntilPeriod,
    avgCycleLength,
    avgPeriodLength,
    periodCount,
    predictedStarts: listPredictedStartDays(cycle, cycleDay).map(fromEpochDay),
    predictionRange: createPredictionRange(cycle, avgCycleLength),
    phaseSegments: listPhaseSegments(cycle, Math.max(avgCycleLength, cycleDay)),
    noPredictionReason: null,
  };
}

export function getPredictionRange(
  periods: readonly CyclePeriod[],
  date: LocalDate,
  options: CycleOptions = DEFAULT_CYCLE_OPTIONS,
): PredictionRange | null {
  return getCycleStatus(periods, date, options).predictionRange;
}
