import { Platform } from 'react-native';
import {
  ACCESS_CONTROL,
  ERROR_CODE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import {
  describeEachPlatform,
  describePlatform,
} from '../../../test/support/platforms';
import { createAuthenticator } from './authenticator';
import NativeKeyguardAndroid from './specs/NativeKeyguardAndroid';

jest.mock('./specs/NativeKeyguardAndroid', () => ({
  isDeviceSecure: jest.fn(),
}));
jest.mock('react-native-keychain', () => ({
  ...jest.requireActual('react-native-keychain/src/enums'),
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
}));

const PROMPT = { title: 'Unlock', cancelLabel: 'Not now' };
const UNPROTECTED_RESULT = { storage: STORAGE_TYPE.AES_GCM_NO_AUTH };
const authenticator = createAuthenticator();

function createError(code) {
  return Object.assign(new Error(code), { code });
}

beforeEach(() => {
  [getGenericPassword, setGenericPassword, resetGenericPassword].forEach(
    method => method.mockReset(),
  );
});

afterEach(() => jest.restoreAllMocks());

describeEachPlatform(platform => {
  beforeEach(() => {
    const storage = platform === 'ios' ? 'keychain' : STORAGE_TYPE.AES_GCM;
    setGenericPassword.mockResolvedValue({ storage });
    getGenericPassword.mockResolvedValue({ storage });
  });

  test('enrolls a secret behind biometrics or the passcode, and reads it back', async () => {
    expect(await authenticator.enroll(PROMPT)).toBe('authenticated');
    const options = setGenericPassword.mock.lastCall[2];
    expect(options).toMatchObject({
      accessControl: ACCESS_CONTROL.BIOMETRY_ANY_OR_DEVICE_PASSCODE,
      authenticationPrompt: { title: 'Unlock', cancel: 'Not now' },
    });
    expect(getGenericPassword).toHaveBeenCalledWith(options);
  });

  test('authenticates by reading the secret', async () => {
    expect(await authenticator.authenticate(PROMPT)).toBe('authenticated');
    expect(setGenericPassword).not.toHaveBeenCalled();
  });

  test.each([
    [ERROR_CODE.AUTH_CANCELED, 'cancelled'],
    [ERROR_CODE.AUTH_ERROR, 'failed'],
    [ERROR_CODE.BIOMETRIC_LOCKOUT, 'failed'],
    [ERROR_CODE.BIOMETRIC_TEMPORARILY_UNAVAILABLE, 'failed'],
    [ERROR_CODE.AUTH_INTERACTION_NOT_ALLOWED, 'failed'],
    [undefined, 'failed'],
  ])('maps %s to %s and keeps the secret', async (code, expected) => {
    getGenericPassword.mockRejectedValue(createError(code));
    expect(await authenticator.authenticate(PROMPT)).toBe(expected);
    expect(resetGenericPassword).not.toHaveBeenCalled();
  });

  test('fails when every read ends in an internal error', async () => {
    getGenericPassword.mockRejectedValue(
      createError(ERROR_CODE.INTERNAL_ERROR),
    );
    expect(await authenticator.authenticate(PROMPT)).toBe('failed');
  });

  test('still prompts when the secret is missing', async () => {
    getGenericPassword
      .mockResolvedValueOnce(false)
      .mockRejectedValueOnce(createError(ERROR_CODE.AUTH_CANCELED));
    expect(await authenticator.authenticate(PROMPT)).toBe('cancelled');
  });

  test('replaces a secret that a passcode change invalidated', async () => {
    getGenericPassword.mockRejectedValueOnce(
      createError(ERROR_CODE.AUTH_INVALIDATED),
    );
    expect(await authenticator.authenticate(PROMPT)).toBe('authenticated');
    expect(setGenericPassword).toHaveBeenCalledTimes(1);
  });
});

describePlatform('ios', () => {
  test('is unavailable after the passcode is removed', async () => {
    getGenericPassword.mockResolvedValue(false);
    setGenericPassword.mockRejectedValue(
      createError(ERROR_CODE.PASSCODE_NOT_SET),
    );
    expect(await authenticator.authenticate(PROMPT)).toBe('unavailable');
  });
});

describePlatform('android', () => {
  test.each([
    [29, 'biometricsRequired'],
    [30, 'unavailable'],
  ])(
    'refuses unprotected storage on API level %i as %s',
    async (apiLevel, expected) => {
      jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
      setGenericPassword.mockResolvedValue(UNPROTECTED_RESULT);
      expect(await authenticator.enroll(PROMPT)).toBe(expected);
    },
  );

  test('does not accept a read from unprotected storage', async () => {
    getGenericPassword.mockResolvedValueOnce(UNPROTECTED_RESULT);
    setGenericPassword.mockRejectedValue(createError(ERROR_CODE.AUTH_CANCELED));
    expect(await authenticator.authenticate(PROMPT)).toBe('cancelled');
  });

  test('is unavailable after the screen lock is removed', async () => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(30);
    getGenericPassword.mockRejectedValue(
      createError(ERROR_CODE.AUTH_INVALIDATED),
    );
    setGenericPassword.mockResolvedValue(UNPROTECTED_RESULT);
    expect(await authenticator.authenticate(PROMPT)).toBe('unavailable');
  });

  describe('on API level 29 without usable biometrics', () => {
    beforeEach(() => {
      jest.spyOn(Platform, 'Version', 'get').mockReturnValue(29);
      setGenericPassword.mockResolvedValue(UNPROTECTED_RESULT);
      NativeKeyguardAndroid.isDeviceSecure.mockReturnValue(true);
    });

    test.each([ERROR_CODE.INTERNAL_ERROR, ERROR_CODE.STORAGE_ACCESS_ERROR])(
      'fails after %s while the device has a screen lock',
      async code => {
        getGenericPassword.mockRejectedValue(createError(code));
        expect(await authenticator.authenticate(PROMPT)).toBe('failed');
      },
    );

    test('fails without a secret while the device has a screen lock', async () => {
      getGenericPassword.mockResolvedValue(false);
      expect(await authenticator.authenticate(PROMPT)).toBe('failed');
    });

    test('is unavailable after the screen lock is removed', async () => {
      NativeKeyguardAndroid.isDeviceSecure.mockReturnValue(false);
      getGenericPassword.mockRejectedValue(
        createError(ERROR_CODE.INTERNAL_ERROR),
      );
      expect(await authenticator.authenticate(PROMPT)).toBe('unavailable');
    });

    test('is unavailable after the last fingerprint is removed', async () => {
      getGenericPassword.mockRejectedValue(
        createError(ERROR_CODE.BIOMETRIC_NOT_ENROLLED),
      );
      expect(await authenticator.authenticate(PROMPT)).toBe('unavailable');
    });
  });
});
