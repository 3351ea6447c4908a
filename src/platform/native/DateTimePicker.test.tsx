import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import {
  describeEachPlatform,
  describePlatform,
} from '../../../test/support/platforms';
import { DateTimePicker } from './DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'NativeDateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('react-native-localize', () => ({ getTimeZone: () => 'Asia/Tokyo' }));

function renderPicker(overrides = {}) {
  const props = {
    mode: 'date',
    value: '2027-03-21',
    label: 'Start date',
    localeTag: 'de-DE',
    uses24HourClock: true,
    colorScheme: 'dark',
    accentColor: '#E87461',
    onChange: jest.fn(),
    onClose: jest.fn(),
    ...overrides,
  };
  render(<DateTimePicker {...props} />);
  return props;
}

const getDialogOptions = () => DateTimePickerAndroid.open.mock.calls[0][0];
const getControlProps = () => screen.root.props;

beforeEach(() => jest.clearAllMocks());

describeEachPlatform(platform => {
  const getOptions = platform === 'ios' ? getControlProps : getDialogOptions;

  test('shows the date in the time zone of the device', () => {
    renderPicker();
    expect(getOptions()).toMatchObject({
      timeZoneName: 'Asia/Tokyo',
      value: new Date('2027-03-21T12:00+09:00'),
    });
  });

  test('includes the whole first and last day in the limits', () => {
    renderPicker({ minimumDate: '2027-03-01', maximumDate: '2027-03-21' });
    expect(getOptions()).toMatchObject({
      minimumDate: new Date('2027-03-01T00:00+09:00'),
      maximumDate: new Date('2027-03-21T23:59+09:00'),
    });
  });

  test('reports the local date, not the UTC date', () => {
    const { onChange } = renderPicker();
    getOptions().onValueChange({}, new Date('2027-03-05T00:30+09:00'));
    expect(onChange).toHaveBeenCalledWith('2027-03-05');
  });

  test('reports the local time in time mode', () => {
    const { onChange } = renderPicker({ mode: 'time', value: '21:00' });
    const { value, onValueChange } = getOptions();
    onValueChange({}, new Date(value.getTime() + 30 * 60_000));
    expect(onChange).toHaveBeenCalledWith('21:30');
  });
});

describePlatform('ios', () => {
  test('follows the language and color scheme of the app', () => {
    renderPicker();
    expect(getControlProps()).toMatchObject({
      locale: 'de-DE',
      themeVariant: 'dark',
    });
  });

  test('stays open after a change', () => {
    const { onClose } = renderPicker();
    getControlProps().onValueChange({}, new Date('2027-03-05T12:00+09:00'));
    expect(onClose).not.toHaveBeenCalled();
  });
});

describePlatform('android', () => {
  test('closes after a value is chosen', () => {
    const { onClose } = renderPicker();
    getDialogOptions().onValueChange({}, new Date('2027-03-05T12:00+09:00'));
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('closes without a change when the dialog is dismissed', () => {
    const { onChange, onClose } = renderPicker();
    getDialogOptions().onDismiss();
    expect(onClose).toHaveBeenCalledTimes(1);
    expect(onChange).not.toHaveBeenCalled();
  });

  test('does not reopen the dialog when a callback changes', () => {
    const props = renderPicker();
    screen.rerender(<DateTimePicker {...props} onChange={jest.fn()} />);
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('dismisses the dialog on unmount', () => {
    renderPicker();
    screen.unmount();
    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});
