import { useTranslation } from 'react-i18next';
import { TimeField } from '../../components/DateTimeField';
import { Field } from '../../components/Field';
import { FormScreen } from '../../components/FormScreen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TextField } from '../../components/TextField';
import { MAX_REMINDER_MESSAGE_LENGTH } from '../../domain/model';
import { DEFAULT_CYCLE_WINDOW } from '../../domain/reminder';
import type { ScreenProps } from '../../navigation/routes';
import { CycleWindowFields } from './CycleWindowFields';
import { NotificationPreview } from './NotificationPreview';
import { useReminderEditor } from './useReminderEditor';

export function ReminderEditorScreen({ route }: ScreenProps<'ReminderEditor'>) {
  const { t } = useTranslation();
  const { draft, formExit, updateDraft, saveDraft, deleteAndExit } =
    useReminderEditor(route.params?.reminderId);
  const { id, time, message, cycleWindow } = draft;

  return (
    <FormScreen
      title={
        id ? t('reminders.editor.editTitle') : t('reminders.editor.addTitle')
      }
      formExit={formExit}
      onSave={saveDraft}
      deletion={
        id
          ? {
              label: t('reminders.editor.delete'),
              title: t('reminders.editor.deleteTitle'),
              message: t('reminders.editor.deleteMessage'),
              onConfirm: () => deleteAndExit(id),
            }
          : undefined
      }
    >
      <NotificationPreview time={time} message={message} />
      <TimeField
        label={t('reminders.editor.time')}
        value={time}
        onChange={value => updateDraft({ time: value })}
      />
      <TextField
        label={t('reminders.editor.message')}
        value={message}
        placeholder={t('reminders.defaultMessage')}
        maxLength={MAX_REMINDER_MESSAGE_LENGTH}
        returnKeyType="done"
        onChangeText={value => updateDraft({ message: value })}
      />
      <Field label={t('reminders.editor.repeat')}>
        <SegmentedControl
          label={t('reminders.editor.repeat')}
          segments={[
            { value: 'daily', label: t('reminders.schedule.daily') },
            { value: 'cycle', label: t('reminders.schedule.cycle') },
          ]}
          value={cycleWindow ? 'cycle' : 'daily'}
          onChange={value =>
            updateDraft({
              cycleWindow:
                value === 'cycle'
                  ? (cycleWindow ?? DEFAULT_CYCLE_WINDOW)
                  : null,
            })
          }
        />
      </Field>
      {cycleWindow && (
        <CycleWindowFields
          cycleWindow={cycleWindow}
          onChange={value => updateDraft({ cycleWindow: value })}
        />
      )}
    </FormScreen>
  );
}
