import type { Instant, LocalTime } from '../domain/date';
import type { Unsubscribe } from './unsubscribe';

export type PermissionStatus = 'granted' | 'denied' | 'notDetermined';

export interface Notifier {
  getPermissionStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** False when Android can only schedule inexact alarms, which can be an hour late. */
  canScheduleExactly(): Promise<boolean>;
  openExactAlarmSettings(): Promise<void>;
  /** Creates or renames the Android channel. Call it before scheduling. */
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
  cancelNotification(notificationId: string): Promise<void>;
  /** Cancels pending notifications and removes displayed ones. */
  cancelAllNotifications(): Promise<void>;
  /** Reports events while the app is in the foreground. */
  subscribe(listener: (event: 'delivered' | 'pressed') => void): Unsubscribe;
}
