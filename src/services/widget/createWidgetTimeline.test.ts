import {
  createPeriod,
  createPeriods,
} from '../../../test/support/createPeriods';
import { createOpenPause } from '../../../test/support/createRecords';
import { DEFAULT_SETTINGS } from '../../domain/model';
import { findWidgetEntry, parseWidgetTimeline } from '../../domain/widget';
import { loadLocalization } from '../../i18n/localization';
import { getColors } from '../../theme';
import { createWidgetTimeline } from './createWidgetTimeline';

const DEVICE = {
  languageTags: ['en-US'],
  region: 'US',
  uses24HourClock: false,
};

/** The last start is 26 February, so the next is predicted for 26 March. */
async function createTimeline({ settings: changes = {}, ...input } = {}) {
  const settings = { ...DEFAULT_SETTINGS, ...changes };
  return createWidgetTimeline({
    periods: createPeriods([28, 28]),
    trackingPauses: [],
    currentDate: '2027-03-21',
    todayMood: { kind: 'anger', level: 2 },
    localization: await loadLocalization(settings, DEVICE),
    settings,
    ...input,
  });
}

describe('entries', () => {
  test('cover 60 days from the current date', async () => {
    const dates = (await createTimeline()).entries.map(entry => entry.date);
    expect([dates.length, dates[0], dates[59]]).toEqual([
      60,
      '2027-03-21',
      '2027-05-19',
    ]);
  });

  test.each([
    ['2027-03-21', 'PMS', '5 days', 'until period'],
    ['2027-03-25', 'PMS', '1 day', 'until period'],
    ['2027-03-26', 'PMS', 'Today', 'period expected'],
    ['2027-03-28', 'PMS', '2 days', 'late'],
    ['2027-05-01', 'Unknown', 'No recent period', null],
  ])('read on %s: %s, %s, %s', async (date, label, headline, caption) => {
    expect(findWidgetEntry(await createTimeline(), date)).toMatchObject({
      phase: { label },
      headline,
      caption,
    });
  });

  test('ask for periods in an empty diary', async () => {
    const { entries } = await createTimeline({ periods: [] });
    expect(entries[0]).toMatchObject({
      headline: 'Needs 3 periods',
      segments: [],
    });
  });

  test('count cycle days until there are enough periods to predict', async () => {
    const { entries } = await createTimeline({
      periods: [createPeriod('2027-03-19', null)],
    });
    expect(entries[0]).toMatchObject({
      phase: { label: 'Menstrual' },
      headline: 'Day 3',
      caption: 'Needs 3 periods',
    });
  });

  test('say that tracking is paused', async () => {
    const { entries } = await createTimeline({
      trackingPauses: [createOpenPause('2027-03-10')],
    });
    expect(entries[0].headline).toBe('Tracking paused');
  });

  test('hold the mood only on its own date', async () => {
    const { entries } = await createTimeline();
    expect(entries.slice(0, 2).map(entry => entry.mood.label)).toEqual([
      'Angry',
      'Not logged',
    ]);
  });

  test("never hold the mood's note", async () => {
    const timeline = await createTimeline({
      todayMood: { kind: 'anger', level: 2, note: 'private words' },
    });
    expect(JSON.stringify(timeline)).not.toContain('private words');
  });

  test('draw only the current phase of the bar at full opacity', async () => {
    const { segments } = (await createTimeline()).entries[0];
    expect(
      segments.filter(({ color }) => color.light.endsWith('ff')),
    ).toMatchObject([{ dayCount: 7 }]);
  });

  test('name the mood to a screen reader only in the medium size', async () => {
    expect((await createTimeline()).entries[0]).toMatchObject({
      smallSummary: 'PMS, 5 days until period, Day 24 of cycle',
      mediumSummary:
        'PMS, 5 days until period, Day 24 of cycle, Today’s mood: Angry',
    });
  });
});

test.each([
  [null, false, 60],
  [null, true, 0],
  [true, false, 0],
  [false, true, 60],
])(
  'with widgetDetailsHidden %s and appLockEnabled %s stores %i entries',
  async (widgetDetailsHidden, appLockEnabled, entryCount) => {
    const timeline = await createTimeline({
      settings: { widgetDetailsHidden, appLockEnabled },
    });
    expect(timeline.entries).toHaveLength(entryCount);
  },
);

describe('style', () => {
  test.each([
    ['system', 'light', 'dark'],
    ['light', 'light', 'light'],
    ['dark', 'dark', 'dark'],
  ] as const)(
    'in dark mode "%s" has %s and %s colors',
    async (darkMode, light, dark) => {
      const { style } = await createTimeline({
        settings: { themeColor: 'lavender', darkMode },
      });
      expect(style.backgroundTop).toEqual({
        light: getColors('lavender', light).accentSoft,
        dark: getColors('lavender', dark).accentSoft,
      });
    },
  );

  test.each([
    ['en', 'BricolageGrotesque-Bold'],
    ['th', 'NotoSansThai-Bold'],
    ['ja', null],
  ])('in language %s has the headline font %s', async (language, font) => {
    const { style } = await createTimeline({ settings: { language } });
    expect(style.headlineFont).toBe(font);
  });
});

test('survives serialization', async () => {
  const timeline = await createTimeline();
  expect(parseWidgetTimeline(JSON.stringify(timeline))).toEqual(timeline);
});
