import { useState } from 'react';
import {
  DEFAULT_REMINDER_DRAFT,
  serializeReminder,
  validateReminder,
  type ReminderDraft,
} from '../../domain/reminder';
import { useAppStore } from '../../hooks/useAppStore';
import { useAttemptWrite } from '../../hooks/useAttemptWrite';
import { useFormExit } from '../../hooks/useFormExit';

export function useReminderEditor(reminderId: string | undefined) {
  const reminders = useAppStore(state => state.reminders);
  const saveReminder = useAppStore(state => state.saveReminder);
  const deleteReminder = useAppStore(state => state.deleteReminder);
  const attemptWrite = useAttemptWrite();
  const [initialDraft] = useState<ReminderDraft>(
    () =>
      reminders.find(({ id }) => id === reminderId) ?? DEFAULT_REMINDER_DRAFT,
  );
  const [draft, setDraft] = useState(initialDraft);
  const formExit = useFormExit(
    serializeReminder(draft) !== serializeReminder(initialDraft),
  );

  return {
    draft,
    formExit,
    updateDraft: (changes: Partial<ReminderDraft>) =>
      setDraft(current => ({ ...current, ...changes })),
    saveDraft(): void {
      // The controls allow only one problem, a long message, which its field already shows.
      if (validateReminder(draft, reminders) === null) {
        attemptWrite(() => {
          // The list shows the outcome of scheduling, so the form does not wait for it.
          saveReminder(draft);
          formExit.exitForm();
        });
      }
    },
    deleteAndExit: (id: string) =>
      attemptWrite(() => {
        deleteReminder(id);
        formExit.exitForm();
      }),
  };
}
