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

interface MonthSelection {
  month: LocalDate;
  selectedOn: LocalDate;
}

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

  // The tab stays mounted for days, so a selection lasts only for the date on which it was made.
  const [selection, setSelection] = useState<MonthSelection | null>(null);
  const currentMonth = getMonthStart(currentDate);
  const month =
    selection?.selectedOn === currentDate && months.includes(selection.month)
      ? selection.month
      : currentMonth;

  return {
    months,
    month,
    currentMonth,
    selectMonth: (nextMonth: LocalDate) =>
      setSelection({ month: nextMonth, selectedOn: currentDate }),
  };
}
