import { StatusBar } from 'react-native';
import { PRIVATE_DIRECTORY } from '../../dev/fakes/fakeDisk';
import { getColors } from '../../src/theme';
import { createOpenPause, createTreatment } from '../support/createRecords';
import {
  advanceTimers,
  getButton,
  pressControl,
  renderApp,
  screen,
} from '../support/renderApp';

const PHOTO_DIRECTORY = `${PRIVATE_DIRECTORY}/backgrounds`;

async function renderSettings(options = {}) {
  const app = await renderApp(options);
  await pressControl('Settings', 'tab');
  const readSettings = async () => (await app.readDiary()).settings;
  return { ...app, readSettings };
}

function listShownPhotoUris() {
  return screen
    .queryAllByTestId('background-photo', { includeHiddenElements: true })
    .map(image => image.props.source.uri);
}

describe('appearance', () => {
  test('a theme color and dark mode apply at once', async () => {
    await renderSettings();
    await pressControl('Lavender', 'radio');
    await pressControl('Dark', 'radio');
    expect(screen.getByRole('tab', { name: 'Settings' })).toHaveStyle({
      backgroundColor: getColors('lavender', 'dark').accentSoft,
    });
  });

  test('dark mode lightens the status bar', async () => {
    await renderSettings();
    await pressControl('Dark', 'radio');
    expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe(
      'light-content',
    );
  });

  test('the theme survives a restart', async () => {
    const { restartApp } = await renderSettings();
    await pressControl('Lavender', 'radio');
    await pressControl('Dark', 'radio');
    await restartApp();
    await pressControl('Settings', 'tab');
    expect(screen.getByRole('radio', { name: 'Lavender' })).toBeChecked();
    expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
  });

  test('a change that cannot be saved shows a toast and does not apply', async () => {
    const { adapters } = await renderSettings();
    adapters.disk.isFull = true;
    await pressControl('Lavender', 'radio');
    expect(screen.getByText(/That wasn’t saved/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Coral' })).toBeChecked();
  });
});

describe('background photo', () => {
  async function renderPhotoScreen() {
    const app = await renderSettings();
    await pressControl(/Background photo/);
    return app;
  }

  async function renderWithPhoto() {
    const app = await renderPhotoScreen();
    await pressControl('Choose a photo');
    const [photoPath] = app.adapters.disk.listFilePaths(PHOTO_DIRECTORY);
    return { ...app, photoPath };
  }

  test('a picked photo is shown from app storage after a restart', async () => {
    const { restartApp, photoPath } = await renderWithPhoto();
    await restartApp();
    expect(listShownPhotoUris()).toEqual([`file://${photoPath}`]);
  });

  test('picking leaves no temporary copy', async () => {
    const { adapters } = await renderWithPhoto();
    expect(adapters.disk.listFilePaths('/app/tmp')).toEqual([]);
    expect(adapters.photoPicker.cleanupCount).toBe(1);
  });

  test('another photo replaces the file of the first', async () => {
    const { adapters } = await renderWithPhoto();
    adapters.photoPicker.photoContent = 'second photo';
    await pressControl('Choose another photo');
    expect(
      adapters.disk.listFilePaths(PHOTO_DIRECTORY).map(adapters.disk.readText),
    ).toEqual(['second photo']);
  });

  test('removing the photo hides it and deletes its file', async () => {
    const { adapters } = await renderWithPhoto();
    await pressControl('Remove photo');
    expect(listShownPhotoUris()).toEqual([]);
    expect(adapters.disk.listFilePaths(PHOTO_DIRECTORY)).toEqual([]);
  });

  test('a missing file falls back to the theme color', async () => {
    const { adapters, restartApp, photoPath } = await renderWithPhoto();
    await restartApp(() => adapters.disk.removePath(photoPath));
    await pressControl('Settings', 'tab');
    expect(listShownPhotoUris()).toEqual([]);
    expect(getButton(/Background photo/)).toHaveTextContent(/None/);
  });

  test('cancelling keeps the current photo', async () => {
    const { adapters, photoPath } = await renderWithPhoto();
    adapters.photoPicker.status = 'cancelled';
    await pressControl('Choose another photo');
    expect(listShownPhotoUris()).toContain(`file://${photoPath}`);
  });

  test('a failed copy shows a toast and keeps the current photo', async () => {
    const { adapters, photoPath } = await renderWithPhoto();
    adapters.disk.isFull = true;
    await pressControl('Choose another photo');
    expect(screen.getByText(/That photo couldn’t be used/)).toBeOnTheScreen();
    expect(listShownPhotoUris()).toContain(`file://${photoPath}`);
  });

  test('denied permission offers the system settings', async () => {
    const { adapters } = await renderPhotoScreen();
    adapters.photoPicker.status = 'permissionDenied';
    await pressControl('Choose a photo');
    await pressControl('Open system settings');
    expect(adapters.links.systemSettingsOpenCount).toBe(1);
  });

  test('muted text is strengthened on the photo and not on a card', async () => {
    await renderWithPhoto();
    await pressControl('Back');
    const { text, textMuted } = getColors('coral', 'light');
    expect(screen.getByText('Appearance')).toHaveStyle({ color: text });
    expect(screen.getByText('Not exported yet')).toHaveStyle({
      color: textMuted,
    });
  });
});

describe('preferences', () => {
  test('the first weekday overrides that of the region', async () => {
    await renderSettings({ locale: 'en-US' });
    await pressControl(/Week starts on/);
    await pressControl('Monday', 'radio');
    await advanceTimers(1000);
    expect(getButton(/Week starts on/)).toHaveTextContent(/Monday/);
  });

  test('taps play no cue once haptics are off', async () => {
    const { adapters } = await renderSettings();
    await pressControl('Vibrate on tap', 'switch');
    adapters.haptics.cueCount = 0;
    await pressControl('Mint', 'radio');
    expect(adapters.haptics.cueCount).toBe(0);
  });

  test('the switch turns the daily check-in on', async () => {
    const { readSettings } = await renderSettings();
    await pressControl('Daily check-in', 'switch');
    expect(await readSettings()).toMatchObject({ checkInEnabled: true });
  });
});

describe('row values', () => {
  test('the export row shows the date of the last export', async () => {
    await renderSettings({
      diary: { settings: { lastExportDate: '2027-02-03' } },
    });
    expect(screen.getByText('Last exported Feb 3, 2027')).toBeOnTheScreen();
  });

  test('the cycle row says when tracking is paused', async () => {
    await renderSettings({
      scenario: 'threePeriods',
      diary: {
        trackingPauses: [createOpenPause('2027-03-10')],
      },
    });
    expect(getButton(/^Cycle/)).toHaveTextContent(/Paused/);
  });

  test('the treatments row counts only ongoing treatments', async () => {
    await renderSettings({
      diary: {
        treatments: [
          createTreatment(),
          createTreatment({ name: 'Iron', endDate: '2027-02-01' }),
        ],
      },
    });
    expect(screen.getByText('1 ongoing')).toBeOnTheScreen();
  });
});

describe('sibling apps', () => {
  test('the store search is offered without any listed app', async () => {
    const { adapters } = await renderSettings();
    await pressControl('Find our apps in the App Store');
    expect(adapters.links.openedUrls).toEqual([
      expect.stringContaining('term=Ebbnote'),
    ]);
  });

  test('a listed app opens its store page', async () => {
    const { adapters } = await renderSettings({
      siblingApps: [
        { name: 'Sample', appStoreId: '123', playPackage: 'app.sample' },
      ],
    });
    await pressControl('Sample');
    expect(adapters.links.openedUrls).toEqual([
      'https://apps.apple.com/app/id123',
    ]);
  });
});

describe('about', () => {
  test('says that the app is not a medical device', async () => {
    await renderSettings();
    await pressControl('About and privacy');
    expect(screen.getByText('Not a medical device')).toBeOnTheScreen();
  });

  test('a license row expands to its text', async () => {
    await renderSettings();
    await pressControl('About and privacy');
    await pressControl('Licenses');
    await pressControl(/^zustand/);
    expect(screen.getByText(/Permission is hereby granted/)).toBeOnTheScreen();
  });
});
