import {
  applyUtcOffset,
  toInstant,
  toInstantAtOffset,
  toZonedDateTime,
  type LocalDateTime,
  type LocalTime,
  type ZonedDateTime,
} from '../date';
import {
  MAX_MOOD_NOTE_LENGTH,
  type EntryOrigin,
  type Mood,
  type MoodEntry,
} from '../model';
import { isWithinLength } from '../text';

export interface MoodDraft extends Mood, LocalDateTime {
  note: string;
}

export type MoodProblem = 'noteTooLong' | 'futureTime';

/** Returns the clock time at which the entry was recorded, wherever the device is now. */
export function getEntryTime(entry: MoodEntry): LocalTime {
  return applyUtcOffset(entry.recordedAt, entry.utcOffsetMinutes).time;
}

/** Returns the most recently recorded of `entries`, which are in the repository's order. */
export function getLatestEntry(
  entries: readonly MoodEntry[],
): MoodEntry | null {
  return entries[entries.length - 1] ?? null;
}

/**
 * Resolves the date and time of `draft`. An entry that stays on its day keeps its UTC offset,
 * and an unchanged time keeps its seconds, so neither travel nor an edit reorders entries.
 */
export function resolveEntryTime(
  draft: LocalDateTime,
  originalEntry: MoodEntry | null,
  now: ZonedDateTime,
  timeZone: string,
): ZonedDateTime {
  if (originalEntry?.date === draft.date) {
    const { recordedAt, utcOffsetMinutes } = originalEntry;
    const isUnchanged = getEntryTime(originalEntry) === draft.time;
    return applyUtcOffset(
      isUnchanged ? recordedAt : toInstantAtOffset(draft, utcOffsetMinutes),
      utcOffsetMinutes,
    );
  }
  if (draft.date === now.date && draft.time === now.time) {
    return now;
  }
  return toZonedDateTime(toInstant(draft, timeZone), timeZone);
}

/** An imported entry has no real level until the user chooses another mood for it. */
export function getEditedOrigin(
  originalEntry: MoodEntry,
  { kind, level }: Mood,
): EntryOrigin {
  return kind === originalEntry.kind && level === originalEntry.level
    ? originalEntry.origin
    : 'user';
}

export function validateMoodEntry(
  entry: MoodEntry,
  originalEntry: MoodEntry | null,
  now: ZonedDateTime,
): MoodProblem | null {
  if (!isWithinLength(entry.note, MAX_MOOD_NOTE_LENGTH)) {
    return 'noteTooLong';
  }
  // An entry stays editable after the device clock was set back.
  const isMoved = entry.recordedAt !== originalEntry?.recordedAt;
  return isMoved && entry.recordedAt > now.instant ? 'futureTime' : null;
}
