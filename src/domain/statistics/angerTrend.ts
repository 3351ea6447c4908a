import {
  addDays,
  DAYS_PER_WEEK,
  getLaterDate,
  getWeekStart,
  type DateRange,
  type LocalDate,
  type Weekday,
} from '../date';
import type { MoodEntry } from '../model';
import { getAverageLevel } from './averageLevel';

export interface AngerWeek {
  /** The first day of the calendar week that is inside the range. */
  startDate: LocalDate;
  /** Null for a week without an anger entry. */
  average: number | null;
}

export interface AngerTrend {
  /** The mean over entries, not over weeks. */
  average: number;
  weeks: AngerWeek[];
}

/** `moodEntries` must lie inside `range`. Returns null without an anger entry. */
export function getAngerTrend(
  moodEntries: readonly MoodEntry[],
  range: DateRange,
  firstWeekday: Weekday,
): AngerTrend | null {
  const angerEntries = moodEntries.filter(({ kind }) => kind === 'anger');
  const average = getAverageLevel(angerEntries, 'anger');
  if (average === null) {
    return null;
  }

  const weeks: AngerWeek[] = [];
  let weekStart = getWeekStart(range.startDate, firstWeekday);
  while (weekStart <= range.endDate) {
    const startDate = getLaterDate(weekStart, range.startDate);
    const nextWeekStart = addDays(weekStart, DAYS_PER_WEEK);
    const weekEntries = angerEntries.filter(
      ({ date }) => date >= startDate && date < nextWeekStart,
    );
    weeks.push({ startDate, average: getAverageLevel(weekEntries, 'anger') });
    weekStart = nextWeekStart;
  }
  return { average, weeks };
}
