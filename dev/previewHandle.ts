import type { FakeAdapters } from './fakes/fakeAdapters';

/** What the control panel and Playwright use to act as the phone. */
export interface PreviewHandle {
  adapters: FakeAdapters;
  /** Writes to IndexedDB without the usual delay. */
  saveDevice(): Promise<void>;
}

declare global {
  interface Window {
    ebbnotePreview: PreviewHandle;
  }
}
