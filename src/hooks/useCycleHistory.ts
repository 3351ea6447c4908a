import { useMemo } from 'react';
import type { CycleHistory } from '../domain/cycle';
import { useAppStore } from './useAppStore';
import { useCycleOptions } from './useCycleOptions';
import { useFocusedAppStore } from './useFocusedAppStore';

/** An unfocused screen takes up a change to the periods when it is focused again. */
export function useCycleHistory(): CycleHistory {
  const periods = useFocusedAppStore(state => state.periods);
  const currentDate = useAppStore(state => state.currentDate);
  const options = useCycleOptions();
  return useMemo(
    () => ({ periods, options, currentDate }),
    [currentDate, options, periods],
  );
}
