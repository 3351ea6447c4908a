import { useDeferredValue, type PropsWithChildren } from 'react';
import { useHasBeenFocused } from '../hooks/useHasBeenFocused';

/** Renders `children`, and each change to them, after the user has seen the rest of the screen. Use it for the screen's lower part. */
export function DeferredContent({ children }: PropsWithChildren) {
  return useDeferredValue(useHasBeenFocused() ? children : null, null);
}
