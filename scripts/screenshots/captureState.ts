import type { Page } from '@playwright/test';
import { join } from 'node:path';
import {
  openScreenState,
  type ScreenState,
} from '../../test/browser/screenCatalog';
import type { ScreenshotOptions } from './options';

export interface Screenshot {
  name: string;
  colorScheme: string;
  path: string;
}

const ANIMATION_MILLISECONDS = 450;
const THEME_CHANGE_MILLISECONDS = 200;
const MAX_PAGE_HEIGHT = 4000;
const MIN_NOTCHED_PHONE_HEIGHT = 780;

async function emulateSafeArea(page: Page, height: number): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', {
    insets:
      height >= MIN_NOTCHED_PHONE_HEIGHT
        ? { top: 47, bottom: 34 }
        : { top: 20 },
  });
}

/** Returns the height that the scroll view at the center of the screen hides. */
function measureOverflow(page: Page): Promise<number> {
  return page.evaluate(() => {
    let element = document.elementFromPoint(innerWidth / 2, innerHeight / 2);
    while (element && getComputedStyle(element).overflowY !== 'auto') {
      element = element.parentElement;
    }
    return element ? element.scrollHeight - element.clientHeight : 0;
  });
}

/** Opens `state` once and captures it in each color scheme. */
export async function captureState(
  page: Page,
  state: ScreenState,
  options: ScreenshotOptions,
): Promise<Screenshot[]> {
  const { viewport, locale, fontScale } = options;
  await emulateSafeArea(page, viewport.height);
  await openScreenState(page, state, { locale, fontScale });
  await page.waitForTimeout(ANIMATION_MILLISECONDS);

  if (state.isFullHeight || options.isFullHeight) {
    const height = viewport.height + (await measureOverflow(page));
    await page.setViewportSize({
      width: viewport.width,
      height: Math.min(height, MAX_PAGE_HEIGHT),
    });
  }

  const screenshots: Screenshot[] = [];
  for (const colorScheme of options.colorSchemes) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(THEME_CHANGE_MILLISECONDS);
    const path = join(
      options.outputDirectory,
      `${state.name}-${colorScheme}.png`,
    );
    await page.screenshot({ path });
    screenshots.push({ name: state.name, colorScheme, path });
  }
  return screenshots;
}
