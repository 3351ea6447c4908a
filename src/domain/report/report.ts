import { getDaysBetween, type LocalDate } from '../date';
import {
  MAX_CHECK_IN_RATING,
  type CheckInRating,
  type DayNote,
  type MoodEntry,
  type Treatment,
} from '../model';
import {
  getRatingThresholds,
  getValueScale,
  isRatingItem,
  LEVEL_THRESHOLDS,
  listLoggedDays,
  PATTERN_ITEMS,
  summarizeWindow,
  type DailyValues,
  type DayValue,
  type ItemPattern,
  type PatternItem,
} from '../pattern';
import type { ReportSpan } from './reportSpans';

export interface ReportNote {
  date: LocalDate;
  text: string;
}

export interface ReportSection extends ReportSpan {
  /** The days of `range`, preceded by the premenstrual week if the cycle's start has a window. */
  dailyValues: DailyValues;
  /** For each day of `dailyValues`, whether it is a period day. */
  periodDays: boolean[];
  /** The ratings on the days of `dailyValues`. */
  ratingCount: number;
  lateRatingCount: number;
  notes: ReportNote[];
}

/** The content of a report, independent of language. */
export interface Report {
  createdDate: LocalDate;
  /** Oldest first. Never empty. */
  sections: ReportSection[];
  /** One for each of `PATTERN_ITEMS`, over the complete windows of `sections`. */
  patterns: ItemPattern[];
  treatments: Treatment[];
  includesNotes: boolean;
}

export function countLateRatings(ratings: readonly CheckInRating[]): number {
  return ratings.filter(
    ({ date, enteredDate }) => getDaysBetween(date, enteredDate) > 1,
  ).length;
}

/** Returns day notes and the notes of moods that were not imported, by date. */
export function listReportNotes(
  dayNotes: readonly DayNote[],
  moodEntries: readonly MoodEntry[],
): ReportNote[] {
  const moodNotes = moodEntries
    .filter(({ origin, note }) => origin === 'user' && note !== '')
    .map(({ date, note }) => ({ date, text: note }));
  return [
    ...dayNotes.map(({ date, text }) => ({ date, text })),
    ...moodNotes,
  ].sort((first, second) => getDaysBetween(second.date, first.date));
}

/** The number of days of `dailyValues` that precede the section's own `range`. */
export function countLeadingDays({
  dailyValues,
  range,
}: ReportSection): number {
  return getDaysBetween(dailyValues.range.startDate, range.startDate);
}

/** Leading days are skipped, because they belong to the previous cycle. */
export function countLoggedDays(section: ReportSection): number {
  return listLoggedDays(section.dailyValues)
    .slice(countLeadingDays(section))
    .filter(Boolean).length;
}

function isPresent(item: PatternItem, value: DayValue): boolean {
  return value !== null && value > getValueScale(item).minValue;
}

/** Counts the days of one item, without leading days. */
export function countItemDays({ sections }: Report, item: PatternItem) {
  const values = sections.flatMap(section =>
    section.dailyValues.series[item].slice(countLeadingDays(section)),
  );
  const { knownDayCount, highDayCount } = summarizeWindow(
    values,
    isRatingItem(item)
      ? getRatingThresholds(MAX_CHECK_IN_RATING)
      : LEVEL_THRESHOLDS,
  );
  const presentDayCount = values.filter(value => isPresent(item, value)).length;
  return { knownDayCount, presentDayCount, highDayCount };
}

/**
 * Returns the rows that all grids share: the symptoms that occurred, the rated items, and
 * anger, which keeps a day marked "No symptoms" visible when no symptom occurred.
 */
export function listReportItems({ sections }: Report): PatternItem[] {
  return PATTERN_ITEMS.filter(item =>
    sections.some(({ dailyValues }) =>
      dailyValues.series[item].some(value =>
        item === 'anger' || isRatingItem(item)
          ? value !== null
          : isPresent(item, value),
      ),
    ),
  );
}
