import { getDayOfMonth, listDates } from '../../domain/date';
import {
  getOverlapSpan,
  isRatingItem,
  listLoggedDays,
  PERIOD_START_INDEX,
  POSTMENSTRUAL_SPAN,
  sliceSpan,
  type CycleResult,
  type DaySpan,
  type PatternItem,
  type WindowClassification,
} from '../../domain/pattern';
import {
  countLeadingDays,
  listReportItems,
  type Report,
  type ReportSection,
} from '../../domain/report';
import { formatDateRange } from '../../i18n/dateRangeText';
import type { Localization } from '../../i18n/localization';
import { getItemName } from '../../i18n/patternText';
import { describeGridRow } from './describeGridRow';
import type { GridBlock, GridCell, GridRow } from './reportDocument';
import { formatMean, toIntensity } from './reportText';

/** The premenstrual week and a 35-day cycle. More columns would be illegible on paper. */
const MAX_GRID_DAY_COUNT = 42;

export const RESULT_MARKS: Record<WindowClassification, string> = {
  elevatedCleared: '▲',
  elevatedPersistent: '△',
  notElevated: '',
  insufficientData: '?',
};
export const UNKNOWN_CELL: GridCell = { text: '·', intensity: null };

function findCycleResult(
  { patterns }: Report,
  { range }: ReportSection,
  item: PatternItem,
): CycleResult | undefined {
  return patterns
    .find(pattern => pattern.item === item)
    ?.cycles.find(({ period }) => period.startDate === range.startDate);
}

/** Every item has a result for the same cycles, so one item answers for all. */
export function isSectionCompared(
  report: Report,
  section: ReportSection,
): boolean {
  return findCycleResult(report, section, 'anger') !== undefined;
}

function createAxisRow(label: string, dayNumbers: number[]): GridRow {
  const cells = dayNumbers.map(dayNumber => ({
    text: String(dayNumber).replace('-', '−'),
    intensity: null,
  }));
  return { kind: 'axis', label, cells, results: [] };
}

function createMarkRow(label: string, markedDays: boolean[]): GridRow {
  const cells = markedDays.map(isMarked => ({
    text: '',
    intensity: isMarked ? 1 : null,
  }));
  return { kind: 'marks', label, cells, results: [] };
}

function createValueRow(
  localization: Localization,
  report: Report,
  section: ReportSection,
  item: PatternItem,
): GridRow {
  const result = findCycleResult(report, section, item);
  return {
    kind: 'values',
    label: getItemName(localization, item),
    cells: section.dailyValues.series[item].map(value =>
      value === null
        ? UNKNOWN_CELL
        : { text: String(value), intensity: toIntensity(item, value) },
    ),
    results: result
      ? [
          formatMean(localization, result.premenstrual.mean),
          formatMean(localization, result.postmenstrual.mean),
          RESULT_MARKS[result.classification],
        ]
      : [],
    classification: result?.classification,
  };
}

/** Returns the rows over all days of the section, before they are split to fit the page. */
function listRows(
  localization: Localization,
  report: Report,
  section: ReportSection,
): GridRow[] {
  const { t } = localization;
  const { range } = section.dailyValues;
  const dates = listDates(range);
  const leadingDayCount = countLeadingDays(section);
  // There is no day 0.
  const cycleDays = dates.map(
    (_, index) => index - leadingDayCount + (index < leadingDayCount ? 0 : 1),
  );
  const treatmentRows = report.treatments.flatMap(treatment => {
    const span = getOverlapSpan(range, treatment);
    const coveredDates = new Set(span && sliceSpan(dates, span));
    const markedDays = dates.map(date => coveredDates.has(date));
    return span ? createMarkRow(treatment.name, markedDays) : [];
  });
  const createItemRows = (label: string, items: PatternItem[]): GridRow[] =>
    items.length === 0
      ? []
      : [
          { kind: 'title', label, cells: [], results: [] },
          ...items.map(item =>
            createValueRow(localization, report, section, item),
          ),
        ];
  const items = listReportItems(report);
  return [
    ...(section.period
      ? [
          {
            ...createAxisRow(t('report.grid.cycleDay'), cycleDays),
            results: [
              t('report.grid.premenstrual'),
              t('report.grid.postmenstrual'),
            ],
          },
        ]
      : []),
    createAxisRow(t('report.grid.date'), dates.map(getDayOfMonth)),
    ...(section.period
      ? [createMarkRow(t('report.grid.period'), section.periodDays)]
      : []),
    ...treatmentRows,
    ...createItemRows(
      t('report.grid.levels'),
      items.filter(item => !isRatingItem(item)),
    ),
    ...createItemRows(
      t('report.grid.ratings'),
      section.ratingCount > 0 ? items.filter(isRatingItem) : [],
    ),
  ];
}

/** Labels both windows of a grid that starts with the premenstrual week. */
function listWindowBands(
  { t }: Localization,
  leadingDayCount: number,
  gridDayCount: number,
): GridBlock['bands'] {
  let remainingDayCount = gridDayCount;
  return [
    { label: t('pattern.premenstrualWindow'), dayCount: leadingDayCount },
    { label: '', dayCount: POSTMENSTRUAL_SPAN.startIndex - PERIOD_START_INDEX },
    {
      label: t('pattern.postmenstrualWindow'),
      dayCount: POSTMENSTRUAL_SPAN.dayCount,
    },
    { label: '', dayCount: gridDayCount },
  ].flatMap(band => {
    const dayCount = Math.min(band.dayCount, remainingDayCount);
    remainingDayCount -= dayCount;
    return dayCount > 0 ? { ...band, dayCount } : [];
  });
}

/** Splits `totalDayCount` days into the fewest runs of similar length that fit the page. */
function splitDays(totalDayCount: number): DaySpan[] {
  const runCount = Math.ceil(totalDayCount / MAX_GRID_DAY_COUNT);
  const runLength = Math.ceil(totalDayCount / runCount);
  return Array.from({ length: runCount }, (_, index) => {
    const startIndex = index * runLength;
    return {
      startIndex,
      dayCount: Math.min(runLength, totalDayCount - startIndex),
    };
  });
}

/** Returns the section's grids. A run of days without entries has none, so a long gap adds no pages. */
export function createGridBlocks(
  localization: Localization,
  report: Report,
  section: ReportSection,
): GridBlock[] {
  const rows = listRows(localization, report, section);
  const dates = listDates(section.dailyValues.range);
  const loggedDays = listLoggedDays(section.dailyValues);
  const leadingDayCount = countLeadingDays(section);
  return splitDays(dates.length)
    .filter(run => sliceSpan(loggedDays, run).includes(true))
    .map(run => {
      const { startIndex, dayCount } = run;
      const hasResults = startIndex === 0 && isSectionCompared(report, section);
      const dateLabel = formatDateRange(localization, {
        startDate: dates[startIndex]!,
        endDate: dates[startIndex + dayCount - 1]!,
      });
      return {
        type: 'grid',
        dayCount,
        resultColumnCount: hasResults ? 3 : 0,
        resultLabel: localization.t('report.grid.average'),
        bands:
          startIndex === 0 && leadingDayCount > 0
            ? listWindowBands(localization, leadingDayCount, dayCount)
            : [{ label: dayCount < dates.length ? dateLabel : '', dayCount }],
        rows: rows.map(row => ({
          ...row,
          cells: sliceSpan(row.cells, run),
          results: hasResults ? row.results : [],
        })),
        describeRow: row =>
          describeGridRow(localization, row, sliceSpan(dates, run)),
      };
    });
}
