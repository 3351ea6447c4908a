import type { DateTimePickerProps } from '../../src/platform/dateTimePicker';
import { isSelectableValue } from '../fakes/FakeDateTimePicker';

/** Behaves like the inline picker of iOS: it stays open after a choice. Enter or Escape closes it. */
export function BrowserDateTimePicker(props: DateTimePickerProps) {
  return (
    <input
      type={props.mode}
      aria-label={props.label}
      // Uncontrolled, because a year is out of range while it is being typed.
      defaultValue={props.value}
      min={props.minimumDate}
      max={props.maximumDate}
      onChange={({ target }) => {
        if (isSelectableValue(props, target.value)) {
          props.onChange(target.value);
        }
      }}
      onKeyDown={({ key }) => {
        if (key === 'Enter' || key === 'Escape') {
          props.onClose();
        }
      }}
      style={{
        boxSizing: 'border-box',
        minHeight: 48,
        margin: '8px 0',
        padding: '0 14px',
        border: `1.5px solid ${props.accentColor}`,
        borderRadius: 14,
        background: 'transparent',
        colorScheme: props.colorScheme,
        font: '17px SchibstedGrotesk-Medium',
      }}
    />
  );
}
