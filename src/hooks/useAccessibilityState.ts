import { useMemo, useSyncExternalStore } from 'react';
import type {
  Accessibility,
  AccessibilityState,
} from '../platform/accessibility';
import { useAdapters } from './useAdapters';

const DEFAULT_STATE: AccessibilityState = {
  isScreenReaderEnabled: false,
  isReduceMotionEnabled: false,
  fontScale: 1,
};

function createStateSource(accessibility: Accessibility) {
  return {
    getState(): AccessibilityState {
      try {
        return accessibility.getState();
      } catch {
        return DEFAULT_STATE;
      }
    },
    subscribe(listener: () => void) {
      try {
        return accessibility.subscribe(listener);
      } catch {
        return () => {};
      }
    },
  };
}

/** Never throws, because the recovery and error screens depend on it too. */
export function useAccessibilityState(): AccessibilityState {
  const { accessibility } = useAdapters();
  const { subscribe, getState } = useMemo(
    () => createStateSource(accessibility),
    [accessibility],
  );
  return useSyncExternalStore(subscribe, getState);
}
