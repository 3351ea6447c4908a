import { expect, test, type Page } from '@playwright/test';
import { MIN_TOUCH_SIZE } from '../../src/theme/metrics';
import { openApp, pressControl } from '../browser/previewPage';
import { listScreenStates, openScreenState } from '../browser/screenCatalog';

async function openSheet(page: Page): Promise<void> {
  await openApp(page, { reduceMotion: true });
  await pressControl(page, 'Settings', 'tab');
  await pressControl(page, /^Week starts on/);
  await expect(page.getByRole('dialog')).toBeVisible();
}

test('a sheet holds the focus', async ({ page }) => {
  await openSheet(page);
  await page.getByRole('button', { name: 'Cancel' }).focus();

  await page.keyboard.press('Tab');

  await expect(page.getByRole('dialog').locator(':focus')).toHaveCount(1);
});

test('a tap on the backdrop closes a sheet', async ({ page }) => {
  await openSheet(page);

  await page.mouse.click(20, 20);

  await expect(page.getByRole('dialog')).toBeHidden();
});

test('the sheet for the last three periods shows an error while its field is scrolled away', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const state = listScreenStates().find(
    ({ name }) => name === 'cycle-sheet-recentPeriodsError',
  )!;
  await openScreenState(page, state, { locale: 'en-GB', reduceMotion: true });

  await page.getByText('Your last three periods').scrollIntoViewIfNeeded();

  await expect(page.getByText(/This overlaps/)).not.toBeInViewport();
  await expect(page.getByRole('alert').last()).toBeInViewport({ ratio: 1 });
});

test('a calendar day is a full touch target at 320 points', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page);
  await pressControl(page, 'Calendar', 'tab');

  const box = await page
    .getByRole('button', { name: /21 March 2027/ })
    .boundingBox();

  expect(box?.width).toBeGreaterThanOrEqual(MIN_TOUCH_SIZE);
});

test('a search without results is announced', async ({ page }) => {
  await openApp(page, { scenario: 'sixMonths' });
  await pressControl(page, 'Calendar', 'tab');
  await pressControl(page, 'Journal', 'radio');

  await page.getByRole('searchbox').fill('volcano');

  await expect
    .poll(() =>
      page.evaluate(
        () => window.ebbnotePreview.adapters.accessibility.announcements,
      ),
    )
    .toContain('Nothing found');
});
