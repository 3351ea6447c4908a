export interface AuthenticationPrompt {
  title: string;
  cancelLabel: string;
}

/** `unavailable` means that the device has no passcode or biometrics to check. */
export type AuthenticationResult =
  'authenticated' | 'cancelled' | 'failed' | 'unavailable';

/** `biometricsRequired` means that this Android version cannot check the passcode alone. */
export type EnrollmentResult = AuthenticationResult | 'biometricsRequired';

export interface Authenticator {
  /** Stores the lock's secret and verifies that reading it requires authentication. */
  enroll(prompt: AuthenticationPrompt): Promise<EnrollmentResult>;
  authenticate(prompt: AuthenticationPrompt): Promise<AuthenticationResult>;
  removeSecret(): Promise<void>;
}
