import { useEffect, useRef, type RefObject } from 'react';
import {
  Keyboard,
  TextInput,
  type HostInstance,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollView,
} from 'react-native';
import { spacing } from '../theme';
import { useAccessibilityState } from './useAccessibilityState';

/** Leaves room for the character count and the error under a field. */
const BOTTOM_MARGIN = spacing.huge;

interface VerticalBounds {
  top: number;
  bottom: number;
}

function measureBounds(
  view: HostInstance,
  onMeasured: (bounds: VerticalBounds) => void,
): void {
  view.measureInWindow((_x, top, _width, height) =>
    onMeasured({ top, bottom: top + height }),
  );
}

/**
 * Returns props for a scroll view that shrinks when the keyboard opens.
 * iOS does not bring the focused input back into view by itself.
 */
export function useScrollToFocusedInput(ref: RefObject<ScrollView | null>) {
  const offsetRef = useRef(0);
  const { isReduceMotionEnabled } = useAccessibilityState();

  useEffect(() => {
    function scrollToInput(
      viewport: VerticalBounds,
      input: VerticalBounds,
    ): void {
      const overflow = input.bottom + BOTTOM_MARGIN - viewport.bottom;
      if (overflow > 0) {
        ref.current?.scrollTo({
          animated: !isReduceMotionEnabled,
          y: offsetRef.current + Math.min(overflow, input.top - viewport.top),
        });
      }
    }

    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const scrollView = ref.current?.getNativeScrollRef();
      const focusedInput = TextInput.State.currentlyFocusedInput();
      // Hidden tabs and covered screens receive the event too, and keep their layout.
      if (focusedInput && scrollView?.contains(focusedInput)) {
        measureBounds(scrollView, viewport =>
          measureBounds(focusedInput, input => scrollToInput(viewport, input)),
        );
      }
    });
    return () => subscription.remove();
  }, [isReduceMotionEnabled, ref]);

  function storeOffset(event: NativeSyntheticEvent<NativeScrollEvent>): void {
    offsetRef.current = event.nativeEvent.contentOffset.y;
  }

  return { ref, onScroll: storeOffset, scrollEventThrottle: 16 };
}
