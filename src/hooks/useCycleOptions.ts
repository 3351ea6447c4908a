import { useMemo } from 'react';
import type { CycleOptions } from '../domain/cycle';
import { useAppStore } from './useAppStore';

export function useCycleOptions(): CycleOptions {
  const pmsWindowDays = useAppStore(state => state.settings.pmsWindowDays);
  const trackingPauses = useAppStore(state => state.trackingPauses);
  return useMemo(
    () => ({ pmsWindowDays, trackingPauses }),
    [pmsWindowDays, trackingPauses],
  );
}
