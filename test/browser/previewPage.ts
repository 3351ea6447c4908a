import type { Page } from '@playwright/test';
import type {} from '../../dev/previewHandle';
import { formatQuery, type PreviewQuery } from '../../dev/previewQuery';

export const TIME_ZONE = 'Europe/London';
export const PHONE_SIZE = { width: 390, height: 844 };

const DEFAULT_QUERY: PreviewQuery = {
  scenario: 'empty',
  now: '2027-03-21T14:05',
  locale: 'en-GB',
  panel: false,
};

/** react-native-web logs these for code that is correct on a phone. */
const BROWSER_ONLY_MESSAGES = [
  'BackHandler is not supported on web',
  '`useNativeDriver` is not supported',
];

async function waitForApp(page: Page): Promise<void> {
  await page.locator('#root :is(button, [role])').first().waitFor();
}

/**
 * Launches the app. The fakes are then on `window.ebbnotePreview.adapters`.
 *
 * @example
 * await openApp(page, { scenario: 'threePeriods' });
 */
export async function openApp(page: Page, query?: PreviewQuery): Promise<void> {
  await page.goto(`/${formatQuery({ ...DEFAULT_QUERY, ...query })}`);
  await waitForApp(page);
}

export async function restartApp(page: Page): Promise<void> {
  await page.evaluate(() => window.ebbnotePreview.saveDevice());
  await page.reload();
  await waitForApp(page);
}

/** Makes every later write to the database or to a file fail. */
export async function fillDisk(page: Page): Promise<void> {
  await page.evaluate(() => {
    window.ebbnotePreview.adapters.disk.isFull = true;
  });
}

/** Matches the exact accessible name, on the visible screen only. */
export async function pressControl(
  page: Page,
  name: string | RegExp,
  role: Parameters<Page['getByRole']>[0] = 'button',
): Promise<void> {
  await page.getByRole(role, { name, exact: true }).last().click();
}

/** Returns a list that receives every console warning, console error and uncaught exception. */
export function collectConsoleProblems(page: Page): string[] {
  const problems: string[] = [];
  page.on('pageerror', error => problems.push(error.stack ?? error.message));
  page.on('console', message => {
    const isBrowserOnly = BROWSER_ONLY_MESSAGES.some(text =>
      message.text().includes(text),
    );
    if (['warning', 'error'].includes(message.type()) && !isBrowserOnly) {
      problems.push(message.text());
    }
  });
  return problems;
}
