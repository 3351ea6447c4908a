import type { Unsubscribe } from '../../platform/unsubscribe';
import type { AppStore } from '../appStore';

export function startBackgroundPhotoEffect(_store: AppStore): Unsubscribe {
  return () => {};
}
