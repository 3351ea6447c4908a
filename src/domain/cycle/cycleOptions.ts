import { toDayRange, type DateRange, type LocalDate } from '../date';
import {
  DEFAULT_SETTINGS,
  type PeriodRecord,
  type TrackingPause,
} from '../model';

export interface CycleOptions {
  pmsWindowDays: number;
  trackingPauses: readonly Pick<TrackingPause, 'startDate' | 'endDate'>[];
}

/** Everything that cycle calculations read. */
export interface CycleHistory {
  /** By ascending start. */
  periods: readonly PeriodRecord[];
  options: CycleOptions;
  currentDate: LocalDate;
}

export const DEFAULT_CYCLE_OPTIONS: CycleOptions = {
  pmsWindowDays: DEFAULT_SETTINGS.pmsWindowDays,
  trackingPauses: [],
};

/** A pause includes its `startDate` and excludes its `endDate`, the day tracking resumed. */
export function overlapsPause(
  range: DateRange,
  { trackingPauses }: CycleOptions,
): boolean {
  return trackingPauses.some(
    ({ startDate, endDate }) =>
      startDate <= range.endDate &&
      (endDate === null || endDate > range.startDate),
  );
}

export function isTrackingPaused(
  date: LocalDate,
  options: CycleOptions,
): boolean {
  return overlapsPause(toDayRange(date), options);
}

/** Returns the open pause, and any ended one that includes `date` again after westward travel or a clock change. */
export function listResumablePauses(
  trackingPauses: readonly TrackingPause[],
  date: LocalDate,
): TrackingPause[] {
  return trackingPauses.filter(
    ({ startDate, endDate }) =>
      endDate === null || (startDate <= date && date < endDate),
  );
}
