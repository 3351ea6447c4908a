import { isHiddenFromAccessibility } from '@testing-library/react-native';
import { createDayNote, createMoodEntry } from '../support/createEntries';
import {
  getButton,
  pressControl,
  pressTopmostControl,
  queryButton,
  renderApp,
  screen,
} from '../support/renderApp';

const DIARY_WITH_NOTES = {
  dayNotes: [createDayNote({ text: 'private day note' })],
  moodEntries: [createMoodEntry({ note: 'private mood note' })],
};

async function renderReport(options = {}) {
  const app = await renderApp({
    scenario: 'threePeriods',
    diary: DIARY_WITH_NOTES,
    ...options,
  });
  async function shareHtml() {
    await pressControl('Share PDF');
    return app.adapters.shareSheet.sharedFiles.at(-1).text;
  }
  const listPdfPaths = () =>
    app.adapters.disk.listFilePaths().filter(path => path.endsWith('.pdf'));
  await pressControl('Settings', 'tab');
  await pressControl(/^Report for your doctor/);
  return { ...app, shareHtml, listPdfPaths };
}

test('an empty diary has nothing to share', async () => {
  await renderReport({ scenario: 'empty', diary: {} });
  expect(screen.getByText('Nothing to report yet')).toBeOnTheScreen();
  expect(queryButton('Share PDF')).toBeNull();
});

test('notes are left out by default', async () => {
  const { shareHtml } = await renderReport();
  expect(await shareHtml()).not.toMatch(/private (day|mood) note/);
});

test('notes are shared once they are turned on', async () => {
  const { shareHtml } = await renderReport();
  await pressControl('Include notes', 'switch');
  expect(await shareHtml()).toMatch(/private day note.*private mood note/);
});

test('the preview shows the notes that would be shared', async () => {
  await renderReport({ scenario: 'empty' });
  await pressControl('Include notes', 'switch');
  await pressControl('Next part');
  expect(screen.getByText('private day note')).toBeOnTheScreen();
});

describe('with a screen reader, a day grid', () => {
  test('names the dates of the period', async () => {
    await renderReport();
    await pressControl('Next part');
    expect(
      screen.getByRole('img', { name: 'Period: February 26 – March 2' }),
    ).toBeOnTheScreen();
  });

  test('skips the rows of day numbers', async () => {
    await renderReport();
    await pressControl('Next part');
    const label = screen.getByText('Cycle day', {
      includeHiddenElements: true,
    });
    expect(isHiddenFromAccessibility(label)).toBe(true);
  });
});

test('cycles before the first entry are not chosen by default', async () => {
  const { shareHtml } = await renderReport();
  expect(await shareHtml()).toContain('Feb 26, 2027 – Mar 21, 2027 · 1 cycle');
});

test('a deselected cycle is left out', async () => {
  const { shareHtml } = await renderReport({ diary: {} });
  await pressControl(/^Cycles/);
  await pressControl(/Unfinished/, 'checkbox');
  await pressTopmostControl('Done');
  expect(await shareHtml()).toContain('Jan 1, 2027 – Feb 25, 2027 · 2 cycles');
});

test('at least one month must be chosen', async () => {
  await renderReport({ scenario: 'empty' });
  await pressControl(/^Months/);
  await pressControl(/March 2027/, 'checkbox');
  expect(getButton('Done')).toBeDisabled();
});

test("the report's language is independent of the app's", async () => {
  const { shareHtml } = await renderReport();
  await pressControl(/^Report language/);
  await pressTopmostControl('日本語', 'radio');
  expect(await shareHtml()).toMatch(/<html lang="ja">[^]*2027年3月21日/);
});

test.each([
  ['en-US', { width: 612, height: 792 }],
  ['en-GB', { width: 595, height: 842 }],
])('the page size follows the region of %s', async (locale, expectedSize) => {
  const { adapters } = await renderReport({ locale });
  await pressControl('Share PDF');
  expect(adapters.pdfRenderer.documents[0].pageSize).toEqual(expectedSize);
});

test('the PDF is removed after sharing', async () => {
  const { adapters, listPdfPaths } = await renderReport();
  await pressControl('Share PDF');
  expect(adapters.shareSheet.sharedFiles).toMatchObject([
    { name: 'ebbnote-report-2027-03-21.pdf', mimeType: 'application/pdf' },
  ]);
  expect(listPdfPaths()).toEqual([]);
});

test.each([
  ['pdfRenderer', 'renderPdf'],
  ['shareSheet', 'shareFile'],
])(
  'a failure of %s shows a toast and leaves no file',
  async (adapter, method) => {
    const { adapters, listPdfPaths } = await renderReport();
    jest
      .spyOn(adapters[adapter], method)
      .mockRejectedValue(new Error('failed'));
    await pressControl('Share PDF');
    expect(screen.getByText(/The report couldn’t be shared/)).toBeOnTheScreen();
    expect(listPdfPaths()).toEqual([]);
  },
);
