import { getCountry, getLocales, uses24HourClock } from 'react-native-localize';
import type { DeviceLocale } from '../deviceLocale';

export function createDeviceLocale(): DeviceLocale {
  return {
    getPreferences: () => ({
      languageTags: getLocales().map(locale => locale.languageTag),
      region: getCountry(),
      uses24HourClock: uses24HourClock(),
    }),
  };
}
