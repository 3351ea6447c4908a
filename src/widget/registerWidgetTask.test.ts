import { AppRegistry } from 'react-native';
import { createPeriods } from '../../test/support/createPeriods';
import { createTestAdapters } from '../../test/support/createTestAdapters';
import { DEFAULT_SETTINGS } from '../domain/model';
import { loadLocalization } from '../i18n/localization';
import { createWidgetTimeline } from '../services/widget/createWidgetTimeline';
import { getColors } from '../theme';
import { registerWidgetTask } from './registerWidgetTask';
import { ANDROID_WIDGET_NAME, getTimelinePath } from './widgetRenderer';

// Only the library's native module is replaced, so its own code builds the view tree.
const mockDrawWidget = jest.fn();
jest.mock('react-native-android-widget/lib/commonjs/AndroidWidget', () => ({
  AndroidWidget: { drawWidgetById: views => mockDrawWidget(views) },
}));

const SMALL_WIDTH = 160;
const MEDIUM_WIDTH = 330;

/** The app was last opened on 21 March, 5 days before the predicted period. */
async function createTimelineJson(adapters, settings = DEFAULT_SETTINGS) {
  return JSON.stringify(
    createWidgetTimeline({
      periods: createPeriods([28, 28]),
      trackingPauses: [],
      settings,
      currentDate: '2027-03-21',
      todayMood: { kind: 'anger', level: 2 },
      localization: await loadLocalization(
        settings,
        adapters.deviceLocale.getPreferences(),
      ),
    }),
  );
}

async function runTask({
  now = '2027-03-21T14:05',
  width = MEDIUM_WIDTH,
  createJson = createTimelineJson,
} = {}) {
  const adapters = await createTestAdapters({ now });
  const json = await createJson(adapters);
  if (json !== null) {
    await adapters.fileSystem.createPrivateDirectory();
    await adapters.fileSystem.writeTextFile(
      getTimelinePath(adapters.fileSystem),
      json,
    );
  }
  const registerTask = jest
    .spyOn(AppRegistry, 'registerHeadlessTask')
    .mockImplementation(() => {});
  registerWidgetTask(adapters);
  const [, getTask] = registerTask.mock.lastCall;
  await getTask()({
    widgetName: ANDROID_WIDGET_NAME,
    widgetId: 1,
    widgetAction: 'WIDGET_UPDATE',
    width,
    height: 160,
  });
  return mockDrawWidget.mock.lastCall[0];
}

function listTexts(view): string[] {
  return view.type === 'TextWidget'
    ? [view.props.text]
    : view.children.flatMap(listTexts);
}

test('shows the phase and the countdown in the small size', async () => {
  const { light } = await runTask({ width: SMALL_WIDTH });
  expect(listTexts(light)).toEqual(['PMS', '5 days', 'until period']);
});

test("adds today's mood in the medium size", async () => {
  const { light } = await runTask();
  expect(listTexts(light)).toEqual([
    'PMS',
    '5 days',
    'until period',
    'Angry',
    'Today’s mood',
  ]);
});

test('shows 3 days and no mood on 23 March with the app closed', async () => {
  const { light } = await runTask({ now: '2027-03-23T00:10' });
  expect(listTexts(light)).toEqual([
    'PMS',
    '3 days',
    'until period',
    'Not logged',
    'Today’s mood',
  ]);
});

test('shows the reason when the prediction has ended', async () => {
  const { light } = await runTask({
    now: '2027-05-01T09:00',
    width: SMALL_WIDTH,
  });
  expect(listTexts(light)).toEqual(['Unknown', 'No recent period']);
});

test.each([
  ['missing', { createJson: async () => null }],
  ['truncated', { createJson: async () => '{"version":1,"sty' }],
  ['of another version', { createJson: async () => '{"version":2}' }],
  ['expired', { now: '2027-05-20T09:00' }],
  [
    'hidden',
    {
      createJson: adapters =>
        createTimelineJson(adapters, {
          ...DEFAULT_SETTINGS,
          appLockEnabled: true,
        }),
    },
  ],
])('shows "Open app" when the timeline is %s', async (_state, options) => {
  const { light } = await runTask(options);
  expect(listTexts(light)).toEqual(['Open app']);
});

test('opens Today on a tap', async () => {
  const { light } = await runTask();
  expect(light.props).toMatchObject({
    clickAction: 'OPEN_URI',
    clickActionData: { uri: 'ebbnote://today' },
  });
});

test('labels the image for a screen reader', async () => {
  const { light } = await runTask({ width: SMALL_WIDTH });
  expect(light.props.accessibilityLabel).toBe(
    'PMS, 5 days until period, Day 24 of cycle',
  );
});

test('draws a dark variant', async () => {
  const { dark } = await runTask();
  expect(dark.props.backgroundGradient.to).toBe(
    getColors('coral', 'dark').surface,
  );
});
