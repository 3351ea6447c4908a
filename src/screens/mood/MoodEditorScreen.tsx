import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { DateField, TimeField } from '../../components/DateTimeField';
import { FormScreen } from '../../components/FormScreen';
import { MoodPicker } from '../../components/MoodPicker';
import { TextField } from '../../components/TextField';
import { MAX_MOOD_NOTE_LENGTH } from '../../domain/model';
import { useAppStore } from '../../hooks/useAppStore';
import type { ScreenProps } from '../../navigation/routes';
import { useMoodEditor } from './useMoodEditor';

export function MoodEditorScreen({
  route: { params },
}: ScreenProps<'MoodEditor'>) {
  const { t } = useTranslation();
  const currentDate = useAppStore(state => state.currentDate);
  const {
    values,
    problem,
    originalEntry,
    formExit,
    changeValues,
    submitForm,
    deleteEntry,
  } = useMoodEditor(params?.entryId, params?.date);

  const deletion = originalEntry && {
    label: t('entries.editor.delete'),
    title: t('entries.editor.deleteTitle'),
    message: t('entries.editor.deleteMessage'),
    onConfirm: () => deleteEntry(originalEntry.id),
  };

  return (
    <FormScreen
      title={
        originalEntry
          ? t('entries.editor.editTitle')
          : t('entries.editor.newTitle')
      }
      formExit={formExit}
      error={
        problem && problem !== 'noteTooLong'
          ? t(`entries.editor.${problem}`)
          : null
      }
      onSave={submitForm}
      deletion={deletion ?? undefined}
    >
      <Card role="radiogroup" aria-label={t('today.moodQuestion')}>
        <MoodPicker
          selectedMood={values.mood}
          onPress={mood => changeValues({ mood })}
        />
      </Card>
      <TextField
        multiline
        autoFocus={params?.focusNote}
        label={t('entries.editor.note')}
        placeholder={t('entries.editor.notePlaceholder')}
        maxLength={MAX_MOOD_NOTE_LENGTH}
        value={values.note}
        onChangeText={note => changeValues({ note })}
      />
      <DateField
        label={t('entries.editor.date')}
        value={values.date}
        maximumDate={currentDate}
        onChange={date => changeValues({ date })}
      />
      <TimeField
        label={t('entries.editor.time')}
        value={values.time}
        onChange={time => changeValues({ time })}
      />
    </FormScreen>
  );
}
