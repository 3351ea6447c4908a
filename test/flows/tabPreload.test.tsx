import { LineChart } from 'react-native-gifted-charts';
import { PRELOAD_DELAY_MILLISECONDS } from '../../src/navigation/useHasPreloadStarted';
import {
  advanceTimers,
  getButton,
  pressControl,
  pressControls,
  renderApp,
  screen,
} from '../support/renderApp';

const PRELOADED_TABS = ['Calendar', 'Statistics', 'Settings'];

function listRenderedHeadings() {
  return screen
    .getAllByRole('heading', { includeHiddenElements: true })
    .map(heading => heading.props.children);
}

async function renderPreloadedApp(options = {}) {
  const app = await renderApp(options);
  await advanceTimers(PRELOAD_DELAY_MILLISECONDS);
  return app;
}

test.each(PRELOADED_TABS)('%s does not render with Today', async name => {
  await renderApp();
  expect(listRenderedHeadings()).not.toContain(name);
});

test.each(PRELOADED_TABS)('%s renders before it is opened', async name => {
  await renderPreloadedApp();
  expect(listRenderedHeadings()).toContain(name);
});

test('screen readers skip the preloaded tabs', async () => {
  await renderPreloadedApp();
  expect(screen.queryByRole('heading', { name: 'Settings' })).toBeNull();
});

test('Statistics draws its line only once it is opened', async () => {
  await renderPreloadedApp({ scenario: 'sixMonths' });
  expect(screen.UNSAFE_queryByType(LineChart)).toBeNull();

  await pressControl('Statistics', 'tab');
  expect(screen.UNSAFE_queryByType(LineChart)).not.toBeNull();
});

test('Settings renders its lower sections only once it is opened', async () => {
  await renderPreloadedApp();
  expect(listRenderedHeadings()).not.toContain('Tracking');

  await pressControl('Settings', 'tab');
  expect(listRenderedHeadings()).toContain('Tracking');
});

test('Settings keeps its lower sections while another tab is open', async () => {
  await renderPreloadedApp();
  await pressControls('Settings', 'Today');
  expect(listRenderedHeadings()).toContain('Tracking');
});

describe('a mood that is logged after preloading', () => {
  async function logMoodAndOpenTab(tabName) {
    await renderPreloadedApp();
    await pressControl(/^Furious,/);
    await pressControl(tabName, 'tab');
  }

  test('shows in the calendar', async () => {
    await logMoodAndOpenTab('Calendar');
    expect(getButton(/March 21.*Furious/)).toBeOnTheScreen();
  });

  test('shows in Statistics', async () => {
    await logMoodAndOpenTab('Statistics');
    expect(screen.getByText('3.0')).toBeOnTheScreen();
  });
});
