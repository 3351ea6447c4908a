import { AppState } from 'react-native';
import type { AppLifecycle, LifecycleState } from '../appLifecycle';

/** iOS also reports `unknown` and `extension`, in which no screen is visible. */
function toLifecycleState(status: string | null | undefined): LifecycleState {
  return status === 'active' || status === 'inactive' ? status : 'background';
}

export function createAppLifecycle(): AppLifecycle {
  return {
    getState: () => toLifecycleState(AppState.currentState),
    subscribe(listener) {
      const subscription = AppState.addEventListener('change', status =>
        listener(toLifecycleState(status)),
      );
      return () => subscription.remove();
    },
  };
}
