import type {
  AppLifecycle,
  LifecycleState,
} from '../../src/platform/appLifecycle';
import { createEmitter } from './emitter';

export interface FakeAppLifecycle extends AppLifecycle {
  setState(state: LifecycleState): void;
  /** Leaves the foreground while `interact` runs, as a picker, prompt or share sheet does. */
  runInSystemUi<Result>(
    interact: () => Result | Promise<Result>,
  ): Promise<Result>;
}

export function createFakeAppLifecycle(): FakeAppLifecycle {
  const changes = createEmitter<LifecycleState>();
  let state: LifecycleState = 'active';

  function setState(nextState: LifecycleState): void {
    if (nextState !== state) {
      state = nextState;
      changes.emit(state);
    }
  }

  return {
    getState: () => state,
    subscribe: changes.subscribe,
    setState,
    async runInSystemUi(interact) {
      // Android reports `background` here, which is the stricter of the two platforms.
      setState('background');
      try {
        return await interact();
      } finally {
        setState('active');
      }
    },
  };
}
