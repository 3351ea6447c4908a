import { useCallback } from 'react';
import type { Settings } from '../domain/model';
import { useAppStore } from './useAppStore';
import { useAttemptWrite } from './useAttemptWrite';

/** Returns a function that saves settings and shows a toast if that fails. */
export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const updateSettings = useAppStore(state => state.updateSettings);
  const attemptWrite = useAttemptWrite();
  return useCallback(
    changes => attemptWrite(() => updateSettings(changes)),
    [attemptWrite, updateSettings],
  );
}
