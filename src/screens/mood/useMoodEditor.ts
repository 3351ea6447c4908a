import { useState } from 'react';
import type { LocalDate, LocalDateTime } from '../../domain/date';
import { getEntryTime } from '../../domain/entries';
import type { Mood, MoodEntry } from '../../domain/model';
import { useAppStoreApi } from '../../hooks/useAppStore';
import { useForm } from '../../hooks/useForm';
import { readClock } from '../../platform/clock';

interface MoodForm extends LocalDateTime {
  mood: Mood | null;
  note: string;
}

function toForm(entry: MoodEntry): MoodForm {
  const { kind, level, note, date } = entry;
  return { mood: { kind, level }, note, date, time: getEntryTime(entry) };
}

function createEmptyForm(now: LocalDateTime, date = now.date): MoodForm {
  return { mood: null, note: '', date, time: now.time };
}

export function useMoodEditor(
  entryId: string | undefined,
  date: LocalDate | undefined,
) {
  const { adapters, database, saveMoodEntry, deleteMoodEntry } =
    useAppStoreApi().getState();
  const [originalEntry] = useState(() =>
    entryId ? database.moodEntries.findById(entryId) : null,
  );
  const form = useForm(
    () =>
      originalEntry
        ? toForm(originalEntry)
        : createEmptyForm(readClock(adapters.clock), date),
    ({ mood, ...fields }) =>
      mood
        ? saveMoodEntry({ ...mood, ...fields }, originalEntry)
        : 'moodRequired',
  );
  return {
    ...form,
    originalEntry,
    deleteEntry: (id: string) => form.writeAndExit(() => deleteMoodEntry(id)),
  };
}
