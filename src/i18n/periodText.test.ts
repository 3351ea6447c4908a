import { loadLocalization } from './localization';
import { getPeriodDatesText } from './periodText';

test.each([
  ['en', 'GB', '26 Feb – 2 Mar 2027'],
  ['ja', 'JP', '2027年2月26日〜3月2日'],
  ['ko', 'KR', '2027년 2월 26일 ~ 3월 2일'],
  ['zh-Hant', 'TW', '2027年2月26日～3月2日'],
  ['zh-Hans', 'CN', '2027年2月26日至3月2日'],
])(
  'a period’s date range in %s-%s is "%s"',
  async (language, region, expectedText) => {
    const localization = await loadLocalization(
      { language, firstWeekday: null },
      { languageTags: [], region, uses24HourClock: true },
    );
    const period = { startDate: '2027-02-26', endDate: '2027-03-02' };

    expect(getPeriodDatesText(period, localization)).toBe(expectedText);
  },
);
