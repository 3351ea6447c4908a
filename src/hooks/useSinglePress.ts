import { useEffect, useRef } from 'react';

export const DOUBLE_TAP_MILLISECONDS = 350;

/** Ignores the second tap of a double tap, for a button whose meaning changes with each press. */
export function useSinglePress(onPress: () => void): () => void {
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timerRef.current), []);

  return () => {
    if (timerRef.current !== undefined) {
      return;
    }
    timerRef.current = setTimeout(() => {
      timerRef.current = undefined;
    }, DOUBLE_TAP_MILLISECONDS);
    onPress();
  };
}
