import { addDays, type LocalDate } from './localDate';
import type { LocalTime } from './zonedTime';

const LATE_NIGHT_END: LocalTime = '04:00';

/** Between midnight and 04:00, an entry often describes the previous day. */
export function isLateNight(time: LocalTime): boolean {
  return time < LATE_NIGHT_END;
}

export function getDefaultCheckInDate(
  currentDate: LocalDate,
  isLateAtNight: boolean,
): LocalDate {
  return isLateAtNight ? addDays(currentDate, -1) : currentDate;
}
