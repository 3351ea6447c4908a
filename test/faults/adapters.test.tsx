import { DATABASE_PATH } from '../../dev/fakes/sqlJsDriver';
import {
  ADAPTER_TIMEOUT_MILLISECONDS as SHORT_TIMEOUT,
  LONG_TASK_TIMEOUT_MILLISECONDS as LONG_TIMEOUT,
} from '../../src/platform/timeout';
import {
  advanceTimers,
  dismissDateTimePicker,
  enterText,
  getButton,
  pressControls,
  renderApp,
  screen,
} from '../support/renderApp';
import { BACKUP_FILE, expectMoodCanBeLogged, throwError } from './faultSupport';

// Jest fails a test that leaves a rejection unhandled. The feature tests cover the other cancellations.

const RECOVERY_TITLE = 'Your diary couldn’t be opened';

const FAILURES = {
  rejects: async () => throwError(),
  'never settles': () => new Promise(() => {}),
};

/** `path` is `adapter.method`. */
function spyOnMethod(adapters, path) {
  const [adapter, method] = path.split('.');
  return jest.spyOn(adapters[adapter], method);
}

function renderWithFailure(path, implementation, options = {}) {
  return renderApp({
    ...options,
    beforeLaunch(adapters) {
      spyOnMethod(adapters, path).mockImplementation(implementation);
    },
  });
}

afterEach(() => {
  jest.restoreAllMocks();
});

const SHARE_STEPS = ['Share', 'Share'];
const REPORT_STEPS = ['Settings', /^Report for/, 'Share PDF'];
const PHOTO_STEPS = ['Settings', /^Background photo/, 'Choose a photo'];
const EXPORT_STEPS = ['Settings', /^Export all data/, 'Save backup'];
const IMPORT_STEPS = ['Settings', /^Restore or import/, 'Choose a file'];
const LOCK_STEPS = ['Settings', 'App lock'];

describe.each(Object.keys(FAILURES))('an adapter call that %s', mode => {
  test.each([
    [
      'viewCapture.capturePng',
      SHARE_STEPS,
      SHORT_TIMEOUT,
      /couldn’t be shared/,
    ],
    ['shareSheet.shareFile', SHARE_STEPS, LONG_TIMEOUT, /couldn’t be shared/],
    ['fileSystem.moveFile', REPORT_STEPS, LONG_TIMEOUT, /couldn’t be shared/],
    ['photoPicker.pickPhoto', PHOTO_STEPS, LONG_TIMEOUT, /couldn’t be used/],
    ['fileSystem.writeTextFile', EXPORT_STEPS, LONG_TIMEOUT, /didn’t finish/],
    [
      'documentPicker.saveDocument',
      EXPORT_STEPS,
      LONG_TIMEOUT,
      /didn’t finish/,
    ],
    ['documentPicker.pickDocument', IMPORT_STEPS, LONG_TIMEOUT, /CSV UTF-8/],
    ['fileSystem.readTextFile', IMPORT_STEPS, LONG_TIMEOUT, /CSV UTF-8/],
    ['authenticator.enroll', LOCK_STEPS, LONG_TIMEOUT, /couldn’t confirm/],
  ])(
    'in %s is reported and ends the task',
    async (path, steps, timeout, message) => {
      const { adapters } = await renderWithFailure(path, FAILURES[mode], {
        scenario: 'threePeriods',
      });
      adapters.documentPicker.documentToPick = BACKUP_FILE;
      await pressControls(...steps);
      await advanceTimers(mode === 'rejects' ? 0 : timeout);

      expect(screen.getByText(message)).toBeOnTheScreen();
      expect(screen.queryAllByRole('button', { busy: true })).toEqual([]);
      expect(screen.queryByRole('progressbar')).toBeNull();
    },
  );

  test.each([
    ['fileSystem.removePath', EXPORT_STEPS, /Your last backup is from/],
    ['fileSystem.clearCaches', IMPORT_STEPS, 'Restore'],
    ['photoPicker.removeTemporaryFiles', PHOTO_STEPS, 'Remove photo'],
  ])(
    'in the cleanup step %s does not fail the task',
    async (path, steps, text) => {
      const { adapters } = await renderWithFailure(path, FAILURES[mode]);
      adapters.documentPicker.documentToPick = BACKUP_FILE;
      await pressControls(...steps);
      await advanceTimers(SHORT_TIMEOUT);
      expect(screen.getByText(text)).toBeOnTheScreen();
    },
  );

  test.each([
    'fileSystem.listFiles',
    'notifier.getPermissionStatus',
    'widgetHost.publishTimeline',
  ])('in %s at launch does not block the diary', async path => {
    await expectMoodCanBeLogged(await renderWithFailure(path, FAILURES[mode]));
  });

  test('at launch leads to the recovery screen, whose retry opens the diary', async () => {
    const app = await renderWithFailure(
      'fileSystem.createPrivateDirectory',
      FAILURES[mode],
    );
    await advanceTimers(SHORT_TIMEOUT);
    app.adapters.fileSystem.createPrivateDirectory.mockRestore();
    await pressControls('Try again');
    await expectMoodCanBeLogged(app);
  });

  test('during a recovery is reported', async () => {
    await renderApp({
      beforeLaunch({ disk, fileSystem }) {
        disk.writeFile(DATABASE_PATH, 'corrupt');
        fileSystem.moveFile = FAILURES[mode];
      },
    });
    await pressControls(/^Start a new diary/, 'Start a new diary');
    await advanceTimers(LONG_TIMEOUT);
    expect(screen.getByRole('alert')).toHaveTextContent(/didn’t finish/);
  });

  test('at the unlock prompt keeps the lock and allows another attempt', async () => {
    const app = await renderWithFailure(
      'authenticator.authenticate',
      FAILURES[mode],
      { diary: { settings: { appLockEnabled: true } } },
    );
    await advanceTimers(LONG_TIMEOUT);
    app.adapters.authenticator.authenticate.mockRestore();
    await pressControls('Unlock');
    await expectMoodCanBeLogged(app);
  });

  test('in a widget refresh does not block the next one', async () => {
    const { adapters } = await renderApp();
    spyOnMethod(adapters, 'widgetHost.publishTimeline').mockImplementationOnce(
      FAILURES[mode],
    );
    await advanceTimers(SHORT_TIMEOUT);
    await pressControls(/^Angry,/);
    expect(adapters.widgetHost.timelineJson).toContain('Angry');
  });

  test('during delete-all is reported as incomplete', async () => {
    await renderWithFailure('notifier.cancelAllNotifications', FAILURES[mode]);
    await pressControls('Settings', /^Delete all data/);
    await enterText('Type DELETE to confirm', 'DELETE');
    await pressControls('Delete everything');
    await advanceTimers(mode === 'rejects' ? 0 : SHORT_TIMEOUT);
    expect(screen.getByText(/may remain/)).toBeOnTheScreen();
  });
});

