import { expect, test } from '@playwright/test';

// An emulated color scheme would override the iframe's own.
test.use({ viewport: { width: 1280, height: 900 }, colorScheme: null });

test.beforeEach(async ({ page }) => {
  await page.goto('/?now=2027-03-21T14:05&locale=en-GB');
  await page.getByRole('button', { name: 'Three periods' }).click();
});

test('a scenario replaces the fresh install', async ({ page }) => {
  await expect(
    page.frameLocator('iframe').getByRole('heading', { name: 'Today' }),
  ).toBeVisible();
});

test('moving the clock changes the date in the app', async ({ page }) => {
  const app = page.frameLocator('iframe');
  await app.getByText('Sunday 21 March').waitFor();

  await page.getByRole('button', { name: '+ 1 day' }).click();

  await expect(app.getByText('Monday 22 March')).toBeVisible();
});

test('the appearance control darkens the app', async ({ page }) => {
  const heading = page
    .frameLocator('iframe')
    .getByRole('heading', { name: 'Today' });
  await heading.waitFor();

  await page.getByLabel('Appearance').selectOption('dark');

  await expect(heading).toHaveCSS('color', 'rgb(245, 241, 237)');
});
