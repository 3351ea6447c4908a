import { MILLISECONDS_PER_MINUTE, type Instant } from '../../domain/date';
import type { Unsubscribe } from '../../platform/unsubscribe';
import type { AppStore } from '../appStore';

/** How long the app can stay in the background behind a picker or share sheet before it locks. */
export const MAX_SUSPENSION_MILLISECONDS = 2 * MILLISECONDS_PER_MINUTE;

/** Locks the app when it enters the background, and prompts once at launch and once per return. */
export function startLockEffect(store: AppStore): Unsubscribe {
  const { adapters, unlockApp, settings, isLocked } = store.getState();
  const { appLifecycle, clock, privacyCover } = adapters;
  let shouldPromptWhenActive = isLocked;
  /** When the app entered the background with the lock suspended. */
  let suspendedSince: Instant | null = null;

  function lockApp(): void {
    shouldPromptWhenActive = true;
    store.setState({ isLocked: true, hasUnlockFailed: false });
  }

  function handleBackground(): void {
    const state = store.getState();
    if (!state.settings.appLockEnabled) {
      return;
    }
    if (state.lockSuspensionCount === 0) {
      lockApp();
    } else {
      // Android's passcode prompt takes this path, so a cancelled prompt does not reopen.
      suspendedSince ??= clock.getInstant();
      store.setState({ isConcealed: true });
    }
  }

  function hasSuspensionExpired(): boolean {
    const elapsed =
      suspendedSince === null ? 0 : clock.getInstant() - suspendedSince;
    // A negative value means that the device clock was set back.
    return elapsed < 0 || elapsed > MAX_SUSPENSION_MILLISECONDS;
  }

  function handleActive(): void {
    if (hasSuspensionExpired() && store.getState().settings.appLockEnabled) {
      lockApp();
    }
    suspendedSince = null;
    store.setState({ isConcealed: false });
    if (shouldPromptWhenActive && store.getState().isLocked) {
      unlockApp();
    }
    shouldPromptWhenActive = false;
  }

  function setCoverEnabled(isEnabled: boolean): void {
    try {
      privacyCover.setEnabled(isEnabled);
    } catch {
      // The lock works without the cover, and the next launch sets it again.
    }
  }

  setCoverEnabled(settings.appLockEnabled);
  if (appLifecycle.getState() === 'active') {
    handleActive();
  }

  const subscriptions = [
    store.subscribe(({ settings: { appLockEnabled } }, previousState) => {
      if (appLockEnabled !== previousState.settings.appLockEnabled) {
        setCoverEnabled(appLockEnabled);
      }
    }),
    // `inactive` does not lock: iOS reports it under every system prompt, and the privacy cover is up.
    appLifecycle.subscribe(lifecycleState => {
      if (lifecycleState === 'background') {
        handleBackground();
      } else if (lifecycleState === 'active') {
        handleActive();
      }
    }),
  ];
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}
