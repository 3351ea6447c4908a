import type { Page } from '@playwright/test';
import type {} from '../../dev/previewHandle';

const STABLE_FRAME_COUNT = 3;

/** Resolves once no element has changed for a few frames, so that `onLayout` handlers have run. */
export async function waitForStableLayout(page: Page): Promise<void> {
  await page.evaluate(async requiredFrameCount => {
    let frameCount = 0;
    const observer = new MutationObserver(() => {
      frameCount = 0;
    });
    observer.observe(document.body, {
      subtree: true,
      childList: true,
      attributes: true,
      characterData: true,
    });
    while (frameCount < requiredFrameCount) {
      await new Promise(requestAnimationFrame);
      // react-native-web calls `onLayout` from a timer.
      await new Promise(resolve => setTimeout(resolve));
      frameCount += 1;
    }
    observer.disconnect();
  }, STABLE_FRAME_COUNT);
}

/** Changes the phone's language while the app stays open. `locale` must be of another language. */
export async function changeLocale(page: Page, locale: string): Promise<void> {
  const previousText = await page.evaluate(nextLocale => {
    const { deviceLocale, appLifecycle } = window.ebbnotePreview.adapters;
    const state = appLifecycle.getState();
    const text = document.body.textContent;
    deviceLocale.setLocale(nextLocale);
    document.documentElement.lang = nextLocale;
    appLifecycle.setState('inactive');
    appLifecycle.setState(state);
    return text;
  }, locale);
  await page.waitForFunction(
    text => document.body.textContent !== text,
    previousText,
  );
}

export async function changeFontScale(
  page: Page,
  fontScale: number,
): Promise<void> {
  await page.evaluate(
    changes => window.ebbnotePreview.adapters.accessibility.setState(changes),
    { fontScale },
  );
}
