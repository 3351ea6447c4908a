import { useCallback } from 'react';
import type { Database } from '../database/database';
import type { PatternOverview } from '../domain/pattern';
import { PATTERN_TABLES, readPatternOverview } from '../services/readPatterns';
import { useAppStore } from './useAppStore';
import { useCycleOptions } from './useCycleOptions';
import { useDeferredDiaryQuery } from './useDiaryQuery';

export function usePatternOverview(): PatternOverview {
  const periods = useAppStore(state => state.periods);
  const currentDate = useAppStore(state => state.currentDate);
  const options = useCycleOptions();
  const runQuery = useCallback(
    (database: Database) =>
      readPatternOverview(database, periods, currentDate, options),
    [currentDate, options, periods],
  );
  return useDeferredDiaryQuery(PATTERN_TABLES, runQuery);
}
