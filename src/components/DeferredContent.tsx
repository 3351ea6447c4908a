import { useDeferredValue, type PropsWithChildren } from 'react';
import { useHasBeenFocused } from '../hooks/useHasBeenFocused';

/** Renders `children` after the user has seen the rest of the screen. Use it for content that is reached by scrolling. */
export function DeferredContent({ children }: PropsWithChildren) {
  return useDeferredValue(useHasBeenFocused() ? children : null, null);
}
