import {
  act,
  fireEvent,
  screen,
  userEvent,
} from '@testing-library/react-native';
import { PICKER_TEST_ID } from '../../dev/fakes/FakeDateTimePicker';
import { FakePager } from '../../dev/fakes/FakePager';

/** Runs pending promises and the timers that are due within `milliseconds`. The fake clock does not move. */
export async function advanceTimers(milliseconds = 0): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Presses the control with that accessible name, and lets its promises settle. */
export async function pressControl(
  name: string | RegExp,
  role: Parameters<typeof screen.getByRole>[0] = 'button',
): Promise<void> {
  await userEvent.press(screen.getByRole(role, { name }));
  await advanceTimers();
}

/**
 * Chooses a value in the open date or time picker.
 *
 * @example
 * await user.press(screen.getByRole('button', { name: /Start date/ }));
 * await pickDateTime('2027-02-26'); // or '21:30'
 */
export async function pickDateTime(value: string): Promise<void> {
  fireEvent.changeText(await screen.findByTestId(PICKER_TEST_ID), value);
  await advanceTimers();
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
