import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { SYMPTOMS } from '../../src/domain/model';
import { pressControl } from '../browser/previewPage';
import type { ScreenState } from '../browser/screenCatalog';
import {
  createDayNote,
  createMoodEntry,
  createSymptomEntry,
} from '../support/createEntries';
import { createPeriods } from '../support/createPeriods';

const LONG_ENTRIES = {
  moodEntries: [
    createMoodEntry({ note: 'A long afternoon with no break. '.repeat(15) }),
  ],
  symptomEntries: SYMPTOMS.map(symptom => createSymptomEntry({ symptom })),
  dayNotes: [
    createDayNote({ text: 'Slept badly and woke early. '.repeat(70) }),
  ],
};

async function openCalendar(page: Page, t: TFunction): Promise<void> {
  await pressControl(page, t('calendar.title'), 'tab');
}

async function openJournal(page: Page, t: TFunction): Promise<void> {
  await openCalendar(page, t);
  await pressControl(page, t('journal.title'), 'radio');
}

async function searchJournal(page: Page, t: TFunction, text: string) {
  await openJournal(page, t);
  await page.getByRole('searchbox').fill(text);
}

async function openSymptomFilter(page: Page, t: TFunction): Promise<void> {
  await openJournal(page, t);
  await pressControl(page, t('journal.filter.symptom'), 'radio');
}

export const states: ScreenState[] = [
  { name: 'month', query: { scenario: 'sixMonths' }, open: openCalendar },
  { name: 'empty', query: { scenario: 'empty' }, open: openCalendar },
  {
    name: 'six-weeks',
    query: { scenario: 'sixMonths' },
    async open(page, t) {
      await openCalendar(page, t);
      await pressControl(page, t('calendar.nextMonth'));
      await pressControl(page, t('calendar.nextMonth'));
    },
  },
  {
    name: 'late',
    query: {
      now: '2027-03-28T09:00',
      diary: { periods: createPeriods([28, 28]) },
    },
    open: openCalendar,
  },
  { name: 'journal', query: { scenario: 'tenYears' }, open: openJournal },
  {
    name: 'journal-longest-text',
    query: { diary: LONG_ENTRIES },
    open: openJournal,
  },
  { name: 'journal-empty', query: { scenario: 'empty' }, open: openJournal },
  {
    name: 'journal-search',
    query: { scenario: 'sixMonths' },
    open: (page, t) => searchJournal(page, t, 'walk'),
  },
  {
    name: 'journal-no-results',
    query: { scenario: 'sixMonths' },
    open: (page, t) => searchJournal(page, t, 'volcano'),
  },
  {
    name: 'journal-symptom-sheet',
    query: { scenario: 'sixMonths' },
    open: openSymptomFilter,
  },
  {
    name: 'journal-symptom',
    query: { scenario: 'sixMonths' },
    async open(page, t) {
      await openSymptomFilter(page, t);
      await pressControl(page, t('common.symptoms.cramps'), 'radio');
    },
  },
];
