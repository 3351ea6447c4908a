import { useEffect, useState } from 'react';
import { Animated } from 'react-native';
import { SPRING } from '../theme';
import { useAccessibilityState } from './useAccessibilityState';

/** Returns a value that springs to `targetValue`, or jumps to it under Reduce Motion. */
export function useSpringValue(
  targetValue: number,
  initialValue = targetValue,
): Animated.Value {
  const { isReduceMotionEnabled } = useAccessibilityState();
  const [value] = useState(
    () =>
      new Animated.Value(isReduceMotionEnabled ? targetValue : initialValue),
  );

  useEffect(() => {
    if (isReduceMotionEnabled) {
      value.setValue(targetValue);
      return;
    }
    const animation = Animated.spring(value, {
      ...SPRING,
      toValue: targetValue,
      useNativeDriver: true,
    });
    animation.start();
    return animation.stop;
  }, [isReduceMotionEnabled, targetValue, value]);

  return value;
}
