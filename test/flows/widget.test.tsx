import { findWidgetEntry, parseWidgetTimeline } from '../../src/domain/widget';
import { WIDGET_REFRESH_DELAY_MILLISECONDS } from '../../src/store/effects/widgetEffect';
import { advanceTimers, renderApp, screen } from '../support/renderApp';

async function renderDiary(options = {}) {
  const app = await renderApp({ scenario: 'threePeriods', ...options });
  async function press(name, role = 'button') {
    await app.user.press(screen.getByRole(role, { name }));
    await advanceTimers(WIDGET_REFRESH_DELAY_MILLISECONDS);
  }
  async function openWidgetScreen() {
    await press('Settings', 'tab');
    await press(/^Home screen widget/);
  }
  const readTimeline = () =>
    parseWidgetTimeline(app.adapters.widgetHost.timelineJson);
  return { ...app, press, openWidgetScreen, readTimeline };
}

test('last opened on 21 March, the widget on 23 March says 3 days and no mood', async () => {
  const { press, readTimeline } = await renderDiary();
  await press(/^Angry/);
  expect(findWidgetEntry(readTimeline(), '2027-03-21').mood.label).toBe(
    'Angry',
  );
  expect(findWidgetEntry(readTimeline(), '2027-03-23')).toMatchObject({
    headline: '3 days',
    snapshot: { todayMood: null },
  });
});

test('a widget failure does not fail a diary write', async () => {
  const { adapters, press, readDiary } = await renderDiary();
  const error = new Error('App Group is unavailable');
  const publishTimeline = jest
    .spyOn(adapters.widgetHost, 'publishTimeline')
    .mockRejectedValue(error);
  jest.spyOn(adapters.widgetHost, 'clearTimeline').mockRejectedValue(error);
  await press(/^Angry/);
  expect(publishTimeline).toHaveBeenCalled();
  expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
  expect((await readDiary()).moodEntries).toHaveLength(1);
});

test('the Widget screen previews both sizes with the diary', async () => {
  const { press, openWidgetScreen } = await renderDiary();
  await press(/^Angry/);
  await openWidgetScreen();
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
  const { press, openWidgetScreen, readTimeline } = await renderDiary();
  await openWidgetScreen();
  await press('Hide details', 'switch');
  expect(
    screen.getByRole('img', { name: 'Small widget: Open app' }),
  ).toBeOnTheScreen();
  expect(readTimeline().entries).toEqual([]);
});

test('the user can show the details that the app lock hides', async () => {
  const { press, openWidgetScreen, readTimeline } = await renderDiary({
    diary: { settings: { appLockEnabled: true } },
  });
  await openWidgetScreen();
  expect(readTimeline().entries).toEqual([]);
  await press('Hide details', 'switch');
  expect(readTimeline().entries[0].headline).toBe('5 days');
});
