import type { CycleStatus } from '../../domain/cycle';
import type { LocalDate } from '../../domain/date';
import {
  getSeverityLevel,
  SYMPTOMS,
  type Mood,
  type Settings,
  type SymptomEntry,
} from '../../domain/model';

export type SharedSymptom = Pick<SymptomEntry, 'symptom' | 'severity'>;

export interface DayRecords {
  /** Oldest first. */
  moodEntries: readonly Mood[];
  symptomEntries: readonly SharedSymptom[];
  isSymptomFree: boolean;
}

/** Everything that the card can draw. It has no field for a note. */
export interface ShareCardContent {
  date: LocalDate;
  status: CycleStatus;
  mood: Mood | null;
  /** Most severe first. */
  symptoms: SharedSymptom[];
  isSymptomFree: boolean;
}

function compareSymptoms(first: SharedSymptom, second: SharedSymptom): number {
  return (
    getSeverityLevel(second.severity) - getSeverityLevel(first.severity) ||
    SYMPTOMS.indexOf(first.symptom) - SYMPTOMS.indexOf(second.symptom)
  );
}

export function selectSharedRecords(
  { moodEntries, symptomEntries, isSymptomFree }: DayRecords,
  {
    shareIncludeMood,
    shareIncludeSymptoms,
  }: Pick<Settings, 'shareIncludeMood' | 'shareIncludeSymptoms'>,
): Omit<ShareCardContent, 'date' | 'status'> {
  const latestEntry = moodEntries.at(-1);
  return {
    mood:
      shareIncludeMood && latestEntry
        ? { kind: latestEntry.kind, level: latestEntry.level }
        : null,
    symptoms: shareIncludeSymptoms
      ? [...symptomEntries].sort(compareSymptoms)
      : [],
    isSymptomFree: shareIncludeSymptoms && isSymptomFree,
  };
}
