import { useMemo } from 'react';
import { getCycleStatus, type CycleStatus } from '../domain/cycle';
import type { LocalDate } from '../domain/date';
import { useAppStore } from './useAppStore';
import { useCycleOptions } from './useCycleOptions';

/** Returns the status on `date`, which defaults to today. */
export function useCycleStatus(date?: LocalDate): CycleStatus {
  const periods = useAppStore(state => state.periods);
  const statusDate = useAppStore(state => date ?? state.currentDate);
  const options = useCycleOptions();
  return useMemo(
    () => getCycleStatus(periods, statusDate, options),
    [options, periods, statusDate],
  );
}
