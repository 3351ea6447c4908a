import { expect, test } from '@playwright/test';
import {
  collectConsoleProblems,
  openApp,
  pressControl,
  restartApp,
} from '../browser/previewPage';

test('the app starts without a console error', async ({ page }) => {
  const problems = collectConsoleProblems(page);

  await openApp(page, { scenario: 'sixMonths' });

  await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();
  expect(problems).toEqual([]);
});

test('a logged symptom is still there after a reload', async ({ page }) => {
  await openApp(page);
  await pressControl(page, /^Headache/);

  await restartApp(page);

  await expect(
    page.getByRole('button', { name: /^Headache.*mild/i }),
  ).toBeVisible();
});
