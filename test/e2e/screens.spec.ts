import { expect, test, type Page } from '@playwright/test';
import type { Language } from '../../src/domain/model';
import { findAxeViolations, loadAxe } from '../browser/axeViolations';
import {
  changeFontScale,
  changeLocale,
  waitForStableLayout,
} from '../browser/deviceSettings';
import { PHONE_SIZE } from '../browser/previewPage';
import {
  listScreenStates,
  openScreenState,
  type ScreenState,
} from '../browser/screenCatalog';
import { findTextProblems } from '../browser/textProblems';

const LOCALES: Record<Language, string> = {
  en: 'en-US',
  de: 'de-DE',
  fr: 'fr-FR',
  es: 'es-ES',
  pt: 'pt-BR',
  it: 'it-IT',
  nl: 'nl-NL',
  ja: 'ja-JP',
  ko: 'ko-KR',
  'zh-Hant': 'zh-TW',
  'zh-Hans': 'zh-CN',
  th: 'th-TH',
};
const LARGE_TEXT_LOCALES = [LOCALES.en, LOCALES.de, LOCALES.ja, LOCALES.th];

const NARROW_LAYOUT = { viewport: { width: 320, height: 568 }, fontScale: 1 };
const LARGE_TEXT_LAYOUT = { viewport: PHONE_SIZE, fontScale: 2 };

type Layout = typeof NARROW_LAYOUT;

/** A comma-separated subset to check, such as `E2E_LOCALES=de-DE,th-TH`. */
const locales = process.env.E2E_LOCALES?.split(',') ?? Object.values(LOCALES);

function listLayouts(locale: string): Layout[] {
  return LARGE_TEXT_LOCALES.includes(locale)
    ? [NARROW_LAYOUT, LARGE_TEXT_LAYOUT]
    : [NARROW_LAYOUT];
}

function openState(page: Page, state: ScreenState, locale: string) {
  // With a screen reader on, a toast stays for as long as the checks take.
  const query = { locale, reduceMotion: true, screenReader: true };
  return openScreenState(page, state, query);
}

async function findProblemsInLayout(
  page: Page,
  locale: string,
  { viewport, fontScale }: Layout,
): Promise<string[]> {
  await page.setViewportSize(viewport);
  await changeFontScale(page, fontScale);
  await waitForStableLayout(page);
  const prefix = `${locale}, ${viewport.width} points, ${fontScale * 100}%`;
  const problems = await findTextProblems(page);
  return problems.map(problem => `${prefix}: ${problem}`);
}

async function findProblemsInLocales(
  page: Page,
  state: ScreenState,
  listLocaleLayouts: (locale: string) => Layout[],
): Promise<string[]> {
  const problems: string[] = [];
  for (const [index, locale] of locales.entries()) {
    // Changing the language of the open screen is several times faster than a launch.
    if (index === 0 || state.keepsLanguage) {
      await openState(page, state, locale);
    } else {
      await changeLocale(page, locale);
    }
    for (const layout of listLocaleLayouts(locale)) {
      problems.push(...(await findProblemsInLayout(page, locale, layout)));
    }
  }
  return problems;
}

test.describe.configure({ mode: 'parallel' });

// A wider phone has more columns, so its tiles are narrower than at 320 points.
for (const width of [360, 375]) {
  test(`all text fits in the tiles of Today at ${width} points`, async ({
    page,
  }) => {
    const state: ScreenState = {
      name: 'today',
      query: { scenario: 'sixMonths' },
    };
    const layout = { viewport: { width, height: 812 }, fontScale: 1 };

    expect(await findProblemsInLocales(page, state, () => [layout])).toEqual(
      [],
    );
  });
}

for (const state of listScreenStates()) {
  test(`all text fits in ${state.name}`, async ({ page }) => {
    expect(await findProblemsInLocales(page, state, listLayouts)).toEqual([]);
  });

  test(`axe finds no serious violation in ${state.name}`, async ({ page }) => {
    await openState(page, state, LOCALES.en);
    await loadAxe(page);

    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await waitForStableLayout(page);
      expect.soft(await findAxeViolations(page), colorScheme).toEqual([]);
    }
  });
}
