import { useState } from 'react';
import { shallow } from 'zustand/shallow';
import type { LocalDate, LocalDateTime } from '../../domain/date';
import { getEntryTime, type MoodIssue } from '../../domain/entries';
import type { Mood, MoodEntry } from '../../domain/model';
import { useAppStoreApi } from '../../hooks/useAppStore';
import { useAttemptWrite } from '../../hooks/useAttemptWrite';
import { useFormExit } from '../../hooks/useFormExit';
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
  const attemptWrite = useAttemptWrite();
  const [originalEntry] = useState(() =>
    entryId ? database.moodEntries.findById(entryId) : null,
  );
  const [initialForm] = useState(() =>
    originalEntry
      ? toForm(originalEntry)
      : createEmptyForm(readClock(adapters.clock), date),
  );
  const [form, setForm] = useState(initialForm);
  const [issue, setIssue] = useState<MoodIssue | 'moodRequired' | null>(null);
  const formExit = useFormExit(!shallow(form, initialForm));

  function changeForm(changes: Partial<MoodForm>): void {
    setForm(currentForm => ({ ...currentForm, ...changes }));
    setIssue(null);
  }

  function saveEntry(): void {
    const { mood, ...fields } = form;
    attemptWrite(() => {
      const saveIssue = mood
        ? saveMoodEntry({ ...mood, ...fields }, originalEntry)
        : 'moodRequired';
      setIssue(saveIssue);
      if (!saveIssue) {
        formExit.exitForm();
      }
    });
  }

  function deleteEntry(id: string): void {
    attemptWrite(() => {
      deleteMoodEntry(id);
      formExit.exitForm();
    });
  }

  return {
    form,
    issue,
    originalEntry,
    formExit,
    changeForm,
    saveEntry,
    deleteEntry,
  };
}
