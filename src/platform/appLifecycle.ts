import type { Unsubscribe } from './unsubscribe';

/** Only iOS reports `inactive`: in the app switcher and under system prompts. */
export type LifecycleState = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  getState(): LifecycleState;
  subscribe(listener: (state: LifecycleState) => void): Unsubscribe;
}
