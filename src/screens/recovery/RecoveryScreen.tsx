interface RecoveryScreenProps {
  /** The error that `initializeApp` rejected with. */
  error: unknown;
  /** Runs `initializeApp` again. */
  onRetry(): void;
}

/** Renders without a store or a navigator, because the database did not open. */
export function RecoveryScreen(_props: RecoveryScreenProps) {
  return null;
}
