import type { MoodEntry, MoodKind, Symptom, SymptomEntry } from '../model';

export type JournalFilter =
  | { type: 'all' }
  | { type: 'mood'; kind: MoodKind }
  | { type: 'symptom'; symptom: Symptom };

export interface JournalCriteria {
  /** As typed. It is matched as one substring of a mood note or a day note. */
  searchInput: string;
  filter: JournalFilter;
}

export const ALL_ENTRIES: JournalCriteria = {
  searchInput: '',
  filter: { type: 'all' },
};

/** The entries of one date that match the criteria. */
export interface JournalDay {
  /** Newest first. */
  moodEntries: MoodEntry[];
  /** Most severe first. */
  symptomEntries: Pick<SymptomEntry, 'symptom' | 'severity'>[];
  dayNote: string | null;
  isSymptomFree: boolean;
  /** The number of check-in items that have a rating. */
  ratingCount: number;
}
