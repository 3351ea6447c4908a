import { PRIVATE_DIRECTORY } from '../../dev/fakes/fakeDisk';
import { DATABASE_PATH } from '../../dev/fakes/sqlJsDriver';
import { DATABASE_FILE_NAME } from '../../src/database/database';
import { createReminder } from '../support/createRecords';
import { readFixture } from '../support/readFixture';
import {
  getButton,
  pressTopmostControl,
  renderApp,
  screen,
} from '../support/renderApp';

const BACKUP = readFixture('backup-v1.json');
const CORRUPT_CONTENT = 'These bytes are not a SQLite database.';

async function pickFile(
  { documentPicker },
  content,
  buttonName = 'Choose a file',
) {
  documentPicker.documentToPick = { name: 'export', content };
  await pressTopmostControl(buttonName);
}

async function openFromSettings(rowName, options?) {
  const app = await renderApp(options);
  await pressTopmostControl('Settings', 'tab');
  await pressTopmostControl(rowName);
  return app;
}

async function previewFile(content, options?) {
  const app = await openFromSettings(/Restore or import/, options);
  await pickFile(app.adapters, content);
  return app;
}

describe('export', () => {
  test('a saved backup shows its date', async () => {
    await openFromSettings(/Export all data/);
    await pressTopmostControl('Save backup');
    expect(
      screen.getByText('Your last backup is from March 21, 2027.'),
    ).toBeOnTheScreen();
  });

  test('a full disk is reported', async () => {
    const { adapters } = await openFromSettings(/Export all data/);
    adapters.disk.isFull = true;
    await pressTopmostControl('Save spreadsheet');
    expect(screen.getByText(/The export didn’t finish/)).toBeOnTheScreen();
  });

  test('a diary with only periods gets the backup hint too', async () => {
    await renderApp({ scenario: 'threePeriods' });
    expect(screen.getByText('Keep your diary safe')).toBeOnTheScreen();
  });

  test('a dismissed backup hint stays hidden after a restart', async () => {
    const { restartApp } = await renderApp({
      diary: {
        symptomFreeDays: [{ date: '2027-02-01' }],
        settings: { checkInOfferDismissed: true },
      },
    });
    expect(screen.getByText('Keep your diary safe')).toBeOnTheScreen();
    await pressTopmostControl('Dismiss');
    await restartApp();
    expect(screen.queryByText('Keep your diary safe')).toBeNull();
  });
});

