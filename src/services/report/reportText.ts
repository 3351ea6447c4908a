import { countDays } from '../../domain/date';
import {
  getValueScale,
  type DayValue,
  type PatternItem,
} from '../../domain/pattern';
import type { ReportSpan } from '../../domain/report';
import { formatDateRange } from '../../i18n/dateRangeText';
import type { Localization } from '../../i18n/localization';
import type { Intensity } from './reportDocument';

export const MISSING_VALUE = '–';

export function toIntensity(item: PatternItem, value: DayValue): Intensity {
  const { minValue, maxValue } = getValueScale(item);
  return value === null ? null : (value - minValue) / (maxValue - minValue);
}

export function formatMean(
  { formatDecimal }: Localization,
  mean: number | null,
): string {
  return mean === null ? MISSING_VALUE : formatDecimal(mean);
}

export function getSpanTitle(
  localization: Localization,
  { period, range }: ReportSpan,
): string {
  return period
    ? formatDateRange(localization, range)
    : localization.formatDate(range.startDate, 'monthYear');
}

/** Returns the span's length, followed by its status if that needs stating. */
export function describeSpan(
  { t }: Localization,
  { range, status }: ReportSpan,
): string {
  const length = t('common.dayCount', { count: countDays(range) });
  return status === 'valid' || status === 'irregular'
    ? length
    : `${length} · ${t(`report.statuses.${status}`)}`;
}

export function describeSpanCount(
  { t }: Localization,
  kind: 'cycle' | 'month',
  count: number,
): string {
  return t(`report.selection.${kind}Count`, { count });
}
