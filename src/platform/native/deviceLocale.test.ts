import { uses24HourClock } from 'react-native-localize';
import { describeEachPlatform } from '../../../test/support/platforms';
import { createDeviceLocale } from './deviceLocale';

jest.mock('react-native-localize', () => ({
  getLocales: () => [{ languageTag: 'zh-Hant-TW' }, { languageTag: 'en-TW' }],
  getCountry: () => 'TW',
  uses24HourClock: jest.fn(),
}));

describeEachPlatform(() => {
  beforeEach(() => uses24HourClock.mockReturnValue(false));

  test('reports the languages in order of preference, with the region', () => {
    expect(createDeviceLocale().getPreferences()).toEqual({
      languageTags: ['zh-Hant-TW', 'en-TW'],
      region: 'TW',
      uses24HourClock: false,
    });
  });

  test('reads the system again at each call', () => {
    const { getPreferences } = createDeviceLocale();
    getPreferences();
    uses24HourClock.mockReturnValue(true);
    expect(getPreferences().uses24HourClock).toBe(true);
  });
});
