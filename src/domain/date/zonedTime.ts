import { MILLISECONDS_PER_DAY, type LocalDate } from './localDate';

/** A wall-clock time, `HH:mm`. */
export type LocalTime = string;

/** Milliseconds since the Unix epoch. */
export type Instant = number;

export interface LocalDateTime {
  date: LocalDate;
  time: LocalTime;
}

export interface ZonedDateTime extends LocalDateTime {
  instant: Instant;
  utcOffsetMinutes: number;
}

export const MILLISECONDS_PER_MINUTE = 60_000;

const LOCAL_TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;

const formatsByTimeZone = new Map<string, Intl.DateTimeFormat>();

export function isLocalTime(text: string): boolean {
  return LOCAL_TIME_PATTERN.test(text);
}

function createNumericFormat(timeZone: string): Intl.DateTimeFormat {
  const options = {
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
    hour12: false,
  } as const;
  try {
    return new Intl.DateTimeFormat('en-US', { ...options, timeZone });
  } catch {
    // A device can report an id that Intl rejects, such as GMT+05:30. The process time zone is the closest match.
    return new Intl.DateTimeFormat('en-US', options);
  }
}

function getNumericFormat(timeZone: string): Intl.DateTimeFormat {
  let format = formatsByTimeZone.get(timeZone);
  if (!format) {
    format = createNumericFormat(timeZone);
    formatsByTimeZone.set(timeZone, format);
  }
  return format;
}

/**
 * Takes an IANA `timeZone` because Hermes caches the process time zone, so
 * the local methods of `Date` are wrong after travel.
 */
export function getUtcOffsetMinutes(
  instant: Instant,
  timeZone: string,
): number {
  const fields = getNumericFormat(timeZone)
    .format(instant)
    .split(/\D+/)
    .map(Number);
  const [month = NaN, day = NaN, year = NaN, hour = NaN, minute = NaN] = fields;
  // With hour12: false, some engines print midnight as hour 24.
  const wallClock = Date.UTC(year, month - 1, day, hour % 24, minute);
  return (
    wallClock / MILLISECONDS_PER_MINUTE -
    Math.floor(instant / MILLISECONDS_PER_MINUTE)
  );
}

export function applyUtcOffset(
  instant: Instant,
  utcOffsetMinutes: number,
): ZonedDateTime {
  const isoText = new Date(
    instant + utcOffsetMinutes * MILLISECONDS_PER_MINUTE,
  ).toISOString();
  return {
    instant,
    utcOffsetMinutes,
    date: isoText.slice(0, 10),
    time: isoText.slice(11, 16),
  };
}

export function toZonedDateTime(
  instant: Instant,
  timeZone: string,
): ZonedDateTime {
  return applyUtcOffset(instant, getUtcOffsetMinutes(instant, timeZone));
}

export function toInstantAtOffset(
  { date, time }: LocalDateTime,
  utcOffsetMinutes: number,
): Instant {
  return (
    Date.parse(`${date}T${time}:00Z`) -
    utcOffsetMinutes * MILLISECONDS_PER_MINUTE
  );
}

/**
 * A time that occurs twice at a DST change resolves to its first occurrence.
 * A time that is skipped moves forward by the length of the gap.
 */
export function toInstant(dateTime: LocalDateTime, timeZone: string): Instant {
  const wallClock = toInstantAtOffset(dateTime, 0);
  const offsetBefore = getUtcOffsetMinutes(
    wallClock - MILLISECONDS_PER_DAY,
    timeZone,
  );
  const offsetAfter = getUtcOffsetMinutes(
    wallClock + MILLISECONDS_PER_DAY,
    timeZone,
  );
  const validOffset = [offsetBefore, offsetAfter].find(
    offset =>
      getUtcOffsetMinutes(toInstantAtOffset(dateTime, offset), timeZone) ===
      offset,
  );
  return toInstantAtOffset(dateTime, validOffset ?? offsetBefore);
}
