import type { Unsubscribe } from '../../platform/unsubscribe';
import type { AppStore } from '../appStore';

export function startLockEffect(_store: AppStore): Unsubscribe {
  return () => {};
}
