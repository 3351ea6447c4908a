import type { AppLifecycle } from './appLifecycle';

/** For an adapter call that does not wait for the user. */
export const ADAPTER_TIMEOUT_MILLISECONDS = 15_000;

/** For a picker, a prompt, a share sheet, or a large file that may have to be downloaded. */
export const LONG_TASK_TIMEOUT_MILLISECONDS = 5 * 60_000;

function createTimeoutError(timeoutMilliseconds: number): Error {
  return new Error(`Timed out after ${timeoutMilliseconds} ms`);
}

/** Settles as `promise` does, or rejects after `timeoutMilliseconds`. The underlying work is not cancelled. */
export function withTimeout<Result>(
  promise: Promise<Result>,
  timeoutMilliseconds = ADAPTER_TIMEOUT_MILLISECONDS,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(createTimeoutError(timeoutMilliseconds)),
      timeoutMilliseconds,
    );
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/**
 * Rejects once the app has been active for `LONG_TASK_TIMEOUT_MILLISECONDS` without interruption.
 * Time in the background does not count, because the user can stay in another app indefinitely.
 */
export async function withForegroundTimeout<Result>(
  promise: Promise<Result>,
  appLifecycle: AppLifecycle,
): Promise<Result> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let unsubscribe = () => {};
  const timeout = new Promise<never>((_resolve, reject) => {
    function restartTimer(): void {
      clearTimeout(timer);
      if (appLifecycle.getState() === 'active') {
        timer = setTimeout(
          () => reject(createTimeoutError(LONG_TASK_TIMEOUT_MILLISECONDS)),
          LONG_TASK_TIMEOUT_MILLISECONDS,
        );
      }
    }
    unsubscribe = appLifecycle.subscribe(restartTimer);
    restartTimer();
  });
  try {
    return await Promise.race([promise, timeout]);
  } finally {
    clearTimeout(timer);
    unsubscribe();
  }
}
