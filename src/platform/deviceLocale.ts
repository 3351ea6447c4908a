import type { DevicePreferences } from '../i18n/devicePreferences';

export interface DeviceLocale {
  /** There is no change event, so callers read again on return to the foreground. */
  getPreferences(): DevicePreferences;
}
