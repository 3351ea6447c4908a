import { DATABASE_PATH } from '../../dev/fakes/sqlJsDriver';
import { DATABASE_FILE_NAME } from '../../src/database/database';
import {
  ADAPTER_TIMEOUT_MILLISECONDS as SHORT_TIMEOUT,
  LONG_TASK_TIMEOUT_MILLISECONDS as LONG_TIMEOUT,
} from '../../src/platform/timeout';
import { readFixture } from '../support/readFixture';
import {
  advanceTimers,
  dismissDateTimePicker,
  screen,
} from '../support/renderApp';
import { renderWithSteps } from './renderWithSteps';

// Jest fails a test that leaves a rejection unhandled. The feature tests cover the other cancellations.

const BACKUP_FILE = { name: 'backup', content: readFixture('backup-v1.json') };
const RECOVERY_TITLE = 'Your diary couldn’t be opened';
const RENDER_ERROR_TITLE = 'This screen ran into a problem';

function throwError() {
  throw new Error('Injected failure');
}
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
  return renderWithSteps({
    ...options,
    beforeLaunch(adapters) {
      spyOnMethod(adapters, path).mockImplementation(implementation);
    },
  });
}

async function expectMoodCanBeLogged({ press, readDiary }) {
  await press(/^Angry,/);
  expect((await readDiary()).moodEntries).toHaveLength(1);
}

afterEach(() => {
  jest.restoreAllMocks();
});

const SHARE = ['Share', 'Share'];
const REPORT = ['Settings', /^Report for/, 'Share PDF'];
const PHOTO = ['Settings', /^Background photo/, 'Choose a photo'];
const EXPORT = ['Settings', /^Export all data/, 'Save backup'];
const IMPORT = ['Settings', /^Restore or import/, 'Choose a file'];
const LOCK = ['Settings', 'App lock'];

describe.each(Object.keys(FAILURES))('an adapter call that %s', mode => {
  test.each([
    ['viewCapture.capturePng', SHARE, SHORT_TIMEOUT, /couldn’t be shared/],
    ['shareSheet.shareFile', SHARE, LONG_TIMEOUT, /couldn’t be shared/],
    ['fileSystem.moveFile', REPORT, LONG_TIMEOUT, /couldn’t be shared/],
    ['photoPicker.pickPhoto', PHOTO, LONG_TIMEOUT, /couldn’t be used/],
    ['fileSystem.writeTextFile', EXPORT, LONG_TIMEOUT, /didn’t finish/],
    ['documentPicker.saveDocument', EXPORT, LONG_TIMEOUT, /didn’t finish/],
    ['documentPicker.pickDocument', IMPORT, LONG_TIMEOUT, /CSV UTF-8/],
    ['fileSystem.readTextFile', IMPORT, LONG_TIMEOUT, /CSV UTF-8/],
    ['authenticator.enroll', LOCK, LONG_TIMEOUT, /couldn’t confirm/],
  ])(
    'in %s is reported and ends the task',
    async (path, steps, timeout, message) => {
      const { adapters, press } = await renderWithFailure(
        path,
        FAILURES[mode],
        {
          scenario: 'threePeriods',
        },
      );
      adapters.documentPicker.documentToPick = BACKUP_FILE;
      await press(...steps);
      await advanceTimers(mode === 'rejects' ? 0 : timeout);

      expect(screen.getByText(message)).toBeOnTheScreen();
      expect(screen.queryAllByRole('button', { busy: true })).toEqual([]);
      expect(screen.queryByRole('progressbar')).toBeNull();
    },
  );

  test.each([
    ['fileSystem.removePath', EXPORT, /Your last backup is from/],
    ['fileSystem.clearCaches', IMPORT, 'Restore'],
    ['photoPicker.removeTemporaryFiles', PHOTO, 'Remove photo'],
  ])(
    'in the cleanup step %s does not fail the task',
    async (path, steps, text) => {
      const { adapters, press } = await renderWithFailure(path, FAILURES[mode]);
      adapters.documentPicker.documentToPick = BACKUP_FILE;
      await press(...steps);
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
    await app.press('Try again');
    await expectMoodCanBeLogged(app);
  });

  test('during a recovery is reported', async () => {
    const { press } = await renderWithSteps({
      beforeLaunch({ disk, fileSystem }) {
        disk.writeFile(DATABASE_PATH, 'corrupt');
        fileSystem.moveFile = FAILURES[mode];
      },
    });
    await press(/^Start a new diary/, 'Start a new diary');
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
    await app.press('Unlock');
    await expectMoodCanBeLogged(app);
  });

  test('in a widget refresh does not block the next one', async () => {
    const { adapters, press } = await renderWithSteps();
    spyOnMethod(adapters, 'widgetHost.publishTimeline').mockImplementationOnce(
      FAILURES[mode],
    );
    await advanceTimers(SHORT_TIMEOUT);
    await press(/^Angry,/);
    expect(adapters.widgetHost.timelineJson).toContain('Angry');
  });

  test('during delete-all is reported as incomplete', async () => {
    const { press, user } = await renderWithFailure(
      'notifier.cancelAllNotifications',
      FAILURES[mode],
    );
    await press('Settings', /^Delete all data/);
    await user.paste(screen.getByLabelText('Type DELETE to confirm'), 'DELETE');
    await press('Delete everything');
    await advanceTimers(mode === 'rejects' ? 0 : SHORT_TIMEOUT);
    expect(screen.getByText(/may remain/)).toBeOnTheScreen();
  });
});

