import type { PeriodDates } from '../../domain/model';
import { useLocalization } from '../../hooks/useLocalization';
import { formatDateRange } from '../../i18n/dateRangeText';

export function useFormatPeriod(): (period: PeriodDates) => string {
  const localization = useLocalization();
  const { t, formatDate } = localization;
  return ({ startDate, endDate }) => {
    const start = formatDate(startDate, 'shortDate');
    if (endDate === null) {
      return t('backup.preview.openPeriod', { date: start });
    }
    return endDate === startDate
      ? start
      : formatDateRange(localization, { startDate, endDate });
  };
}
