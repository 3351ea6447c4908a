import { createPeriod } from '../../../test/support/createPeriods';
import {
  createOpenPause,
  createReminder,
} from '../../../test/support/createRecords';
import { createTestAdapters } from '../../../test/support/createTestAdapters';
import { launchStore } from '../../../test/support/launchStore';
import { clearDiary } from '../../database/diaryTables';
import { toZonedDateTime } from '../../domain/date';
import { TABLE_NAMES } from '../../domain/model';
import { DEFAULT_REMINDER_DRAFT } from '../../domain/reminder';
import {
  NOTIFIER_TIMEOUT_MILLISECONDS,
  syncNotificationsInBackground,
} from '../../services/reminders/syncNotifications';
import { startReminderEffect } from './reminderEffect';

const DAILY_REMINDER = createReminder({ id: 'daily' });
const CYCLE_REMINDER = {
  ...DAILY_REMINDER,
  id: 'cycle',
  cycleWindow: { daysBeforePeriod: 3, durationDays: 2 },
};

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

/** The next period is predicted for 26 March. */
async function startApp(reminders = [], options = {}) {
  const adapters = await createTestAdapters({
    scenario: 'threePeriods',
    notifications: 'granted',
    diary: { reminders },
    ...options,
  });
  const store = await launchStore(adapters);
  jest.useFakeTimers();
  startReminderEffect(store);
  await flushPromises();
  return {
    ...adapters,
    // The background handler shares the store's process, which this object identifies.
    adapters: store.getState().adapters,
    getState: store.getState,
    async commitWrite(write) {
      store.getState().commitWrite(TABLE_NAMES, write);
      await flushPromises();
    },
    async reopenApp() {
      await adapters.appLifecycle.runInSystemUi(() => {});
      await flushPromises();
    },
    listScheduledDates: () =>
      adapters.notifier.scheduled.map(
        ({ instant }) => toZonedDateTime(instant, 'Europe/Berlin').date,
      ),
  };
}

afterEach(() => jest.useRealTimers());

describe('saving', () => {
  test('schedules once and stores the notificationId', async () => {
    const { getState, notifier } = await startApp();
    const scheduleReminder = jest.spyOn(notifier, 'scheduleReminder');
    expect(await getState().saveReminder(DEFAULT_REMINDER_DRAFT)).toBe(true);
    await flushPromises();
    expect(scheduleReminder).toHaveBeenCalledTimes(1);
    expect(getState().reminders[0].notificationId).toBe(
      notifier.scheduled[0].id,
    );
  });

  test('cancels and then schedules an edited reminder', async () => {
    const { getState, notifier } = await startApp([DAILY_REMINDER]);
    const [reminder] = getState().reminders;
    const cancelNotification = jest.spyOn(notifier, 'cancelNotification');
    const scheduleReminder = jest.spyOn(notifier, 'scheduleReminder');
    await getState().saveReminder({ ...reminder, time: '08:00' });
    expect(cancelNotification).toHaveBeenCalledWith(reminder.notificationId);
    expect(cancelNotification.mock.invocationCallOrder[0]).toBeLessThan(
      scheduleReminder.mock.invocationCallOrder[0],
    );
    expect(notifier.scheduled).toMatchObject([
      { id: getState().reminders[0].notificationId, time: '08:00' },
    ]);
  });

  test('disables the reminder when scheduling throws', async () => {
    const { getState, notifier } = await startApp();
    jest.spyOn(notifier, 'scheduleReminder').mockRejectedValue(new Error());
    expect(await getState().saveReminder(DEFAULT_REMINDER_DRAFT)).toBe(false);
    expect(getState().reminders).toMatchObject([{ enabled: false }]);
  });

  test('disables the reminder when scheduling never settles', async () => {
    const { getState, notifier } = await startApp();
    notifier.scheduleReminder = () => new Promise(() => {});
    getState().saveReminder(DEFAULT_REMINDER_DRAFT);
    await jest.advanceTimersByTimeAsync(NOTIFIER_TIMEOUT_MILLISECONDS);
    expect(getState().reminders).toMatchObject([{ enabled: false }]);
  });

  test('does not restore a reminder deleted during the permission prompt', async () => {
    const { getState, notifier } = await startApp([], {
      notifications: 'notDetermined',
    });
    const savePromise = getState().saveReminder(DAILY_REMINDER);
    getState().deleteReminder(DAILY_REMINDER.id);
    expect(await savePromise).toBe(false);
    expect(getState().reminders).toEqual([]);
    expect(notifier.scheduled).toEqual([]);
  });
});

