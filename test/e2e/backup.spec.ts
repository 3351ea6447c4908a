import { expect, test, type Page } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { openApp, pressControl, restartApp } from '../browser/previewPage';

/** Starts on any tab, ends on Settings, and returns the saved file's path. */
async function exportBackup(page: Page): Promise<string> {
  await pressControl(page, 'Settings', 'tab');
  await pressControl(page, /^Export all data/);
  const download = page.waitForEvent('download');
  await pressControl(page, 'Save backup');
  const path = await (await download).path();
  await pressControl(page, 'Back');
  return path;
}

test('ten years survive export, delete-all, restore and a reload', async ({
  page,
}) => {
  await openApp(page, { scenario: 'tenYears' });
  const originalPath = await exportBackup(page);

  await pressControl(page, /^Delete all data/);
  await page.getByLabel('Type DELETE to confirm').fill('delete');
  await pressControl(page, 'Delete everything');

  await pressControl(page, /^Restore/);
  const fileChooser = page.waitForEvent('filechooser');
  await pressControl(page, 'Choose a file');
  await (await fileChooser).setFiles(originalPath);
  await pressControl(page, 'Restore');
  await pressControl(page, 'Done');
  await restartApp(page);

  const restoredPath = await exportBackup(page);
  expect(readFileSync(restoredPath).equals(readFileSync(originalPath))).toBe(
    true,
  );
});
