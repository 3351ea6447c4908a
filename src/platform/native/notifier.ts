import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidStyle,
  AndroidVisibility,
  AuthorizationStatus,
  EventType,
  RepeatFrequency,
  TriggerType,
  type TimestampTrigger,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { getNextOccurrence } from '../../domain/reminder';
import type { Clock } from '../clock';
import type { Notifier, NotifierEvent, PermissionStatus } from '../notifier';

const CHANNEL_ID = 'reminders';
const SMALL_ICON = 'ic_notification';
const FIRST_API_LEVEL_WITH_PERMISSION_PROMPT = 33;

/** notifee accepts one background handler per process, so its listeners are per process too. */
const backgroundPressListeners = new Set<(event: NotifierEvent) => void>();

/**
 * Call it from the entry point: Android runs `handleDelivery` in a headless task.
 * Android also reports a press here, because it occurs before the app is in the foreground.
 */
export function registerBackgroundDeliveryHandler(
  handleDelivery: () => Promise<void>,
): void {
  notifee.onBackgroundEvent(async ({ type }) => {
    if (type === EventType.PRESS) {
      backgroundPressListeners.forEach(listener => listener('pressed'));
    } else if (type === EventType.DELIVERED) {
      await handleDelivery();
    }
  });
}

async function toPermissionStatus(
  status: AuthorizationStatus,
): Promise<PermissionStatus> {
  if (status === AuthorizationStatus.NOT_DETERMINED) {
    return 'notDetermined';
  }
  const isBlocked =
    status === AuthorizationStatus.DENIED ||
    (await notifee.isChannelBlocked(CHANNEL_ID));
  return isBlocked ? 'denied' : 'granted';
}

/**
 * Android reports DENIED before it has ever prompted. The channel is created just
 * before the first prompt, so its absence identifies that state.
 */
async function isBeforeFirstAndroidPrompt(): Promise<boolean> {
  return (
    Platform.OS === 'android' &&
    Platform.Version >= FIRST_API_LEVEL_WITH_PERMISSION_PROMPT &&
    !(await notifee.isChannelCreated(CHANNEL_ID))
  );
}

async function getPermissionStatus(): Promise<PermissionStatus> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  const status = await toPermissionStatus(authorizationStatus);
  return status === 'denied' && (await isBeforeFirstAndroidPrompt())
    ? 'notDetermined'
    : status;
}

async function canScheduleExactly(): Promise<boolean> {
  const { android } = await notifee.getNotificationSettings();
  return android.alarm !== AndroidNotificationSetting.DISABLED;
}

async function scheduleNotification(
  id: string,
  message: string,
  timing: Pick<TimestampTrigger, 'timestamp' | 'repeatFrequency'>,
): Promise<string> {
  // Without its permission, an exact alarm schedules nothing and does not throw.
  const alarmType = (await canScheduleExactly())
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
  const body =
    Platform.OS === 'android' ? escapeAndroidMarkup(message) : message;
  return notifee.createTriggerNotification(
    {
      id,
      body,
      android: {
        channelId: CHANNEL_ID,
        smallIcon: SMALL_ICON,
        visibility: AndroidVisibility.PRIVATE,
        // Without a style, Android cuts the message to one line.
        style: { type: AndroidStyle.BIGTEXT, text: body },
        pressAction: { id: 'default' },
      },
      ios: { sound: 'default' },
    },
    {
      ...timing,
      type: TriggerType.TIMESTAMP,
      alarmManager: { type: alarmType },
    },
  );
}

/** notifee renders an Android notification's body as HTML. */
function escapeAndroidMarkup(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
}

export function createNotifier(clock: Clock): Notifier {
  return {
    getPermissionStatus,
    canScheduleExactly,

    async requestPermission() {
      const { authorizationStatus } = await notifee.requestPermission({
        badge: false,
        carPlay: false,
      });
      return toPermissionStatus(authorizationStatus);
    },

    openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),

    async setChannelName(name) {
      await notifee.createChannel({
        id: CHANNEL_ID,
        name,
        importance: AndroidImportance.HIGH,
        visibility: AndroidVisibility.PRIVATE,
        sound: 'default',
      });
    },

    scheduleReminder: (id, time, message) =>
      scheduleNotification(id, message, {
        timestamp: getNextOccurrence(
          time,
          clock.getInstant(),
          clock.getTimeZone(),
        ),
        repeatFrequency: RepeatFrequency.DAILY,
      }),

    scheduleOnce: (id, instant, message) =>
      scheduleNotification(id, message, { timestamp: instant }),

    listPendingIds: () => notifee.getTriggerNotificationIds(),

    cancelNotification: id => notifee.cancelTriggerNotification(id),

    cancelAllNotifications: () => notifee.cancelAllNotifications(),

    subscribe(listener) {
      backgroundPressListeners.add(listener);
      const unsubscribe = notifee.onForegroundEvent(({ type }) => {
        if (type === EventType.PRESS) {
          listener('pressed');
        } else if (type === EventType.DELIVERED) {
          listener('delivered');
        }
      });
      return () => {
        backgroundPressListeners.delete(listener);
        unsubscribe();
      };
    },
  };
}