test('time spent in another app does not time out a share', async () => {
  const { press, sendToBackground, returnToForeground } =
    await renderWithFailure('shareSheet.shareFile', FAILURES['never settles']);
  await press(...SHARE);
  await sendToBackground();
  await advanceTimers(LONG_TIMEOUT);
  await returnToForeground();
  expect(screen.queryByText(/couldn’t be shared/)).toBeNull();
});

test('a cancelled document picker leaves the import at its first step', async () => {
  const { press } = await renderWithSteps();
  await press(...IMPORT);
  expect(screen.getByRole('button', { name: 'Choose a file' })).toBeEnabled();
});

test('a dismissed date picker keeps the date', async () => {
  const { press, readDiary } = await renderWithSteps();
  await press(/^Angry,/, 'Add note', /^Date/);
  await dismissDateTimePicker();
  await press('Save');
  expect((await readDiary()).moodEntries).toMatchObject([
    { date: '2027-03-21' },
  ]);
});

test('system settings that do not open are reported', async () => {
  const { adapters, press } = await renderWithFailure(
    'links.openSystemSettings',
    FAILURES.rejects,
  );
  adapters.photoPicker.status = 'permissionDenied';
  await press(...PHOTO, /^Open.*settings/i);
  expect(screen.getByText('Your phone couldn’t open that.')).toBeOnTheScreen();
});

test.each([
  ['deviceLocale.getPreferences', throwError],
  ['privacyCover.setEnabled', throwError],
  ['clock.getTimeZone', () => 'GMT+05:30'],
])('the diary opens despite a failure of %s', async (path, implementation) => {
  await expectMoodCanBeLogged(await renderWithFailure(path, implementation));
});

test.each(['sqlDriver.openDatabase', 'clock.getInstant'])(
  'an exception from %s at launch shows the recovery screen',
  async path => {
    await renderWithFailure(path, throwError);
    expect(screen.getByText(RECOVERY_TITLE)).toBeOnTheScreen();
  },
);

describe('a render error', () => {
  beforeEach(() => {
    // React logs every error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation(() => {});
  });

  test.each([
    ['the pager', ({ adapters }) => (adapters.Pager = throwError)],
    [
      'a failed read',
      ({ adapters }) => (adapters.sqlDriver.failurePattern = /^SELECT/),
    ],
  ])('from %s shows a way back to Today', async (_source, injectFailure) => {
    const app = await renderWithSteps();
    injectFailure(app);
    await app.press('Calendar');
    expect(screen.getByText(RENDER_ERROR_TITLE)).toBeOnTheScreen();

    app.adapters.sqlDriver.failurePattern = null;
    await app.press('Back to Today');
    await expectMoodCanBeLogged(app);
  });

  test('on the lock screen does not unlock the diary', async () => {
    const { press } = await renderWithSteps({
      diary: { settings: { appLockEnabled: true } },
      beforeLaunch({ accessibility, authenticator }) {
        // The failure is announced from the lock screen.
        authenticator.result = 'failed';
        jest
          .spyOn(accessibility, 'announce')
          .mockImplementationOnce(throwError);
      },
    });
    await press('Back to Today');
    expect(screen.getByText('Your diary is locked')).toBeOnTheScreen();
  });

  test('from a damaged page of the database leads to a restore', async () => {
    const { adapters, press, readDiary } = await renderWithSteps({
      beforeLaunch({ disk, sqlDriver }) {
        const connection = sqlDriver.openDatabase(DATABASE_FILE_NAME);
        const [{ start, end }] = connection.execute(
          `SELECT (rootpage - 1) * page_size AS start, rootpage * page_size AS end
           FROM sqlite_schema, pragma_page_size WHERE name = 'moodEntriesByDate'`,
        );
        connection.close();
        disk.writeFile(
          DATABASE_PATH,
          disk.readBytes(DATABASE_PATH).fill(0xff, start, end),
        );
      },
    });
    adapters.documentPicker.documentToPick = BACKUP_FILE;
    await press(/^Restore from a backup/, 'Restore');
    expect((await readDiary()).periods).toHaveLength(3);
  });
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
    const { adapters, press } = await renderWithSteps();
    await press(...steps);
    adapters.disk.isFull = true;
    await press(control);
    expect(screen.getByText(/That wasn’t saved/)).toBeOnTheScreen();
  });

  test('that only affects the export date does not report a saved backup as failed', async () => {
    const { adapters, press } = await renderWithSteps();
    adapters.sqlDriver.failurePattern = /^INSERT INTO settings/;
    await press(...EXPORT);
    expect(screen.getByRole('status')).toHaveTextContent(/saved/);
  });
});
