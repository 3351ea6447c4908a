import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { pressControl } from '../browser/previewPage';
import type { ScreenState } from '../browser/screenCatalog';

async function open(page: Page, t: TFunction): Promise<void> {
  await pressControl(page, t('shell.tabs.Settings'), 'tab');
  await pressControl(page, new RegExp(`^${t('settings.report')}`));
}

export const states: ScreenState[] = [
  {
    name: 'summary',
    query: { scenario: 'sixMonths' },
    open,
  },
  {
    name: 'grid',
    query: { scenario: 'tenYears' },
    isFullHeight: true,
    async open(page, t) {
      await open(page, t);
      await pressControl(page, t('report.preview.next'));
    },
  },
  {
    name: 'gridMeans',
    query: { scenario: 'sixMonths' },
    isFullHeight: true,
    async open(page, t) {
      await open(page, t);
      await pressControl(page, t('report.preview.next'));
      await page
        .getByText(t('report.grid.average'), { exact: true })
        .last()
        .scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'cycles',
    query: { scenario: 'tenYears' },
    async open(page, t) {
      await open(page, t);
      await pressControl(page, new RegExp(`^${t('report.selection.cycle')}`));
    },
  },
  {
    name: 'languageSheet',
    query: { scenario: 'sixMonths' },
    async open(page, t) {
      await open(page, t);
      await pressControl(page, new RegExp(`^${t('report.language')}`));
    },
  },
  {
    name: 'noEntries',
    query: { scenario: 'threePeriods' },
    isFullHeight: true,
    open,
  },
  {
    name: 'noPeriods',
    query: { scenario: 'sixMonths', diary: { periods: [] } },
    open,
  },
  { name: 'empty', open },
];
