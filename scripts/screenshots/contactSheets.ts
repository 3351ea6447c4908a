import type { Browser } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Screenshot } from './captureState';
import type { ScreenshotOptions } from './options';

const MAX_SHEET_WIDTH = 1700;
const GAP = 16;

function renderSheet(screenshots: Screenshot[], width: number): string {
  const figures = screenshots.map(
    ({ name, colorScheme, path }) => `<figure>
      <figcaption>${name} · ${colorScheme}</figcaption>
      <img src="data:image/png;base64,${readFileSync(path, 'base64')}">
    </figure>`,
  );
  return `<!doctype html><style>
    body { display: flex; align-items: start; gap: ${GAP}px; width: max-content; margin: 0; padding: ${GAP}px; background: #d9d4ce; }
    figure, img { display: block; width: ${width}px; margin: 0; }
    figcaption { margin-bottom: 8px; font: 600 14px sans-serif; }
  </style>${figures.join('')}`;
}

/** Writes `screenshots` side by side, at one pixel per point, and returns the sheets' paths. */
export async function writeContactSheets(
  browser: Browser,
  screenshots: Screenshot[],
  { viewport, outputDirectory }: ScreenshotOptions,
): Promise<string[]> {
  const columnCount = Math.max(
    1,
    Math.floor(MAX_SHEET_WIDTH / (viewport.width + GAP)),
  );
  const page = await browser.newPage();
  const paths: string[] = [];
  for (let index = 0; index < screenshots.length; index += columnCount) {
    const row = screenshots.slice(index, index + columnCount);
    const path = join(outputDirectory, `sheet-${paths.length + 1}.png`);
    await page.setContent(renderSheet(row, viewport.width));
    await page.locator('body').screenshot({ path });
    paths.push(path);
  }
  await page.close();
  return paths;
}
