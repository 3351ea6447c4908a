import type { PhotoRequest, PhotoResult } from '../../platform/photoPicker';
import { importBackgroundPhoto } from '../../services/backgroundPhoto';
import type { LockSlice } from './lockSlice';
import type { SliceCreator } from './sliceCreator';

export interface BackgroundPhotoSlice {
  /** The URI that `Image` loads. Null when no photo is set or its file is missing. */
  backgroundPhotoUri: string | null;
  /** Opens the picker and saves its result. If it rejects, the previous photo is still set. */
  pickBackgroundPhoto(request: PhotoRequest): Promise<PhotoResult['status']>;
}

export const createBackgroundPhotoSlice: SliceCreator<
  BackgroundPhotoSlice,
  LockSlice
> = (_set, get) => ({
  backgroundPhotoUri: null,

  async pickBackgroundPhoto(request) {
    const { adapters, runWithLockSuspended, updateSettings } = get();
    const result = await runWithLockSuspended(() =>
      importBackgroundPhoto(adapters, request),
    );
    if (result.status === 'picked') {
      updateSettings({ backgroundUri: result.path });
    }
    return result.status;
  },
});
