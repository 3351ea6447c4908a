import type { LocalDate } from '../domain/date';
import { useAppStore } from './useAppStore';
import { useLocalization } from './useLocalization';

/** Names `date` with its weekday, and with its year unless that is the current one. */
export function useDayTitle(date: LocalDate): string {
  const { formatDate } = useLocalization();
  const isCurrentYear = useAppStore(
    state => state.currentDate.slice(0, 4) === date.slice(0, 4),
  );
  return formatDate(date, isCurrentYear ? 'weekdayDayMonth' : 'fullDate');
}
