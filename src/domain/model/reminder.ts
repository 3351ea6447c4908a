import type { LocalTime } from '../date';

export const MAX_REMINDER_COUNT = 20;
export const MAX_REMINDER_MESSAGE_LENGTH = 80;
export const MAX_CYCLE_WINDOW_DAYS = 21;

/** "From `daysBeforePeriod` days before my period, for `durationDays` days". Both are at least 1. */
export interface CycleWindow {
  daysBeforePeriod: number;
  durationDays: number;
}

export interface Reminder {
  id: string;
  time: LocalTime;
  message: string;
  enabled: boolean;
  notificationId: string | null;
  /** Null for a daily reminder. */
  cycleWindow: CycleWindow | null;
}
