import { useTranslation } from 'react-i18next';
import { TimeField } from '../../components/DateTimeField';
import { Field } from '../../components/Field';
import { FormScreen } from '../../components/FormScreen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TextField } from '../../components/TextField';
import { MAX_REMINDER_MESSAGE_LENGTH } from '../../domain/model';
import {
  DEFAULT_CYCLE_WINDOW,
  DEFAULT_REMINDER_DRAFT,
  validateReminder,
  type ReminderDraft,
} from '../../domain/reminder';
import { useAppStore } from '../../hooks/useAppStore';
import { useForm } from '../../hooks/useForm';
import type { ScreenProps } from '../../navigation/routes';
import { CycleWindowFields } from './CycleWindowFields';
import { NotificationPreview } from './NotificationPreview';

export function ReminderEditorScreen({ route }: ScreenProps<'ReminderEditor'>) {
  const { t } = useTranslation();
  const reminders = useAppStore(state => state.reminders);
  const saveReminder = useAppStore(state => state.saveReminder);
  const deleteReminder = useAppStore(state => state.deleteReminder);
  const { values, formExit, changeValues, submitForm, writeAndExit } = useForm(
    (): ReminderDraft =>
      reminders.find(({ id }) => id === route.params?.reminderId) ??
      DEFAULT_REMINDER_DRAFT,
    draft => {
      // The controls allow only one problem, a long message, which its field shows.
      const problem = validateReminder(draft, reminders);
      if (problem === null) {
        // The list shows the outcome of scheduling, so the form does not wait for it.
        saveReminder(draft);
      }
      return problem;
    },
  );
  const { id, time, message, cycleWindow } = values;

  return (
    <FormScreen
      title={
        id ? t('reminders.editor.editTitle') : t('reminders.editor.addTitle')
      }
      formExit={formExit}
      onSave={submitForm}
      deletion={
        id
          ? {
              label: t('reminders.editor.delete'),
              title: t('reminders.editor.deleteTitle'),
              message: t('reminders.editor.deleteMessage'),
              onConfirm: () => writeAndExit(() => deleteReminder(id)),
            }
          : undefined
      }
    >
      <NotificationPreview time={time} message={message} />
      <TimeField
        label={t('reminders.editor.time')}
        value={time}
        onChange={value => changeValues({ time: value })}
      />
      <TextField
        label={t('reminders.editor.message')}
        value={message}
        placeholder={t('reminders.defaultMessage')}
        maxLength={MAX_REMINDER_MESSAGE_LENGTH}
        returnKeyType="done"
        onChangeText={value => changeValues({ message: value })}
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
            changeValues({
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
          onChange={value => changeValues({ cycleWindow: value })}
        />
      )}
    </FormScreen>
  );
}
