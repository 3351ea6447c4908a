import { useCallback, useMemo, useState } from 'react';
import type { Database } from '../../database/database';
import type { Language } from '../../domain/model';
import { getPageSize, type ReportSpan } from '../../domain/report';
import { useAdapters } from '../../hooks/useAdapters';
import { useAppStore } from '../../hooks/useAppStore';
import { useCycleHistory } from '../../hooks/useCycleHistory';
import { useDiaryQuery } from '../../hooks/useDiaryQuery';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import { useLocalization } from '../../hooks/useLocalization';
import { loadLocalization, type Localization } from '../../i18n/localization';
import { readDevicePreferences } from '../../platform/deviceLocale';
import { shareTemporaryFile } from '../../services/fileSharing';
import { createReportDocument } from '../../services/report/createReportDocument';
import {
  readDefaultSpans,
  readReport,
  REPORT_TABLES,
} from '../../services/report/readReport';
import { renderReportHtml } from '../../services/report/renderReportHtml';

/** The choices last for one visit, so that notes are never shared because of an earlier choice. */
export function useReport(availableSpans: readonly ReportSpan[]) {
  const appLocalization = useLocalization();
  const adapters = useAdapters();
  const history = useCycleHistory();
  const runWithLockSuspended = useAppStore(state => state.runWithLockSuspended);
  const [chosenStartDates, setChosenStartDates] = useState<string[]>([]);
  const [includesNotes, setIncludesNotes] = useState(false);
  const [chosenLocalization, setChosenLocalization] = useState<Localization>();
  const localization = chosenLocalization ?? appLocalization;

  const defaultSpans = useDiaryQuery(
    REPORT_TABLES,
    useCallback(
      (database: Database) => readDefaultSpans(database, availableSpans),
      [availableSpans],
    ),
  );
  const spans = useMemo(() => {
    const chosenSpans = availableSpans.filter(({ range }) =>
      chosenStartDates.includes(range.startDate),
    );
    return chosenSpans.length > 0 ? chosenSpans : defaultSpans;
  }, [availableSpans, chosenStartDates, defaultSpans]);
  const report = useDiaryQuery(
    REPORT_TABLES,
    useCallback(
      (database: Database) =>
        readReport(database, { ...history, spans, includesNotes }),
      [history, includesNotes, spans],
    ),
  );
  const reportDocument = useMemo(
    () => createReportDocument(localization, report),
    [localization, report],
  );

  async function chooseLanguage(language: Language): Promise<void> {
    setChosenLocalization(
      await loadLocalization(
        { language, firstWeekday: null },
        readDevicePreferences(adapters.deviceLocale),
      ),
    );
  }

  const { isRunning, runTask } = useExclusiveTask(async () => {
    const pageSize = getPageSize(localization.region);
    const temporaryPath = await adapters.pdfRenderer.renderPdf(
      renderReportHtml(reportDocument, pageSize),
      pageSize,
    );
    await runWithLockSuspended(() =>
      shareTemporaryFile(adapters, {
        temporaryPath,
        fileName: `ebbnote-report-${report.createdDate}.pdf`,
        mimeType: 'application/pdf',
      }),
    );
  }, appLocalization.t('report.failed'));

  return {
    spans,
    chooseSpans: setChosenStartDates,
    includesNotes,
    setIncludesNotes,
    chooseLanguage,
    reportDocument,
    isSharing: isRunning,
    shareReport: runTask,
  };
}
