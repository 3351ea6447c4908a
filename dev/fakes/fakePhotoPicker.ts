import type {
  PhotoPicker,
  PhotoRequest,
  PhotoResult,
} from '../../src/platform/photoPicker';
import type { FakeAppLifecycle } from './fakeAppLifecycle';
import type { FakeDisk, FileContent } from './fakeDisk';

export interface FakePhotoPicker extends PhotoPicker {
  /** The outcome of every pick until it is changed. */
  status: PhotoResult['status'];
  photoContent: FileContent;
  requests: PhotoRequest[];
  cleanupCount: number;
}

export function createFakePhotoPicker(
  disk: FakeDisk,
  appLifecycle: FakeAppLifecycle,
): FakePhotoPicker {
  const picker: FakePhotoPicker = {
    status: 'picked',
    photoContent: 'photo bytes',
    requests: [],
    cleanupCount: 0,
    async pickPhoto(request) {
      picker.requests.push(request);
      const status = await appLifecycle.runInSystemUi(() => picker.status);
      return status === 'picked'
        ? { status, path: disk.writeTemporaryFile('jpg', picker.photoContent) }
        : { status };
    },
    // As on Android, this leaves the picked file for the caller to remove.
    async removeTemporaryFiles() {
      picker.cleanupCount += 1;
    },
  };
  return picker;
}
