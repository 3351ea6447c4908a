import { PRIVATE_DIRECTORY } from '../../dev/fakes/fakeDisk';
import { DATABASE_PATH } from '../../dev/fakes/sqlJsDriver';
import { DATABASE_FILE_NAME } from '../../src/database/database';
import { readFixture } from '../support/readFixture';
import { advanceTimers, renderApp, screen } from '../support/renderApp';

const BACKUP = readFixture('backup-v1.json');
const CORRUPT_CONTENT = 'These bytes are not a SQLite database.';
const STEP_MILLISECONDS = 600;

async function startApp(options = {}) {
  const app = await renderApp(options);
  async function press(name, role = 'button') {
    await app.user.press(screen.getAllByRole(role, { name }).at(-1));
    await advanceTimers(STEP_MILLISECONDS);
  }
  async function pickFile(content, buttonName = 'Choose a file') {
    app.adapters.documentPicker.documentToPick = { name: 'export', content };
    await press(buttonName);
  }
  return { ...app, press, pickFile };
}

async function openFromSettings(rowName, options?) {
  const app = await startApp(options);
  await app.press('Settings', 'tab');
  await app.press(rowName);
  return app;
}

async function previewFile(content, options?) {
  const app = await openFromSettings(/Restore or import/, options);
  await app.pickFile(content);
  return app;
}

describe('export', () => {
  test('a saved backup shows its date', async () => {
    const { press } = await openFromSettings(/Export all data/);
    await press('Save backup');
    expect(
      screen.getByText('Your last backup is from March 21, 2027.'),
    ).toBeOnTheScreen();
  });

  test('a full disk is reported', async () => {
    const { press, adapters } = await openFromSettings(/Export all data/);
    adapters.disk.isFull = true;
    await press('Save spreadsheet');
    expect(screen.getByText(/The export didn’t finish/)).toBeOnTheScreen();
  });

  test('a dismissed backup hint stays away after a restart', async () => {
    const { press, restartApp } = await startApp({
      diary: {
        symptomFreeDays: [{ date: '2027-02-01' }],
        settings: { checkInOfferDismissed: true },
      },
    });
    expect(screen.getByText('Keep your diary safe')).toBeOnTheScreen();
    await press('Dismiss');
    await restartApp();
    expect(screen.queryByText('Keep your diary safe')).toBeNull();
  });
});

describe('restore', () => {
  test('from first launch, it ends on Today with the diary', async () => {
    const { press, pickFile, readDiary } = await startApp({ scenario: null });
    await press(/restore/i);
    await pickFile(BACKUP);
    await press('Restore');
    await press('Done');
    expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
    expect((await readDiary()).periods).toHaveLength(3);
  });

  test('reminders are scheduled', async () => {
    const { press, adapters } = await previewFile(BACKUP, {
      notifications: 'granted',
    });
    await press('Restore');
    expect(await adapters.notifier.listPendingIds()).toHaveLength(1);
  });

  test('replace cancels the notifications of the replaced reminders', async () => {
    const reminders = [
      {
        id: 'old',
        time: '07:00',
        message: 'Old',
        enabled: true,
        notificationId: null,
        cycleWindow: null,
      },
    ];
    const { press, adapters } = await previewFile(BACKUP, {
      notifications: 'granted',
      diary: { reminders },
    });
    const [oldId] = await adapters.notifier.listPendingIds();
    await press(/Replace/, 'radio');
    await press('Restore');
    await press('Replace diary');
    expect(oldId).toBeDefined();
    expect(await adapters.notifier.listPendingIds()).not.toContain(oldId);
  });

  test('replace changes nothing until it is confirmed', async () => {
    const { press, readDiary } = await previewFile(BACKUP, {
      scenario: 'threePeriods',
    });
    const diary = await readDiary();
    await press(/Replace/, 'radio');
    await press('Restore');
    await press('Cancel');
    expect(await readDiary()).toEqual(diary);
  });

  test('a failed write is reported in the preview', async () => {
    const { press, adapters } = await previewFile(BACKUP);
    adapters.disk.isFull = true;
    await press('Restore');
    expect(screen.getByRole('alert')).toHaveTextContent(
      /your diary is as it was/,
    );
  });
});

