import { toDayRange } from '../../domain/date';
import { getLatestEntry } from '../../domain/entries';
import { withTimeout } from '../../platform/timeout';
import type { Unsubscribe } from '../../platform/unsubscribe';
import { createWidgetTimeline } from '../../services/widget/createWidgetTimeline';
import type { AppState, AppStore } from '../appStore';

/** Keeps the work out of the frame that answers a tap, and merges a run of taps into one refresh. */
export const WIDGET_REFRESH_DELAY_MILLISECONDS = 500;

function hasTimelineInputChanged(state: AppState, previous: AppState): boolean {
  return (
    state.periods !== previous.periods ||
    state.trackingPauses !== previous.trackingPauses ||
    state.settings !== previous.settings ||
    state.localization !== previous.localization ||
    state.currentDate !== previous.currentDate ||
    state.revisions.moodEntries !== previous.revisions.moodEntries
  );
}

async function storeTimeline(state: AppState): Promise<void> {
  const { widgetHost } = state.adapters;
  // The note is showing on a fresh install and after delete-all.
  if (!state.settings.privacyNoteDismissed) {
    return widgetHost.clearTimeline();
  }
  try {
    const todayMood = getLatestEntry(
      state.database.moodEntries.listInRange(toDayRange(state.currentDate)),
    );
    await widgetHost.publishTimeline(
      JSON.stringify(createWidgetTimeline({ ...state, todayMood })),
    );
  } catch (error) {
    // The previous timeline may hold details that are now wrong or hidden.
    await widgetHost.clearTimeline();
    throw error;
  }
}

/** Keeps the widget's timeline in step with the store. A failure never reaches the write that caused the refresh. */
export function startWidgetEffect(store: AppStore): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let refreshQueue = Promise.resolve();
  let isStale = false;

  async function refreshIfStale(): Promise<void> {
    if (!isStale) {
      return;
    }
    isStale = false;
    try {
      // A call that never settles would block every later refresh in the queue.
      await withTimeout(storeTimeline(store.getState()));
    } catch {
      // The next change or lifecycle event retries.
      isStale = true;
    }
  }

  function flushRefresh(): void {
    clearTimeout(timer);
    refreshQueue = refreshQueue.then(refreshIfStale);
  }

  function scheduleRefresh(): void {
    isStale = true;
    clearTimeout(timer);
    timer = setTimeout(flushRefresh, WIDGET_REFRESH_DELAY_MILLISECONDS);
  }

  scheduleRefresh();
  const unsubscribeFromStore = store.subscribe((state, previousState) => {
    if (hasTimelineInputChanged(state, previousState)) {
      scheduleRefresh();
    }
  });
  // Timers stop in the background, which is when the user sees the widget.
  const unsubscribeFromLifecycle = store
    .getState()
    .adapters.appLifecycle.subscribe(flushRefresh);
  return () => {
    isStale = false;
    clearTimeout(timer);
    unsubscribeFromStore();
    unsubscribeFromLifecycle();
  };
}
