import { Platform } from 'react-native';
import {
  ACCESS_CONTROL,
  ACCESSIBLE,
  ERROR_CODE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
  type Result,
} from 'react-native-keychain';
import type {
  AuthenticationPrompt,
  AuthenticationResult,
  Authenticator,
  EnrollmentResult,
} from '../authenticator';
import NativeKeyguardAndroid from './specs/NativeKeyguardAndroid';

const SERVICE = 'app.ebbnote.lock';
/** The keychain has no plain authenticate call. The value is irrelevant: reading it prompts. */
const SECRET = 'unlocked';
const FIRST_API_LEVEL_WITH_PASSCODE_PROMPT = 30;

const UNPROTECTED_STORAGE_TYPES: Result['storage'][] = [
  STORAGE_TYPE.AES_CBC,
  STORAGE_TYPE.AES_GCM_NO_AUTH,
];

/** What a read can report after the device's passcode or biometrics were removed. */
const UNUSABLE_SECRET_CODES: unknown[] = [
  ERROR_CODE.AUTH_INVALIDATED,
  ERROR_CODE.PASSCODE_NOT_SET,
  ERROR_CODE.BIOMETRIC_NOT_ENROLLED,
  ERROR_CODE.STORAGE_ACCESS_ERROR,
  ERROR_CODE.INTERNAL_ERROR,
];

function createOptions({ title, cancelLabel }: AuthenticationPrompt) {
  return {
    service: SERVICE,
    accessControl: ACCESS_CONTROL.BIOMETRY_ANY_OR_DEVICE_PASSCODE,
    accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
    authenticationPrompt: { title, cancel: cancelLabel },
  };
}

function getErrorCode(error: unknown): unknown {
  return (error as { code?: unknown } | null)?.code;
}

function toFailureResult(error: unknown): AuthenticationResult {
  switch (getErrorCode(error)) {
    case ERROR_CODE.AUTH_CANCELED:
      return 'cancelled';
    case ERROR_CODE.PASSCODE_NOT_SET:
      return 'unavailable';
    default:
      return 'failed';
  }
}

/** With nothing to authenticate against, Android stores the secret unprotected and reports success. */
function isProtected({ storage }: Result): boolean {
  return !UNPROTECTED_STORAGE_TYPES.includes(storage);
}

async function canReadSecret(prompt: AuthenticationPrompt): Promise<boolean> {
  const credentials = await getGenericPassword(createOptions(prompt));
  return credentials !== false && isProtected(credentials);
}

async function removeSecret(): Promise<void> {
  await resetGenericPassword({ service: SERVICE });
}

async function enroll(prompt: AuthenticationPrompt): Promise<EnrollmentResult> {
  try {
    // Android would otherwise reuse a key that a passcode change invalidated.
    await removeSecret();
    const result = await setGenericPassword(
      SERVICE,
      SECRET,
      createOptions(prompt),
    );
    if (result !== false && !isProtected(result)) {
      await removeSecret();
      return Number(Platform.Version) < FIRST_API_LEVEL_WITH_PASSCODE_PROMPT
        ? 'biometricsRequired'
        : 'unavailable';
    }
    return (await canReadSecret(prompt)) ? 'authenticated' : 'failed';
  } catch (error) {
    return toFailureResult(error);
  }
}

/**
 * Before Android 11, an unavailable sensor also yields `biometricsRequired`, and must
 * not unlock the app. Removing biometrics or the screen lock requires the passcode.
 */
function wereCredentialsRemoved(readErrorCode: unknown): boolean {
  return (
    readErrorCode === ERROR_CODE.BIOMETRIC_NOT_ENROLLED ||
    NativeKeyguardAndroid?.isDeviceSecure() === false
  );
}

async function authenticate(
  prompt: AuthenticationPrompt,
): Promise<AuthenticationResult> {
  let readErrorCode: unknown;
  try {
    if (await canReadSecret(prompt)) {
      return 'authenticated';
    }
  } catch (error) {
    readErrorCode = getErrorCode(error);
    if (!UNUSABLE_SECRET_CODES.includes(readErrorCode)) {
      return toFailureResult(error);
    }
  }
  // The secret is missing or unusable. Enrolling again either prompts or
  // establishes that the device has nothing to authenticate against.
  const result = await enroll(prompt);
  if (result !== 'biometricsRequired') {
    return result;
  }
  return wereCredentialsRemoved(readErrorCode) ? 'unavailable' : 'failed';
}

export function createAuthenticator(): Authenticator {
  return { enroll, authenticate, removeSecret };
}
