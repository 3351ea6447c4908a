import { useMemo } from 'react';
import { getFirstEntryDate } from '../../database/diaryTables';
import { listReportSpans, type CycleHistory } from '../../domain/report';
import { useAppStore } from '../../hooks/useAppStore';
import { useCycleOptions } from '../../hooks/useCycleOptions';
import { useDiaryQuery } from '../../hooks/useDiaryQuery';
import { REPORT_TABLES } from '../../services/report/readReport';

export function useCycleHistory(): CycleHistory {
  const periods = useAppStore(state => state.periods);
  const currentDate = useAppStore(state => state.currentDate);
  const options = useCycleOptions();
  return useMemo(
    () => ({ periods, options, currentDate }),
    [currentDate, options, periods],
  );
}

/** Returns the cycles or months that the user can choose from, oldest first. */
export function useReportSpans() {
  const history = useCycleHistory();
  const firstEntryDate = useDiaryQuery(REPORT_TABLES, getFirstEntryDate);
  return useMemo(
    () => listReportSpans(history, firstEntryDate),
    [firstEntryDate, history],
  );
}
