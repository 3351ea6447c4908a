import type { PropsWithChildren } from 'react';

/** Wraps the navigator and the toast. */
export function LockGate({ children }: PropsWithChildren) {
  return children;
}
