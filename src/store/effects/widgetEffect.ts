import type { Unsubscribe } from '../../platform/unsubscribe';
import type { AppStore } from '../appStore';

export function startWidgetEffect(_store: AppStore): Unsubscribe {
  return () => {};
}
