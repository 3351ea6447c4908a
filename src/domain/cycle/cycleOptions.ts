import type { LocalDate } from '../date';
import { DEFAULT_SETTINGS, type TrackingPause } from '../model';

export interface CycleOptions {
  pmsWindowDays: number;
  trackingPauses: readonly Pick<TrackingPause, 'startDate' | 'endDate'>[];
}

export const DEFAULT_CYCLE_OPTIONS: CycleOptions = {
  pmsWindowDays: DEFAULT_SETTINGS.pmsWindowDays,
  trackingPauses: [],
};

/** A pause includes its `startDate` and excludes its `endDate`, the day tracking resumed. */
export function isTrackingPaused(
  date: LocalDate,
  { trackingPauses }: CycleOptions,
): boolean {
  return trackingPauses.some(
    ({ startDate, endDate }) =>
      startDate <= date && (endDate === null || date < endDate),
  );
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
