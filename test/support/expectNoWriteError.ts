import { screen } from '@testing-library/react-native';

/** Distinguishes input that validation refused from input that only a database constraint refused. */
export function expectNoWriteError(): void {
  expect(screen.queryByText(/That wasn’t saved/)).toBeNull();
}
