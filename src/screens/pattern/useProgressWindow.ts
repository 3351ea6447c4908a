import { useCallback } from 'react';
import type { Database } from '../../database/database';
import { findProgressWindow } from '../../domain/pattern';
import { useAppStore } from '../../hooks/useAppStore';
import { useCycleOptions } from '../../hooks/useCycleOptions';
import { useDiaryQuery } from '../../hooks/useDiaryQuery';
import { PATTERN_TABLES, readDailyValues } from '../../services/readPatterns';

export function useProgressWindow() {
  const periods = useAppStore(state => state.periods);
  const currentDate = useAppStore(state => state.currentDate);
  const options = useCycleOptions();
  const runQuery = useCallback(
    (database: Database) => {
      const window = findProgressWindow(periods, currentDate, options);
      return (
        window && {
          ...window,
          dailyValues: readDailyValues(database, window.range),
        }
      );
    },
    [currentDate, options, periods],
  );
  return useDiaryQuery(PATTERN_TABLES, runQuery);
}
