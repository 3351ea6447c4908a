import {
  act,
  fireEvent,
  screen,
  userEvent,
} from '@testing-library/react-native';
import { PICKER_TEST_ID } from '../../dev/fakes/FakeDateTimePicker';
import { FakePager } from '../../dev/fakes/FakePager';

type ControlName = string | RegExp;
type Role = Parameters<typeof screen.getByRole>[0];

const CONTROL_ROLES = /^(button|checkbox|radio|switch|tab)$/;

/** Longer than a sheet's animation, the double-tap guard and the widget's refresh delay. */
export const TRANSITION_MILLISECONDS = 600;

export function getButton(name: ControlName) {
  return screen.getByRole('button', { name });
}

export function queryButton(name: ControlName) {
  return screen.queryByRole('button', { name });
}

/** Runs pending promises and the timers that are due within `milliseconds`. The fake clock does not move. */
export async function advanceTimers(milliseconds = 0): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Presses the control with that accessible name, and lets its promises settle. */
export async function pressControl(
  name: ControlName,
  role: Role = 'button',
): Promise<void> {
  await userEvent.press(screen.getByRole(role, { name }));
  await advanceTimers();
}

/**
 * Presses the last control with that accessible name, and advances by `TRANSITION_MILLISECONDS`.
 * A sheet's control follows the screen's control of the same name.
 */
export async function pressTopmostControl(
  name: ControlName,
  role: Role = 'button',
): Promise<void> {
  await userEvent.press(screen.getAllByRole(role, { name }).at(-1)!);
  await advanceTimers(TRANSITION_MILLISECONDS);
}

/** Calls `pressTopmostControl` for each name in order, whatever the control's role. */
export async function pressControls(...names: ControlName[]): Promise<void> {
  for (const name of names) {
    await pressTopmostControl(name, CONTROL_ROLES);
  }
}

/** Replaces the text of the field with that label. */
export async function enterText(label: string, text: string): Promise<void> {
  await userEvent.paste(screen.getByLabelText(label), text);
}

/**
 * Chooses a value in the open date or time picker.
 *
 * @example
 * await pressControl(/^Start date/);
 * await pickDateTime('2027-02-26'); // or '21:30'
 */
export async function pickDateTime(value: string): Promise<void> {
  fireEvent.changeText(await screen.findByTestId(PICKER_TEST_ID), value);
  await advanceTimers();
}

/** Opens the picker of the field with that label and chooses `date`. */
export async function pickDate(label: string, date: string): Promise<void> {
  await pressTopmostControl(new RegExp(`^${label}:`));
  await pickDateTime(date);
}

/** Closes the open date or time picker without a choice. */
export async function dismissDateTimePicker(): Promise<void> {
  fireEvent(await screen.findByTestId(PICKER_TEST_ID), 'blur');
  await advanceTimers();
}

/** Swipes the pager by one page. At the first or last page, nothing happens. */
export async function swipePager(direction: 'next' | 'previous') {
  const { children, pageIndex, onPageChange } =
    screen.UNSAFE_getByType(FakePager).props;
  const targetIndex = pageIndex + (direction === 'next' ? 1 : -1);
  if (children[targetIndex]) {
    await act(async () => onPageChange(targetIndex));
  }
}
