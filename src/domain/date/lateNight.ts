import type { LocalTime } from './zonedTime';

const LATE_NIGHT_END: LocalTime = '04:00';

/** Between midnight and 04:00, an entry often describes the previous day. */
export function isLateNight(time: LocalTime): boolean {
  return time < LATE_NIGHT_END;
}
