import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { pressControl } from '../browser/previewPage';
import type { ScreenState } from '../browser/screenCatalog';
import { createMoodEntry, createSymptomEntry } from '../support/createEntries';

const PAUSED_DIARY = {
  trackingPauses: [{ id: 'pause', startDate: '2027-03-15', endDate: null }],
};

const openStatistics = (page: Page, t: TFunction) =>
  pressControl(page, t('shell.tabs.Statistics'), 'tab');

function openRange(monthCount: number) {
  return async (page: Page, t: TFunction) => {
    await openStatistics(page, t);
    await pressControl(
      page,
      t('statistics.monthCount', { count: monthCount }),
      'radio',
    );
  };
}

async function openPattern(page: Page, t: TFunction) {
  await openStatistics(page, t);
  await page.getByRole('button', { name: t('pattern.title') }).click();
}

const FIRST_ENTRIES = {
  moodEntries: [
    createMoodEntry({ date: '2027-02-24', kind: 'anger', level: 1 }),
  ],
  symptomEntries: [
    createSymptomEntry({ date: '2027-03-02', symptom: 'bloating' }),
  ],
};

const fullHeightStates: ScreenState[] = [
  { name: 'empty', query: { scenario: 'empty' }, open: openStatistics },
  {
    name: 'firstEntries',
    query: { scenario: 'empty', diary: FIRST_ENTRIES },
    open: openRange(1),
  },
  {
    name: 'noPeriods',
    query: { scenario: 'sixMonths', diary: { periods: [] } },
    open: openStatistics,
  },
  {
    name: 'threeMonths',
    query: { scenario: 'tenYears' },
    open: openStatistics,
  },
  { name: 'sixMonths', query: { scenario: 'sixMonths' }, open: openRange(6) },
  {
    name: 'paused',
    query: { scenario: 'sixMonths', diary: PAUSED_DIARY },
    open: openRange(1),
  },
  { name: 'patternEmpty', query: { scenario: 'empty' }, open: openPattern },
  {
    name: 'patternFirstEntries',
    query: { scenario: 'threePeriods', diary: FIRST_ENTRIES },
    open: openPattern,
  },
  { name: 'pattern', query: { scenario: 'sixMonths' }, open: openPattern },
  {
    name: 'patternCheckInItem',
    query: { scenario: 'tenYears' },
    async open(page, t) {
      await openPattern(page, t);
      const name = t('common.checkInItems.lowMood');
      await pressControl(page, t('pattern.checkInItemName', { name }), 'radio');
    },
  },
];

export const states = fullHeightStates.map(state => ({
  ...state,
  isFullHeight: true,
}));
