import { useEffect, useRef, type RefObject } from 'react';
import {
  Keyboard,
  TextInput,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollView,
} from 'react-native';
import { spacing } from '../theme';
import { useAccessibilityState } from './useAccessibilityState';

/** Leaves room for the character count and the error under a field. */
const BOTTOM_MARGIN = spacing.huge;

/**
 * Returns props for a scroll view that shrinks when the keyboard opens.
 * iOS does not bring the focused input back into view by itself.
 */
export function useScrollToFocusedInput(ref: RefObject<ScrollView | null>) {
  const offsetRef = useRef(0);
  const { isReduceMotionEnabled } = useAccessibilityState();

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      ref.current
        ?.getNativeScrollRef()
        ?.measureInWindow((_x, viewportTop, _width, viewportHeight) => {
          TextInput.State.currentlyFocusedInput()?.measureInWindow(
            (_inputX, inputTop, _inputWidth, inputHeight) => {
              const overflow =
                inputTop +
                inputHeight +
                BOTTOM_MARGIN -
                (viewportTop + viewportHeight);
              if (viewportHeight > 0 && overflow > 0) {
                ref.current?.scrollTo({
                  animated: !isReduceMotionEnabled,
                  y:
                    offsetRef.current +
                    Math.min(overflow, inputTop - viewportTop),
                });
              }
            },
          );
        });
    });
    return () => subscription.remove();
  }, [isReduceMotionEnabled, ref]);

  function storeOffset(event: NativeSyntheticEvent<NativeScrollEvent>): void {
    offsetRef.current = event.nativeEvent.contentOffset.y;
  }

  return { ref, onScroll: storeOffset, scrollEventThrottle: 16 };
}
