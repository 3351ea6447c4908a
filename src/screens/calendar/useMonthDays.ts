import { useCallback, useMemo } from 'react';
import type { Database } from '../../database/database';
import { summarizeDays } from '../../domain/calendar';
import { getCycleMarks, type CycleMark } from '../../domain/cycle';
import { getMonthRange, type LocalDate } from '../../domain/date';
import { useCycleHistory } from '../../hooks/useCycleHistory';
import { useDiaryQuery } from '../../hooks/useDiaryQuery';

const MARKED_TABLES = ['moodEntries', 'symptomEntries'] as const;

/** Holds only primitives, so that a memoized cell renders again only when its own day changes. */
export interface CalendarDay extends Partial<CycleMark> {
  date: LocalDate;
  isToday: boolean;
  angerLevel?: number;
  happinessLevel?: number;
  symptomCount?: number;
}

/** Returns a function that describes any date of `month`. */
export function useMonthDays(month: LocalDate) {
  const { periods, options, currentDate } = useCycleHistory();

  const marks = useMemo(
    () => getCycleMarks(periods, getMonthRange(month), currentDate, options),
    [currentDate, month, options, periods],
  );
  const readSummaries = useCallback(
    (database: Database) => {
      const range = getMonthRange(month);
      return summarizeDays(
        database.moodEntries.listInRange(range),
        database.symptomEntries.listInRange(range),
      );
    },
    [month],
  );
  const summaries = useDiaryQuery(MARKED_TABLES, readSummaries);

  return (date: LocalDate): CalendarDay => {
    const summary = summaries.get(date);
    return {
      ...marks.get(date),
      date,
      isToday: date === currentDate,
      angerLevel: summary?.highestLevels.anger,
      happinessLevel: summary?.highestLevels.happiness,
      symptomCount: summary?.symptomCount,
    };
  };
}
