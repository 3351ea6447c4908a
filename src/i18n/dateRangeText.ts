import type { DateRange } from '../domain/date';
import type { DateStyle } from './formatter';
import type { Localization } from './localization';

/** "26 Feb 2027 – 2 Mar 2027" */
export function formatDateRange(
  { t, formatDate }: Localization,
  { startDate, endDate }: DateRange,
  style: DateStyle = 'shortDate',
): string {
  return t('common.dateRange', {
    start: formatDate(startDate, style),
    end: formatDate(endDate, style),
  });
}
