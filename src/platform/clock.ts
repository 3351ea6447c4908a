import {
  toZonedDateTime,
  type Instant,
  type ZonedDateTime,
} from '../domain/date';

export interface Clock {
  getInstant(): Instant;
  /** Returns the device's current IANA time zone. */
  getTimeZone(): string;
}

export function readClock(clock: Clock): ZonedDateTime {
  return toZonedDateTime(clock.getInstant(), clock.getTimeZone());
}
