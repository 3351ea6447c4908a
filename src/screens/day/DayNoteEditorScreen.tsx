import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components/FormScreen';
import { TextField } from '../../components/TextField';
import { MAX_DAY_NOTE_LENGTH } from '../../domain/model';
import { useAppStore } from '../../hooks/useAppStore';
import { useAttemptWrite } from '../../hooks/useAttemptWrite';
import { useDayRecords } from '../../hooks/useDayRecords';
import { useDayTitle } from '../../hooks/useDayTitle';
import { useFormExit } from '../../hooks/useFormExit';
import type { ScreenProps } from '../../navigation/routes';

export function DayNoteEditorScreen({ route }: ScreenProps<'DayNoteEditor'>) {
  const { date } = route.params;
  const { t } = useTranslation();
  const saveDayNote = useAppStore(state => state.saveDayNote);
  const attemptWrite = useAttemptWrite();
  const [savedNote] = useDayRecords('dayNotes', date);
  const [text, setText] = useState(savedNote?.text ?? '');
  const formExit = useFormExit(text !== (savedNote?.text ?? ''));

  function saveText(newText: string): void {
    attemptWrite(() => {
      if (saveDayNote(date, newText) === null) {
        formExit.exitForm();
      }
    });
  }

  return (
    <FormScreen
      title={useDayTitle(date)}
      formExit={formExit}
      onSave={() => saveText(text)}
      deletion={
        savedNote && {
          label: t('entries.dayNote.delete'),
          title: t('entries.dayNote.deleteTitle'),
          message: t('entries.dayNote.deleteMessage'),
          onConfirm: () => saveText(''),
        }
      }
    >
      <TextField
        multiline
        autoFocus
        label={t('entries.dayNote.title')}
        placeholder={t('entries.dayNote.placeholder')}
        maxLength={MAX_DAY_NOTE_LENGTH}
        value={text}
        onChangeText={setText}
      />
    </FormScreen>
  );
}
