import type { Instant, LocalTime } from '../../src/domain/date';
import type { Clock } from '../../src/platform/clock';
import type { Notifier, PermissionStatus } from '../../src/platform/notifier';
import { createEmitter } from './emitter';

/** The limit of iOS, which drops further notifications without an error. */
const MAX_PENDING_NOTIFICATION_COUNT = 64;

/** A daily notification has `time`, and a one-shot notification has `instant`. */
export interface FakeNotification {
  id: string;
  message: string;
  time?: LocalTime;
  instant?: Instant;
}

export interface FakeNotifier extends Notifier {
  permission: PermissionStatus;
  /** What the user answers to the permission prompt. */
  permissionAnswer: 'granted' | 'denied';
  permissionRequestCount: number;
  hasExactAlarmPermission: boolean;
  exactAlarmSettingsOpenCount: number;
  channelName: string | null;
  scheduled: FakeNotification[];
  displayed: FakeNotification[];
  /** Delivers a scheduled notification now. Without permission, nothing is displayed. */
  fireNotification(id: string): void;
  pressNotification(id: string): void;
}

export function createFakeNotifier(clock: Clock): FakeNotifier {
  const events = createEmitter<'delivered' | 'pressed'>();

  function omitId(notifications: FakeNotification[], id: string) {
    return notifications.filter(notification => notification.id !== id);
  }

  function addNotification(notification: FakeNotification): string {
    if (notifier.channelName === null) {
      throw new Error('setChannelName must be called before scheduling');
    }
    notifier.scheduled = [
      ...omitId(notifier.scheduled, notification.id),
      notification,
    ].slice(0, MAX_PENDING_NOTIFICATION_COUNT);
    return notification.id;
  }

  const notifier: FakeNotifier = {
    permission: 'notDetermined',
    permissionAnswer: 'granted',
    permissionRequestCount: 0,
    hasExactAlarmPermission: true,
    exactAlarmSettingsOpenCount: 0,
    channelName: null,
    scheduled: [],
    displayed: [],
    getPermissionStatus: async () => notifier.permission,
    async requestPermission() {
      notifier.permissionRequestCount += 1;
      if (notifier.permission === 'notDetermined') {
        notifier.permission = notifier.permissionAnswer;
      }
      return notifier.permission;
    },
    canScheduleExactly: async () => notifier.hasExactAlarmPermission,
    async openExactAlarmSettings() {
      notifier.exactAlarmSettingsOpenCount += 1;
    },
    async setChannelName(name) {
      notifier.channelName = name;
    },
    scheduleReminder: async (id, time, message) =>
      addNotification({ id, time, message }),
    async scheduleOnce(id, instant, message) {
      if (instant <= clock.getInstant()) {
        throw new RangeError(`instant ${instant} must be in the future`);
      }
      return addNotification({ id, instant, message });
    },
    listPendingIds: async () => notifier.scheduled.map(({ id }) => id),
    async cancelNotification(id) {
      notifier.scheduled = omitId(notifier.scheduled, id);
    },
    async cancelAllNotifications() {
      notifier.scheduled = [];
      notifier.displayed = [];
    },
    subscribe: events.subscribe,
    fireNotification(id) {
      const notification = notifier.scheduled.find(item => item.id === id);
      if (!notification) {
        throw new Error(`No notification is scheduled with id "${id}"`);
      }
      if (notification.instant !== undefined) {
        notifier.scheduled = omitId(notifier.scheduled, id);
      }
      if (notifier.permission === 'granted') {
        notifier.displayed = [...omitId(notifier.displayed, id), notification];
        events.emit('delivered');
      }
    },
    pressNotification(id) {
      notifier.displayed = omitId(notifier.displayed, id);
      events.emit('pressed');
    },
  };
  return notifier;
}
