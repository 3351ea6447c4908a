import { LANGUAGES } from '../../src/domain/model';
import { loadLocalization } from '../../src/i18n/localization';
import { loadTexts, removePluralSuffix } from './catalogKeys';

/** No count in the app reaches a million, the first number of the Romance languages' `many` form. */
const COUNTS = Array.from({ length: 1001 }, (_, count) => count);

function listPlaceholders(text) {
  return [...new Set(text.match(/{{.*?}}/g))].sort();
}

test('plural rules come from the polyfill, as on Hermes', () => {
  expect(Intl.PluralRules.polyfill).toBe(true);
});

describe.each(LANGUAGES)('the %s catalog', language => {
  let texts;
  let englishTexts;

  beforeAll(async () => {
    texts = await loadTexts(language);
    englishTexts = await loadTexts('en');
  });

  test('has the English keys, with exactly the plural forms of its language', () => {
    const pluralRules = new Intl.PluralRules(language);
    const pluralForms = [
      ...new Set(COUNTS.map(count => pluralRules.select(count))),
    ];
    const expectedKeys = [...englishTexts.keys()].flatMap(key => {
      const baseKey = removePluralSuffix(key);
      return baseKey === key
        ? [key]
        : pluralForms.map(form => `${baseKey}_${form}`);
    });

    expect([...texts.keys()].sort()).toEqual([...new Set(expectedKeys)].sort());
  });

  test('keeps the placeholders of each text', () => {
    const changedKeys = [...texts].filter(([key, text]) => {
      const englishText = englishTexts.get(key) ?? '';
      return (
        String(listPlaceholders(text)) !== String(listPlaceholders(englishText))
      );
    });

    expect(changedKeys).toEqual([]);
  });

  test('has no empty text', () => {
    expect([...texts].filter(([, text]) => text === '')).toEqual([]);
  });

  test.each([0, 1, 2, 28])('resolves a count of %d', async count => {
    const { t } = await loadLocalization(
      { language, firstWeekday: null },
      { languageTags: [], region: 'US', uses24HourClock: true },
    );
    const form = new Intl.PluralRules(language).select(count);

    expect(t('common.dayCount', { count })).toBe(
      texts.get(`common.dayCount_${form}`).replace('{{count}}', count),
    );
  });
});
