import type {
  Reminder,
  TrackingPause,
  Treatment,
} from '../../src/domain/model';
import { DEFAULT_REMINDER_DRAFT } from '../../src/domain/reminder';

/** The default is an enabled daily reminder at 21:00 that is not scheduled yet. */
export function createReminder(overrides: Partial<Reminder> = {}): Reminder {
  return {
    ...DEFAULT_REMINDER_DRAFT,
    id: 'reminder',
    notificationId: null,
    ...overrides,
  };
}

export function createTreatment({
  name = 'Calcium',
  ...overrides
}: Partial<Treatment> = {}): Treatment {
  return {
    id: `treatment-${name}`,
    name,
    dose: '',
    startDate: '2027-01-01',
    endDate: null,
    ...overrides,
  };
}

export function createOpenPause(startDate: string): TrackingPause {
  return { id: `pause-${startDate}`, startDate, endDate: null };
}
