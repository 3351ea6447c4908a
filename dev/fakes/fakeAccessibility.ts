import type {
  Accessibility,
  AccessibilityState,
} from '../../src/platform/accessibility';
import { createEmitter } from './emitter';

export interface FakeAccessibility extends Accessibility {
  announcements: string[];
  setState(changes: Partial<AccessibilityState>): void;
}

export function createFakeAccessibility(
  initialState: AccessibilityState,
): FakeAccessibility {
  const changes = createEmitter();
  const announcements: string[] = [];
  let state = initialState;
  return {
    announcements,
    getState: () => state,
    subscribe: changes.subscribe,
    announce(message) {
      announcements.push(message);
    },
    setState(stateChanges) {
      state = { ...state, ...stateChanges };
      changes.emit();
    },
  };
}
