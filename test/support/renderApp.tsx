import { act, render, screen, userEvent } from '@testing-library/react-native';
import type { FakeAdapters } from '../../dev/fakes/fakeAdapters';
import { App } from '../../src/App';
import { readDiary } from '../../src/database/diaryTables';
import { initializeApp } from '../../src/services/initializeApp';
import { createTestAdapters, type TestOptions } from './createTestAdapters';
import { filterKnownWarnings } from './filterKnownWarnings';
import { advanceTimers } from './interactions';

export { screen, waitFor, within } from '@testing-library/react-native';
export * from './expectNoWriteError';
export * from './interactions';

const SAFE_AREA_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

interface RenderOptions extends TestOptions {
  /** Runs before the first launch, to set a fake's state or to corrupt a file. */
  beforeLaunch?(adapters: FakeAdapters): void | Promise<void>;
}

filterKnownWarnings();

afterEach(() => {
  jest.useRealTimers();
});

/**
 * Launches the whole app on fake adapters and Jest's fake timers.
 *
 * @example
 * const { readDiary } = await renderApp({ scenario: 'threePeriods' });
 * await pressControl(/^Happy,/);
 * expect((await readDiary()).moodEntries).toHaveLength(1);
 */
export async function renderApp({
  beforeLaunch,
  ...options
}: RenderOptions = {}) {
  const adapters = await createTestAdapters(options);
  await beforeLaunch?.(adapters);
  jest.useFakeTimers();
  let processAdapters = adapters;

  async function launchApp(): Promise<void> {
    render(
      <App
        adapters={processAdapters}
        initialSafeAreaMetrics={SAFE_AREA_METRICS}
      />,
    );
    await advanceTimers();
    await advanceTimers();
  }

  async function changeDevice(applyChange: () => void): Promise<void> {
    await act(async () => applyChange());
    await advanceTimers();
  }

  const getDatabase = async () =>
    (await initializeApp(processAdapters)).database;

  await launchApp();
  return {
    adapters,
    user: userEvent.setup(),
    getDatabase,
    readDiary: async () => readDiary(await getDatabase()),
    /** Wraps a fake's control that notifies the app, such as `notifier.pressNotification`. */
    changeDevice,
    sendToBackground: () =>
      changeDevice(() => adapters.appLifecycle.setState('background')),
    returnToForeground: () =>
      changeDevice(() => adapters.appLifecycle.setState('active')),
    /** Moves the clock and the timers together. */
    async advanceTime(milliseconds: number): Promise<void> {
      adapters.clock.advanceBy(milliseconds);
      await advanceTimers(milliseconds);
    },
    /** Ends the process and launches again. Files and the state of the fakes persist. */
    async restartApp(whileStopped?: () => void): Promise<void> {
      screen.unmount();
      await advanceTimers();
      jest.clearAllTimers();
      adapters.sqlDriver.closeAllConnections();
      adapters.appLifecycle.setState('active');
      whileStopped?.();
      // initializeApp memoizes by identity, so a new object is a new process.
      processAdapters = { ...adapters };
      await launchApp();
    },
  };
}
