import { serializeReminder } from '../../domain/reminder';
import type { Unsubscribe } from '../../platform/unsubscribe';
import type { AppState, AppStore } from '../appStore';

/** Ignores `notificationId`, so that storing one does not start another sync. */
function haveRemindersChanged(state: AppState, previous: AppState): boolean {
  return (
    state.reminders !== previous.reminders &&
    state.reminders.map(serializeReminder).join() !==
      previous.reminders.map(serializeReminder).join()
  );
}

function haveInputsChanged(state: AppState, previous: AppState): boolean {
  return (
    haveRemindersChanged(state, previous) ||
    state.periods !== previous.periods ||
    state.trackingPauses !== previous.trackingPauses ||
    state.localization !== previous.localization
  );
}

/** Syncs notifications at launch, on return to the foreground, on delivery and when an input changes. */
export function startReminderEffect(store: AppStore): Unsubscribe {
  const { adapters, syncReminders, requestReminderPermission } =
    store.getState();

  /** A restore can bring enabled reminders to a device that was never asked for permission. */
  async function syncAndRequestPermission(): Promise<void> {
    const hasEnabledReminder = store
      .getState()
      .reminders.some(({ enabled }) => enabled);
    await syncReminders();
    if (
      hasEnabledReminder &&
      store.getState().notificationPermission === 'notDetermined'
    ) {
      await requestReminderPermission();
      await syncReminders();
    }
  }

  syncAndRequestPermission();
  const subscriptions = [
    store.subscribe((state, previousState) => {
      if (haveInputsChanged(state, previousState)) {
        syncAndRequestPermission();
      }
    }),
    adapters.appLifecycle.subscribe(lifecycleState => {
      if (lifecycleState === 'active') {
        store.setState({ hasSchedulingError: false });
        syncReminders();
      }
    }),
    adapters.notifier.subscribe(event => {
      if (event === 'delivered') {
        syncReminders();
      }
    }),
  ];
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}
