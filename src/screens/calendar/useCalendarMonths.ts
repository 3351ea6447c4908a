import { useMemo, useState } from 'react';
import type { Database } from '../../database/database';
import { listCalendarMonths } from '../../domain/calendar';
import {
  getEarlierDate,
  getMonthStart,
  type LocalDate,
} from '../../domain/date';
import { useAppStore } from '../../hooks/useAppStore';
import { useDiaryQuery } from '../../hooks/useDiaryQuery';

const ENTRY_TABLES = ['moodEntries', 'symptomEntries', 'dayNotes'] as const;

function listFirstEntryDates(database: Database): (LocalDate | null)[] {
  return ENTRY_TABLES.map(tableName => database[tableName].getFirstDate());
}

/** The months that can be paged through, and the one that is shown. */
export function useCalendarMonths() {
  const currentDate = useAppStore(state => state.currentDate);
  const firstPeriodDate = useAppStore(state => state.periods[0]?.startDate);
  const firstEntryDates = useDiaryQuery(ENTRY_TABLES, listFirstEntryDates);
  const firstRecordDate = [firstPeriodDate, ...firstEntryDates]
    .map(date => date ?? currentDate)
    .reduce(getEarlierDate);
  const months = useMemo(
    () => listCalendarMonths(firstRecordDate, currentDate),
    [currentDate, firstRecordDate],
  );

  // Null follows the current month, also across midnight.
  const [selectedMonth, setSelectedMonth] = useState<LocalDate | null>(null);
  const currentMonth = getMonthStart(currentDate);
  const month =
    selectedMonth && months.includes(selectedMonth)
      ? selectedMonth
      : currentMonth;

  return {
    months,
    month,
    currentMonth,
    selectMonth: (nextMonth: LocalDate) =>
      setSelectedMonth(nextMonth === currentMonth ? null : nextMonth),
  };
}
