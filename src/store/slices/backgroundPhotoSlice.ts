import type { SliceCreator } from './sliceCreator';

export interface BackgroundPhotoSlice {
  /** The URI that `Image` loads. Null when no photo is set or its file is missing. */
  backgroundPhotoUri: string | null;
}

export const createBackgroundPhotoSlice: SliceCreator<
  BackgroundPhotoSlice
> = () => ({
  backgroundPhotoUri: null,
});
