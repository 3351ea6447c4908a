import { pressControl } from '../browser/previewPage';
import type { ScreenState } from '../browser/screenCatalog';

const diary = { settings: { appLockEnabled: true } };

export const states: ScreenState[] = [
  { name: 'locked', query: { diary, unlock: 'cancelled' } },
  { name: 'failed', query: { diary, unlock: 'failed' } },
  {
    name: 'help',
    query: { diary, unlock: 'cancelled' },
    open: (page, t) => pressControl(page, t('help.title')),
  },
];
