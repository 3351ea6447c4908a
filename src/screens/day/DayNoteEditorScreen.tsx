import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components/FormScreen';
import { TextField } from '../../components/TextField';
import { MAX_DAY_NOTE_LENGTH } from '../../domain/model';
import { useAppStore } from '../../hooks/useAppStore';
import { useDayRecords } from '../../hooks/useDayRecords';
import { useDayTitle } from '../../hooks/useDayTitle';
import { useForm } from '../../hooks/useForm';
import type { ScreenProps } from '../../navigation/routes';

export function DayNoteEditorScreen({ route }: ScreenProps<'DayNoteEditor'>) {
  const { date } = route.params;
  const { t } = useTranslation();
  const saveDayNote = useAppStore(state => state.saveDayNote);
  const [savedNote] = useDayRecords('dayNotes', date);
  const { values, formExit, changeValues, submitForm, writeAndExit } = useForm(
    () => ({ text: savedNote?.text ?? '' }),
    ({ text }) => saveDayNote(date, text),
  );

  return (
    <FormScreen
      title={useDayTitle(date)}
      formExit={formExit}
      onSave={submitForm}
      deletion={
        savedNote && {
          label: t('entries.dayNote.delete'),
          title: t('entries.dayNote.deleteTitle'),
          message: t('entries.dayNote.deleteMessage'),
          onConfirm: () => writeAndExit(() => saveDayNote(date, '')),
        }
      }
    >
      <TextField
        multiline
        autoFocus
        label={t('entries.dayNote.title')}
        placeholder={t('entries.dayNote.placeholder')}
        maxLength={MAX_DAY_NOTE_LENGTH}
        value={values.text}
        onChangeText={text => changeValues({ text })}
      />
    </FormScreen>
  );
}
