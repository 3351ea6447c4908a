import { expect, test } from '@playwright/test';

test.use({ viewport: { width: 1280, height: 900 } });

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
