import type { Page } from '@playwright/test';
import { createInstance, type TFunction } from 'i18next';
import { readdirSync } from 'node:fs';
import { basename, join } from 'node:path';
import { getLocalePreferences } from '../../dev/fakes/fakeDeviceLocale';
import type { PreviewQuery } from '../../dev/previewQuery';
import { createFormatter, type Formatter } from '../../src/i18n/formatter';
import { selectLanguage } from '../../src/i18n/languages';
import { openApp } from './previewPage';

const CATALOG_DIRECTORY = join(__dirname, '../screens');

/** Each file in test/screens exports a list of these as `states`. */
export interface ScreenState {
  name: string;
  /** The defaults are the `empty` scenario at 14:05 on 21 March 2027. */
  query?: PreviewQuery;
  /** Navigates from the launch screen. Find controls with `t`, so that the state opens in every locale. */
  open?(page: Page, t: TFunction, formatter: Formatter): Promise<unknown>;
  /** Captures all of the scrolling content instead of one screenful. */
  isFullHeight?: boolean;
  /** True when some text, such as a toast's, keeps the language in which the state was opened. */
  keepsLanguage?: boolean;
}

/** Returns every state, with its file's name as a prefix: `today-sixMonths`. */
export function listScreenStates(): ScreenState[] {
  return readdirSync(CATALOG_DIRECTORY)
    .filter(fileName => fileName.endsWith('.ts'))
    .flatMap(fileName => {
      const { states }: { states: ScreenState[] } = require(
        join(CATALOG_DIRECTORY, fileName),
      );
      return states.map(state => ({
        ...state,
        name: `${basename(fileName, '.ts')}-${state.name}`,
      }));
    });
}

/** Launches the app and navigates to `state`. */
export async function openScreenState(
  page: Page,
  state: ScreenState,
  deviceQuery: PreviewQuery & { locale: string },
): Promise<void> {
  const query = { save: false, ...deviceQuery, ...state.query };
  const { languageTags, region, uses24HourClock } = getLocalePreferences(
    query.locale,
  );
  const language =
    query.diary?.settings?.language ?? selectLanguage(languageTags);
  // Playwright cannot run the app's loader, which imports JSON without an import attribute.
  const translation = require(`../../src/i18n/catalogs/${language}.json`);
  const t = await createInstance().init({
    lng: language,
    resources: { [language]: { translation } },
    interpolation: { escapeValue: false },
  });
  await openApp(page, query);
  await state.open?.(
    page,
    t,
    createFormatter(`${language}-${region}`, uses24HourClock),
  );
}
