import { useSyncExternalStore } from 'react';
import type { AccessibilityState } from '../platform/accessibility';
import { useAdapters } from './useAdapters';

export function useAccessibilityState(): AccessibilityState {
  const { accessibility } = useAdapters();
  return useSyncExternalStore(accessibility.subscribe, accessibility.getState);
}
