import type { Unsubscribe } from '../../platform/unsubscribe';
import { removeSharedFiles } from '../../services/fileSharing';
import type { AppStore } from '../appStore';

/** Removes the shared and exported files that an earlier process left behind. */
export function startSharedFileEffect(store: AppStore): Unsubscribe {
  removeSharedFiles(store.getState().adapters.fileSystem);
  return () => {};
}