test('time spent in another app does not time out a share', async () => {
  const { sendToBackground, returnToForeground } = await renderWithFailure(
    'shareSheet.shareFile',
    FAILURES['never settles'],
  );
  await pressControls(...SHARE_STEPS);
  await sendToBackground();
  await advanceTimers(LONG_TIMEOUT);
  await returnToForeground();
  expect(screen.queryByText(/couldn’t be shared/)).toBeNull();
});

test('a cancelled document picker leaves the import at its first step', async () => {
  await renderApp();
  await pressControls(...IMPORT_STEPS);
  expect(getButton('Choose a file')).toBeEnabled();
});

test('a dismissed date picker keeps the date', async () => {
  const { readDiary } = await renderApp();
  await pressControls(/^Angry,/, 'Add note', /^Date/);
  await dismissDateTimePicker();
  await pressControls('Save');
  expect((await readDiary()).moodEntries).toMatchObject([
    { date: '2027-03-21' },
  ]);
});

test('system settings that do not open are reported', async () => {
  const { adapters } = await renderWithFailure(
    'links.openSystemSettings',
    FAILURES.rejects,
  );
  adapters.photoPicker.status = 'permissionDenied';
  await pressControls(...PHOTO_STEPS, /^Open.*settings/i);
  expect(screen.getByText('Your phone couldn’t open that.')).toBeOnTheScreen();
});

test.each([
  ['deviceLocale.getPreferences', throwError],
  ['accessibility.getState', throwError],
  ['accessibility.subscribe', throwError],
  ['privacyCover.setEnabled', throwError],
  ['clock.getTimeZone', () => 'GMT+05:30'],
])('the diary opens despite a failure of %s', async (path, implementation) => {
  await expectMoodCanBeLogged(await renderWithFailure(path, implementation));
});

test.each([
  'sqlDriver.openDatabase',
  'clock.getInstant',
  'clock.getTimeZone',
  'appLifecycle.getState',
  'appLifecycle.subscribe',
])('an exception from %s at launch shows the recovery screen', async path => {
  await renderWithFailure(path, throwError);
  expect(screen.getByText(RECOVERY_TITLE)).toBeOnTheScreen();
});

describe('a full disk', () => {
  test.each([
    ['a symptom', [], /^Acne:/],
    ['a symptom-free day', [], /^No symptoms today/],
    ['a pause', ['Settings', /^Cycle/], /^Pause/],
    ['the app lock', ['Settings'], 'App lock'],
    ['an undone mood', [/^Angry,/], 'Undo'],
    ['an undone period', ['Period started'], 'Undo'],
  ])('is reported for %s', async (_subject, steps, control) => {
    const { adapters } = await renderApp();
    await pressControls(...steps);
    adapters.disk.isFull = true;
    await pressControls(control);
    expect(screen.getByText(/That wasn’t saved/)).toBeOnTheScreen();
  });

  test('that only affects the export date does not report a saved backup as failed', async () => {
    const { adapters } = await renderApp();
    adapters.sqlDriver.failurePattern = /^INSERT INTO settings/;
    await pressControls(...EXPORT_STEPS);
    expect(screen.getByRole('status')).toHaveTextContent(/saved/);
  });
});
