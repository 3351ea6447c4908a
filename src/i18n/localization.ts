import { createInstance, type i18n as I18n, type TFunction } from 'i18next';
import type { Weekday } from '../domain/date';
import type { Language, Settings } from '../domain/model';
import type { DevicePreferences } from './devicePreferences';
import { getRegionFirstWeekday } from './firstWeekday';
import { createFormatter, type Formatter } from './formatter';
import { selectLanguage } from './languages';
import { loadCatalog } from './loadCatalog';

/** Text and formats for one language and region. */
export interface Localization extends Formatter {
  language: Language;
  region: string;
  localeTag: string;
  firstWeekday: Weekday;
  uses24HourClock: boolean;
  i18n: I18n;
  t: TFunction;
}

export async function loadLocalization(
  overrides: Pick<Settings, 'language' | 'firstWeekday'>,
  { languageTags, region, uses24HourClock }: DevicePreferences,
): Promise<Localization> {
  const language = overrides.language ?? selectLanguage(languageTags);
  const localeTag = region ? `${language}-${region}` : language;
  const i18n = createInstance();
  const t = await i18n.init({
    lng: language,
    fallbackLng: false,
    resources: { [language]: { translation: await loadCatalog(language) } },
    // React escapes on screen, and the report escapes when it builds HTML.
    interpolation: { escapeValue: false },
  });
  return {
    ...createFormatter(localeTag, uses24HourClock),
    language,
    region,
    localeTag,
    firstWeekday: overrides.firstWeekday ?? getRegionFirstWeekday(region),
    uses24HourClock,
    i18n,
    t,
  };
}
