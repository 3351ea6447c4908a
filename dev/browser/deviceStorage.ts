import { get, set } from 'idb-keyval';
import type { PermissionStatus } from '../../src/platform/notifier';
import type { FakeAdapters } from '../fakes/fakeAdapters';

const STORAGE_KEY = 'ebbnote-preview-device';

/** What a phone keeps across a restart. The app reschedules its notifications at launch. */
interface SavedDevice {
  files: [path: string, bytes: Uint8Array][];
  notificationPermission: PermissionStatus;
  hasLockSecret: boolean;
}

export function saveDevice({
  disk,
  notifier,
  authenticator,
}: FakeAdapters): Promise<void> {
  return set(STORAGE_KEY, {
    files: disk.listFilePaths().map(path => [path, disk.readBytes(path)]),
    notificationPermission: notifier.permission,
    hasLockSecret: authenticator.hasSecret,
  } satisfies SavedDevice);
}

export async function restoreDevice({
  disk,
  notifier,
  authenticator,
}: FakeAdapters): Promise<void> {
  const device = await get<SavedDevice>(STORAGE_KEY);
  if (device) {
    device.files.forEach(([path, bytes]) => disk.writeFile(path, bytes));
    notifier.permission = device.notificationPermission;
    authenticator.hasSecret = device.hasLockSecret;
  }
}
