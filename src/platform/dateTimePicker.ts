import type { LocalDate, LocalTime } from '../domain/date';

/** Shown while it is mounted: a dialog on Android, an inline control on iOS. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** A `LocalDate` in date mode and a `LocalTime` in time mode. */
  value: LocalDate | LocalTime;
  minimumDate?: LocalDate;
  maximumDate?: LocalDate;
  label: string;
  localeTag: string;
  uses24HourClock: boolean;
  colorScheme: 'light' | 'dark';
  accentColor: string;
  onChange(value: LocalDate | LocalTime): void;
  /** Called when the picker closes itself, after `onChange` if the user chose a value. */
  onClose(): void;
}
