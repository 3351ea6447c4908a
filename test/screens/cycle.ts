import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import type { LocalDate } from '../../src/domain/date';
import type { PeriodRecord } from '../../src/domain/model';
import { pressControl } from '../browser/previewPage';
import type { ScreenState } from '../browser/screenCatalog';
import { createPeriod, createPeriods } from '../support/createPeriods';

const periods = createPeriods([28, 28]);
const openPeriods = [...periods.slice(0, 2), createPeriod('2027-02-26', null)];
const longCyclePeriods = createPeriods([28, 28, 28, 28, 28, 28, 56]);
const flaggedPeriods = createPeriods([27, 30, 72, 41, 29]).map(
  (period, index): PeriodRecord =>
    index === 3 ? { ...period, cycleReview: 'excluded' } : period,
);
const pausedQuery = {
  diary: {
    periods,
    trackingPauses: [{ id: 'pause', startDate: '2027-03-10', endDate: null }],
  },
};

function createQuery(diaryPeriods: PeriodRecord[], date = '2027-03-21') {
  return { diary: { periods: diaryPeriods }, now: `${date}T14:05` };
}

async function pickDate(page: Page, label: string, date: LocalDate) {
  await page.getByRole('button', { name: label }).first().click();
  const input = page.getByLabel(label, { exact: true });
  await input.fill(date);
  await input.press('Enter');
}

async function openPeriodsScreen(page: Page, t: TFunction): Promise<void> {
  await pressControl(page, t('today.openPeriods'));
}

async function openEditor(page: Page, t: TFunction): Promise<void> {
  await openPeriodsScreen(page, t);
  await pressControl(page, t('periods.actions.add'));
}

async function openCycleSettings(page: Page, t: TFunction): Promise<void> {
  await openPeriodsScreen(page, t);
  await pressControl(page, t('periods.settings.title'));
}

function openDay(date: LocalDate): NonNullable<ScreenState['open']> {
  return async (page, t, { formatDate }) => {
    await pressControl(page, t('calendar.title'), 'tab');
    await page
      .getByRole('button', { name: formatDate(date, 'fullDate') })
      .click();
  };
}

export const states: ScreenState[] = [
  { name: 'ring-empty' },
  { name: 'ring-pms', query: createQuery(periods) },
  {
    name: 'ring-firstPeriod',
    query: createQuery([createPeriod('2027-03-19', null)]),
  },
  { name: 'ring-twoPeriods', query: createQuery(createPeriods([28])) },
  { name: 'ring-open', query: createQuery(openPeriods, '2027-02-28') },
  { name: 'ring-ovulation', query: createQuery(periods, '2027-03-12') },
  { name: 'ring-expectedToday', query: createQuery(periods, '2027-03-26') },
  { name: 'ring-late', query: createQuery(periods, '2027-03-28') },
  { name: 'ring-over60Days', query: createQuery(periods, '2027-06-01') },
  { name: 'ring-irregular', query: createQuery(createPeriods([70, 65])) },
  { name: 'ring-paused', query: pausedQuery },
  { name: 'prompt-forgottenEnd', query: createQuery(openPeriods) },
  { name: 'prompt-longCycle', query: createQuery(longCyclePeriods) },
  {
    name: 'prompt-startedToast',
    keepsLanguage: true,
    query: createQuery(periods, '2027-03-26'),
    open: (page, t) => pressControl(page, t('periods.actions.start')),
  },
  {
    name: 'sheet-end',
    query: createQuery(openPeriods, '2027-03-05'),
    open: (page, t) => pressControl(page, t('periods.actions.end')),
  },
  {
    name: 'sheet-samePeriod',
    query: createQuery(periods, '2027-03-04'),
    open: (page, t) => pressControl(page, t('periods.actions.start')),
  },
  {
    name: 'sheet-longCycle',
    query: createQuery(longCyclePeriods),
    open: (page, t) => pressControl(page, t('periods.longCycle.review')),
  },
  {
    name: 'sheet-recentPeriods',
    open: (page, t) => pressControl(page, t('periods.today.logFirst')),
  },
  {
    name: 'sheet-recentPeriodsError',
    keepsLanguage: true,
    query: createQuery([createPeriod('2027-02-26')]),
    async open(page, t) {
      await pressControl(page, t('periods.today.logMore'));
      const getLabel = (number: number) =>
        t('periods.recentSheet.startLabel', { number });
      await pickDate(page, getLabel(2), '2027-01-30');
      await pickDate(page, getLabel(3), '2027-02-27');
      await pressControl(page, t('common.actions.save'));
    },
  },
  { name: 'list-empty', open: openPeriodsScreen },
  {
    name: 'list-first',
    query: createQuery([createPeriod('2027-03-19', null)]),
    open: openPeriodsScreen,
  },
  {
    name: 'list-flags',
    query: createQuery(flaggedPeriods),
    open: openPeriodsScreen,
  },
  {
    name: 'list-tenYears',
    query: { scenario: 'tenYears' },
    open: openPeriodsScreen,
  },
  {
    name: 'form-editor',
    async open(page, t) {
      await openEditor(page, t);
      await pickDate(page, t('periods.editor.start'), '2027-03-10');
    },
  },
  {
    name: 'form-editorError',
    keepsLanguage: true,
    async open(page, t) {
      await openEditor(page, t);
      await pickDate(page, t('periods.editor.start'), '2027-02-26');
      await pickDate(page, t('periods.editor.end'), '2027-02-20');
      await pressControl(page, t('common.actions.save'));
    },
  },
  { name: 'form-settings', open: openCycleSettings },
  { name: 'form-settingsPaused', query: pausedQuery, open: openCycleSettings },
  {
    name: 'day-period',
    query: createQuery(periods),
    open: openDay('2027-03-01'),
  },
  {
    name: 'day-predicted',
    query: createQuery(periods),
    open: openDay('2027-03-27'),
  },
  {
    name: 'day-moveStart',
    query: createQuery([createPeriod('2027-03-15')]),
    async open(page, t, formatter) {
      await openDay('2027-03-13')(page, t, formatter);
      await pressControl(page, t('periods.actions.markStart'));
    },
  },
];
