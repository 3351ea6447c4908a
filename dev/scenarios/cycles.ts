import {
  addDays,
  toInstantAtOffset,
  type LocalDate,
} from '../../src/domain/date';
import type { PeriodRecord } from '../../src/domain/model';
import type { Random } from './random';

/** The current date is cycle day 24, five days before the predicted period. */
const DAYS_SINCE_LAST_START = 23;

/** Newest first. The last three, five and six each average 28 days. */
const RECENT_CYCLE_LENGTHS = [28, 27, 29, 26, 30, 28];

export interface Cycle {
  startDate: LocalDate;
  cycleLength: number;
  periodLength: number;
}

export interface CycleDay {
  date: LocalDate;
  cycleDay: number;
  daysUntilPeriod: number;
  /** From 0 on an easy day to 1 on the worst premenstrual day. */
  premenstrualIntensity: number;
}

/** Returns the current cycle and `pastCycleCount` earlier ones, oldest first. */
export function createCycles(
  currentDate: LocalDate,
  pastCycleCount: number,
  getCycle: (age: number) => Omit<Cycle, 'startDate'>,
): Cycle[] {
  let startDate = addDays(currentDate, -DAYS_SINCE_LAST_START);
  const cycles = [{ startDate, cycleLength: 28, periodLength: 5 }];
  for (let age = 0; age < pastCycleCount; age++) {
    const cycle = getCycle(age);
    startDate = addDays(startDate, -cycle.cycleLength);
    cycles.unshift({ ...cycle, startDate });
  }
  return cycles;
}

export function getVariedCycle(age: number, random: Random) {
  return {
    cycleLength: RECENT_CYCLE_LENGTHS[age] ?? random.getInteger(25, 31),
    periodLength: random.getItem([4, 5, 5, 5, 6]),
  };
}

export function createPeriod(cycle: Cycle, random: Random): PeriodRecord {
  return {
    id: random.getUuid(),
    startDate: cycle.startDate,
    endDate: addDays(cycle.startDate, cycle.periodLength - 1),
    createdAt: toInstantAtOffset({ date: cycle.startDate, time: '12:00' }, 0),
    cycleReview: null,
  };
}

/** Symptoms build over the last nine days of a cycle and fade in the first three of the next. */
function getIntensity(cycleDay: number, daysUntilPeriod: number): number {
  const rise = Math.min(1, (10 - daysUntilPeriod) / 5);
  const fade = (4 - cycleDay) / 6;
  return Math.max(0, rise, fade);
}

/** Returns the days of `cycle` on which the user opened the diary. Half of the cycles have a gap. */
export function listLoggedDays(
  cycle: Cycle,
  currentDate: LocalDate,
  random: Random,
): CycleDay[] {
  const cycleSeverity = random.getItem([0.7, 0.85, 1, 1]);
  const gapStart = random.getInteger(12, 16);
  const gapEnd = gapStart + random.getItem([0, 0, 3, 4]);
  return Array.from({ length: cycle.cycleLength }, (_, index) => {
    const daysUntilPeriod = cycle.cycleLength - index;
    return {
      date: addDays(cycle.startDate, index),
      cycleDay: index + 1,
      daysUntilPeriod,
      premenstrualIntensity:
        cycleSeverity * getIntensity(index + 1, daysUntilPeriod),
    };
  }).filter(
    ({ cycleDay, date }) =>
      date === currentDate ||
      (date < currentDate &&
        (cycleDay < gapStart || cycleDay >= gapEnd) &&
        random.getBoolean(0.93)),
  );
}
