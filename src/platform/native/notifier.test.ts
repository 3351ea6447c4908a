import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  RepeatFrequency,
} from '@notifee/react-native';
import validateAndroidChannel from '@notifee/react-native/dist/validators/validateAndroidChannel';
import validateAndroidNotification from '@notifee/react-native/dist/validators/validateAndroidNotification';
import validateIOSNotification from '@notifee/react-native/dist/validators/validateIOSNotification';
import validateTrigger from '@notifee/react-native/dist/validators/validateTrigger';
import { Platform } from 'react-native';
import { createFakeClock } from '../../../dev/fakes/fakeClock';
import {
  describeEachPlatform,
  describePlatform,
} from '../../../test/support/platforms';
import { createNotifier, registerBackgroundDeliveryHandler } from './notifier';

jest.mock('@notifee/react-native', () => ({
  ...jest.requireActual('@notifee/react-native/dist/types/Notification'),
  ...jest.requireActual('@notifee/react-native/dist/types/NotificationAndroid'),
  ...jest.requireActual('@notifee/react-native/dist/types/Trigger'),
  __esModule: true,
  default: {},
}));

const clock = createFakeClock('Europe/Berlin');
const notifier = createNotifier(clock);

function setSettings({
  authorizationStatus = AuthorizationStatus.AUTHORIZED,
  alarm = AndroidNotificationSetting.ENABLED,
} = {}) {
  const getSettings = async () => ({ authorizationStatus, android: { alarm } });
  notifee.getNotificationSettings = getSettings;
  notifee.requestPermission = getSettings;
}

function getLastScheduled() {
  const [notification, trigger] =
    notifee.createTriggerNotification.mock.lastCall;
  return { notification, trigger };
}

beforeEach(() => {
  clock.setNow('2027-03-27T14:05');
  jest.spyOn(Date, 'now').mockImplementation(clock.getInstant);
  setSettings();
  Object.assign(notifee, {
    isChannelBlocked: async () => false,
    isChannelCreated: async () => true,
    createChannel: jest.fn(async channel => validateAndroidChannel(channel).id),
    createTriggerNotification: jest.fn(async (notification, trigger) => {
      validateAndroidNotification(notification.android);
      validateIOSNotification(notification.ios);
      validateTrigger(trigger);
      return notification.id;
    }),
    cancelTriggerNotification: jest.fn(),
    onForegroundEvent: jest.fn(() => () => {}),
    onBackgroundEvent: jest.fn(),
  });
});

afterEach(() => jest.restoreAllMocks());

describeEachPlatform(() => {
  test.each([
    [AuthorizationStatus.AUTHORIZED, 'granted'],
    [AuthorizationStatus.PROVISIONAL, 'granted'],
    [AuthorizationStatus.DENIED, 'denied'],
    [AuthorizationStatus.NOT_DETERMINED, 'notDetermined'],
  ])('maps authorization status %i to %s', async (status, expected) => {
    setSettings({ authorizationStatus: status });
    expect(await notifier.getPermissionStatus()).toBe(expected);
  });

  test('repeats a reminder daily from its next occurrence', async () => {
    expect(await notifier.scheduleReminder('a', '21:00', 'Hello')).toBe('a');
    expect(getLastScheduled().trigger).toMatchObject({
      timestamp: Date.parse('2027-03-27T21:00+01:00'),
      repeatFrequency: RepeatFrequency.DAILY,
    });
  });

  test('starts tomorrow, at the offset after a DST change, when the time has passed', async () => {
    await notifier.scheduleReminder('a', '09:00', 'Hello');
    expect(getLastScheduled().trigger.timestamp).toBe(
      Date.parse('2027-03-28T09:00+02:00'),
    );
  });

  test('does not repeat a one-shot notification', async () => {
    await notifier.scheduleOnce('a', clock.getInstant() + 1000, 'Hello');
    expect(getLastScheduled().trigger.repeatFrequency).toBeUndefined();
  });

  test('cancels only the trigger, so a displayed notification stays', async () => {
    await notifier.cancelNotification('a');
    expect(notifee.cancelTriggerNotification).toHaveBeenCalledWith('a');
  });

  test('reports foreground deliveries and presses, and no other event', () => {
    const listener = jest.fn();
    const unsubscribe = notifier.subscribe(listener);
    const [emitEvent] = notifee.onForegroundEvent.mock.lastCall;
    emitEvent({ type: EventType.TRIGGER_NOTIFICATION_CREATED });
    emitEvent({ type: EventType.DELIVERED });
    emitEvent({ type: EventType.PRESS });
    unsubscribe();
    expect(listener.mock.calls).toEqual([['delivered'], ['pressed']]);
  });

  test('forwards a background press until the listener unsubscribes', async () => {
    registerBackgroundDeliveryHandler(async () => {});
    const [emitEvent] = notifee.onBackgroundEvent.mock.lastCall;
    const listener = jest.fn();
    const unsubscribe = notifier.subscribe(listener);
    await emitEvent({ type: EventType.PRESS });
    unsubscribe();
    await emitEvent({ type: EventType.PRESS });
    expect(listener.mock.calls).toEqual([['pressed']]);
  });

  test('runs the background handler for a delivery only', async () => {
    const handleDelivery = jest.fn();
    registerBackgroundDeliveryHandler(handleDelivery);
    const [emitEvent] = notifee.onBackgroundEvent.mock.lastCall;
    await emitEvent({ type: EventType.TRIGGER_NOTIFICATION_CREATED });
    await emitEvent({ type: EventType.DELIVERED });
    expect(handleDelivery).toHaveBeenCalledTimes(1);
  });
});

describePlatform('ios', () => {
  test('passes the message unchanged', async () => {
    await notifier.scheduleReminder('a', '21:00', 'Tea & <b>rest');
    expect(getLastScheduled().notification.body).toBe('Tea & <b>rest');
  });
});

describePlatform('android', () => {
  test('escapes markup in the message', async () => {
    await notifier.scheduleReminder('a', '21:00', 'Tea & <b>rest');
    expect(getLastScheduled().notification.body).toBe('Tea &amp; &lt;b>rest');
  });

  test('posts to the created channel with the small icon and a press action', async () => {
    await notifier.setChannelName('Reminders');
    await notifier.scheduleReminder('a', '21:00', 'Hello');
    expect(getLastScheduled().notification.android).toMatchObject({
      channelId: notifee.createChannel.mock.lastCall[0].id,
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
    });
  });

  test.each([
    ['ENABLED', AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE],
    ['DISABLED', AlarmType.SET_AND_ALLOW_WHILE_IDLE],
  ])('selects the alarm type for exact alarms %s', async (name, expected) => {
    setSettings({ alarm: AndroidNotificationSetting[name] });
    await notifier.scheduleReminder('a', '21:00', 'Hello');
    expect(getLastScheduled().trigger.alarmManager.type).toBe(expected);
  });

  test('counts a blocked channel as denied', async () => {
    notifee.isChannelBlocked = async () => true;
    expect(await notifier.getPermissionStatus()).toBe('denied');
    expect(await notifier.requestPermission()).toBe('denied');
  });

  test.each([
    [33, 'notDetermined'],
    [32, 'denied'],
  ])(
    'maps DENIED before the first prompt on API level %i to %s',
    async (apiLevel, expected) => {
      jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
      setSettings({ authorizationStatus: AuthorizationStatus.DENIED });
      notifee.isChannelCreated = async () => false;
      expect(await notifier.getPermissionStatus()).toBe(expected);
    },
  );
});
