import {
  listCycleIntervals,
  type CycleHistory,
  type CycleIntervalStatus,
  type CyclePeriod,
} from '../cycle';
import {
  addDays,
  addMonths,
  getEarlierDate,
  getMonthRange,
  getMonthStart,
  type DateRange,
  type LocalDate,
} from '../date';

export const DEFAULT_REPORT_SPAN_COUNT = 6;
export const MAX_REPORT_SPAN_COUNT = 24;

/** A cycle or a calendar month that a report can include. */
export interface ReportSpan {
  /** Never extends past the current date. */
  range: DateRange;
  /** The period that starts the cycle, or null for a month. */
  period: CyclePeriod | null;
  status: CycleIntervalStatus | 'unfinished';
}

export function getSpanKind(spans: readonly ReportSpan[]): 'cycle' | 'month' {
  return spans.some(({ period }) => period) ? 'cycle' : 'month';
}

function listMonthSpans(
  firstDate: LocalDate,
  currentDate: LocalDate,
): ReportSpan[] {
  const spans: ReportSpan[] = [];
  for (
    let startDate = getMonthStart(firstDate);
    startDate <= currentDate;
    startDate = addMonths(startDate, 1)
  ) {
    const { endDate } = getMonthRange(startDate);
    spans.push({
      range: { startDate, endDate: getEarlierDate(endDate, currentDate) },
      period: null,
      status: endDate < currentDate ? 'valid' : 'unfinished',
    });
  }
  return spans;
}

/** Returns every cycle, oldest first. Without periods, returns the months since `firstEntryDate`. */
export function listReportSpans(
  { periods, options, currentDate }: CycleHistory,
  firstEntryDate: LocalDate | null,
): ReportSpan[] {
  // A start is in the future after the clock or the time zone moves back.
  const startedPeriods = periods.filter(
    ({ startDate }) => startDate <= currentDate,
  );
  const lastPeriod = startedPeriods.at(-1);
  if (!lastPeriod) {
    return firstEntryDate ? listMonthSpans(firstEntryDate, currentDate) : [];
  }
  return [
    ...listCycleIntervals(startedPeriods, options).map(
      ({ period, nextStartDate, status }) => ({
        range: {
          startDate: period.startDate,
          endDate: addDays(nextStartDate, -1),
        },
        period,
        status,
      }),
    ),
    {
      range: { startDate: lastPeriod.startDate, endDate: currentDate },
      period: lastPeriod,
      status: 'unfinished',
    },
  ];
}
