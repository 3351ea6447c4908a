import { countDays, toEpochDay } from '../date';
import type { KnownPhase, Phase } from '../model';
import { averageCycleLengths, averagePeriodLengths } from './averages';
import { MAX_CYCLE_LENGTH } from './cycleIntervals';
import type { CycleOptions } from './cycleOptions';
import type { CyclePeriod } from './periodSearch';
import {
  listRecentCycleLengths,
  listRecentPeriodLengths,
} from './recentLengths';

const PREDICTED_PERIOD_COUNT = 3;
/** Ovulation is estimated at 15 to 13 days before the predicted start. */
const OVULATION_FIRST_DAY = 15;
const OVULATION_LAST_DAY = 13;

/** What is known about one cycle from its own record and the earlier ones. */
export interface CycleModel {
  startEpochDay: number;
  /** The logged length, or the average while the period is open. */
  menstrualDayCount: number;
  cycleLengths: number[];
  avgCycleLength: number | null;
  avgPeriodLength: number;
  pmsWindowDays: number;
}

export function createCycleModel(
  sortedPeriods: readonly CyclePeriod[],
  periodIndex: number,
  options: CycleOptions,
): CycleModel {
  const { startDate, endDate } = sortedPeriods[periodIndex]!;
  const cycleLengths = listRecentCycleLengths(
    sortedPeriods,
    periodIndex,
    options,
  );
  const avgPeriodLength = averagePeriodLengths(
    listRecentPeriodLengths(sortedPeriods, periodIndex),
  );
  return {
    startEpochDay: toEpochDay(startDate),
    menstrualDayCount:
      endDate === null ? avgPeriodLength : countDays({ startDate, endDate }),
    cycleLengths,
    avgCycleLength: averageCycleLengths(cycleLengths),
    avgPeriodLength,
    pmsWindowDays: options.pmsWindowDays,
  };
}

/** The start date is cycle day 1. */
export function getCycleDay(cycle: CycleModel, epochDay: number): number {
  return epochDay - cycle.startEpochDay + 1;
}

/** Returns null without an average, or more than 60 days after the start. */
export function getDaysUntilPeriod(
  { avgCycleLength }: CycleModel,
  cycleDay: number,
): number | null {
  const elapsedDays = cycleDay - 1;
  return avgCycleLength === null || elapsedDays > MAX_CYCLE_LENGTH
    ? null
    : avgCycleLength - elapsedDays;
}

/** Returns the predicted starts as epoch days, or none if `cycleDay` has no prediction. */
export function listPredictedStartDays(
  cycle: CycleModel,
  cycleDay: number,
): number[] {
  const { startEpochDay, avgCycleLength } = cycle;
  if (avgCycleLength === null || getDaysUntilPeriod(cycle, cycleDay) === null) {
    return [];
  }
  return Array.from(
    { length: PREDICTED_PERIOD_COUNT },
    (_, index) => startEpochDay + (index + 1) * avgCycleLength,
  );
}

function getPredictedPhase(
  daysUntilPeriod: number,
  pmsWindowDays: number,
): KnownPhase {
  if (daysUntilPeriod <= pmsWindowDays) {
    return 'pms';
  }
  if (daysUntilPeriod < OVULATION_LAST_DAY) {
    return 'luteal';
  }
  return daysUntilPeriod <= OVULATION_FIRST_DAY ? 'ovulation' : 'follicular';
}

export function getPhase(cycle: CycleModel, cycleDay: number): Phase {
  if (cycleDay <= cycle.menstrualDayCount) {
    return 'menstrual';
  }
  const daysUntilPeriod = getDaysUntilPeriod(cycle, cycleDay);
  return daysUntilPeriod === null
    ? 'unknown'
    : getPredictedPhase(daysUntilPeriod, cycle.pmsWindowDays);
}
