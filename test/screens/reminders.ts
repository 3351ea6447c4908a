import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import type { PreviewQuery } from '../../dev/previewQuery';
import { MAX_REMINDER_COUNT, type Reminder } from '../../src/domain/model';
import { DEFAULT_REMINDER_DRAFT } from '../../src/domain/reminder';
import { pressControl } from '../browser/previewPage';
import type { ScreenState } from '../browser/screenCatalog';

const LONGEST_MESSAGE =
  'Take the evening tablet with some food, then put the phone away and get some air';

function createReminder(time: string, changes?: Partial<Reminder>): Reminder {
  return {
    ...DEFAULT_REMINDER_DRAFT,
    id: time,
    notificationId: null,
    time,
    ...changes,
  };
}

const query: PreviewQuery = {
  scenario: 'threePeriods',
  notifications: 'granted',
  diary: {
    reminders: [
      createReminder('08:00', {
        message: LONGEST_MESSAGE,
        cycleWindow: { daysBeforePeriod: 14, durationDays: 14 },
      }),
      createReminder('12:30', { message: 'Step outside', enabled: false }),
      createReminder('21:00'),
    ],
  },
};

async function openList(page: Page, t: TFunction): Promise<void> {
  await pressControl(page, t('shell.tabs.Settings'), 'tab');
  await pressControl(page, new RegExp(`^${t('settings.reminders')}`));
}

export const states: ScreenState[] = [
  { name: 'empty', open: openList },
  { name: 'list', query, open: openList },
  {
    name: 'denied',
    query: { ...query, notifications: 'denied' },
    open: openList,
  },
  {
    name: 'inexactWithoutPrediction',
    query: { ...query, scenario: 'empty' },
    async open(page, t) {
      await openList(page, t);
      await page.evaluate(() => {
        const { notifier, appLifecycle } = window.ebbnotePreview.adapters;
        notifier.hasExactAlarmPermission = false;
        return appLifecycle.runInSystemUi(() => {});
      });
    },
  },
  {
    name: 'full',
    query: {
      ...query,
      diary: {
        reminders: Array.from({ length: MAX_REMINDER_COUNT }, (_, hour) =>
          createReminder(`${String(hour).padStart(2, '0')}:00`),
        ),
      },
    },
    open: openList,
  },
  {
    name: 'new',
    async open(page, t) {
      await openList(page, t);
      await pressControl(page, t('reminders.add'));
    },
  },
  {
    name: 'editCycle',
    query,
    isFullHeight: true,
    async open(page, t) {
      await openList(page, t);
      await pressControl(page, new RegExp(LONGEST_MESSAGE));
    },
  },
];
