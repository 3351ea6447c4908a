import { useMemo, useState } from 'react';
import { getFirstEntryDate } from '../../database/diaryTables';
import { listCalendarMonths } from '../../domain/calendar';
import {
  getEarlierDate,
  getMonthStart,
  type LocalDate,
} from '../../domain/date';
import { ENTRY_TABLE_NAMES } from '../../domain/model';
import { useAppStore } from '../../hooks/useAppStore';
import { useDiaryQuery } from '../../hooks/useDiaryQuery';

interface MonthSelection {
  month: LocalDate;
  selectedOn: LocalDate;
}

/** The months that can be paged through, and the one that is shown. */
export function useCalendarMonths() {
  const currentDate = useAppStore(state => state.currentDate);
  const firstPeriodDate = useAppStore(state => state.periods[0]?.startDate);
  const firstEntryDate = useDiaryQuery(ENTRY_TABLE_NAMES, getFirstEntryDate);
  const firstRecordDate = getEarlierDate(
    firstPeriodDate ?? currentDate,
    firstEntryDate ?? currentDate,
  );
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
