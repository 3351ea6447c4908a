import {
  addDays,
  toInstant,
  toZonedDateTime,
  type Instant,
  type LocalTime,
} from '../date';

/** Returns the first instant after `currentInstant` at which the wall clock of `timeZone` shows `time`. */
export function getNextOccurrence(
  time: LocalTime,
  currentInstant: Instant,
  timeZone: string,
): Instant {
  const { date } = toZonedDateTime(currentInstant, timeZone);
  const instant = toInstant({ date, time }, timeZone);
  return instant > currentInstant
    ? instant
    : toInstant({ date: addDays(date, 1), time }, timeZone);
}
