import { startTransition, useEffect, useState } from 'react';

/** Long enough for Today's deferred content to render, and shorter than a user's first reaction. */
export const PRELOAD_DELAY_MILLISECONDS = 300;

/** Becomes true in a transition, so a tap interrupts the render that depends on it. */
export function useHasPreloadStarted(): boolean {
  const [hasStarted, setHasStarted] = useState(false);
  useEffect(() => {
    const timer = setTimeout(
      () => startTransition(() => setHasStarted(true)),
      PRELOAD_DELAY_MILLISECONDS,
    );
    return () => clearTimeout(timer);
  }, []);
  return hasStarted;
}
