import { pressControl } from '../browser/previewPage';
import type { ScreenState } from '../browser/screenCatalog';

const diary = { settings: { appLockEnabled: true } };

export const states: ScreenState[] = [
  { name: 'locked', query: { diary, unlock: 'cancelled' } },
  { name: 'failed', query: { diary, unlock: 'failed' } },
  {
    name: 'cover',
    query: { diary },
    async open(page, t) {
      await pressControl(page, t('shell.tabs.Settings'), 'tab');
      await page.evaluate(() => {
        const { appLifecycle, authenticator } = window.ebbnotePreview.adapters;
        // Android's passcode prompt keeps the app in the background, with the lock suspended.
        authenticator.authenticate = () =>
          appLifecycle.runInSystemUi(() => new Promise(() => {}));
      });
      await pressControl(page, t('lock.title'), 'switch');
    },
  },
  {
    name: 'help',
    query: { diary, unlock: 'cancelled' },
    open: (page, t) => pressControl(page, t('help.title')),
  },
];
