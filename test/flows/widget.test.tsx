import { findWidgetEntry, parseWidgetTimeline } from '../../src/domain/widget';
import {
  getButton,
  pressControls,
  pressTopmostControl,
  renderApp,
  screen,
} from '../support/renderApp';

async function renderWithPrediction(options = {}) {
  const app = await renderApp({ scenario: 'threePeriods', ...options });
  const readTimeline = () =>
    parseWidgetTimeline(app.adapters.widgetHost.timelineJson);
  return { ...app, readTimeline };
}

test('last opened on 21 March, the widget on 23 March says 3 days and no mood', async () => {
  const { readTimeline } = await renderWithPrediction();
  await pressTopmostControl(/^Angry/);
  expect(findWidgetEntry(readTimeline(), '2027-03-21').mood.label).toBe(
    'Angry',
  );
  expect(findWidgetEntry(readTimeline(), '2027-03-23')).toMatchObject({
    headline: '3 days',
    snapshot: { todayMood: null },
  });
});

test('a widget failure does not fail a diary write', async () => {
  const { adapters, readDiary } = await renderWithPrediction();
  const error = new Error('App Group is unavailable');
  const publishTimeline = jest
    .spyOn(adapters.widgetHost, 'publishTimeline')
    .mockRejectedValue(error);
  jest.spyOn(adapters.widgetHost, 'clearTimeline').mockRejectedValue(error);
  await pressTopmostControl(/^Angry/);
  expect(publishTimeline).toHaveBeenCalled();
  expect(getButton('Undo')).toBeOnTheScreen();
  expect((await readDiary()).moodEntries).toHaveLength(1);
});

test('the Widget screen previews both sizes with the diary', async () => {
  await renderWithPrediction();
  await pressTopmostControl(/^Angry/);
  await pressControls('Settings', /^Home screen widget/);
  expect(
    screen.getByRole('img', {
      name: /^Small widget: PMS, 5 days until period/,
    }),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('img', { name: /^Medium widget: .*Today’s mood: Angry$/ }),
  ).toBeOnTheScreen();
});

test('hiding the details removes them from the preview and the stored timeline', async () => {
  const { readTimeline } = await renderWithPrediction();
  await pressControls('Settings', /^Home screen widget/);
  await pressTopmostControl('Hide details', 'switch');
  expect(
    screen.getByRole('img', { name: 'Small widget: Open app' }),
  ).toBeOnTheScreen();
  expect(readTimeline().entries).toEqual([]);
});

test('the user can show the details that the app lock hides', async () => {
  const { readTimeline } = await renderWithPrediction({
    diary: { settings: { appLockEnabled: true } },
  });
  await pressControls('Settings', /^Home screen widget/);
  expect(readTimeline().entries).toEqual([]);
  await pressTopmostControl('Hide details', 'switch');
  expect(readTimeline().entries[0].headline).toBe('5 days');
});
