import {
  addDays,
  DAYS_PER_WEEK,
  getLaterDate,
  getWeekStart,
  type DateRange,
  type LocalDate,
  type Weekday,
} from '../date';
import type { MoodEntry, MoodKind } from '../model';
import { getAverageLevel } from './averageLevel';

export interface MoodWeek {
  /** The first day of the calendar week that is inside the range. */
  startDate: LocalDate;
  /** Null for a week without an entry. */
  average: number | null;
}

export interface MoodTrend {
  kind: MoodKind;
  /** The mean over entries, not over weeks. */
  average: number;
  weeks: MoodWeek[];
}

/** `moodEntries` must lie inside `range`. Returns null without an entry of `kind`. */
export function getMoodTrend(
  kind: MoodKind,
  moodEntries: readonly MoodEntry[],
  range: DateRange,
  firstWeekday: Weekday,
): MoodTrend | null {
  const entries = moodEntries.filter(entry => entry.kind === kind);
  const average = getAverageLevel(entries, kind);
  if (average === null) {
    return null;
  }

  const weeks: MoodWeek[] = [];
  let weekStart = getWeekStart(range.startDate, firstWeekday);
  while (weekStart <= range.endDate) {
    const startDate = getLaterDate(weekStart, range.startDate);
    const nextWeekStart = addDays(weekStart, DAYS_PER_WEEK);
    const weekEntries = entries.filter(
      ({ date }) => date >= startDate && date < nextWeekStart,
    );
    weeks.push({ startDate, average: getAverageLevel(weekEntries, kind) });
    weekStart = nextWeekStart;
  }
  return { kind, average, weeks };
}
