import { useCallback } from 'react';
import type { Database } from '../../database/database';
import { listPeriodWindows, type WindowValues } from '../../domain/pattern';
import { useAppStore } from '../../hooks/useAppStore';
import { useCycleOptions } from '../../hooks/useCycleOptions';
import { useDiaryQuery } from '../../hooks/useDiaryQuery';
import { PATTERN_TABLES, readWindowValues } from '../../services/readPatterns';

/** Returns the window around the latest comparable start, also before its day 10 has passed. */
export function useLatestWindow(): WindowValues | undefined {
  const periods = useAppStore(state => state.periods);
  const options = useCycleOptions();
  const runQuery = useCallback(
    (database: Database) =>
      readWindowValues(
        database,
        listPeriodWindows(periods, options).slice(-1),
      )[0],
    [options, periods],
  );
  return useDiaryQuery(PATTERN_TABLES, runQuery);
}
