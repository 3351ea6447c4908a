import { Settings } from 'react-native';
import { createPrivacyCover as createIosPrivacyCover } from './privacyCover.ios';
// Without the extension, Jest resolves the iOS file.
import { createPrivacyCover as createAndroidPrivacyCover } from './privacyCover.ts';
import NativePrivacyCoverAndroid from './specs/NativePrivacyCoverAndroid';

jest.mock('./specs/NativePrivacyCoverAndroid', () => ({
  setEnabled: jest.fn(),
}));
jest.mock('react-native/Libraries/Settings/Settings', () => ({
  default: { set: jest.fn() },
}));

test.each([true, false])('passes %s to the Android module', isEnabled => {
  createAndroidPrivacyCover().setEnabled(isEnabled);
  expect(NativePrivacyCoverAndroid.setEnabled).toHaveBeenLastCalledWith(
    isEnabled,
  );
});

test.each([true, false])('stores %s in UserDefaults on iOS', isEnabled => {
  createIosPrivacyCover().setEnabled(isEnabled);
  expect(Settings.set).toHaveBeenLastCalledWith({
    privacyCoverEnabled: isEnabled,
  });
});
