import type { PrivacyCover } from '../privacyCover';
import NativePrivacyCoverAndroid from './specs/NativePrivacyCoverAndroid';

export function createPrivacyCover(): PrivacyCover {
  return {
    setEnabled: isEnabled => NativePrivacyCoverAndroid.setEnabled(isEnabled),
  };
}
