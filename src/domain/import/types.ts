import type { LocalDate } from '../date';
import type { Mood, MoodKind, PeriodDates, Symptom } from '../model';

export type ImportSource = 'drip' | 'clue' | 'flo' | 'spreadsheet';

export type DateOrder = 'dayFirst' | 'monthFirst';

export interface ImportOptions {
  /** The user's answer after an `ambiguousDateOrder` error. */
  dateOrder?: DateOrder;
}

export const SKIP_REASONS = [
  'periodTooLong',
  'periodReversed',
  'periodOverlap',
  'periodWithoutEnd',
  'periodConflict',
  'alreadyInDiary',
  'future',
  'spotting',
  'excludedInSource',
  'noEquivalent',
  'unreadableRecord',
  'noteOverflow',
  'reminderLimit',
] as const;
export type SkipReason = (typeof SKIP_REASONS)[number];

export interface SkippedItem {
  reason: SkipReason;
  period?: PeriodDates;
}

/** What one value in another app's file means here. */
export type Meaning =
  | Symptom
  | MoodKind
  | 'bleeding'
  | 'spotting'
  | 'excludedInSource'
  | 'noEquivalent';

export interface Observation {
  date: LocalDate;
  meaning: Meaning;
}

export interface ImportedNote {
  date: LocalDate;
  text: string;
}

export interface ImportedPeriod extends PeriodDates {
  /** True when the file has no end date and `endDate` is an estimate. */
  isEndEstimated?: boolean;
}

/** The output of one format's parser: in any order, with duplicates and future dates. */
export interface ParsedRecords {
  source: ImportSource;
  observations?: Observation[];
  periods?: ImportedPeriod[];
  notes?: ImportedNote[];
  unreadableCount: number;
}

export interface ImportedHistory {
  source: ImportSource;
  /** Valid as a list, oldest first. */
  periods: ImportedPeriod[];
  symptomEntries: { date: LocalDate; symptom: Symptom }[];
  moodEntries: (Mood & { date: LocalDate })[];
  dayNotes: ImportedNote[];
  skippedItems: SkippedItem[];
}