describe('import', () => {
  test('the preview names a period that conflicts with the diary', async () => {
    await previewFile('2027-01-03,2027-01-07', { scenario: 'threePeriods' });
    expect(
      screen.getByText('Periods that conflict with your diary'),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Import' })).toBeDisabled();
  });

  test('symptoms get the chosen severity', async () => {
    const { press, readDiary } = await previewFile(
      readFixture('import/flo.json'),
    );
    await press('Mild', 'radio');
    await press('Import');
    expect((await readDiary()).symptomEntries).toMatchObject([
      { severity: 'mild', origin: 'import' },
    ]);
  });

  test('an unticked Flo period is left out', async () => {
    const { press, readDiary } = await previewFile(
      readFixture('import/flo.json'),
    );
    await press('From Mar 18, 2027', 'checkbox');
    await press('Import');
    expect((await readDiary()).periods.map(period => period.startDate)).toEqual(
      ['2027-01-21', '2027-02-18'],
    );
  });

  test('ambiguous dates are read as the user answers', async () => {
    const { press, readDiary } = await previewFile('1/2/2026,5/2/2026');
    await press(/February 1, 2026/);
    await press('Import');
    expect((await readDiary()).periods).toMatchObject([
      { startDate: '2026-02-01', endDate: '2026-02-05' },
    ]);
  });

  test('Done opens Today', async () => {
    const { press } = await previewFile(readFixture('import/drip.csv'));
    await press('Import');
    await press('Done');
    expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
  });

  test.each([
    [/newer version/, BACKUP.replace('"version":1', '"version":99')],
    [/cut off or damaged/, BACKUP.slice(0, 500)],
    [/CSV UTF-8/, Uint8Array.of(0x6d, 0xfc, 0x64, 0x65)],
    [/Row 2 has “2027-02-30”/, '2027-01-01\n2027-02-30'],
  ])('a bad file gets the message %s', async (message, content) => {
    await previewFile(content);
    expect(screen.getByText(message)).toBeOnTheScreen();
  });
});

describe('delete-all', () => {
  async function typeConfirmation(text) {
    const app = await openFromSettings(/Delete all data/, {
      scenario: 'sixMonths',
      notifications: 'granted',
    });
    await app.user.type(screen.getByLabelText('Type DELETE to confirm'), text);
    return app;
  }

  test('it needs the whole word', async () => {
    await typeConfirmation('del');
    expect(
      screen.getByRole('button', { name: 'Delete everything' }),
    ).toBeDisabled();
  });

  test('the word in any case returns the app to first launch', async () => {
    const { press } = await typeConfirmation(' delete ');
    await press('Delete everything');
    expect(screen.getByText('All data was deleted')).toBeOnTheScreen();
    expect(screen.queryByRole('tab')).toBeNull();
  });

  test('no effect brings back a notification or a file', async () => {
    const { press, adapters } = await typeConfirmation('DELETE');
    await press('Delete everything');
    expect(await adapters.notifier.listPendingIds()).toEqual([]);
    expect(adapters.disk.listFilePaths()).toEqual([DATABASE_PATH]);
  });

  test('a failed cleanup can be retried', async () => {
    const { press, adapters } = await typeConfirmation('DELETE');
    jest
      .spyOn(adapters.fileSystem, 'clearCaches')
      .mockRejectedValueOnce(new Error('EBUSY'));
    await press('Delete everything');
    await press('Try again');
    expect(screen.getByText('All data was deleted')).toBeOnTheScreen();
  });
});

describe('recovery', () => {
  const startCorruptApp = () =>
    startApp({
      beforeLaunch: ({ disk }) =>
        disk.writeFile(DATABASE_PATH, CORRUPT_CONTENT),
    });

  function readPreservedFiles({ disk }) {
    return disk
      .listFilePaths(PRIVATE_DIRECTORY)
      .filter(path => path.includes('preserved'))
      .map(disk.readText);
  }

  test('trying again leaves a corrupt database untouched', async () => {
    const { press, adapters } = await startCorruptApp();
    await press('Try again');
    expect(screen.getByRole('alert')).toHaveTextContent('It still won’t open.');
    expect(adapters.disk.readText(DATABASE_PATH)).toBe(CORRUPT_CONTENT);
  });

  test('trying again opens the diary after a passing failure', async () => {
    const { press, adapters } = await startApp({
      beforeLaunch: ({ sqlDriver }) => {
        sqlDriver.failurePattern = /user_version/;
      },
    });
    adapters.sqlDriver.failurePattern = null;
    await press('Try again');
    expect(screen.getByRole('tab', { name: 'Today' })).toBeOnTheScreen();
  });

  test('a restore opens the backup and preserves the corrupt file', async () => {
    const { press, pickFile, adapters, readDiary } = await startCorruptApp();
    await pickFile(BACKUP, /Restore from a backup/);
    await press('Restore');
    expect(screen.getByRole('tab', { name: 'Today' })).toBeOnTheScreen();
    expect((await readDiary()).periods).toHaveLength(3);
    expect(readPreservedFiles(adapters)).toEqual([CORRUPT_CONTENT]);
  });

  test('a failed restore leaves the corrupt file in place', async () => {
    const { press, pickFile, adapters } = await startCorruptApp();
    await pickFile(BACKUP, /Restore from a backup/);
    adapters.disk.isFull = true;
    await press('Restore');
    expect(screen.getByRole('alert')).toHaveTextContent(/nothing was deleted/);
    expect(adapters.disk.readText(DATABASE_PATH)).toBe(CORRUPT_CONTENT);
  });

  test('a confirmed fresh start preserves the corrupt file', async () => {
    const { press, adapters, readDiary } = await startCorruptApp();
    await press(/Start a new diary/);
    await press('Start a new diary');
    expect((await readDiary()).periods).toEqual([]);
    expect(readPreservedFiles(adapters)).toEqual([CORRUPT_CONTENT]);
  });

  test('a database from a newer version asks for an update and offers no reset', async () => {
    await startApp({
      beforeLaunch({ sqlDriver }) {
        const connection = sqlDriver.openDatabase(DATABASE_FILE_NAME);
        connection.execute('PRAGMA user_version = 99');
        connection.close();
      },
    });
    expect(screen.getByText('Update Ebbnote to continue')).toBeOnTheScreen();
    expect(screen.queryByText('Start a new diary')).toBeNull();
  });
});
