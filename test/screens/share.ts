import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { addDays } from '../../src/domain/date';
import {
  SEVERITIES,
  SYMPTOMS,
  type MoodEntry,
  type SymptomEntry,
} from '../../src/domain/model';
import { pressControl } from '../browser/previewPage';
import type { ScreenState } from '../browser/screenCatalog';

const TODAY = '2027-03-21';
const RECORDED_AT = Date.UTC(2027, 2, 21, 9);

const MOOD_ENTRY: MoodEntry = {
  id: 'mood',
  kind: 'anger',
  level: 2,
  note: '',
  recordedAt: RECORDED_AT,
  updatedAt: RECORDED_AT,
  date: TODAY,
  utcOffsetMinutes: 0,
  origin: 'user',
};

function createLoggedDay(symptomCount: number) {
  const symptomEntries = SYMPTOMS.slice(0, symptomCount).map(
    (symptom, index): SymptomEntry => ({
      id: symptom,
      date: TODAY,
      symptom,
      severity: SEVERITIES[index % SEVERITIES.length] ?? 'mild',
      origin: 'user',
    }),
  );
  return { moodEntries: [MOOD_ENTRY], symptomEntries };
}

async function open(page: Page, t: TFunction): Promise<void> {
  await pressControl(page, t('share.title'));
}

export const states: ScreenState[] = [
  {
    name: 'logged',
    query: { scenario: 'threePeriods', diary: createLoggedDay(3) },
    open,
  },
  {
    name: 'allSymptoms',
    query: {
      scenario: 'threePeriods',
      diary: {
        ...createLoggedDay(SYMPTOMS.length),
        settings: { themeColor: 'teal' },
      },
    },
    open,
  },
  { name: 'unknownPhase', open },
  {
    name: 'ovulation',
    query: {
      diary: {
        settings: { themeColor: 'lavender' },
        periods: ['2027-01-10', '2027-02-07', '2027-03-07'].map(startDate => ({
          id: startDate,
          startDate,
          endDate: addDays(startDate, 4),
          createdAt: RECORDED_AT,
          cycleReview: null,
        })),
      },
    },
    open,
  },
  {
    name: 'paused',
    query: {
      scenario: 'threePeriods',
      diary: {
        ...createLoggedDay(0),
        trackingPauses: [
          { id: 'pause', startDate: '2027-03-10', endDate: null },
        ],
      },
    },
    open,
  },
  {
    name: 'failure',
    keepsLanguage: true,
    query: { scenario: 'threePeriods' },
    async open(page, t) {
      await open(page, t);
      await page.evaluate(() => {
        window.ebbnotePreview.adapters.shareSheet.shareFile = () =>
          Promise.reject(new Error('The share sheet is unavailable'));
      });
      await pressControl(page, t('share.action'));
      await page.getByText(t('share.failed')).waitFor();
    },
  },
];
