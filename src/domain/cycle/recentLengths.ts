import { countDays } from '../date';
import { createCycleInterval } from './cycleIntervals';
import type { CycleOptions } from './cycleOptions';
import type { CyclePeriod } from './periodSearch';

export const AVERAGE_SAMPLE_SIZE = 6;

/** Returns the lengths of the last 6 valid intervals that end at or before `lastIndex`, newest first. */
export function listRecentCycleLengths(
  sortedPeriods: readonly CyclePeriod[],
  lastIndex: number,
  options: CycleOptions,
): number[] {
  const lengths: number[] = [];
  for (
    let index = lastIndex;
    index > 0 && lengths.length < AVERAGE_SAMPLE_SIZE;
    index--
  ) {
    const { status, length } = createCycleInterval(
      sortedPeriods[index - 1]!,
      sortedPeriods[index]!.startDate,
      options,
    );
    if (status === 'valid') {
      lengths.push(length);
    }
  }
  return lengths;
}

/** Returns the lengths of the last 6 closed periods at or before `lastIndex`, newest first. */
export function listRecentPeriodLengths(
  sortedPeriods: readonly CyclePeriod[],
  lastIndex: number,
): number[] {
  const lengths: number[] = [];
  for (
    let index = lastIndex;
    index >= 0 && lengths.length < AVERAGE_SAMPLE_SIZE;
    index--
  ) {
    const { startDate, endDate } = sortedPeriods[index]!;
    if (endDate !== null) {
      lengths.push(countDays({ startDate, endDate }));
    }
  }
  return lengths;
}
