import type { Treatment } from '../domain/model';
import { formatDateRange } from './dateRangeText';
import type { Localization } from './localization';

export function describeTreatmentDates(
  localization: Localization,
  { startDate, endDate }: Treatment,
): string {
  const { t, formatDate } = localization;
  return endDate
    ? formatDateRange(localization, { startDate, endDate })
    : t('treatments.fromDate', { date: formatDate(startDate, 'shortDate') });
}
