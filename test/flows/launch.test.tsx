import { TODAY_URL } from '../../src/platform/links';
import {
  pressControl,
  pressControls,
  renderApp,
  screen,
} from '../support/renderApp';

test('the diary is unchanged after a restart', async () => {
  const { readDiary, restartApp } = await renderApp({
    scenario: 'threePeriods',
  });
  const { periods } = await readDiary();

  await restartApp();

  expect((await readDiary()).periods).toEqual(periods);
  expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
});

test('the privacy note leads to Today and does not return after a restart', async () => {
  const { restartApp } = await renderApp({ scenario: null });
  expect(screen.getByText('Everything stays on this phone')).toBeOnTheScreen();

  await pressControl('Get started');
  await restartApp();

  expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
});

describe('a deep link', () => {
  async function receiveOnPushedScreen(url) {
    const { adapters, changeDevice } = await renderApp();
    await pressControls('Settings', 'About and privacy');
    await changeDevice(() => adapters.links.receiveUrl(url));
  }

  test('to Today closes a pushed screen and selects the tab', async () => {
    await receiveOnPushedScreen(TODAY_URL);
    expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
    expect(
      screen.queryByText('Not a medical device', {
        includeHiddenElements: true,
      }),
    ).toBeNull();
  });

  test('to an unknown URL keeps the current screen', async () => {
    await receiveOnPushedScreen('ebbnote://unknown');
    expect(screen.getByText('Not a medical device')).toBeOnTheScreen();
  });
});
