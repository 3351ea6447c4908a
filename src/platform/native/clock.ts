import { getTimeZone } from 'react-native-localize';
import type { Clock } from '../clock';

/** The time zone comes from the system at each call, because Hermes caches its own until the process restarts. */
export function createClock(): Clock {
  return { getInstant: () => Date.now(), getTimeZone };
}
