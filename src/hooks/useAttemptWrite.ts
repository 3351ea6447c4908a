import { useCallback } from 'react';
import { useAppStoreApi } from './useAppStore';

/**
 * Returns a function that runs `write` and shows a toast if it throws.
 * Put what follows a successful write, such as leaving a form, at the end of `write`.
 */
export function useAttemptWrite(): (write: () => void) => void {
  const store = useAppStoreApi();
  return useCallback(
    write => {
      try {
        write();
      } catch {
        store.getState().showSaveFailure();
      }
    },
    [store],
  );
}
