import { DATABASE_PATH } from '../../dev/fakes/sqlJsDriver';
import { DATABASE_FILE_NAME } from '../../src/database/database';
import { PRELOAD_DELAY_MILLISECONDS } from '../../src/navigation/useHasPreloadStarted';
import {
  advanceTimers,
  pressControls,
  renderApp,
  screen,
} from '../support/renderApp';
import { BACKUP_FILE, expectMoodCanBeLogged, throwError } from './faultSupport';

const RENDER_ERROR_TITLE = 'This screen ran into a problem';

afterEach(() => {
  jest.restoreAllMocks();
});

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
    const app = await renderApp();
    injectFailure(app);
    await pressControls('Calendar');
    expect(screen.getByText(RENDER_ERROR_TITLE)).toBeOnTheScreen();

    app.adapters.sqlDriver.failurePattern = null;
    await pressControls('Back to Today');
    await expectMoodCanBeLogged(app);
  });

  describe('in a tab that is being preloaded', () => {
    async function failPreload() {
      const app = await renderApp();
      app.adapters.sqlDriver.failurePattern = /^SELECT/;
      await advanceTimers(PRELOAD_DELAY_MILLISECONDS);
      return app;
    }

    test('leaves Today usable', async () => {
      const app = await failPreload();
      app.adapters.sqlDriver.failurePattern = null;
      await expectMoodCanBeLogged(app);
    });

    test('is retried when the tab opens', async () => {
      const { adapters } = await failPreload();
      adapters.sqlDriver.failurePattern = null;
      await pressControls('Calendar');
      expect(screen.getByText('March 2027')).toBeOnTheScreen();
    });

    test('does not make the tab lose its state later', async () => {
      const { adapters } = await failPreload();
      adapters.sqlDriver.failurePattern = null;
      await pressControls('Calendar', 'Previous month', 'Today', 'Calendar');
      expect(screen.getByText('February 2027')).toBeOnTheScreen();
    });

    test('shows the error screen if the tab fails again', async () => {
      await failPreload();
      await pressControls('Calendar');
      expect(screen.getByText(RENDER_ERROR_TITLE)).toBeOnTheScreen();
    });
  });

  test('from the link subscription shows the error screen', async () => {
    await renderApp({
      beforeLaunch({ links }) {
        links.subscribe = throwError;
      },
    });
    expect(screen.getByText(RENDER_ERROR_TITLE)).toBeOnTheScreen();
  });

  test('on the lock screen does not unlock the diary', async () => {
    await renderApp({
      diary: { settings: { appLockEnabled: true } },
      beforeLaunch({ accessibility, authenticator }) {
        // The failure is announced from the lock screen.
        authenticator.result = 'failed';
        jest
          .spyOn(accessibility, 'announce')
          .mockImplementationOnce(throwError);
      },
    });
    await pressControls('Back to Today');
    expect(screen.getByText('Your diary is locked')).toBeOnTheScreen();
  });

  test('from a damaged page of the database leads to a restore', async () => {
    const { adapters, readDiary } = await renderApp({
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
    await pressControls(/^Restore from a backup/, 'Restore');
    expect((await readDiary()).periods).toHaveLength(3);
  });
});
