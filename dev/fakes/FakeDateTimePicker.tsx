import { TextInput } from 'react-native';
import { isLocalDate, isLocalTime } from '../../src/domain/date';
import type { DateTimePickerProps } from '../../src/platform/dateTimePicker';

export const PICKER_TEST_ID = 'date-time-picker';

/** The native pickers offer no value outside their bounds. */
export function isSelectableValue(
  { mode, minimumDate, maximumDate }: DateTimePickerProps,
  value: string,
): boolean {
  if (mode === 'time') {
    return isLocalTime(value);
  }
  return (
    isLocalDate(value) &&
    value >= (minimumDate ?? value) &&
    value <= (maximumDate ?? value)
  );
}

/** Behaves like Android's dialog: it closes after one choice. */
export function FakeDateTimePicker(props: DateTimePickerProps) {
  function selectValue(value: string): void {
    if (!isSelectableValue(props, value)) {
      throw new RangeError(
        `The ${props.mode} picker does not offer "${value}" (minimumDate ${props.minimumDate}, maximumDate ${props.maximumDate})`,
      );
    }
    props.onChange(value);
    props.onClose();
  }

  return (
    <TextInput
      testID={PICKER_TEST_ID}
      aria-label={props.label}
      value={props.value}
      onChangeText={selectValue}
      onBlur={props.onClose}
    />
  );
}
