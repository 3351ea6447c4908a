import { Settings } from 'react-native';
import type { PrivacyCover } from '../privacyCover';

/** The UserDefaults key that PrivacyCover.swift reads when the app resigns active. */
export const PRIVACY_COVER_KEY = 'privacyCoverEnabled';

export function createPrivacyCover(): PrivacyCover {
  return {
    setEnabled: isEnabled => Settings.set({ [PRIVACY_COVER_KEY]: isEnabled }),
  };
}
