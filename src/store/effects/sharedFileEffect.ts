import type { Unsubscribe } from '../../platform/unsubscribe';
import { removeSharedFiles } from '../../services/fileSharing';
import type { AppStore } from '../appStore';

/** Removes the shared files of a process that ended before their retention time did. */
export function startSharedFileEffect(store: AppStore): Unsubscribe {
  removeSharedFiles(store.getState().adapters.fileSystem);
  return () => {};
}
