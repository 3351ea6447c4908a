import { useDeferredValue, type PropsWithChildren } from 'react';

/** Renders `children` after the rest of the screen has been drawn. Use it for content that is reached by scrolling. */
export function DeferredContent({ children }: PropsWithChildren) {
  return useDeferredValue(children, null);
}
