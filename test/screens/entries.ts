import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { MOOD_NAMES } from '../../src/domain/model';
import { fillDisk, pressControl } from '../browser/previewPage';
import type { ScreenState } from '../browser/screenCatalog';

const DIARY = { scenario: 'sixMonths' } as const;

async function logAnger(page: Page, t: TFunction) {
  const label = t('entries.moodButton', {
    mood: t('common.moods.angry'),
    kind: t('common.moodKinds.anger'),
    level: MOOD_NAMES.anger.indexOf('angry') + 1,
    maxLevel: MOOD_NAMES.anger.length,
  });
  await pressControl(page, label);
}

async function openNewMood(page: Page, t: TFunction) {
  await pressControl(page, t('entries.addMood'));
}

async function openYesterday(page: Page, t: TFunction) {
  await pressControl(page, new RegExp(t('today.logYesterday')));
}

export const states: ScreenState[] = [
  { name: 'today', query: DIARY, isFullHeight: true },
  { name: 'moodToast', keepsLanguage: true, query: DIARY, open: logAnger },
  {
    name: 'saveFailed',
    keepsLanguage: true,
    async open(page, t) {
      await fillDisk(page);
      await logAnger(page, t);
    },
  },
  { name: 'lateNight', query: { ...DIARY, now: '2027-03-22T01:30' } },
  {
    name: 'dayDetail',
    query: { ...DIARY, now: '2027-03-21T01:30' },
    isFullHeight: true,
    open: openYesterday,
  },
  {
    name: 'dayDetailEmpty',
    query: { now: '2027-03-21T01:30' },
    isFullHeight: true,
    open: openYesterday,
  },
  {
    name: 'moodEditorNoMood',
    async open(page, t) {
      await openNewMood(page, t);
      await pressControl(page, t('common.actions.save'));
    },
  },
  {
    name: 'moodEditorLongNote',
    async open(page, t) {
      await logAnger(page, t);
      await pressControl(page, t('entries.addNote'));
      await page.getByRole('textbox').fill('W'.repeat(504));
    },
  },
  {
    name: 'deleteSheet',
    async open(page, t) {
      await logAnger(page, t);
      await pressControl(page, t('entries.addNote'));
      await pressControl(page, t('entries.editor.delete'));
    },
  },
  {
    name: 'discardSheet',
    async open(page, t) {
      await openNewMood(page, t);
      await page.getByRole('textbox').fill('A draft');
      await pressControl(page, t('common.actions.back'));
    },
  },
  {
    name: 'checkIn',
    isFullHeight: true,
    async open(page, t) {
      await pressControl(page, t('today.lowLink'));
      await page.getByRole('radio').nth(3).click();
    },
  },
  {
    name: 'dayNoteEditor',
    async open(page, t) {
      await pressControl(page, t('today.lowLink'));
      await pressControl(page, new RegExp(t('entries.dayNote.add')));
    },
  },
];
