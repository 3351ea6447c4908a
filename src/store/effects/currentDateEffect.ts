import { MILLISECONDS_PER_MINUTE } from '../../domain/date';
import type { Unsubscribe } from '../../platform/unsubscribe';
import type { AppStore } from '../appStore';

/**
 * Keeps `currentDate` right at midnight and on return to the foreground.
 * It checks at every full minute, which also covers clock and zone changes.
 */
export function startCurrentDateEffect(store: AppStore): Unsubscribe {
  const { adapters, syncClock } = store.getState();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function syncAndSchedule(): void {
    clearTimeout(timer);
    const { instant } = syncClock();
    timer = setTimeout(
      syncAndSchedule,
      MILLISECONDS_PER_MINUTE - (instant % MILLISECONDS_PER_MINUTE),
    );
  }

  syncAndSchedule();
  const unsubscribe = adapters.appLifecycle.subscribe(state => {
    if (state === 'active') {
      syncAndSchedule();
    }
  });
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}
