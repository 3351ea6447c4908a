import type { Unsubscribe } from '../../platform/unsubscribe';
import type { AppStore } from '../appStore';

export function startReminderEffect(_store: AppStore): Unsubscribe {
  return () => {};
}
