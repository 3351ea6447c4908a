import type { ShareSheet } from '../../src/platform/shareSheet';
import type { FakeAppLifecycle } from './fakeAppLifecycle';
import { CACHE_DIRECTORY, type FakeDisk } from './fakeDisk';
import { readOutgoingFile, type OutgoingFile } from './outgoingFile';

export interface FakeShareSheet extends ShareSheet {
  sharedFiles: OutgoingFile[];
}

/** Behaves as on iOS. Set `fileRetentionMilliseconds` for Android's behavior. */
export function createFakeShareSheet(
  disk: FakeDisk,
  appLifecycle: FakeAppLifecycle,
): FakeShareSheet {
  const sharedFiles: OutgoingFile[] = [];
  return {
    sharedFiles,
    fileRetentionMilliseconds: 0,
    async shareFile(path, mimeType) {
      if (!path.startsWith(`${CACHE_DIRECTORY}/`)) {
        throw new Error(
          `path "${path}" is outside the cache directory, which Android's share provider cannot serve`,
        );
      }
      const file = readOutgoingFile(disk, path, mimeType);
      await appLifecycle.runInSystemUi(() => sharedFiles.push(file));
    },
  };
}
