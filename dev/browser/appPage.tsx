import { App } from '../../src/App';
import { DATABASE_FILE_NAME } from '../../src/database/database';
import { SCHEMA_VERSION } from '../../src/database/migrations';
import type { FakeAdapters } from '../fakes/fakeAdapters';
import { DATABASE_PATH } from '../fakes/sqlJsDriver';
import type { PreviewHandle } from '../previewHandle';
import {
  formatQuery,
  omitOneTimeParameters,
  type PreviewQuery,
} from '../previewQuery';
import { createScenario, installDiary } from '../scenarios';
import { createDiary } from '../scenarios/createDiary';
import { createBrowserAdapters } from './browserAdapters';
import { restoreDevice, saveDevice } from './deviceStorage';
import { updateDocumentLanguage } from './documentLanguage';

/** Serializing the database takes several frames, so it waits until writes have stopped. */
const SAVE_DELAY_MILLISECONDS = 300;

async function loadData(
  adapters: FakeAdapters,
  { scenario, seed, diary: overrides }: PreviewQuery,
): Promise<void> {
  if (scenario === undefined) {
    await restoreDevice(adapters);
  } else if (scenario === 'corrupt') {
    adapters.disk.writeFile(DATABASE_PATH, 'This file is not a database.');
  } else if (scenario === 'newerSchema') {
    const connection = adapters.sqlDriver.openDatabase(DATABASE_FILE_NAME);
    connection.execute(`PRAGMA user_version = ${SCHEMA_VERSION + 1}`);
    connection.close();
  } else if (scenario !== 'fresh') {
    const diary = createDiary(
      overrides,
      createScenario(scenario, adapters.clock, seed),
    );
    installDiary(adapters.sqlDriver, diary);
    adapters.authenticator.hasSecret = diary.settings.appLockEnabled;
    if (diary.reminders.length > 0) {
      adapters.notifier.permission = 'granted';
    }
  }
}

export async function createPage(query: PreviewQuery) {
  const adapters = await createBrowserAdapters(query);
  const { authenticator, disk, notifier } = adapters;
  await loadData(adapters, query);
  notifier.permission = query.notifications ?? notifier.permission;
  authenticator.result = query.unlock ?? authenticator.result;

  const handle: PreviewHandle = {
    adapters,
    saveDevice: async () =>
      query.save === false ? undefined : saveDevice(adapters),
  };
  await handle.saveDevice();
  history.replaceState(null, '', formatQuery(omitOneTimeParameters(query)));

  let saveTimer: number | undefined;
  function scheduleSave(): void {
    clearTimeout(saveTimer);
    saveTimer = window.setTimeout(() => {
      handle.saveDevice();
      updateDocumentLanguage(adapters);
    }, SAVE_DELAY_MILLISECONDS);
  }
  disk.subscribe(scheduleSave);
  scheduleSave();
  addEventListener('beforeunload', handle.saveDevice);
  updateDocumentLanguage(adapters);

  window.ebbnotePreview = handle;
  return <App adapters={adapters} />;
}
