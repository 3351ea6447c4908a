import {
  getEditedOrigin,
  resolveEntryTime,
  validateMoodEntry,
  type MoodDraft,
  type MoodProblem,
} from '../../domain/entries';
import type { ZonedDateTime } from '../../domain/date';
import type { Mood, MoodEntry } from '../../domain/model';
import { sanitizeText } from '../../domain/text';
import { createId } from '../../services/createId';
import type { SliceCreator } from './sliceCreator';

export interface MoodSlice {
  /** Saves `mood` for the current moment and returns the entry's id. */
  logMood(mood: Mood): string;
  /** Replaces `originalEntry`, or adds an entry if it is null. Returns null once saved. */
  saveMoodEntry(
    draft: MoodDraft,
    originalEntry: MoodEntry | null,
  ): MoodProblem | null;
  deleteMoodEntry(id: string): void;
}

function createEntry(
  { kind, level }: Mood,
  recordedTime: ZonedDateTime,
): MoodEntry {
  const { instant, date, utcOffsetMinutes } = recordedTime;
  return {
    id: createId(),
    kind,
    level,
    note: '',
    recordedAt: instant,
    date,
    utcOffsetMinutes,
    updatedAt: instant,
    origin: 'user',
  };
}

export const createMoodSlice: SliceCreator<MoodSlice> = (
  _set,
  _get,
  { adapters, commitWrite, syncClock },
) => {
  function writeEntry(entry: MoodEntry): void {
    commitWrite(['moodEntries'], database => database.moodEntries.save(entry));
  }

  return {
    logMood(mood) {
      const entry = createEntry(mood, syncClock());
      writeEntry(entry);
      return entry.id;
    },

    saveMoodEntry(draft, originalEntry) {
      const now = syncClock();
      const recordedTime = resolveEntryTime(
        draft,
        originalEntry,
        now,
        adapters.clock.getTimeZone(),
      );
      const entry: MoodEntry = {
        ...createEntry(draft, recordedTime),
        ...(originalEntry && {
          id: originalEntry.id,
          origin: getEditedOrigin(originalEntry, draft),
        }),
        note: sanitizeText(draft.note),
        updatedAt: now.instant,
      };
      const problem = validateMoodEntry(entry, originalEntry, now);
      if (!problem) {
        writeEntry(entry);
      }
      return problem;
    },

    deleteMoodEntry(id) {
      commitWrite(['moodEntries'], database => database.moodEntries.remove(id));
    },
  };
};
