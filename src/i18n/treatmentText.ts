import type { Treatment } from '../domain/model';
import type { Localization } from './localization';

export function describeTreatmentDates(
  { t, formatDate }: Localization,
  { startDate, endDate }: Treatment,
): string {
  const start = formatDate(startDate, 'shortDate');
  return endDate
    ? t('common.dateRange', { start, end: formatDate(endDate, 'shortDate') })
    : t('treatments.fromDate', { date: start });
}
