import type { SliceCreator } from './sliceCreator';

export interface LockSlice {
  isLocked: boolean;
  /** Runs a picker, prompt or share sheet, whose lifecycle changes must not lock the app. */
  runWithLockSuspended<Result>(task: () => Promise<Result>): Promise<Result>;
}

export const createLockSlice: SliceCreator<LockSlice> = () => ({
  isLocked: false,
  runWithLockSuspended: task => task(),
});
