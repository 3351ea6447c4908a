import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { pressControl } from '../browser/previewPage';
import type { ScreenState } from '../browser/screenCatalog';
import { readFixture } from '../support/readFixture';

const BACKUP = readFixture('backup-v1.json');

async function openFromSettings(
  page: Page,
  t: TFunction,
  rowLabel: string,
): Promise<void> {
  await pressControl(page, t('shell.tabs.Settings'), 'tab');
  await page.getByRole('button', { name: rowLabel }).click();
}

async function pickFile(
  page: Page,
  buttonLabel: string,
  text: string,
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonLabel }).click();
  await (
    await fileChooser
  ).setFiles({
    name: 'my-export.txt',
    mimeType: 'text/plain',
    buffer: Buffer.from(text),
  });
}

async function previewFile(
  page: Page,
  t: TFunction,
  text: string,
): Promise<void> {
  await openFromSettings(page, t, t('settings.import'));
  await pickFile(page, t('backup.import.chooseFile'), text);
}

/** Keeps a picked file at the progress screen. */
async function suspendFileReads(page: Page): Promise<void> {
  await page.evaluate(() => {
    window.ebbnotePreview.adapters.fileSystem.readTextFile = () =>
      new Promise(() => {});
  });
}

function createPreviewState(
  name: string,
  scenario: 'empty' | 'sixMonths',
  text: string,
): ScreenState {
  return {
    name,
    query: { scenario },
    isFullHeight: true,
    open: (page, t) => previewFile(page, t, text),
  };
}

export const states: ScreenState[] = [
  {
    name: 'export',
    query: { scenario: 'sixMonths' },
    open: (page, t) => openFromSettings(page, t, t('settings.export')),
  },
  {
    name: 'deleteAll',
    query: { scenario: 'sixMonths' },
    open: (page, t) => openFromSettings(page, t, t('settings.deleteAll')),
  },
  {
    name: 'import',
    query: { scenario: 'empty' },
    open: (page, t) => openFromSettings(page, t, t('settings.import')),
  },
  {
    name: 'fileProgress',
    async open(page, t) {
      await suspendFileReads(page);
      await previewFile(page, t, BACKUP);
    },
  },
  createPreviewState('floPreview', 'empty', readFixture('import/flo.json')),
  createPreviewState(
    'spreadsheetPreview',
    'sixMonths',
    readFixture('import/periods.csv'),
  ),
  createPreviewState('mergePreview', 'sixMonths', BACKUP),
  createPreviewState('dateOrder', 'empty', '1/2/2026,5/2/2026'),
  createPreviewState('invalidDate', 'empty', '2027-01-01\n2027-02-30'),
  {
    name: 'replaceConfirmation',
    query: { scenario: 'sixMonths' },
    async open(page, t) {
      await previewFile(page, t, BACKUP);
      await page
        .getByRole('radio', { name: t('backup.preview.replaceDescription') })
        .click();
      await pressControl(page, t('backup.preview.restoreAction'));
    },
  },
  {
    name: 'result',
    query: { scenario: 'empty' },
    async open(page, t) {
      await previewFile(page, t, readFixture('import/drip.csv'));
      await pressControl(page, t('backup.preview.importAction'));
    },
  },
  { name: 'recovery', keepsLanguage: true, query: { scenario: 'corrupt' } },
  {
    name: 'recoveryNewerSchema',
    keepsLanguage: true,
    query: { scenario: 'newerSchema' },
  },
  {
    name: 'recoveryFileProgress',
    keepsLanguage: true,
    query: { scenario: 'corrupt' },
    async open(page, t) {
      await suspendFileReads(page);
      await pickFile(page, t('recovery.restore.label'), BACKUP);
    },
  },
  {
    name: 'recoveryFreshStart',
    keepsLanguage: true,
    query: { scenario: 'corrupt' },
    open: (page, t) => page.getByText(t('recovery.freshStart.label')).click(),
  },
  {
    name: 'recoveryPreview',
    keepsLanguage: true,
    query: { scenario: 'corrupt' },
    open: (page, t) => pickFile(page, t('recovery.restore.label'), BACKUP),
  },
];
