import { useMemo } from 'react';
import type { CycleHistory } from '../domain/cycle';
import { useAppStore } from './useAppStore';
import { useCycleOptions } from './useCycleOptions';

export function useCycleHistory(): CycleHistory {
  const periods = useAppStore(state => state.periods);
  const currentDate = useAppStore(state => state.currentDate);
  const options = useCycleOptions();
  return useMemo(
    () => ({ periods, options, currentDate }),
    [currentDate, options, periods],
  );
}
