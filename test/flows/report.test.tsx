import { createDayNote, createMoodEntry } from '../support/createEntries';
import { advanceTimers, renderApp, screen } from '../support/renderApp';

const NOTED_DIARY = {
  dayNotes: [createDayNote({ text: 'private day note' })],
  moodEntries: [createMoodEntry({ note: 'private mood note' })],
};

async function renderReport(options = {}) {
  const app = await renderApp({
    scenario: 'threePeriods',
    diary: NOTED_DIARY,
    ...options,
  });
  async function press(name, role = 'button') {
    await app.user.press(screen.getByRole(role, { name }));
    await advanceTimers(500);
  }
  async function shareHtml() {
    await press('Share PDF');
    return app.adapters.shareSheet.sharedFiles.at(-1).text;
  }
  const listPdfPaths = () =>
    app.adapters.disk.listFilePaths().filter(path => path.endsWith('.pdf'));
  await press('Settings', 'tab');
  await press(/^Report for your doctor/);
  return { ...app, press, shareHtml, listPdfPaths };
}

test('an empty diary has nothing to share', async () => {
  await renderReport({ scenario: 'empty', diary: {} });
  expect(screen.getByText('Nothing to report yet')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Share PDF' })).toBeNull();
});

test('notes are left out by default', async () => {
  const { shareHtml } = await renderReport();
  expect(await shareHtml()).not.toMatch(/private (day|mood) note/);
});

test('notes are shared once they are turned on', async () => {
  const { press, shareHtml } = await renderReport();
  await press('Include notes', 'switch');
  expect(await shareHtml()).toMatch(/private day note.*private mood note/);
});

test('the preview shows the notes that would be shared', async () => {
  const { press } = await renderReport({ scenario: 'empty' });
  await press('Include notes', 'switch');
  await press('Next part');
  expect(screen.getByText('private day note')).toBeOnTheScreen();
});

test('a deselected cycle is left out', async () => {
  const { press, shareHtml } = await renderReport();
  await press(/^Cycles/);
  await press(/Unfinished/, 'checkbox');
  await press('Done');
  expect(await shareHtml()).toContain('Jan 1, 2027 – Feb 25, 2027 · 2 cycles');
});

test('at least one month must be chosen', async () => {
  const { press } = await renderReport({ scenario: 'empty' });
  await press(/^Months/);
  await press(/March 2027/, 'checkbox');
  expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();
});

test("the report's language is independent of the app's", async () => {
  const { press, shareHtml } = await renderReport();
  await press(/^Report language/);
  await press('日本語', 'radio');
  expect(await shareHtml()).toMatch(/<html lang="ja">[^]*2027年3月21日/);
});

test.each([
  ['en-US', { width: 612, height: 792 }],
  ['en-GB', { width: 595, height: 842 }],
])('the page size follows the region of %s', async (locale, expectedSize) => {
  const { adapters, press } = await renderReport({ locale });
  await press('Share PDF');
  expect(adapters.pdfRenderer.documents[0].pageSize).toEqual(expectedSize);
});

test('the PDF is removed after sharing', async () => {
  const { adapters, press, listPdfPaths } = await renderReport();
  await press('Share PDF');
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
    const { adapters, press, listPdfPaths } = await renderReport();
    jest
      .spyOn(adapters[adapter], method)
      .mockRejectedValue(new Error('failed'));
    await press('Share PDF');
    expect(screen.getByText(/The report couldn’t be shared/)).toBeOnTheScreen();
    expect(listPdfPaths()).toEqual([]);
  },
);
