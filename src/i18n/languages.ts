import { LANGUAGES, type Language } from '../domain/model';

/** Each language's name in that language. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  ja: '日本語',
  ko: '한국어',
  'zh-Hant': '繁體中文',
  'zh-Hans': '简体中文',
  fr: 'Français',
  de: 'Deutsch',
  es: 'Español',
  pt: 'Português',
  it: 'Italiano',
  nl: 'Nederlands',
  th: 'ไทย',
};

/** Languages whose dates begin with the year. */
export const YEAR_FIRST_LANGUAGES: readonly Language[] = [
  'ja',
  'ko',
  'zh-Hant',
  'zh-Hans',
];

const TRADITIONAL_CHINESE_SUBTAGS = ['Hant', 'TW', 'HK', 'MO'];

function matchLanguage(languageTag: string): Language | undefined {
  const [languageCode, ...subtags] = languageTag.split('-');
  if (languageCode !== 'zh') {
    return LANGUAGES.find(language => language === languageCode);
  }
  const isTraditional =
    !subtags.includes('Hans') &&
    subtags.some(subtag => TRADITIONAL_CHINESE_SUBTAGS.includes(subtag));
  return isTraditional ? 'zh-Hant' : 'zh-Hans';
}

/** Returns the first supported language of `languageTags`, or English. */
export function selectLanguage(languageTags: readonly string[]): Language {
  return languageTags.map(matchLanguage).find(Boolean) ?? 'en';
}
