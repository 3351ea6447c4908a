import {
  getUtcOffsetMinutes,
  listDates,
  MILLISECONDS_PER_MINUTE,
  toInstant,
  type Instant,
  type LocalDate,
  type LocalTime,
} from '../date';
import type { Reminder } from '../model';
import { getCycleWindowRange } from './cycleWindow';
import { getNextOccurrence } from './nextOccurrence';

/** iOS keeps at most 64 pending notifications and silently drops the rest. */
const MAX_PENDING_NOTIFICATION_COUNT = 60;

/** How late Android can deliver an inexact alarm. */
const MAX_DELIVERY_DELAY_MILLISECONDS = 60 * MILLISECONDS_PER_MINUTE;

const CHECKSUM_MODULUS = 2 ** 31 - 1;

export interface PlanInputs {
  reminders: readonly Reminder[];
  /** The next period's predicted start. Null silences cycle reminders. */
  predictedStart: LocalDate | null;
  defaultMessage: string;
  currentInstant: Instant;
  timeZone: string;
}

export interface PlannedNotification {
  /** Changes with the text, time or UTC offset, so a stale notification never has a planned id. */
  id: string;
  reminderId: string;
  message: string;
  time: LocalTime;
  instant: Instant;
  repeatsDaily: boolean;
  /** Its time has just passed and it may be undelivered. Scheduling it again would drop that delivery. */
  isDue: boolean;
}

function computeChecksum(text: string): number {
  return Array.from(text).reduce(
    (checksum, character) =>
      (checksum * 131 + character.codePointAt(0)!) % CHECKSUM_MODULUS,
    0,
  );
}

function describeNotification(
  reminder: Reminder,
  scheduleKey: string,
  { defaultMessage }: PlanInputs,
) {
  const { id: reminderId, time } = reminder;
  const message = reminder.message || defaultMessage;
  const id = [reminderId, time, scheduleKey, computeChecksum(message)];
  return { id: id.join('/'), reminderId, message, time };
}

function planDailyNotification(
  reminder: Reminder,
  inputs: PlanInputs,
): PlannedNotification {
  const { time } = reminder;
  const { currentInstant, timeZone } = inputs;
  const instant = getNextOccurrence(time, currentInstant, timeZone);
  // Android repeats after exactly 24 hours, which is wrong once the offset changes.
  const utcOffset = getUtcOffsetMinutes(instant, timeZone);
  return {
    ...describeNotification(reminder, `utc${utcOffset}`, inputs),
    instant,
    repeatsDaily: true,
    isDue:
      getNextOccurrence(
        time,
        currentInstant - MAX_DELIVERY_DELAY_MILLISECONDS,
        timeZone,
      ) <= currentInstant,
  };
}

function planCycleNotifications(
  reminder: Reminder,
  inputs: PlanInputs,
): PlannedNotification[] {
  const { cycleWindow, time } = reminder;
  const { predictedStart, currentInstant, timeZone } = inputs;
  if (cycleWindow === null || predictedStart === null) {
    return [];
  }
  return listDates(getCycleWindowRange(cycleWindow, predictedStart))
    .map(date => toInstant({ date, time }, timeZone))
    .filter(
      instant => instant > currentInstant - MAX_DELIVERY_DELAY_MILLISECONDS,
    )
    .map(instant => ({
      ...describeNotification(reminder, String(instant), inputs),
      instant,
      repeatsDaily: false,
      isDue: instant <= currentInstant,
    }));
}

/** Returns what should be pending: every daily reminder, then the earliest cycle notifications that fit. */
export function planNotifications(inputs: PlanInputs): PlannedNotification[] {
  const enabledReminders = inputs.reminders.filter(({ enabled }) => enabled);
  const dailyNotifications = enabledReminders
    .filter(({ cycleWindow }) => cycleWindow === null)
    .map(reminder => planDailyNotification(reminder, inputs));
  const cycleNotifications = enabledReminders
    .flatMap(reminder => planCycleNotifications(reminder, inputs))
    .sort((first, second) => first.instant - second.instant);
  return [...dailyNotifications, ...cycleNotifications].slice(
    0,
    MAX_PENDING_NOTIFICATION_COUNT,
  );
}
