import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import { useContext, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import type { LocalDate, LocalTime } from '../domain/date';
import { useAdapters } from '../hooks/useAdapters';
import { useLocalization } from '../hooks/useLocalization';
import { useTheme } from '../hooks/useTheme';
import type { DateTimePickerProps } from '../platform/dateTimePicker';
import { spacing } from '../theme';
import { AppText } from './AppText';
import { IsLockedContext } from './BottomSheet';
import { Button } from './Button';
import { Field, useInputStyle, type FieldProps } from './Field';
import { Touchable } from './Touchable';

type PickerOptions = Pick<
  DateTimePickerProps,
  'mode' | 'value' | 'minimumDate' | 'maximumDate' | 'onChange'
>;

interface PickerFieldProps extends FieldProps, PickerOptions {
  text: string;
  isEmpty?: boolean;
}

function PickerField({
  label,
  error,
  text,
  isEmpty,
  ...pickerOptions
}: PickerFieldProps) {
  const { t, localeTag, uses24HourClock, formatDate } = useLocalization();
  const { DateTimePicker } = useAdapters();
  const { colors, colorScheme } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  // Android's dialog has its own window, above the lock screen.
  const isLocked = useContext(IsLockedContext);
  const inputStyle = useInputStyle(Boolean(error), isOpen);
  const FieldIcon = pickerOptions.mode === 'date' ? CalendarDays : Clock;

  function togglePicker(): void {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  }

  return (
    <Field label={label} error={error}>
      <Touchable
        aria-label={t('common.labelWithValue', { label, value: text })}
        aria-expanded={isOpen}
        onPress={togglePicker}
        style={[inputStyle, styles.input]}
      >
        <AppText color={isEmpty ? 'textMuted' : 'text'} style={styles.text}>
          {text}
        </AppText>
        <FieldIcon size={18} color={colors.textMuted} />
      </Touchable>
      {isOpen && !isLocked && (
        <DateTimePicker
          {...pickerOptions}
          label={label}
          localeTag={localeTag}
          uses24HourClock={uses24HourClock}
          colorScheme={colorScheme}
          accentColor={colors.accentStrong}
          onClose={() => setIsOpen(false)}
        />
      )}
      {/* The inline picker of iOS reports no tap on the day that it opened at. */}
      {isOpen && isEmpty && (
        <Button
          variant="soft"
          label={t('common.useDate', {
            date: formatDate(pickerOptions.value, 'dayMonth'),
          })}
          onPress={() => {
            setIsOpen(false);
            pickerOptions.onChange(pickerOptions.value);
          }}
        />
      )}
    </Field>
  );
}

interface DateFieldProps
  extends FieldProps, Pick<PickerOptions, 'minimumDate' | 'maximumDate'> {
  value: LocalDate;
  /** Shows a prompt instead of `value`, at which the picker still opens. */
  isEmpty?: boolean;
  onChange(date: LocalDate): void;
}

export function DateField(props: DateFieldProps) {
  const { t, formatDate } = useLocalization();
  const text = props.isEmpty
    ? t('common.chooseDate')
    : formatDate(props.value, 'longDate');
  return <PickerField mode="date" text={text} {...props} />;
}

interface TimeFieldProps extends FieldProps {
  value: LocalTime;
  onChange(time: LocalTime): void;
}

export function TimeField(props: TimeFieldProps) {
  const { formatTime } = useLocalization();
  return <PickerField mode="time" text={formatTime(props.value)} {...props} />;
}

const styles = StyleSheet.create({
  input: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
