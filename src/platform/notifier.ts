import type { Instant, LocalTime } from '../domain/date';
import type { Unsubscribe } from './unsubscribe';

export type PermissionStatus = 'granted' | 'denied' | 'notDetermined';

export type NotifierEvent = 'delivered' | 'pressed';

/** A scheduled notification's id is the `id` argument. Scheduling an id again replaces it. */
export interface Notifier {
  getPermissionStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** False when Android can only schedule inexact alarms, which can be an hour late. */
  canScheduleExactly(): Promise<boolean>;
  openExactAlarmSettings(): Promise<void>;
  /** Creates or renames the Android channel. Call it before requesting permission or scheduling. */
  setChannelName(name: string): Promise<void>;
  /** Schedules a daily notification and returns its notification id. */
  scheduleReminder(
    id: string,
    time: LocalTime,
    message: string,
  ): Promise<string>;
  /** Schedules one notification and returns its notification id. `instant` must be in the future. */
  scheduleOnce(id: string, instant: Instant, message: string): Promise<string>;
  listPendingIds(): Promise<string[]>;
  /** Cancels a pending notification. One that is already displayed stays. */
  cancelNotification(notificationId: string): Promise<void>;
  /** Cancels pending notifications and removes displayed ones. */
  cancelAllNotifications(): Promise<void>;
  /** Reports deliveries in the foreground, and presses in the foreground or background. */
  subscribe(listener: (event: NotifierEvent) => void): Unsubscribe;
}
