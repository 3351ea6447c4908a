import type { Unsubscribe } from '../../platform/unsubscribe';
import { attemptCleanup } from '../../services/attemptCleanup';
import {
  findBackgroundPhotoUri,
  removeUnusedBackgroundPhotos,
} from '../../services/backgroundPhoto';
import type { AppStore } from '../appStore';

/** Keeps `backgroundPhotoUri` and the stored photo files consistent with `settings.backgroundUri`. */
export function startBackgroundPhotoEffect(store: AppStore): Unsubscribe {
  const { fileSystem } = store.getState().adapters;

  async function syncPhoto(): Promise<void> {
    const path = store.getState().settings.backgroundUri;
    const uri =
      path &&
      (await findBackgroundPhotoUri(fileSystem, path).catch(() => null));
    if (path === store.getState().settings.backgroundUri) {
      store.setState({ backgroundPhotoUri: uri });
      // The next launch repeats a failed removal.
      await attemptCleanup(removeUnusedBackgroundPhotos(fileSystem, path));
    }
  }

  syncPhoto();
  return store.subscribe(({ settings }, previousState) => {
    if (settings.backgroundUri !== previousState.settings.backgroundUri) {
      syncPhoto();
    }
  });
}
