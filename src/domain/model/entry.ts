import type { Instant, LocalDate } from '../date';

export const ENTRY_ORIGINS = ['user', 'import'] as const;
export type EntryOrigin = (typeof ENTRY_ORIGINS)[number];

export const MOOD_KINDS = ['anger', 'happiness'] as const;
export type MoodKind = (typeof MOOD_KINDS)[number];

/** Mood names by kind. The name of level N is at index N - 1. */
export const MOOD_NAMES = {
  anger: ['annoyed', 'angry', 'furious'],
  happiness: ['content', 'glad', 'happy', 'joyful', 'elated'],
} as const;
export type MoodName = (typeof MOOD_NAMES)[MoodKind][number];

export interface Mood {
  kind: MoodKind;
  level: number;
}

export function getMaxMoodLevel(kind: MoodKind): number {
  return MOOD_NAMES[kind].length;
}

export function getMoodName({ kind, level }: Mood): MoodName {
  const name = MOOD_NAMES[kind][level - 1];
  if (!name) {
    throw new RangeError(`level ${level} is out of range for kind "${kind}"`);
  }
  return name;
}

export const MAX_MOOD_NOTE_LENGTH = 500;

export interface MoodEntry extends Mood {
  id: string;
  note: string;
  recordedAt: Instant;
  /** The local date and UTC offset at `recordedAt`. Travel changes neither. */
  date: LocalDate;
  utcOffsetMinutes: number;
  updatedAt: Instant;
  origin: EntryOrigin;
}

export const SYMPTOMS = [
  'headache',
  'cramps',
  'lowerBackPain',
  'bloating',
  'breastTenderness',
  'fatigue',
  'acne',
  'insomnia',
  'anxiety',
  'nausea',
  'cravings',
  'moodSwings',
] as const;
export type Symptom = (typeof SYMPTOMS)[number];

export const SEVERITIES = ['mild', 'moderate', 'severe'] as const;
export type Severity = (typeof SEVERITIES)[number];

/** Returns 1 for mild, 2 for moderate and 3 for severe. */
export function getSeverityLevel(severity: Severity): number {
  return SEVERITIES.indexOf(severity) + 1;
}

export interface SymptomEntry {
  id: string;
  date: LocalDate;
  symptom: Symptom;
  severity: Severity;
  origin: EntryOrigin;
}

/** A day marked "No symptoms", as opposed to a day that was not logged. */
export interface SymptomFreeDay {
  date: LocalDate;
}

export const MAX_DAY_NOTE_LENGTH = 2000;

export interface DayNote {
  date: LocalDate;
  text: string;
  updatedAt: Instant;
}
