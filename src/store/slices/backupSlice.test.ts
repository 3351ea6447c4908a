import fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { DATABASE_PATH } from '../../../dev/fakes/sqlJsDriver';
import { createTestAdapters } from '../../../test/support/createTestAdapters';
import { launchStore } from '../../../test/support/launchStore';
import { mutateText } from '../../../test/support/mutateText';
import { getFixturePath, readFixture } from '../../../test/support/readFixture';
import { readDiary } from '../../database/diaryTables';
import { SCHEMA_VERSION } from '../../database/migrations';
import { BACKUP_VERSION } from '../../domain/backup/backupFormat';
import { EMPTY_RECORDS, hasRecords } from '../../domain/backup/diaryRecords';
import { ImportError } from '../../domain/import';
import { DEFAULT_SETTINGS, TABLE_NAMES } from '../../domain/model';
import { loadImportText } from '../../services/backup/loadImport';
import { removeSharedFiles } from '../../services/fileSharing';

const BACKUP_TEXT = readFixture('backup-v1.json');
const IMPORT_FIXTURES = [
  'drip.csv',
  'clue-measurements.json',
  'clue.cluedata',
  'flo.json',
  'periods.csv',
];

async function startStore(options = {}, beforeLaunch?) {
  const adapters = await createTestAdapters(options);
  beforeLaunch?.(adapters);
  const state = (await launchStore(adapters)).getState();
  return {
    ...state,
    adapters,
    readDiary: () => readDiary(state.database),
    loadText: text => loadImportText(text, adapters.clock),
  };
}

const listVersions = latestVersion =>
  Array.from({ length: latestVersion }, (_, index) => index + 1);
const pickTables = file =>
  Object.fromEntries(TABLE_NAMES.map(name => [name, file[name]]));

describe('format fixtures', () => {
  test.each(listVersions(BACKUP_VERSION))(
    'the backup of version %i restores whole',
    async version => {
      const text = readFixture(`backup-v${version}.json`);
      const app = await startStore();
      app.restoreBackup(await app.loadText(text));
      expect(app.readDiary()).toMatchObject(pickTables(JSON.parse(text)));
    },
  );

  test.each(listVersions(SCHEMA_VERSION))(
    'the database of version %i opens whole',
    async version => {
      const bytes = readFileSync(getFixturePath(`database-v${version}.sqlite`));
      const app = await startStore({ scenario: null }, ({ disk }) =>
        disk.writeFile(DATABASE_PATH, bytes),
      );
      expect(app.readDiary()).toMatchObject(
        pickTables(JSON.parse(BACKUP_TEXT)),
      );
    },
  );
});

describe('export', () => {
  test('a saved backup sets lastExportDate', async () => {
    const app = await startStore();
    await app.exportDiary('json');
    expect(app.readDiary().settings.lastExportDate).toBe('2027-03-21');
  });

  test.each([
    ['a cancelled backup', 'json', 'cancelled'],
    ['a spreadsheet', 'csv', 'saved'],
  ])('%s does not set lastExportDate', async (_, format, saveResult) => {
    const app = await startStore();
    app.adapters.documentPicker.saveResult = saveResult;
    await app.exportDiary(format);
    expect(app.readDiary().settings.lastExportDate).toBeNull();
  });

  test('a failed save removes the temporary file', async () => {
    const app = await startStore();
    jest
      .spyOn(app.adapters.documentPicker, 'saveDocument')
      .mockRejectedValue(new Error('I/O'));
    await expect(app.exportDiary('json')).rejects.toThrow('I/O');
    expect(app.adapters.disk.listFilePaths()).toEqual([DATABASE_PATH]);
  });

  test('the next launch removes the file of an interrupted export', async () => {
    const { adapters, exportDiary } = await startStore();
    let abortSave;
    await new Promise(onPickerOpened => {
      jest.spyOn(adapters.documentPicker, 'saveDocument').mockImplementation(
        () =>
          new Promise(resolve => {
            abortSave = () => resolve('cancelled');
            onPickerOpened();
          }),
      );
      exportDiary('json');
    });

    await removeSharedFiles(adapters.fileSystem);
    const paths = adapters.disk.listFilePaths();
    abortSave();

    expect(paths).toEqual([DATABASE_PATH]);
  });

  test('the backup holds no device state', async () => {
    const app = await startStore({ scenario: 'sixMonths' });
    await app.exportDiary('json');
    expect(app.adapters.documentPicker.savedFiles[0].text).not.toMatch(
      /appLockEnabled|backgroundUri|notificationId/,
    );
  });
});

