import {
  isLocalDate,
  isLocalTime,
  toInstant,
  type Instant,
} from '../../src/domain/date';
import type { Clock } from '../../src/platform/clock';

export interface FakeClock extends Clock {
  /** Sets the local date and time in the current zone, such as `2027-03-21T14:05`. */
  setNow(now: string): void;
  /** Changes the zone and keeps the instant, as travel does. */
  setTimeZone(timeZone: string): void;
  advanceBy(milliseconds: number): void;
}

function parseNow(now: string, timeZone: string): Instant {
  const [date = '', time = ''] = now.split('T');
  if (!isLocalDate(date) || !isLocalTime(time)) {
    throw new RangeError(`now must be YYYY-MM-DDTHH:mm, received "${now}"`);
  }
  return toInstant({ date, time }, timeZone);
}

/** The clock is frozen between changes, unless `getSystemInstant` makes it run. */
export function createFakeClock(
  initialTimeZone: string,
  getSystemInstant: () => Instant = () => 0,
): FakeClock {
  let timeZone = initialTimeZone;
  let offsetMilliseconds = 0;
  return {
    getInstant: () => getSystemInstant() + offsetMilliseconds,
    getTimeZone: () => timeZone,
    setNow(now) {
      offsetMilliseconds = parseNow(now, timeZone) - getSystemInstant();
    },
    setTimeZone(nextTimeZone) {
      timeZone = nextTimeZone;
    },
    advanceBy(milliseconds) {
      offsetMilliseconds += milliseconds;
    },
  };
}
