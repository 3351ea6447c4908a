import type { CheckInRating } from './checkIn';
import type { DayNote, MoodEntry, SymptomEntry, SymptomFreeDay } from './entry';
import type { PeriodRecord, TrackingPause } from './period';
import type { Reminder } from './reminder';
import type { Settings } from './settings';
import type { SupportPlan } from './supportPlan';
import type { Treatment } from './treatment';

/** The contents of every table. */
export interface Diary {
  periods: PeriodRecord[];
  trackingPauses: TrackingPause[];
  moodEntries: MoodEntry[];
  symptomEntries: SymptomEntry[];
  symptomFreeDays: SymptomFreeDay[];
  dayNotes: DayNote[];
  checkInRatings: CheckInRating[];
  treatments: Treatment[];
  reminders: Reminder[];
  supportPlan: SupportPlan;
  settings: Settings;
}

export type TableName = keyof Diary;

export const TABLE_NAMES: readonly TableName[] = [
  'periods',
  'trackingPauses',
  'moodEntries',
  'symptomEntries',
  'symptomFreeDays',
  'dayNotes',
  'checkInRatings',
  'treatments',
  'reminders',
  'supportPlan',
  'settings',
];

/** The tables whose rows belong to one date. */
export const ENTRY_TABLE_NAMES = [
  'moodEntries',
  'symptomEntries',
  'symptomFreeDays',
  'dayNotes',
  'checkInRatings',
] as const;
export type EntryTableName = (typeof ENTRY_TABLE_NAMES)[number];
