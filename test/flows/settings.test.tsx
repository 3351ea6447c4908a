import { StatusBar } from 'react-native';
import { PRIVATE_DIRECTORY } from '../../dev/fakes/fakeDisk';
import { getColors } from '../../src/theme';
import { advanceTimers, renderApp, screen } from '../support/renderApp';

const PHOTO_DIRECTORY = `${PRIVATE_DIRECTORY}/backgrounds`;

async function renderSettings(options = {}) {
  const app = await renderApp(options);
  async function press(name, role = 'button') {
    await app.user.press(screen.getByRole(role, { name }));
    await advanceTimers();
  }
  await press('Settings', 'tab');
  const readSettings = async () => (await app.readDiary()).settings;
  return { ...app, press, readSettings };
}

function listShownPhotoUris() {
  return screen
    .queryAllByTestId('background-photo', { includeHiddenElements: true })
    .map(image => image.props.source.uri);
}

describe('appearance', () => {
  test('a theme color and dark mode apply at once', async () => {
    const { press } = await renderSettings();
    await press('Lavender', 'radio');
    await press('Dark', 'radio');
    expect(screen.getByRole('tab', { name: 'Settings' })).toHaveStyle({
      backgroundColor: getColors('lavender', 'dark').accentSoft,
    });
  });

  test('dark mode lightens the status bar', async () => {
    const { press } = await renderSettings();
    await press('Dark', 'radio');
    expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe(
      'light-content',
    );
  });

  test('the theme survives a restart', async () => {
    const { press, restartApp } = await renderSettings();
    await press('Lavender', 'radio');
    await press('Dark', 'radio');
    await restartApp();
    await press('Settings', 'tab');
    expect(screen.getByRole('radio', { name: 'Lavender' })).toBeChecked();
    expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
  });

  test('a change that cannot be saved shows a toast and does not apply', async () => {
    const { press, adapters } = await renderSettings();
    adapters.disk.isFull = true;
    await press('Lavender', 'radio');
    expect(screen.getByText(/That wasn’t saved/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Coral' })).toBeChecked();
  });

  test('choosing a language stores the override', async () => {
    const { press, readSettings } = await renderSettings();
    await press(/^Language/);
    await press('日本語', 'radio');
    expect(await readSettings()).toMatchObject({ language: 'ja' });
  });

  test('the language can follow the phone again', async () => {
    const { press, readSettings } = await renderSettings({
      diary: { settings: { language: 'en' } },
    });
    await press(/^Language/);
    await press(/Same as phone/, 'radio');
    expect(await readSettings()).toMatchObject({ language: null });
  });
});

describe('background photo', () => {
  async function renderPhotoScreen() {
    const app = await renderSettings();
    await app.press(/Background photo/);
    return app;
  }

  async function renderWithPhoto() {
    const app = await renderPhotoScreen();
    await app.press('Choose a photo');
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
    const { adapters, press } = await renderWithPhoto();
    adapters.photoPicker.photoContent = 'second photo';
    await press('Choose another photo');
    expect(
      adapters.disk.listFilePaths(PHOTO_DIRECTORY).map(adapters.disk.readText),
    ).toEqual(['second photo']);
  });

  test('removing the photo hides it and deletes its file', async () => {
    const { adapters, press } = await renderWithPhoto();
    await press('Remove photo');
    expect(listShownPhotoUris()).toEqual([]);
    expect(adapters.disk.listFilePaths(PHOTO_DIRECTORY)).toEqual([]);
  });

  test('a missing file falls back to the theme color', async () => {
    const { adapters, press, restartApp, photoPath } = await renderWithPhoto();
    await restartApp(() => adapters.disk.removePath(photoPath));
    await press('Settings', 'tab');
    expect(listShownPhotoUris()).toEqual([]);
    expect(
      screen.getByRole('button', { name: /Background photo/ }),
    ).toHaveTextContent(/None/);
  });

  test('cancelling keeps the current photo', async () => {
    const { adapters, press, photoPath } = await renderWithPhoto();
    adapters.photoPicker.status = 'cancelled';
    await press('Choose another photo');
    expect(listShownPhotoUris()).toContain(`file://${photoPath}`);
  });

  test('a failed copy shows a toast and keeps the current photo', async () => {
    const { adapters, press, photoPath } = await renderWithPhoto();
    adapters.disk.isFull = true;
    await press('Choose another photo');
    expect(screen.getByText(/That photo couldn’t be used/)).toBeOnTheScreen();
    expect(listShownPhotoUris()).toContain(`file://${photoPath}`);
  });

  test('denied permission offers the system settings', async () => {
    const { adapters, press } = await renderPhotoScreen();
    adapters.photoPicker.status = 'permissionDenied';
    await press('Choose a photo');
    await press('Open system settings');
    expect(adapters.links.systemSettingsOpenCount).toBe(1);
  });

  test('muted text is strengthened on the photo and not on a card', async () => {
    const { press } = await renderWithPhoto();
    await press('Back');
    const { text, textMuted } = getColors('coral', 'light');
    expect(screen.getByText('Appearance')).toHaveStyle({ color: text });
    expect(screen.getByText('Not exported yet')).toHaveStyle({
      color: textMuted,
    });
  });
});

describe('preferences', () => {
  test('the first weekday overrides that of the region', async () => {
    const { press } = await renderSettings({ locale: 'en-US' });
    await press(/Week starts on/);
    await press('Monday', 'radio');
    await advanceTimers(1000);
    expect(
      screen.getByRole('button', { name: /Week starts on/ }),
    ).toHaveTextContent(/Monday/);
  });

  test('taps play no cue once haptics are off', async () => {
    const { adapters, press } = await renderSettings();
    await press('Vibrate on tap', 'switch');
    adapters.haptics.cueCount = 0;
    await press('Mint', 'radio');
    expect(adapters.haptics.cueCount).toBe(0);
  });

  test('the switch turns the daily check-in on', async () => {
    const { press, readSettings } = await renderSettings();
    await press('Daily check-in', 'switch');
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
        trackingPauses: [
          { id: 'pause', startDate: '2027-03-10', endDate: null },
        ],
      },
    });
    expect(screen.getByRole('button', { name: /^Cycle/ })).toHaveTextContent(
      /Paused/,
    );
  });

  test('the treatments row counts only ongoing treatments', async () => {
    const treatment = { name: 'Calcium', dose: '', startDate: '2027-01-01' };
    await renderSettings({
      diary: {
        treatments: [
          { ...treatment, id: 'ongoing', endDate: null },
          { ...treatment, id: 'ended', endDate: '2027-02-01' },
        ],
      },
    });
    expect(screen.getByText('1 ongoing')).toBeOnTheScreen();
  });
});

describe('sibling apps', () => {
  test('the store search is offered without any listed app', async () => {
    const { adapters, press } = await renderSettings();
    await press('Find our apps in the App Store');
    expect(adapters.links.openedUrls).toEqual([
      expect.stringContaining('term=Ebbnote'),
    ]);
  });

  test('a listed app opens its store page', async () => {
    const { adapters, press } = await renderSettings({
      siblingApps: [
        { name: 'Sample', appStoreId: '123', playPackage: 'app.sample' },
      ],
    });
    await press('Sample');
    expect(adapters.links.openedUrls).toEqual([
      'https://apps.apple.com/app/id123',
    ]);
  });
});

describe('about', () => {
  test('says that the app is not a medical device', async () => {
    const { press } = await renderSettings();
    await press('About and privacy');
    expect(screen.getByText('Not a medical device')).toBeOnTheScreen();
  });

  test('a license row expands to its text', async () => {
    const { press } = await renderSettings();
    await press('About and privacy');
    await press('Licenses');
    await press(/^zustand/);
    expect(screen.getByText(/Permission is hereby granted/)).toBeOnTheScreen();
  });
});
