import { LANGUAGES, type Language } from '../../src/domain/model';
import type englishCatalog from '../../src/i18n/catalogs/en.json';
import { loadCatalog } from '../../src/i18n/loadCatalog';
import {
  ANDROID_RESOURCES,
  formatJson,
  formatXml,
  type GeneratedFiles,
} from './generatedFiles';

type Catalog = typeof englishCatalog;
type NativeText = Catalog['widget']['native'];
type Translation = [Language, NativeText];

/** Catalog keys under `widget.native`, by the name that native code uses. */
type KeyMap = Record<string, keyof NativeText>;

const SCRIPT_NAME = 'generate:native-strings';

const WIDGET_KEYS: KeyMap = {
  widget_name: 'widgetName',
  widget_description: 'widgetDescription',
  widget_open_app: 'openApp',
};

const INFO_PLIST_KEYS: KeyMap = {
  NSCameraUsageDescription: 'cameraUsage',
  NSFaceIDUsageDescription: 'faceIdUsage',
  NSPhotoLibraryAddUsageDescription: 'photoLibraryAddUsage',
  NSPhotoLibraryUsageDescription: 'photoLibraryUsage',
};

function formatStringCatalog(keys: KeyMap, translations: Translation[]) {
  const strings = Object.entries(keys).map(([name, key]) => {
    const localizations = translations.map(([language, text]) => [
      language,
      { stringUnit: { state: 'translated', value: text[key] } },
    ]);
    return [
      name,
      {
        extractionState: 'manual',
        localizations: Object.fromEntries(localizations),
      },
    ];
  });
  return formatJson({
    sourceLanguage: 'en',
    strings: Object.fromEntries(strings),
    version: '1.0',
  });
}

export function escapeAndroidString(text: string): string {
  return text
    .replace(/[\\'"]|^[@?]/g, '\\$&')
    .replace(/&/g, '&amp;')
    .replace(/</g, '&lt;');
}

function getValuesDirectory(language: Language): string {
  if (language === 'en') {
    return 'values';
  }
  // A tag with a script needs the BCP 47 form: values-b+zh+Hant.
  return language.includes('-')
    ? `values-b+${language.replace('-', '+')}`
    : `values-${language}`;
}

function formatStringResources(text: NativeText): string {
  const lines = Object.entries(WIDGET_KEYS).map(
    ([name, key]) =>
      `    <string name="${name}">${escapeAndroidString(text[key])}</string>`,
  );
  return formatXml(
    SCRIPT_NAME,
    ['<resources>', ...lines, '</resources>'].join('\n'),
  );
}

function formatLocaleConfig(): string {
  return formatXml(
    SCRIPT_NAME,
    [
      '<locale-config xmlns:android="http://schemas.android.com/apk/res/android">',
      ...LANGUAGES.map(language => `    <locale android:name="${language}" />`),
      '</locale-config>',
    ].join('\n'),
  );
}

async function loadTranslation(language: Language): Promise<Translation> {
  const catalog = (await loadCatalog(language)) as Catalog;
  return [language, catalog.widget.native];
}

/** Returns the files that hold the text which the system shows without running JavaScript. */
export async function createNativeStrings(): Promise<GeneratedFiles> {
  const translations = await Promise.all(LANGUAGES.map(loadTranslation));
  return {
    'ios/Ebbnote/InfoPlist.xcstrings': formatStringCatalog(
      INFO_PLIST_KEYS,
      translations,
    ),
    'ios/EbbnoteWidget/Localizable.xcstrings': formatStringCatalog(
      WIDGET_KEYS,
      translations,
    ),
    [`${ANDROID_RESOURCES}/xml/locales_config.xml`]: formatLocaleConfig(),
    ...Object.fromEntries(
      translations.map(([language, text]) => [
        `${ANDROID_RESOURCES}/${getValuesDirectory(language)}/widget_strings.xml`,
        formatStringResources(text),
      ]),
    ),
  };
}
