import { createReminder } from '../support/createRecords';
import {
  enterText,
  expectNoWriteError,
  getButton,
  pickDateTime,
  pressControl,
  renderApp,
  screen,
} from '../support/renderApp';

async function openReminders(options = {}) {
  const app = await renderApp(options);
  await pressControl('Settings', 'tab');
  await pressControl(/^Reminders/);
  return { ...app, notifier: app.adapters.notifier };
}

function openWithReminder(changes = {}, options = {}) {
  return openReminders({
    notifications: 'granted',
    diary: { reminders: [createReminder(changes)] },
    ...options,
  });
}

const getReminderSwitch = () =>
  screen.getByRole('switch', { name: /^Reminder at/ });

test('the first reminder requests permission and is scheduled with neutral text', async () => {
  const { notifier } = await openReminders();
  await pressControl('Add reminder');
  await pressControl('Save');
  expect(notifier.permissionRequestCount).toBe(1);
  expect(notifier.scheduled).toMatchObject([
    { time: '21:00', message: 'How was your day?' },
  ]);
  expect(getReminderSwitch()).toBeChecked();
});

test('with permission denied, a reminder is saved disabled and the banner opens system settings', async () => {
  const { adapters } = await openReminders({
    notifications: 'denied',
  });
  await pressControl('Add reminder');
  await pressControl('Save');
  await pressControl('Open system settings');
  expect(getReminderSwitch()).not.toBeChecked();
  expect(adapters.links.systemSettingsOpenCount).toBe(1);
});

test('the banner rechecks permission on return', async () => {
  const app = await openReminders({ notifications: 'denied' });
  expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
  await app.sendToBackground();
  app.notifier.permission = 'granted';
  await app.returnToForeground();
  expect(screen.queryByText('Notifications are off')).toBeNull();
});

test('switching a reminder on without permission says that it stays off', async () => {
  await openWithReminder({ enabled: false }, { notifications: 'denied' });
  await pressControl(/^Reminder at/, 'switch');
  expect(screen.getByText('That reminder is still off.')).toBeOnTheScreen();
});

test('a scheduling error leaves the reminder off, with the banner', async () => {
  const { notifier } = await openWithReminder({ enabled: false });
  jest.spyOn(notifier, 'scheduleReminder').mockRejectedValueOnce(new Error());
  await pressControl(/^Reminder at/, 'switch');
  expect(getReminderSwitch()).not.toBeChecked();
  expect(getButton('Open system settings')).toBeOnTheScreen();
});

test('the inexact-alarm hint opens its system setting', async () => {
  const { notifier } = await openWithReminder(
    {},
    {
      beforeLaunch: adapters => {
        adapters.notifier.hasExactAlarmPermission = false;
      },
    },
  );
  await pressControl('Allow exact timing');
  expect(notifier.exactAlarmSettingsOpenCount).toBe(1);
});

test('an edit replaces the notification', async () => {
  const { notifier } = await openWithReminder();
  await pressControl(/Every day/);
  await pressControl(/^Time/);
  await pickDateTime('07:30');
  await enterText('Message', 'Stretch');
  await pressControl('Save');
  expect(notifier.scheduled).toMatchObject([
    { time: '07:30', message: 'Stretch' },
  ]);
});

test('a message of 81 characters is not saved', async () => {
  const { readDiary } = await openReminders();
  await pressControl('Add reminder');
  await enterText('Message', 'a'.repeat(81));
  await pressControl('Save');
  expect(screen.getByRole('alert')).toHaveTextContent(/Remove 1 character/);
  expectNoWriteError();
  expect((await readDiary()).reminders).toEqual([]);
});

test('a storage failure keeps the form and its text', async () => {
  const { adapters } = await openReminders();
  await pressControl('Add reminder');
  await enterText('Message', 'Stretch');
  adapters.disk.isFull = true;
  await pressControl('Save');
  expect(screen.getByText(/That wasn’t saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Stretch');
});

test('switching a reminder off cancels its notification', async () => {
  const { notifier } = await openWithReminder();
  await pressControl(/^Reminder at/, 'switch');
  expect(notifier.scheduled).toEqual([]);
});

test('deleting a reminder cancels its notification', async () => {
  const { notifier } = await openWithReminder();
  await pressControl(/Every day/);
  await pressControl('Delete reminder');
  await pressControl('Delete');
  expect(screen.getByText('No reminders yet')).toBeOnTheScreen();
  expect(notifier.scheduled).toEqual([]);
});

test('a cycle reminder shows its dates and schedules those that remain', async () => {
  const { notifier } = await openReminders({
    scenario: 'threePeriods',
  });
  await pressControl('Add reminder');
  await pressControl('Before my period', 'radio');
  await pressControl('Decrease: Lasts');
  await pressControl('Save');
  expect(screen.getByText('This cycle: Mar 19 – Mar 24')).toBeOnTheScreen();
  expect(notifier.scheduled).toHaveLength(4);
});

test('a cycle reminder says that it is silent without a prediction', async () => {
  await openWithReminder({
    cycleWindow: { daysBeforePeriod: 7, durationDays: 7 },
  });
  expect(screen.getByText(/^Silent until your next period/)).toBeOnTheScreen();
});

test('pressing a notification opens Today', async () => {
  const { changeDevice, notifier } = await openWithReminder();
  await changeDevice(() =>
    notifier.pressNotification(notifier.scheduled[0].id),
  );
  expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
});
