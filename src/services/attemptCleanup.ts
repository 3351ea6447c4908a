import { withTimeout } from '../platform/timeout';

/** Waits for `cleanup`, but neither its failure nor its timeout fails the task that it follows. */
export function attemptCleanup(cleanup: Promise<void>): Promise<void> {
  return withTimeout(cleanup).catch(() => {});
}
