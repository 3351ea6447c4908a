import type { Language } from '../domain/model';

/** A catalog is evaluated only when its language is first used. */
const CATALOG_IMPORTS: Record<Language, () => Promise<{ default: object }>> = {
  en: () => import('./catalogs/en.json'),
  ja: () => import('./catalogs/ja.json'),
  ko: () => import('./catalogs/ko.json'),
  'zh-Hant': () => import('./catalogs/zh-Hant.json'),
  'zh-Hans': () => import('./catalogs/zh-Hans.json'),
  fr: () => import('./catalogs/fr.json'),
  de: () => import('./catalogs/de.json'),
  es: () => import('./catalogs/es.json'),
  pt: () => import('./catalogs/pt.json'),
  it: () => import('./catalogs/it.json'),
  nl: () => import('./catalogs/nl.json'),
  th: () => import('./catalogs/th.json'),
};

export async function loadCatalog(language: Language): Promise<object> {
  return (await CATALOG_IMPORTS[language]()).default;
}
