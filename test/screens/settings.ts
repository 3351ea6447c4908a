import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { pressControl } from '../browser/previewPage';
import {
  createSamplePhoto,
  type SamplePhotoName,
} from '../browser/samplePhotos';
import type { ScreenState } from '../browser/screenCatalog';

function openSettings(page: Page, t: TFunction): Promise<void> {
  return pressControl(page, t('shell.tabs.Settings'), 'tab');
}

/** A row's accessible name continues with its value. */
async function openRow(page: Page, t: TFunction, label: string): Promise<void> {
  await openSettings(page, t);
  await page.getByRole('button', { name: label }).click();
}

async function pickPhoto(
  page: Page,
  t: TFunction,
  photoName: SamplePhotoName,
): Promise<void> {
  await openRow(page, t, t('settings.photo.title'));
  const chooserPromise = page.waitForEvent('filechooser');
  await pressControl(page, t('settings.photo.choose'));
  await (
    await chooserPromise
  ).setFiles({
    name: 'photo.png',
    mimeType: 'image/png',
    buffer: createSamplePhoto(photoName),
  });
  await page.getByText(t('settings.photo.remove')).waitFor();
}

function listPhotoStates(photoName: SamplePhotoName): ScreenState[] {
  const tabStates = (
    ['Today', 'Calendar', 'Statistics', 'Settings'] as const
  ).map((tab): ScreenState => ({
    name: `${photoName}Photo${tab}`,
    query: { scenario: 'sixMonths' },
    async open(page, t) {
      await pickPhoto(page, t, photoName);
      await pressControl(page, t('common.actions.back'));
      await pressControl(page, t(`shell.tabs.${tab}`), 'tab');
    },
  }));
  return [
    {
      name: `${photoName}Photo`,
      open: (page, t) => pickPhoto(page, t, photoName),
    },
    ...tabStates,
  ];
}

export const states: ScreenState[] = [
  {
    name: 'main',
    query: {
      scenario: 'sixMonths',
      diary: {
        settings: { themeColor: 'lavender', lastExportDate: '2027-02-03' },
      },
    },
    isFullHeight: true,
    open: openSettings,
  },
  { name: 'mainEmpty', open: openSettings },
  {
    name: 'firstWeekday',
    open: (page, t) => openRow(page, t, t('settings.firstWeekday.title')),
  },
  {
    name: 'language',
    open: (page, t) => openRow(page, t, t('settings.language.title')),
  },
  {
    name: 'backgroundNone',
    open: (page, t) => openRow(page, t, t('settings.photo.title')),
  },
  {
    name: 'backgroundDenied',
    async open(page, t) {
      await page.evaluate(() => {
        window.ebbnotePreview.adapters.photoPicker.status = 'permissionDenied';
      });
      await openRow(page, t, t('settings.photo.title'));
      await pressControl(page, t('settings.photo.choose'));
    },
  },
  {
    name: 'about',
    isFullHeight: true,
    open: (page, t) => openRow(page, t, t('settings.about.title')),
  },
  {
    name: 'licenses',
    async open(page, t) {
      await openRow(page, t, t('settings.about.title'));
      await pressControl(page, t('settings.licenses.title'));
      await pressControl(page, /^@babel.*runtime/);
    },
  },
  ...listPhotoStates('bright'),
  ...listPhotoStates('dark'),
];
