import { countDays, toEpochDay, type DateRange, type LocalDate } from '../date';
import {
  CHECK_IN_ITEMS,
  getSeverityLevel,
  SYMPTOMS,
  type Diary,
} from '../model';
import type { DayValue } from './classification';
import { PATTERN_ITEMS, type PatternItem } from './items';

export type PatternEntries = Pick<
  Diary,
  'moodEntries' | 'symptomEntries' | 'symptomFreeDays' | 'checkInRatings'
>;

export interface DailyValues {
  range: DateRange;
  /** One value for each day of `range`. */
  series: Record<PatternItem, DayValue[]>;
}

function createSeriesByKey<Key extends string>(
  keys: readonly Key[],
  dayCount: number,
): Record<Key, DayValue[]> {
  return Object.fromEntries(
    keys.map(key => [key, new Array<DayValue>(dayCount).fill(null)]),
  ) as Record<Key, DayValue[]>;
}

/** Visits the entries inside `range`. A run of entries with one date parses that date once. */
function visitEntries<Entry extends { date: LocalDate }>(
  entries: readonly Entry[],
  { startDate, endDate }: DateRange,
  visitEntry: (entry: Entry, dayIndex: number) => void,
): void {
  const firstDay = toEpochDay(startDate);
  let date = startDate;
  let dayIndex = 0;
  for (const entry of entries) {
    if (entry.date !== date) {
      date = entry.date;
      dayIndex = toEpochDay(date) - firstDay;
    }
    if (date >= startDate && date <= endDate) {
      visitEntry(entry, dayIndex);
    }
  }
}

/**
 * Symptoms are known on a day with a symptom entry or a "No symptoms" mark. Anger is known on
 * such a day and on a day with any mood entry. A rating is known only where it was entered.
 * Imported entries have no real level, so they make no day known.
 */
export function buildDailyValues(
  entries: PatternEntries,
  range: DateRange,
): DailyValues {
  const dayCount = countDays(range);
  const anger = new Array<DayValue>(dayCount).fill(null);
  const symptoms = createSeriesByKey(SYMPTOMS, dayCount);
  const ratings = createSeriesByKey(CHECK_IN_ITEMS, dayCount);
  const levelSeries = [anger, ...Object.values(symptoms)];

  function markLevelsKnown(dayIndex: number): void {
    if (anger[dayIndex] === null) {
      levelSeries.forEach(series => (series[dayIndex] = 0));
    }
  }

  // Moods are applied last, because `markLevelsKnown` reads `anger` to detect a marked day.
  visitEntries(entries.symptomFreeDays, range, (_, dayIndex) =>
    markLevelsKnown(dayIndex),
  );
  visitEntries(entries.symptomEntries, range, (entry, dayIndex) => {
    if (entry.origin === 'user') {
      markLevelsKnown(dayIndex);
      symptoms[entry.symptom][dayIndex] = getSeverityLevel(entry.severity);
    }
  });
  visitEntries(entries.moodEntries, range, (entry, dayIndex) => {
    if (entry.origin === 'user') {
      const level = entry.kind === 'anger' ? entry.level : 0;
      anger[dayIndex] = Math.max(anger[dayIndex] ?? 0, level);
    }
  });
  visitEntries(entries.checkInRatings, range, (entry, dayIndex) => {
    ratings[entry.item][dayIndex] = entry.rating;
  });

  const series = Object.fromEntries([
    ['anger', anger],
    ...SYMPTOMS.map(symptom => [`symptoms.${symptom}`, symptoms[symptom]]),
    ...CHECK_IN_ITEMS.map(item => [`checkInItems.${item}`, ratings[item]]),
  ]) as DailyValues['series'];
  return { range, series };
}

/** Returns, for each day, whether any item is known. */
export function listLoggedDays({ series }: DailyValues): boolean[] {
  return series.anger.map((_, dayIndex) =>
    PATTERN_ITEMS.some(item => series[item][dayIndex] !== null),
  );
}

export function hasLoggedDay(dailyValues: DailyValues): boolean {
  return listLoggedDays(dailyValues).includes(true);
}