describe('syncing', () => {
  test('keeps a reminder enabled when a later sync fails', async () => {
    const { getState, notifier, reopenApp } = await startApp([DAILY_REMINDER]);
    jest.spyOn(notifier, 'scheduleReminder').mockRejectedValue(new Error());
    await reopenApp();
    expect(getState().reminders).toMatchObject([{ enabled: true }]);
    expect(getState().hasSchedulingError).toBe(true);
  });

  test('disables reminders when permission is revoked', async () => {
    const { getState, notifier, reopenApp } = await startApp([DAILY_REMINDER]);
    notifier.permission = 'denied';
    await reopenApp();
    expect(getState().reminders).toMatchObject([{ enabled: false }]);
  });

  test('requests permission for restored reminders', async () => {
    const { notifier, commitWrite } = await startApp([], {
      notifications: 'notDetermined',
    });
    await commitWrite(database => database.reminders.save(DAILY_REMINDER));
    expect(notifier.scheduled).toHaveLength(1);
  });

  test('cancels everything when the diary is cleared', async () => {
    const { notifier, commitWrite } = await startApp([
      DAILY_REMINDER,
      CYCLE_REMINDER,
    ]);
    await commitWrite(clearDiary);
    expect(notifier.scheduled).toEqual([]);
  });

  test('does not replace an alarm that may be running late', async () => {
    const { notifier, clock, reopenApp } = await startApp([DAILY_REMINDER]);
    const scheduleReminder = jest.spyOn(notifier, 'scheduleReminder');
    clock.setNow('2027-03-21T21:10');
    await reopenApp();
    expect(scheduleReminder).not.toHaveBeenCalled();
    expect(notifier.scheduled).toHaveLength(1);
  });

  test.each([
    ['foreground', ({ notifier }, id) => notifier.fireNotification(id)],
    ['background', syncNotificationsInBackground],
  ])('reschedules on the last %s delivery before DST', async (_, deliver) => {
    const { adapters, notifier, clock } = await startApp([DAILY_REMINDER]);
    const [{ id }] = notifier.scheduled;
    clock.setNow('2027-03-27T21:00');
    await deliver(adapters, id);
    await flushPromises();
    expect(notifier.scheduled).toMatchObject([{ time: '21:00' }]);
    expect(notifier.scheduled[0].id).not.toBe(id);
  });
});

describe('a cycle reminder', () => {
  test('moves with the prediction', async () => {
    const app = await startApp([CYCLE_REMINDER]);
    expect(app.listScheduledDates()).toEqual(['2027-03-23', '2027-03-24']);
    const period = app
      .getState()
      .periods.find(({ startDate }) => startDate === '2027-02-26');
    await app.commitWrite(({ periods }) =>
      periods.save({ ...period, startDate: '2027-02-28' }),
    );
    expect(app.listScheduledDates()).toEqual(['2027-03-26', '2027-03-27']);
  });

  test('stops once the period starts, and moves to the next cycle', async () => {
    const app = await startApp([CYCLE_REMINDER]);
    await app.commitWrite(({ periods }) =>
      periods.save(createPeriod('2027-03-21', null)),
    );
    expect(app.listScheduledDates()).toEqual(['2027-04-13', '2027-04-14']);
  });

  test('is silent while tracking is paused', async () => {
    const app = await startApp([CYCLE_REMINDER]);
    await app.commitWrite(({ trackingPauses }) =>
      trackingPauses.save(createOpenPause('2027-03-21')),
    );
    expect(app.listScheduledDates()).toEqual([]);
  });

  test('keeps its wall-clock time after travel', async () => {
    const { notifier, clock, reopenApp } = await startApp([CYCLE_REMINDER]);
    clock.setTimeZone('Asia/Tokyo');
    await reopenApp();
    expect(notifier.scheduled.map(({ instant }) => instant)).toEqual([
      Date.parse('2027-03-23T21:00+09:00'),
      Date.parse('2027-03-24T21:00+09:00'),
    ]);
  });
});
