import type { FakeAdapters } from '../../dev/fakes/fakeAdapters';
import { initializeApp } from '../../src/services/initializeApp';
import { createAppStore, type AppStore } from '../../src/store/appStore';

/** Ends the previous process, if any, and returns the store of a new one. No effect is started. */
export async function launchStore(adapters: FakeAdapters): Promise<AppStore> {
  adapters.sqlDriver.closeAllConnections();
  // initializeApp memoizes by identity, so a new object is a new process.
  return createAppStore(await initializeApp({ ...adapters }));
}
