import { useCallback } from 'react';
import type { Database } from '../../database/database';
import { findProgressWindow } from '../../domain/pattern';
import { useCycleHistory } from '../../hooks/useCycleHistory';
import { useDiaryQuery } from '../../hooks/useDiaryQuery';
import { PATTERN_TABLES, readDailyValues } from '../../services/readPatterns';

export function useProgressWindow() {
  const { periods, options, currentDate } = useCycleHistory();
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
