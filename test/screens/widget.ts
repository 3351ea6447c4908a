import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { pressControl } from '../browser/previewPage';
import type { ScreenState } from '../browser/screenCatalog';
import { createPeriod, createPeriods } from '../support/createPeriods';

async function openWidget(page: Page, t: TFunction): Promise<void> {
  await pressControl(page, t('shell.tabs.Settings'), 'tab');
  await pressControl(page, new RegExp(`^${t('settings.widget')}`));
}

export const states: ScreenState[] = [
  {
    name: 'withMood',
    query: { scenario: 'threePeriods' },
    isFullHeight: true,
    async open(page, t) {
      await pressControl(page, new RegExp(`^${t('common.moods.angry')}`));
      await openWidget(page, t);
    },
  },
  { name: 'empty', query: { scenario: 'empty' }, open: openWidget },
  {
    name: 'firstPeriod',
    query: { diary: { periods: [createPeriod('2027-03-19', null)] } },
    open: openWidget,
  },
  {
    name: 'late',
    query: {
      now: '2027-03-28T09:00',
      diary: { periods: createPeriods([28, 28]) },
    },
    open: openWidget,
  },
  {
    name: 'hiddenByLock',
    query: {
      scenario: 'threePeriods',
      diary: { settings: { appLockEnabled: true } },
    },
    open: openWidget,
  },
];
