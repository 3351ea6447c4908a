import type { LocalDate } from '../date';
import type { MoodEntry, MoodKind, SymptomEntry } from '../model';

export interface DaySummary {
  /** The highest level of each kind that was logged. */
  highestLevels: Partial<Record<MoodKind, number>>;
  symptomCount: number;
}

/** Has a key only for dates with at least one entry. */
export function summarizeDays(
  moodEntries: readonly Pick<MoodEntry, 'date' | 'kind' | 'level'>[],
  symptomEntries: readonly Pick<SymptomEntry, 'date'>[],
): Map<LocalDate, DaySummary> {
  const summaries = new Map<LocalDate, DaySummary>();

  function getOrCreateSummary(date: LocalDate): DaySummary {
    const summary = summaries.get(date) ?? {
      highestLevels: {},
      symptomCount: 0,
    };
    summaries.set(date, summary);
    return summary;
  }

  for (const { date, kind, level } of moodEntries) {
    const { highestLevels } = getOrCreateSummary(date);
    highestLevels[kind] = Math.max(highestLevels[kind] ?? 0, level);
  }
  for (const { date } of symptomEntries) {
    getOrCreateSummary(date).symptomCount += 1;
  }
  return summaries;
}
