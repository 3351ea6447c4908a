import { pressControl } from '../browser/previewPage';
import type { ScreenState } from '../browser/screenCatalog';
import { createDayNote, createMoodEntry } from '../support/createEntries';

const DATE = '2027-03-20';
const QUERY = {
  now: '2027-03-21T01:30',
  diary: {
    moodEntries: [createMoodEntry({ date: DATE, note: 'W'.repeat(500) })],
    dayNotes: [createDayNote({ date: DATE, text: '👩‍👩‍👧e\u0301'.repeat(70) })],
  },
};

export const states: ScreenState[] = [
  {
    name: 'renderError',
    async open(page, t) {
      // Today's last card has read its rows once it shows.
      await page.getByText(t('entries.symptoms.hint')).waitFor();
      await page.evaluate(() => {
        window.ebbnotePreview.adapters.sqlDriver.failurePattern = /^SELECT/;
      });
      await pressControl(page, t('today.lowLink'));
      await page.getByText(t('shell.renderError.title')).waitFor();
    },
  },
  {
    name: 'unbrokenTextInDayDetail',
    query: QUERY,
    isFullHeight: true,
    open: (page, t) => pressControl(page, new RegExp(t('today.logYesterday'))),
  },
  {
    name: 'unbrokenTextInJournal',
    query: QUERY,
    async open(page, t) {
      await pressControl(page, t('calendar.title'), 'tab');
      await pressControl(page, t('journal.title'), 'radio');
    },
  },
];
