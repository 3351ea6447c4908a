import type { Database } from '../../database/database';
import { getCycleMarks, type CycleHistory } from '../../domain/cycle';
import { addDays } from '../../domain/date';
import type { TableName } from '../../domain/model';
import {
  analyzePatterns,
  getMaxRating,
  getOverlapSpan,
  hasLoggedDay,
  isWindowComplete,
  listPeriodWindows,
  PREMENSTRUAL_SPAN,
  type PeriodWindow,
} from '../../domain/pattern';
import {
  countLateRatings,
  DEFAULT_REPORT_SPAN_COUNT,
  listReportNotes,
  type Report,
  type ReportSection,
  type ReportSpan,
} from '../../domain/report';
import {
  PATTERN_TABLES,
  readDailyValues,
  readWindowValues,
} from '../readPatterns';

export const REPORT_TABLES: readonly TableName[] = [
  ...PATTERN_TABLES,
  'dayNotes',
  'treatments',
];

export interface ReportRequest extends CycleHistory {
  /** Oldest first. Never empty. */
  spans: readonly ReportSpan[];
  includesNotes: boolean;
}

/** Returns the latest spans from the first logged one on. Back-filled periods would read as poor logging. */
export function readDefaultSpans(
  database: Database,
  availableSpans: readonly ReportSpan[],
): ReportSpan[] {
  const spans = availableSpans.slice(-DEFAULT_REPORT_SPAN_COUNT);
  const firstLoggedIndex = spans.findIndex(({ range }) =>
    hasLoggedDay(readDailyValues(database, range)),
  );
  return spans.slice(Math.max(0, firstLoggedIndex));
}

function readSection(
  database: Database,
  { periods, options, currentDate, includesNotes }: ReportRequest,
  span: ReportSpan,
  window: PeriodWindow | undefined,
): ReportSection {
  // With the premenstrual week in the grid, a reader can check both means against it.
  const gridRange = window
    ? {
        startDate: addDays(
          window.range.startDate,
          PREMENSTRUAL_SPAN.startIndex,
        ),
        endDate: span.range.endDate,
      }
    : span.range;
  const marks = getCycleMarks(periods, gridRange, currentDate, options);
  const ratings = database.checkInRatings.listInRange(gridRange);
  return {
    ...span,
    dailyValues: readDailyValues(database, gridRange),
    periodDays: [...marks.values()].map(({ isFilled }) => isFilled),
    ratingCount: ratings.length,
    lateRatingCount: countLateRatings(ratings),
    notes: includesNotes
      ? listReportNotes(
          database.dayNotes.listInRange(span.range),
          database.moodEntries.listInRange(span.range),
        )
      : [],
  };
}

export function readReport(database: Database, request: ReportRequest): Report {
  const { periods, options, currentDate, spans, includesNotes } = request;
  const allWindows = listPeriodWindows(periods, options);
  const spanWindows = spans.map(({ range }) =>
    allWindows.find(({ period }) => period.startDate === range.startDate),
  );
  const sections = spans.map((span, index) =>
    readSection(database, request, span, spanWindows[index]),
  );
  const completeWindows = spanWindows
    .filter(window => window !== undefined)
    .filter(window => isWindowComplete(window, currentDate));
  const shownValues = sections.map(({ dailyValues }) => dailyValues);
  return {
    createdDate: currentDate,
    sections,
    patterns: analyzePatterns(
      readWindowValues(database, completeWindows),
      getMaxRating(shownValues),
    ),
    treatments: database.treatments
      .listAll()
      .filter(treatment =>
        shownValues.some(({ range }) => getOverlapSpan(range, treatment)),
      ),
    includesNotes,
  };
}
