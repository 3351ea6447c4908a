import { selectLanguage } from './languages';
import { loadLocalization } from './localization';

function loadForDevice(
  languageTag,
  region,
  uses24HourClock = true,
  overrides = {},
) {
  return loadLocalization(
    { language: null, firstWeekday: null, ...overrides },
    { languageTags: [languageTag], region, uses24HourClock },
  );
}

test.each([
  [['zh-TW'], 'zh-Hant'],
  [['zh-HK'], 'zh-Hant'],
  [['zh-Hant-CN'], 'zh-Hant'],
  [['zh-CN'], 'zh-Hans'],
  [['zh-Hans-HK'], 'zh-Hans'],
  [['zh'], 'zh-Hans'],
  [['pt-BR'], 'pt'],
  [['sv-SE', 'de-AT', 'en-US'], 'de'],
  [['sv-SE'], 'en'],
  [[], 'en'],
])('the device languages %j select %s', (languageTags, expectedLanguage) => {
  expect(selectLanguage(languageTags)).toBe(expectedLanguage);
});

test('the language override wins over the device', async () => {
  expect(
    (await loadForDevice('fr-FR', 'FR', true, { language: 'ko' })).language,
  ).toBe('ko');
});

test.each([
  ['US', 0],
  ['JP', 0],
  ['DE', 1],
  ['EG', 6],
])('the week in %s starts on weekday %d', async (region, expectedWeekday) => {
  expect((await loadForDevice('en', region)).firstWeekday).toBe(
    expectedWeekday,
  );
});

test.each([
  ['en', 'US', 'March 21, 2027'],
  ['en', 'GB', '21 March 2027'],
  ['ja', 'JP', '2027年3月21日'],
  ['th', 'TH', '21 มีนาคม 2570'],
])('a date in %s-%s reads %s', async (language, region, expectedText) => {
  expect(
    (await loadForDevice(language, region)).formatDate(
      '2027-03-21',
      'longDate',
    ),
  ).toBe(expectedText);
});

test.each([
  [true, /^00:30$/],
  [false, /^12:30\sAM$/],
])(
  'with uses24HourClock %s, half past midnight matches %s',
  async (uses24HourClock, expectedPattern) => {
    expect(
      (await loadForDevice('en', 'US', uses24HourClock)).formatTime('00:30'),
    ).toMatch(expectedPattern);
  },
);

test('decimals follow the locale', async () => {
  expect((await loadForDevice('de', 'DE')).formatDecimal(1.75)).toBe('1,8');
});
