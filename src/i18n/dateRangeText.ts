import type { DateRange } from '../domain/date';
import type { Localization } from './localization';

/** "26 Feb 2027 – 2 Mar 2027" */
export function formatDateRange(
  { t, formatDate }: Localization,
  { startDate, endDate }: DateRange,
): string {
  return t('common.dateRange', {
    start: formatDate(startDate, 'shortDate'),
    end: formatDate(endDate, 'shortDate'),
  });
}
