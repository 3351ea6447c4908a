import { listDates, toEpochDay, type DateRange, type LocalDate } from '../date';
import type { Phase } from '../model';
import {
  createCycleModel,
  getCycleDay,
  getPhase,
  type CycleModel,
} from './cycleModel';
import {
  DEFAULT_CYCLE_OPTIONS,
  isTrackingPaused,
  type CycleOptions,
} from './cycleOptions';
import { findPeriodIndex, sortPeriods, type CyclePeriod } from './periodSearch';

/** Returns `getCycleStatus(periods, date).phase` for every date in `range`, computing each cycle once. */
export function getPhasesByDate(
  periods: readonly CyclePeriod[],
  range: DateRange,
  options: CycleOptions = DEFAULT_CYCLE_OPTIONS,
): Map<LocalDate, Phase> {
  const sortedPeriods = sortPeriods(periods);
  const firstEpochDay = toEpochDay(range.startDate);
  let periodIndex = findPeriodIndex(sortedPeriods, range.startDate);
  let cycle: CycleModel | null =
    periodIndex < 0
      ? null
      : createCycleModel(sortedPeriods, periodIndex, options);

  const phasesByDate = new Map<LocalDate, Phase>();
  listDates(range).forEach((date, offset) => {
    if (sortedPeriods[periodIndex + 1]?.startDate === date) {
      periodIndex += 1;
      cycle = createCycleModel(sortedPeriods, periodIndex, options);
    }
    phasesByDate.set(
      date,
      cycle === null || isTrackingPaused(date, options)
        ? 'unknown'
        : getPhase(cycle, getCycleDay(cycle, firstEpochDay + offset)),
    );
  });
  return phasesByDate;
}
