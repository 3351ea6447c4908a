import type {
  AuthenticationPrompt,
  AuthenticationResult,
  EnrollmentResult,
} from '../../platform/authenticator';
import { withForegroundTimeout } from '../../platform/timeout';
import { attemptCleanup } from '../../services/attemptCleanup';
import type { SliceCreator } from './sliceCreator';
import type { ToastSlice } from './toastSlice';

export interface LockSlice {
  isLocked: boolean;
  /** True while a suspended lock's app is in the background, so that no diary frame precedes a late lock. */
  isConcealed: boolean;
  isAuthenticating: boolean;
  /** True after an unlock attempt that ended in an error. A cancellation is not one. */
  hasUnlockFailed: boolean;
  lockSuspensionCount: number;
  /**
   * Runs a picker, prompt or share sheet, whose lifecycle changes must not lock the app.
   * It rejects if `task` never settles, which would otherwise suspend the lock for good.
   */
  runWithLockSuspended<Result>(task: () => Promise<Result>): Promise<Result>;
  /** Never rejects. Does nothing while a prompt is open. */
  unlockApp(): Promise<void>;
  /** Changes the setting only after authentication. Rejects if it cannot be saved. */
  setAppLockEnabled(isEnabled: boolean): Promise<EnrollmentResult>;
}

/** `unavailable` counts: removing the device passcode requires that passcode, and nothing is left to check. */
function isAccessGranted(result: AuthenticationResult): boolean {
  return result === 'authenticated' || result === 'unavailable';
}

export const createLockSlice: SliceCreator<LockSlice, ToastSlice> = (
  set,
  get,
  { adapters: { appLifecycle, authenticator }, settings },
) => {
  async function runPrompt<Result>(
    title: string,
    showPrompt: (prompt: AuthenticationPrompt) => Promise<Result>,
  ): Promise<Result | 'cancelled' | 'failed'> {
    if (get().isAuthenticating) {
      return 'cancelled';
    }
    const cancelLabel = get().localization.t('common.actions.cancel');
    set({ isAuthenticating: true });
    try {
      return await get().runWithLockSuspended(() =>
        showPrompt({ title, cancelLabel }),
      );
    } catch {
      return 'failed';
    } finally {
      set({ isAuthenticating: false });
    }
  }

  function disableAppLock(): void {
    get().updateSettings({ appLockEnabled: false });
    // A leftover secret is harmless: the next enrollment replaces it.
    attemptCleanup(authenticator.removeSecret());
  }

  function disableUnavailableLock(): void {
    const { showToast, showSaveFailure, localization } = get();
    try {
      disableAppLock();
      showToast({ message: localization.t('lock.turnedOffByDevice') });
    } catch {
      showSaveFailure();
    }
  }

  return {
    isLocked: settings.appLockEnabled,
    isConcealed: false,
    isAuthenticating: false,
    hasUnlockFailed: false,
    lockSuspensionCount: 0,

    async runWithLockSuspended(task) {
      set({ lockSuspensionCount: get().lockSuspensionCount + 1 });
      try {
        return await withForegroundTimeout(task(), appLifecycle);
      } finally {
        set({ lockSuspensionCount: get().lockSuspensionCount - 1 });
      }
    },

    async unlockApp() {
      set({ hasUnlockFailed: false });
      const result = await runPrompt(
        get().localization.t('lock.prompts.unlock'),
        prompt => authenticator.authenticate(prompt),
      );
      if (isAccessGranted(result)) {
        set({ isLocked: false });
      }
      set({ hasUnlockFailed: result === 'failed' });
      if (result === 'unavailable') {
        disableUnavailableLock();
      }
    },

    async setAppLockEnabled(isEnabled) {
      const { t } = get().localization;
      if (isEnabled) {
        const result = await runPrompt(t('lock.prompts.turnOn'), prompt =>
          authenticator.enroll(prompt),
        );
        if (result === 'authenticated') {
          get().updateSettings({ appLockEnabled: true });
        }
        return result;
      }
      const result = await runPrompt(t('lock.prompts.turnOff'), prompt =>
        authenticator.authenticate(prompt),
      );
      if (!isAccessGranted(result)) {
        return result;
      }
      disableAppLock();
      return 'authenticated';
    },
  };
};
