import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import { getTimeZone } from 'react-native-localize';
import {
  toInstant,
  toZonedDateTime,
  type LocalDate,
  type LocalTime,
} from '../../domain/date';
import type { DateTimePickerProps } from '../dateTimePicker';

/** The day on which a time is picked. No time zone changed its offset on it. */
const REFERENCE_DATE: LocalDate = '2024-01-17';

/**
 * Converts between local values and the library's `Date` objects. The zone is
 * named explicitly, because the local methods of `Date` are wrong after travel.
 */
function createPickerOptions(props: DateTimePickerProps) {
  const { mode, value, minimumDate, maximumDate, onChange } = props;
  const timeZoneName = getTimeZone();
  const toDate = (date: LocalDate, time: LocalTime) =>
    new Date(toInstant({ date, time }, timeZoneName));
  const dateOptions = mode === 'date' && {
    minimumDate: minimumDate ? toDate(minimumDate, '00:00') : undefined,
    maximumDate: maximumDate ? toDate(maximumDate, '23:59') : undefined,
  };
  return {
    ...dateOptions,
    mode,
    timeZoneName,
    value:
      mode === 'date' ? toDate(value, '12:00') : toDate(REFERENCE_DATE, value),
    onValueChange: (_event: unknown, selection: Date) =>
      onChange(toZonedDateTime(selection.getTime(), timeZoneName)[mode]),
  };
}

/** The library's component reopens its dialog whenever a callback changes, so the dialog is opened by command. */
function AndroidDialog(props: DateTimePickerProps) {
  const { mode } = props;
  const closeDialog = useEffectEvent(() => props.onClose());
  const confirmDialog = useEffectEvent((event: unknown, selection: Date) => {
    createPickerOptions(props).onValueChange(event, selection);
    props.onClose();
  });
  const getDialogOptions = useEffectEvent(() => ({
    ...createPickerOptions(props),
    is24Hour: props.uses24HourClock,
  }));

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getDialogOptions(),
      onValueChange: (event, selection) => confirmDialog(event, selection),
      onDismiss: () => closeDialog(),
      onError: () => closeDialog(),
    });
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}

export function DateTimePicker(props: DateTimePickerProps) {
  if (Platform.OS === 'android') {
    return <AndroidDialog {...props} />;
  }
  const isDateMode = props.mode === 'date';
  return (
    <NativeDateTimePicker
      {...createPickerOptions(props)}
      display={isDateMode ? 'inline' : 'spinner'}
      // An explicit locale would override the device's 12 or 24-hour setting.
      locale={isDateMode ? props.localeTag : undefined}
      themeVariant={props.colorScheme}
      accentColor={props.accentColor}
      accessibilityLabel={props.label}
      style={{ alignSelf: 'center' }}
    />
  );
}
