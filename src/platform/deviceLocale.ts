import type { DevicePreferences } from '../i18n/devicePreferences';

export interface DeviceLocale {
  /** There is no change event, so callers read again on return to the foreground. */
  getPreferences(): DevicePreferences;
}

const DEFAULT_DEVICE_PREFERENCES: DevicePreferences = {
  languageTags: ['en-US'],
  region: 'US',
  uses24HourClock: false,
};

/** Never throws, because even the recovery screen needs a language to render. */
export function readDevicePreferences(
  deviceLocale: DeviceLocale,
): DevicePreferences {
  try {
    return deviceLocale.getPreferences();
  } catch {
    return DEFAULT_DEVICE_PREFERENCES;
  }
}
