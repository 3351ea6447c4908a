import { expect, test } from '@playwright/test';
import { writeFile } from 'node:fs/promises';
import { openApp, pressControl } from '../browser/previewPage';

/** The byte offset of the width in a PNG's header. */
const PNG_WIDTH_OFFSET = 16;

for (const deviceScaleFactor of [1, 2, 3]) {
  test.describe(`at a pixel ratio of ${deviceScaleFactor}`, () => {
    test.use({ deviceScaleFactor });

    test('the shared PNG is 1080 pixels wide', async ({ page }, testInfo) => {
      await openApp(page, { scenario: 'sixMonths', fontScale: 2 });
      await pressControl(page, 'Share');
      await page.getByText('Only this image leaves your phone.').waitFor();

      await pressControl(page, 'Share');

      const bytesHandle = await page.waitForFunction(() => {
        const [file] = window.ebbnotePreview.adapters.shareSheet.sharedFiles;
        return file && Array.from(file.bytes);
      });
      const png = Buffer.from((await bytesHandle.jsonValue()) ?? []);
      await writeFile(testInfo.outputPath('card.png'), png);
      expect(png.readUInt32BE(PNG_WIDTH_OFFSET)).toBe(1080);
    });
  });
}