describe('restore', () => {
  test('export, delete-all and restore is the identity', async () => {
    const noteText = fc.string({
      unit: 'grapheme',
      minLength: 1,
      maxLength: 200,
    });
    await fc.assert(
      fc.asyncProperty(fc.nat(), noteText, async (seed, text) => {
        const app = await startStore({
          scenario: 'sixMonths',
          seed,
          diary: { dayNotes: [{ date: '2027-03-01', text, updatedAt: 0 }] },
        });
        await app.exportDiary('json');
        const expectedDiary = app.readDiary();
        await app.deleteAllData();
        app.updateSettings({ privacyNoteDismissed: true });
        app.restoreBackup(
          await app.loadText(app.adapters.documentPicker.savedFiles[0].text),
        );
        expect(app.readDiary()).toEqual(expectedDiary);
      }),
      { seed: 6, numRuns: 15 },
    );
  });

  test('replace keeps the lock and the photo of this device', async () => {
    const settings = {
      appLockEnabled: true,
      backgroundUri: 'backgrounds/a.jpg',
    };
    const app = await startStore({ diary: { settings } });
    app.restoreBackup(await app.loadText(BACKUP_TEXT));
    expect(app.readDiary().settings).toMatchObject({
      ...settings,
      themeColor: 'sage',
    });
  });

  test('merge keeps the settings', async () => {
    const app = await startStore({ scenario: 'threePeriods' });
    const { settings } = app.readDiary();
    app.mergeRecords((await app.loadText(BACKUP_TEXT)).records);
    expect(app.readDiary().settings).toEqual(settings);
  });

  test.each([
    ...TABLE_NAMES.flatMap(name => [
      `DELETE FROM ${name}`,
      `INSERT INTO ${name}`,
    ]),
    'COMMIT',
  ])('a failure at "%s" leaves the diary as it was', async statement => {
    const app = await startStore({ scenario: 'threePeriods' });
    const diary = app.readDiary();
    const backup = await app.loadText(BACKUP_TEXT);
    app.adapters.sqlDriver.failurePattern = new RegExp(statement);
    expect(() => app.restoreBackup(backup)).toThrow('disk I/O error');
    expect(app.readDiary()).toEqual(diary);
  });

  test('every mutation of a backup is refused or restores whole', async () => {
    const app = await startStore();
    await fc.assert(
      fc.asyncProperty(mutateText(BACKUP_TEXT), async text => {
        const backup = await app.loadText(text).catch(error => error);
        fc.pre(!(backup instanceof ImportError));
        app.restoreBackup(backup);
        const diary = app.readDiary();
        expect(TABLE_NAMES.map(name => diary[name].length)).toEqual(
          TABLE_NAMES.map(name => backup.records[name]?.length),
        );
      }),
      { seed: 6, numRuns: 200 },
    );
  });
});

test.each([...IMPORT_FIXTURES.map(name => `import/${name}`), 'backup-v1.json'])(
  'a second merge of %s adds nothing, however it is mutated',
  async name => {
    const app = await startStore({ scenario: 'threePeriods' });
    await fc.assert(
      fc.asyncProperty(mutateText(readFixture(name)), async text => {
        const file = await app.loadText(text).catch(error => error);
        fc.pre(!(file instanceof ImportError));
        app.mergeRecords(file.records);
        expect(
          hasRecords(app.mergeRecords((await app.loadText(text)).records)),
        ).toBe(false);
      }),
      { seed: 6, numRuns: 50 },
    );
  },
);

describe('delete-all', () => {
  test('empties every table', async () => {
    const app = await startStore({ scenario: 'sixMonths' });
    await app.deleteAllData();
    expect(app.readDiary()).toEqual({
      ...EMPTY_RECORDS,
      settings: DEFAULT_SETTINGS,
    });
  });

  test('leaves no note text in the database file', async () => {
    const app = await startStore({
      diary: {
        dayNotes: [
          { date: '2027-03-01', text: 'a private thought', updatedAt: 0 },
        ],
      },
    });
    expect(app.adapters.disk.readText(DATABASE_PATH)).toContain(
      'a private thought',
    );
    await app.deleteAllData();
    expect(app.adapters.disk.readText(DATABASE_PATH)).not.toMatch(
      /a private thought/i,
    );
  });

  test('leaves no file but the empty database', async () => {
    const { adapters, deleteAllData } = await startStore();
    const { privateDirectory, cacheDirectory } = adapters.fileSystem;
    [
      `${privateDirectory}/backgrounds/a.jpg`,
      `${privateDirectory}/preserved-1.sqlite`,
      `${cacheDirectory}/share/card.png`,
    ].forEach(path => adapters.disk.writeFile(path, 'x'));
    await deleteAllData();
    expect(adapters.disk.listFilePaths()).toEqual([DATABASE_PATH]);
  });

  test.each([
    ['notifier', 'cancelAllNotifications'],
    ['widgetHost', 'clearTimeline'],
    ['authenticator', 'removeSecret'],
  ])(
    'calls %s.%s even when an earlier step fails',
    async (adapterName, methodName) => {
      const { adapters, deleteAllData } = await startStore();
      const method = jest.spyOn(adapters[adapterName], methodName);
      adapters.sqlDriver.failurePattern = /VACUUM/;
      expect(await deleteAllData()).toBe(false);
      expect(method).toHaveBeenCalled();
    },
  );
});
