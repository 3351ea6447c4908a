import type { Unsubscribe } from './unsubscribe';

export interface AccessibilityState {
  isScreenReaderEnabled: boolean;
  isReduceMotionEnabled: boolean;
  /** The system text size, where 1 is the default. */
  fontScale: number;
}

export interface Accessibility {
  /** Returns the same object until the state changes. */
  getState(): AccessibilityState;
  subscribe(listener: () => void): Unsubscribe;
  announce(message: string): void;
}
