import type { DevicePreferences } from '../../src/i18n/devicePreferences';
import type { DeviceLocale } from '../../src/platform/deviceLocale';

export interface FakeDeviceLocale extends DeviceLocale {
  preferences: DevicePreferences;
  /** Takes a BCP 47 tag, such as `de-DE`. The app reads it on return to the foreground. */
  setLocale(locale: string): void;
}

/** Returns the defaults of a phone that is set to `locale`. */
export function getLocalePreferences(locale: string): DevicePreferences {
  const timeFormat = new Intl.DateTimeFormat(locale, { hour: 'numeric' });
  return {
    languageTags: [locale],
    region: new Intl.Locale(locale).maximize().region ?? '',
    uses24HourClock: !timeFormat.resolvedOptions().hour12,
  };
}

export function createFakeDeviceLocale(locale: string): FakeDeviceLocale {
  const deviceLocale: FakeDeviceLocale = {
    preferences: getLocalePreferences(locale),
    getPreferences: () => deviceLocale.preferences,
    setLocale(nextLocale) {
      deviceLocale.preferences = getLocalePreferences(nextLocale);
    },
  };
  return deviceLocale;
}
