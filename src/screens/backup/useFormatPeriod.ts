import type { PeriodDates } from '../../domain/model';
import { useLocalization } from '../../hooks/useLocalization';

export function useFormatPeriod(): (period: PeriodDates) => string {
  const { t, formatDate } = useLocalization();
  return ({ startDate, endDate }) => {
    const start = formatDate(startDate, 'shortDate');
    if (endDate === null) {
      return t('backup.preview.openPeriod', { date: start });
    }
    return endDate === startDate
      ? start
      : t('common.dateRange', { start, end: formatDate(endDate, 'shortDate') });
  };
}
