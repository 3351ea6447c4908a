import type { Unsubscribe } from '../../platform/unsubscribe';
import type { AppStore } from '../appStore';

export function startSharedFileEffect(_store: AppStore): Unsubscribe {
  return () => {};
}
