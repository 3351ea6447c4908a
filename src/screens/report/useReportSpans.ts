import { useMemo } from 'react';
import { getFirstEntryDate } from '../../database/diaryTables';
import { listReportSpans } from '../../domain/report';
import { useCycleHistory } from '../../hooks/useCycleHistory';
import { useDiaryQuery } from '../../hooks/useDiaryQuery';
import { REPORT_TABLES } from '../../services/report/readReport';

/** Returns the cycles or months that the user can choose from, oldest first. */
export function useReportSpans() {
  const history = useCycleHistory();
  const firstEntryDate = useDiaryQuery(REPORT_TABLES, getFirstEntryDate);
  return useMemo(
    () => listReportSpans(history, firstEntryDate),
    [firstEntryDate, history],
  );
}
