import { useCallback } from 'react';
import type { Database } from '../../database/database';
import { isTrackingPaused } from '../../domain/cycle';
import type { TableName } from '../../domain/model';
import {
  getMoodTrend,
  getPhaseTable,
  getStatisticsRange,
  rankSymptomDays,
  type RangeMonthCount,
} from '../../domain/statistics';
import { useCycleHistory } from '../../hooks/useCycleHistory';
import { useDiaryQuery } from '../../hooks/useDiaryQuery';
import { useLocalization } from '../../hooks/useLocalization';

const STATISTICS_TABLES: readonly TableName[] = [
  'moodEntries',
  'symptomEntries',
];

/** Returns null for a range without entries. `phaseTable` is null while tracking is paused. */
export function useStatistics(monthCount: RangeMonthCount) {
  const { periods, options, currentDate } = useCycleHistory();
  const { firstWeekday } = useLocalization();

  const runQuery = useCallback(
    (database: Database) => {
      const range = getStatisticsRange(currentDate, monthCount);
      const moodEntries = database.moodEntries.listInRange(range);
      const symptomEntries = database.symptomEntries.listInRange(range);
      if (moodEntries.length + symptomEntries.length === 0) {
        return null;
      }
      const entries = { moodEntries, symptomEntries };
      const phaseTable = isTrackingPaused(currentDate, options)
        ? null
        : getPhaseTable(entries, periods, range, options);
      const hasPhases = phaseTable !== null && phaseTable.rows.length > 0;
      return {
        angerTrend: getMoodTrend('anger', moodEntries, range, firstWeekday),
        // Without phases, no other card shows happiness.
        happinessTrend: hasPhases
          ? null
          : getMoodTrend('happiness', moodEntries, range, firstWeekday),
        symptomDays: rankSymptomDays(symptomEntries),
        phaseTable,
      };
    },
    [currentDate, firstWeekday, monthCount, options, periods],
  );
  return useDiaryQuery(STATISTICS_TABLES, runQuery);
}
