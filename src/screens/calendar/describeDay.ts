import { getMoodName, type MoodKind } from '../../domain/model';
import type { Localization } from '../../i18n/localization';
import type { CalendarDay } from './useMonthDays';

/** Returns what a screen reader says for a cell: the date, then every mark on it. */
export function describeDay(
  day: CalendarDay,
  { t, formatDate }: Localization,
): string {
  const describeMood = (kind: MoodKind, level?: number) =>
    level &&
    t(`calendar.cell.${kind}`, {
      mood: t(`common.moods.${getMoodName({ kind, level })}`),
    });
  return [
    formatDate(day.date, 'fullDate'),
    day.isToday && t('calendar.cell.today'),
    day.isFilled && t('calendar.cell.period'),
    day.isHatched && t('calendar.cell.predicted'),
    day.isTinted && t('common.phases.pms'),
    describeMood('anger', day.angerLevel),
    describeMood('happiness', day.happinessLevel),
    day.symptomCount &&
      t('calendar.cell.symptomCount', { count: day.symptomCount }),
  ]
    .filter(Boolean)
    .join(t('common.listSeparator'));
}
