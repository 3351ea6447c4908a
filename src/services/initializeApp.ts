import { openDatabase, type Database } from '../database/database';
import { loadLocalization, type Localization } from '../i18n/localization';
import type { PlatformAdapters } from '../platform/adapters';
import { readDevicePreferences } from '../platform/deviceLocale';
import { withTimeout } from '../platform/timeout';

/** What a service needs to do its work. */
export interface ServiceContext {
  adapters: PlatformAdapters;
  database: Database;
}

export interface AppRuntime extends ServiceContext {
  /** The localization at launch. The store follows later changes. */
  initialLocalization: Localization;
}

const runtimes = new WeakMap<PlatformAdapters, Promise<AppRuntime>>();

export async function loadCurrentLocalization({
  adapters,
  database,
}: ServiceContext): Promise<Localization> {
  return loadLocalization(
    database.settings.read(),
    readDevicePreferences(adapters.deviceLocale),
  );
}

async function createRuntime(adapters: PlatformAdapters): Promise<AppRuntime> {
  await withTimeout(adapters.fileSystem.createPrivateDirectory());
  const context = { adapters, database: openDatabase(adapters.sqlDriver) };
  try {
    return {
      ...context,
      initialLocalization: await loadCurrentLocalization(context),
    };
  } catch (error) {
    context.database.close();
    throw error;
  }
}

/**
 * The app, the widget task and the notification handler can share a process,
 * and the database opens only once in it. A failed attempt is not memoized.
 */
export function initializeApp(adapters: PlatformAdapters): Promise<AppRuntime> {
  let runtime = runtimes.get(adapters);
  if (!runtime) {
    runtime = createRuntime(adapters);
    runtimes.set(adapters, runtime);
    runtime.catch(() => runtimes.delete(adapters));
  }
  return runtime;
}

/** Closes the database, so that its file can be moved and the next `initializeApp` reopens it. */
export async function closeApp(adapters: PlatformAdapters): Promise<void> {
  const runtime = runtimes.get(adapters);
  runtimes.delete(adapters);
  (await runtime)?.database.close();
}
