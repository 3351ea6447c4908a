import { isLocalTime } from '../date';
import {
  MAX_CYCLE_WINDOW_DAYS,
  MAX_REMINDER_COUNT,
  MAX_REMINDER_MESSAGE_LENGTH,
  type Reminder,
} from '../model';
import { isWithinLength } from '../text';

/** An empty `message` stands for the default text, which then follows the language. */
export interface ReminderDraft extends Omit<Reminder, 'id' | 'notificationId'> {
  /** Absent for a new reminder. */
  id?: string;
}

export type ReminderProblem =
  'invalidTime' | 'messageTooLong' | 'invalidCycleWindow' | 'tooManyReminders';

export const DEFAULT_REMINDER_DRAFT: ReminderDraft = {
  time: '21:00',
  message: '',
  enabled: true,
  cycleWindow: null,
};

function isValidDayCount(dayCount: number): boolean {
  return (
    Number.isInteger(dayCount) &&
    dayCount >= 1 &&
    dayCount <= MAX_CYCLE_WINDOW_DAYS
  );
}

export function validateReminder(
  { id, time, message, cycleWindow }: ReminderDraft,
  reminders: readonly Reminder[],
): ReminderProblem | null {
  if (!isLocalTime(time)) {
    return 'invalidTime';
  }
  if (!isWithinLength(message, MAX_REMINDER_MESSAGE_LENGTH)) {
    return 'messageTooLong';
  }
  if (cycleWindow && !Object.values(cycleWindow).every(isValidDayCount)) {
    return 'invalidCycleWindow';
  }
  const otherReminders = reminders.filter(reminder => reminder.id !== id);
  return otherReminders.length < MAX_REMINDER_COUNT ? null : 'tooManyReminders';
}

/** Serializes the fields that the user sets, for comparison. It omits `notificationId`. */
export function serializeReminder({
  id,
  time,
  message,
  enabled,
  cycleWindow,
}: ReminderDraft): string {
  return JSON.stringify([
    id,
    time,
    message,
    enabled,
    cycleWindow?.daysBeforePeriod,
    cycleWindow?.durationDays,
  ]);
}
