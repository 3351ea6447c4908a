import { expect, test, type Page } from '@playwright/test';
import { openApp, pressControl } from '../browser/previewPage';

async function openCalendar(page: Page): Promise<void> {
  await openApp(page, { scenario: 'tenYears' });
  await pressControl(page, 'Calendar', 'tab');
}

test('a swipe to the right shows the previous month', async ({ page }) => {
  await openCalendar(page);

  await page
    .getByRole('button', { name: /16 March 2027/ })
    .dragTo(page.getByRole('button', { name: /21 March 2027/ }), { steps: 5 });

  await expect(
    page.getByRole('heading', { name: 'February 2027' }),
  ).toBeVisible();
});

test('the grid keeps its bounds from a five-week to a six-week month', async ({
  page,
}) => {
  await openCalendar(page);
  const initialBounds = await page.getByTestId('pager').boundingBox();

  await pressControl(page, 'Next month');
  await pressControl(page, 'Next month');

  await expect(page.getByRole('heading', { name: 'May 2027' })).toBeVisible();
  expect(await page.getByTestId('pager').boundingBox()).toEqual(initialBounds);
});

test('scrolling the journal loads older days and unmounts newer ones', async ({
  page,
}) => {
  await openCalendar(page);
  await pressControl(page, 'Journal', 'radio');
  await page.getByRole('searchbox').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    expect(await page.getByText(/December 2026/).count()).toBeGreaterThan(0);
  }).toPass({ intervals: [200] });

  await expect(page.getByText(/^\w+,? \d+ February$/)).toHaveCount(0);
});

test('the search field keeps text that is typed faster than its results render', async ({
  page,
}) => {
  await openCalendar(page);
  await pressControl(page, 'Journal', 'radio');

  await page.getByRole('searchbox').pressSequentially('slept badly again');

  await expect(page.getByRole('searchbox')).toHaveValue('slept badly again');
});
