import {
  getAveragesByDay,
  getMeanOfKnown,
  PERIOD_START_INDEX,
  PREMENSTRUAL_SPAN,
  rankPatterns,
  type ItemPattern,
} from '../../domain/pattern';
import {
  countItemDays,
  listReportItems,
  type Report,
} from '../../domain/report';
import type { Localization } from '../../i18n/localization';
import { getQualifiedItemName } from '../../i18n/patternText';
import type { TableBlock, TableRow } from './reportDocument';
import { formatMean, MISSING_VALUE, toIntensity } from './reportText';

const VERDICTS = ['pattern', 'noPattern', 'insufficientData'] as const;
const COMPARISON_COLUMNS = [
  'elevated',
  'cleared',
  'premenstrualMean',
  'postmenstrualMean',
] as const;

function createComparisonRow(
  localization: Localization,
  pattern: ItemPattern,
): TableRow {
  const { item, elevatedCount, clearedCount, scorableCount } = pattern;
  const cycles = pattern.cycles.filter(
    ({ classification }) => classification !== 'insufficientData',
  );
  const formatFraction = (part: number, total: number) =>
    total === 0
      ? MISSING_VALUE
      : localization.t('report.summary.fraction', { part, total });
  const formatWindowMean = (window: 'premenstrual' | 'postmenstrual') =>
    formatMean(
      localization,
      getMeanOfKnown(cycles.map(cycle => cycle[window].mean)),
    );
  return {
    label: getQualifiedItemName(localization, item),
    values: [
      formatFraction(elevatedCount, scorableCount),
      formatFraction(clearedCount, elevatedCount),
      formatWindowMean('premenstrual'),
      formatWindowMean('postmenstrual'),
    ],
    bars: getAveragesByDay({ ...pattern, cycles })
      .map((average, dayIndex) => ({
        intensity: toIntensity(item, average),
        isPremenstrual: dayIndex < PERIOD_START_INDEX,
      }))
      .slice(PREMENSTRUAL_SPAN.startIndex),
  };
}

/** Returns one table for each verdict, over the items with at least one scorable cycle. */
export function createComparisonTables(
  localization: Localization,
  report: Report,
): TableBlock[] {
  const { t } = localization;
  const items = listReportItems(report);
  const patterns = rankPatterns(report.patterns).filter(
    ({ item, scorableCount }) => scorableCount > 0 && items.includes(item),
  );
  return VERDICTS.map((verdict): TableBlock => ({
    type: 'table',
    title: t(`report.summary.groups.${verdict}`),
    isEmphasized: verdict === 'pattern',
    columns: COMPARISON_COLUMNS.map(key => t(`report.summary.columns.${key}`)),
    chartLabel: t('report.summary.columns.chart'),
    rows: patterns
      .filter(pattern => pattern.verdict === verdict)
      .map(pattern => createComparisonRow(localization, pattern)),
  })).filter(({ rows }) => rows.length > 0);
}

/** Summarizes a report in which no cycle can be compared. Returns no table without entries. */
export function createFrequencyTables(
  localization: Localization,
  report: Report,
): TableBlock[] {
  const { t } = localization;
  const rows = listReportItems(report)
    .map(item => ({ item, ...countItemDays(report, item) }))
    .filter(({ knownDayCount }) => knownDayCount > 0)
    .sort((first, second) => second.highDayCount - first.highDayCount)
    .map(({ item, knownDayCount, presentDayCount, highDayCount }) => ({
      label: getQualifiedItemName(localization, item),
      values: [presentDayCount, highDayCount].map(part =>
        t('report.summary.fraction', { part, total: knownDayCount }),
      ),
      bars: [],
    }));
  const table: TableBlock = {
    type: 'table',
    title: t('report.summary.frequencyTitle'),
    isEmphasized: false,
    columns: [
      t('report.summary.columns.presentDays'),
      t('report.summary.columns.highDays'),
    ],
    chartLabel: null,
    rows,
  };
  return rows.length > 0 ? [table] : [];
}