describe('restore', () => {
  test('from first launch, it ends on Today with the diary', async () => {
    const { adapters, readDiary } = await renderApp({ scenario: null });
    await pressTopmostControl(/restore/i);
    await pickFile(adapters, BACKUP);
    await pressTopmostControl('Restore');
    await pressTopmostControl('Done');
    expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
    expect((await readDiary()).periods).toHaveLength(3);
  });

  test('reminders are scheduled', async () => {
    const { adapters } = await previewFile(BACKUP, {
      notifications: 'granted',
    });
    await pressTopmostControl('Restore');
    expect(await adapters.notifier.listPendingIds()).toHaveLength(1);
  });

  test('replace cancels the notifications of the replaced reminders', async () => {
    const reminders = [
      createReminder({ id: 'old', time: '07:00', message: 'Old' }),
    ];
    const { adapters } = await previewFile(BACKUP, {
      notifications: 'granted',
      diary: { reminders },
    });
    const [oldId] = await adapters.notifier.listPendingIds();
    await pressTopmostControl(/Replace/, 'radio');
    await pressTopmostControl('Restore');
    await pressTopmostControl('Replace diary');
    expect(oldId).toBeDefined();
    expect(await adapters.notifier.listPendingIds()).not.toContain(oldId);
  });

  test('replace changes nothing until it is confirmed', async () => {
    const { readDiary } = await previewFile(BACKUP, {
      scenario: 'threePeriods',
    });
    const diary = await readDiary();
    await pressTopmostControl(/Replace/, 'radio');
    await pressTopmostControl('Restore');
    await pressTopmostControl('Cancel');
    expect(await readDiary()).toEqual(diary);
  });

  test('a failed write is reported in the preview', async () => {
    const { adapters } = await previewFile(BACKUP);
    adapters.disk.isFull = true;
    await pressTopmostControl('Restore');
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
    expect(getButton('Import')).toBeDisabled();
  });

  test('symptoms get the chosen severity', async () => {
    const { readDiary } = await previewFile(readFixture('import/flo.json'));
    await pressTopmostControl('Mild', 'radio');
    await pressTopmostControl('Import');
    expect((await readDiary()).symptomEntries).toMatchObject([
      { severity: 'mild', origin: 'import' },
    ]);
  });

  test('an unchecked Flo period is left out', async () => {
    const { readDiary } = await previewFile(readFixture('import/flo.json'));
    await pressTopmostControl('From Mar 18, 2027', 'checkbox');
    await pressTopmostControl('Import');
    expect((await readDiary()).periods.map(period => period.startDate)).toEqual(
      ['2027-01-21', '2027-02-18'],
    );
  });

  test('ambiguous dates are read as the user answers', async () => {
    const { readDiary } = await previewFile('1/2/2026,5/2/2026');
    await pressTopmostControl(/February 1, 2026/);
    await pressTopmostControl('Import');
    expect((await readDiary()).periods).toMatchObject([
      { startDate: '2026-02-01', endDate: '2026-02-05' },
    ]);
  });

  test('Done opens Today', async () => {
    await previewFile(readFixture('import/drip.csv'));
    await pressTopmostControl('Import');
    await pressTopmostControl('Done');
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
    expect(getButton('Delete everything')).toBeDisabled();
  });

  test('the word in any case returns the app to first launch', async () => {
    await typeConfirmation(' delete ');
    await pressTopmostControl('Delete everything');
    expect(screen.getByText('All data was deleted')).toBeOnTheScreen();
    expect(screen.queryByRole('tab')).toBeNull();
  });

  test('no effect recreates a notification or a file', async () => {
    const { adapters } = await typeConfirmation('DELETE');
    await pressTopmostControl('Delete everything');
    expect(await adapters.notifier.listPendingIds()).toEqual([]);
    expect(adapters.disk.listFilePaths()).toEqual([DATABASE_PATH]);
  });

  test('a failed cleanup can be retried', async () => {
    const { adapters } = await typeConfirmation('DELETE');
    jest
      .spyOn(adapters.fileSystem, 'clearCaches')
      .mockRejectedValueOnce(new Error('EBUSY'));
    await pressTopmostControl('Delete everything');
    await pressTopmostControl('Try again');
    expect(screen.getByText('All data was deleted')).toBeOnTheScreen();
  });
});

describe('recovery', () => {
  const renderWithCorruptDatabase = () =>
    renderApp({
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
    const { adapters } = await renderWithCorruptDatabase();
    await pressTopmostControl('Try again');
    expect(screen.getByRole('alert')).toHaveTextContent('It still won’t open.');
    expect(adapters.disk.readText(DATABASE_PATH)).toBe(CORRUPT_CONTENT);
  });

  test('trying again opens the diary after a transient failure', async () => {
    const { adapters } = await renderApp({
      beforeLaunch: ({ sqlDriver }) => {
        sqlDriver.failurePattern = /user_version/;
      },
    });
    adapters.sqlDriver.failurePattern = null;
    await pressTopmostControl('Try again');
    expect(screen.getByRole('tab', { name: 'Today' })).toBeOnTheScreen();
  });

  test('a restore opens the backup and preserves the corrupt file', async () => {
    const { adapters, readDiary } = await renderWithCorruptDatabase();
    await pickFile(adapters, BACKUP, /Restore from a backup/);
    await pressTopmostControl('Restore');
    expect(screen.getByRole('tab', { name: 'Today' })).toBeOnTheScreen();
    expect((await readDiary()).periods).toHaveLength(3);
    expect(readPreservedFiles(adapters)).toEqual([CORRUPT_CONTENT]);
  });

  test('a failed restore leaves the corrupt file in place', async () => {
    const { adapters } = await renderWithCorruptDatabase();
    await pickFile(adapters, BACKUP, /Restore from a backup/);
    adapters.disk.isFull = true;
    await pressTopmostControl('Restore');
    expect(screen.getByRole('alert')).toHaveTextContent(/nothing was deleted/);
    expect(adapters.disk.readText(DATABASE_PATH)).toBe(CORRUPT_CONTENT);
  });

  test('a confirmed fresh start preserves the corrupt file', async () => {
    const { adapters, readDiary } = await renderWithCorruptDatabase();
    await pressTopmostControl(/Start a new diary/);
    await pressTopmostControl('Start a new diary');
    expect((await readDiary()).periods).toEqual([]);
    expect(readPreservedFiles(adapters)).toEqual([CORRUPT_CONTENT]);
  });

  test('a database from a newer version asks for an update and offers no reset', async () => {
    await renderApp({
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
