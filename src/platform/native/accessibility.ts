import { AccessibilityInfo, Dimensions } from 'react-native';
import { createStore } from 'zustand/vanilla';
import type { Accessibility, AccessibilityState } from '../accessibility';

/** The system listeners last as long as the process, so the state is current when the UI mounts. */
export function createAccessibility(): Accessibility {
  const store = createStore<AccessibilityState>(() => ({
    isScreenReaderEnabled: false,
    isReduceMotionEnabled: false,
    fontScale: Dimensions.get('window').fontScale,
  }));

  function createSetter<Key extends keyof AccessibilityState>(key: Key) {
    return (value: AccessibilityState[Key]) =>
      store.setState(state =>
        state[key] === value ? state : { ...state, [key]: value },
      );
  }
  const setScreenReaderEnabled = createSetter('isScreenReaderEnabled');
  const setReduceMotionEnabled = createSetter('isReduceMotionEnabled');
  const setFontScale = createSetter('fontScale');

  AccessibilityInfo.isScreenReaderEnabled().then(setScreenReaderEnabled);
  AccessibilityInfo.isReduceMotionEnabled().then(setReduceMotionEnabled);
  AccessibilityInfo.addEventListener(
    'screenReaderChanged',
    setScreenReaderEnabled,
  );
  AccessibilityInfo.addEventListener(
    'reduceMotionChanged',
    setReduceMotionEnabled,
  );
  Dimensions.addEventListener('change', dimensions =>
    setFontScale(dimensions.window.fontScale),
  );

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    // VoiceOver drops an announcement that arrives while it reads the tapped control, unless it is queued.
    announce: message =>
      AccessibilityInfo.announceForAccessibilityWithOptions(message, {
        queue: true,
      }),
  };
}
