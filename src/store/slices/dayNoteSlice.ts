import type { LocalDate } from '../../domain/date';
import { MAX_DAY_NOTE_LENGTH } from '../../domain/model';
import { isWithinLength, sanitizeText } from '../../domain/text';
import type { SliceCreator } from './sliceCreator';

export interface DayNoteSlice {
  /** Empty text removes the note. Returns null once saved. */
  saveDayNote(date: LocalDate, text: string): 'noteTooLong' | null;
}

export const createDayNoteSlice: SliceCreator<DayNoteSlice> = (
  _set,
  _get,
  { commitWrite, syncClock },
) => ({
  saveDayNote(date, text) {
    if (!isWithinLength(text, MAX_DAY_NOTE_LENGTH)) {
      return 'noteTooLong';
    }
    const note = {
      date,
      text: sanitizeText(text),
      updatedAt: syncClock().instant,
    };
    commitWrite(['dayNotes'], ({ dayNotes }) =>
      note.text ? dayNotes.save(note) : dayNotes.remove(date),
    );
    return null;
  },
});
