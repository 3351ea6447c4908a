import type { DateRange, LocalDate } from '../../domain/date';
import { formatDateRange } from '../../i18n/dateRangeText';
import type { Localization } from '../../i18n/localization';
import type { GridCell, GridRow } from './reportDocument';

interface CellRun extends DateRange {
  cell: GridCell;
}

/** Merges consecutive days whose cells are equal. */
function listCellRuns(cells: GridCell[], dates: LocalDate[]): CellRun[] {
  const runs: CellRun[] = [];
  cells.forEach((cell, index) => {
    const date = dates[index]!;
    const lastRun = runs[runs.length - 1];
    if (lastRun?.cell.intensity === cell.intensity) {
      lastRun.endDate = date;
    } else {
      runs.push({ cell, startDate: date, endDate: date });
    }
  });
  return runs;
}

function formatRunDates(localization: Localization, run: DateRange): string {
  return run.startDate === run.endDate
    ? localization.formatDate(run.startDate, 'dayMonth')
    : formatDateRange(localization, run, 'dayMonth');
}

/** Returns a `marks` or `values` row in words: its label, any result, and then its days. */
export function describeGridRow(
  localization: Localization,
  { kind, label, cells, results, classification }: GridRow,
  dates: LocalDate[],
): string {
  const { t } = localization;
  const formatValue = (name: string, value: string | undefined) =>
    t('common.labelWithValue', { label: name, value });
  const runs = listCellRuns(cells, dates);

  if (kind === 'marks') {
    const markedDates = runs
      .filter(({ cell }) => cell.intensity !== null)
      .map(run => formatRunDates(localization, run))
      .join(t('common.listSeparator'));
    return formatValue(label, markedDates || t('pattern.none'));
  }
  const resultTexts =
    classification && results.length > 0
      ? [
          t(`pattern.classifications.${classification}`),
          formatValue(t('report.summary.columns.premenstrualMean'), results[0]),
          formatValue(
            t('report.summary.columns.postmenstrualMean'),
            results[1],
          ),
        ]
      : [];
  const dayTexts = runs.map(run =>
    formatValue(
      formatRunDates(localization, run),
      run.cell.intensity === null ? t('pattern.notLogged') : run.cell.text,
    ),
  );
  // A line break makes a screen reader pause in every language.
  return [label, ...resultTexts, ...dayTexts].join('\n');
}
