import { useCallback } from 'react';
import type { Database } from '../database/database';
import type { PatternOverview } from '../domain/pattern';
import { PATTERN_TABLES, readPatternOverview } from '../services/readPatterns';
import { useCycleHistory } from './useCycleHistory';
import { useDeferredDiaryQuery } from './useDiaryQuery';

export function usePatternOverview(): PatternOverview {
  const { periods, options, currentDate } = useCycleHistory();
  const runQuery = useCallback(
    (database: Database) =>
      readPatternOverview(database, periods, currentDate, options),
    [currentDate, options, periods],
  );
  return useDeferredDiaryQuery(PATTERN_TABLES, runQuery);
}
