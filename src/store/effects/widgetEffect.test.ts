import { createTestAdapters } from '../../../test/support/createTestAdapters';
import { launchStore } from '../../../test/support/launchStore';
import { parseWidgetTimeline } from '../../domain/widget';
import {
  startWidgetEffect,
  WIDGET_REFRESH_DELAY_MILLISECONDS,
} from './widgetEffect';

const ANGRY = { kind: 'anger', level: 2 } as const;
const HAPPY = { kind: 'happiness', level: 3 } as const;

const waitForRefresh = () =>
  jest.advanceTimersByTimeAsync(WIDGET_REFRESH_DELAY_MILLISECONDS);

async function startEffect(options = {}) {
  const adapters = await createTestAdapters({
    scenario: 'threePeriods',
    ...options,
  });
  const store = await launchStore(adapters);
  jest.useFakeTimers();
  startWidgetEffect(store);
  await waitForRefresh();
  const { widgetHost } = adapters;
  return {
    ...store.getState(),
    adapters,
    widgetHost,
    readEntries: () => parseWidgetTimeline(widgetHost.timelineJson).entries,
  };
}

afterEach(() => {
  jest.useRealTimers();
});

test('publishes at launch', async () => {
  const { readEntries } = await startEffect();
  expect(readEntries()[0].headline).toBe('5 days');
});

test('publishes nothing before the privacy note is dismissed', async () => {
  const { widgetHost } = await startEffect({ scenario: null });
  expect(widgetHost.publishCount).toBe(0);
});

test('merges a run of writes into one refresh with the latest mood', async () => {
  const { logMood, widgetHost, readEntries } = await startEffect();
  widgetHost.publishCount = 0;
  logMood(ANGRY);
  logMood(HAPPY);
  await waitForRefresh();
  expect(widgetHost.publishCount).toBe(1);
  expect(readEntries()[0].mood.label).toBe('Happy');
});

test('does not wait for the delay when the app goes to the background', async () => {
  const { logMood, adapters, readEntries } = await startEffect();
  logMood(ANGRY);
  adapters.appLifecycle.setState('background');
  await jest.advanceTimersByTimeAsync(0);
  expect(readEntries()[0].mood.label).toBe('Angry');
});

test('does not publish on a lifecycle event if nothing changed', async () => {
  const { adapters, widgetHost } = await startEffect();
  adapters.appLifecycle.setState('background');
  await waitForRefresh();
  expect(widgetHost.publishCount).toBe(1);
});

test('starts the timeline on the new date after midnight', async () => {
  const { adapters, syncClock, readEntries } = await startEffect();
  adapters.clock.setNow('2027-03-22T00:00');
  syncClock();
  await waitForRefresh();
  expect(readEntries()[0].date).toBe('2027-03-22');
});

test('starts no refresh while the previous one is running', async () => {
  const { logMood, widgetHost } = await startEffect();
  const publishTimeline = jest
    .spyOn(widgetHost, 'publishTimeline')
    .mockReturnValue(new Promise(() => {}));
  logMood(ANGRY);
  await waitForRefresh();
  logMood(HAPPY);
  await waitForRefresh();
  expect(publishTimeline).toHaveBeenCalledTimes(1);
});

test('removes the old details if the hidden timeline cannot be stored', async () => {
  const { updateSettings, widgetHost } = await startEffect();
  jest
    .spyOn(widgetHost, 'publishTimeline')
    .mockRejectedValue(new Error('ENOSPC'));
  updateSettings({ widgetDetailsHidden: true });
  await waitForRefresh();
  expect(widgetHost.timelineJson).toBeNull();
});

test('retries a failed refresh at the next lifecycle event', async () => {
  const { logMood, adapters, widgetHost, readEntries } = await startEffect();
  jest
    .spyOn(widgetHost, 'publishTimeline')
    .mockRejectedValueOnce(new Error('ENOSPC'));
  logMood(ANGRY);
  await waitForRefresh();
  adapters.appLifecycle.setState('background');
  await waitForRefresh();
  expect(readEntries()[0].mood.label).toBe('Angry');
});

test('leaves the widget cleared after delete-all', async () => {
  const { logMood, deleteAllData, widgetHost } = await startEffect();
  logMood(ANGRY);
  await deleteAllData();
  await waitForRefresh();
  expect(widgetHost.timelineJson).toBeNull();
});
