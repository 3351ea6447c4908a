import { toInstant, toZonedDateTime, type Instant } from '../date';
import type { Diary, Severity } from '../model';
import type { ImportedHistory } from './types';

export const DEFAULT_IMPORT_SEVERITY: Severity = 'moderate';

interface RecordContext {
  instant: Instant;
  timeZone: string;
  createId(): string;
}

export function toDiaryRecords(
  history: ImportedHistory,
  { instant, timeZone, createId }: RecordContext,
): Pick<Diary, 'periods' | 'moodEntries' | 'symptomEntries' | 'dayNotes'> {
  return {
    periods: history.periods.map(({ startDate, endDate }) => ({
      id: createId(),
      startDate,
      endDate,
      createdAt: instant,
      cycleReview: null,
    })),
    moodEntries: history.moodEntries.map(mood => {
      // Today's noon can be in the future, where it would outrank the moods that the user logs next.
      const recordedAt = Math.min(
        toInstant({ date: mood.date, time: '12:00' }, timeZone),
        instant,
      );
      const { utcOffsetMinutes } = toZonedDateTime(recordedAt, timeZone);
      return {
        ...mood,
        id: createId(),
        note: '',
        recordedAt,
        utcOffsetMinutes,
        updatedAt: instant,
        origin: 'import',
      };
    }),
    symptomEntries: history.symptomEntries.map(entry => ({
      ...entry,
      id: createId(),
      severity: DEFAULT_IMPORT_SEVERITY,
      origin: 'import',
    })),
    dayNotes: history.dayNotes.map(note => ({ ...note, updatedAt: instant })),
  };
}
