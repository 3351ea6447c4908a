import { addDays, listDates } from '../../src/domain/date';
import { createMoodEntry, createSymptomEntry } from '../support/createEntries';
import { createPeriods } from '../support/createPeriods';
import { createOpenPause, createTreatment } from '../support/createRecords';
import {
  getButton,
  pressControl,
  renderApp,
  screen,
} from '../support/renderApp';

/** Starts on 1 January, 29 January and 26 February. Today is 21 March. */
const periods = createPeriods([28, 28]);

function listDatesFrom(date, firstOffset, lastOffset) {
  return listDates({
    startDate: addDays(date, firstOffset),
    endDate: addDays(date, lastOffset),
  });
}

/** Anxiety is severe before the last two periods, acne is mild on one day, and the other days are good. */
const anxietyDates = periods
  .slice(1)
  .flatMap(({ startDate }) => listDatesFrom(startDate, -7, -1));
const PATTERN_DIARY = {
  periods,
  symptomEntries: [
    ...anxietyDates.map(date =>
      createSymptomEntry({ date, symptom: 'anxiety', severity: 'severe' }),
    ),
    createSymptomEntry({ date: anxietyDates[0], symptom: 'acne' }),
  ],
  symptomFreeDays: [
    ...listDatesFrom('2027-01-01', -7, -1),
    ...periods.flatMap(({ startDate }) => listDatesFrom(startDate, 3, 9)),
  ].map(date => ({ date })),
};
const PATTERN_SENTENCE =
  'Anxiety was higher in the week before your period in 2 of 3 cycles.';

async function openStatistics(diary = {}, now = undefined) {
  const app = await renderApp({ diary, now });
  await pressControl('Statistics', 'tab');
  return app;
}

async function openPattern(diary = {}, now = undefined) {
  const app = await openStatistics(diary, now);
  await pressControl(/Your pattern/);
  return app;
}

describe('Statistics', () => {
  test('a diary without periods shows happiness by week', async () => {
    await openStatistics({
      moodEntries: [2, 5].map(level =>
        createMoodEntry({ date: '2027-03-21', kind: 'happiness', level }),
      ),
    });

    expect(
      screen.getByRole('img', {
        name: 'Average happiness by week, from 1 to 5: 3.5 in the week of March 21.',
      }),
    ).toBeOnTheScreen();
  });

  test('a range without entries has the empty state', async () => {
    await openStatistics({
      symptomEntries: [createSymptomEntry({ date: '2027-02-21' })],
    });
    expect(screen.getByRole('heading', { name: 'Symptom days' })).toBeVisible();

    await pressControl('1 month', 'radio');

    expect(screen.getByText('Not enough data yet.')).toBeVisible();
  });

  test('a mood that is logged on Today appears on return', async () => {
    await openStatistics();
    await pressControl('Log how you feel');
    await pressControl(/Angry/);

    await pressControl('Statistics', 'tab');

    expect(
      screen.getByRole('img', {
        name: 'Average anger by week, from 1 to 3: 2.0 in the week of March 21.',
      }),
    ).toBeVisible();
  });

  test('the symptom chart has a spoken summary', async () => {
    await openStatistics({
      symptomEntries: [
        createSymptomEntry({ symptom: 'bloating', severity: 'moderate' }),
      ],
    });
    expect(
      screen.getByRole('img', {
        name: 'Bloating: 1 day. Mild: 0, moderate: 1, severe: 0.',
      }),
    ).toBeVisible();
  });

  test('the phase table follows the PMS window setting', async () => {
    await openStatistics({
      periods,
      settings: { pmsWindowDays: 10 },
      moodEntries: [createMoodEntry({ date: '2027-03-16', kind: 'anger' })],
    });
    expect(screen.getByLabelText(/^PMS\. Average anger: 3\.0\./)).toBeVisible();
  });

  test('skipped entries are counted with their reason', async () => {
    await openStatistics({ moodEntries: [createMoodEntry()] });
    expect(
      screen.getByText(/^1 entry is left out: fewer than 3 periods/),
    ).toBeVisible();
  });

  test('phases are hidden while tracking is paused', async () => {
    await openStatistics({
      periods,
      moodEntries: [createMoodEntry({ date: '2027-03-01' })],
      trackingPauses: [createOpenPause('2027-03-15')],
    });
    expect(screen.getByText(/Phases are hidden/)).toBeVisible();
    expect(screen.queryByText('Menstrual')).toBeNull();
  });

  test('the pattern card states the strongest pattern', async () => {
    await openStatistics(PATTERN_DIARY);
    expect(screen.getByText(PATTERN_SENTENCE)).toBeVisible();
  });

  test('the pattern card follows an entry that was added on another tab', async () => {
    await openStatistics({
      ...PATTERN_DIARY,
      // The week before 26 February has three logged days, and needs four.
      symptomEntries: PATTERN_DIARY.symptomEntries.filter(
        ({ date }) => date < '2027-02-22',
      ),
    });
    expect(screen.queryByText(PATTERN_SENTENCE)).toBeNull();
    await pressControl('Calendar', 'tab');
    await pressControl('Previous month');
    await pressControl(/February 22/);
    await pressControl(/^Anxiety/);
    await pressControl('Back');

    await pressControl('Statistics', 'tab');

    expect(screen.getByText(PATTERN_SENTENCE)).toBeVisible();
  });

  test('the phase table follows a period that was started on Today', async () => {
    await openStatistics({
      periods,
      moodEntries: [createMoodEntry({ date: '2027-03-21', kind: 'anger' })],
    });
    await pressControl('Today', 'tab');
    await pressControl('Period started');

    await pressControl('Statistics', 'tab');

    expect(
      screen.getByLabelText(/^Menstrual\. Average anger: 3\.0\./),
    ).toBeVisible();
  });
});

describe('Your pattern', () => {
  test('counts the days logged before the next period', async () => {
    await openPattern({
      periods,
      symptomEntries: [createSymptomEntry({ date: '2027-03-20' })],
    });

    expect(
      screen.getByRole('img', { name: 'Week before: 1 of 4' }),
    ).toBeOnTheScreen();
  });

  test('opens on the strongest pattern', async () => {
    await openPattern(PATTERN_DIARY);
    expect(
      screen.getByRole('heading', { name: PATTERN_SENTENCE }),
    ).toBeVisible();
  });

  test('an item without a pattern still shows its counts', async () => {
    await openPattern(PATTERN_DIARY);

    await pressControl('Acne', 'radio');

    expect(screen.getByText(/^No repeating pattern/)).toBeVisible();
    expect(screen.getByText(/in 0 of 3 cycles/)).toBeVisible();
  });

  test('a grid row speaks both window means', async () => {
    await openPattern(PATTERN_DIARY);
    expect(
      screen.getByRole('img', {
        name: /^Period of February 26, 2027\. Week before: 3\.0\. Days 4 to 10: 0\.0\./,
      }),
    ).toBeVisible();
  });

  test('only treatments during the shown cycles are listed', async () => {
    await openPattern({
      ...PATTERN_DIARY,
      treatments: [
        createTreatment({ name: 'Calcium', startDate: '2027-02-01' }),
        createTreatment({
          name: 'Iron',
          startDate: '2026-01-01',
          endDate: '2026-02-01',
        }),
      ],
    });
    expect(screen.getByText('Calcium')).toBeVisible();
    expect(screen.queryByText('Iron')).toBeNull();
  });

  test('with too little data it shows the progress of the unfinished cycle', async () => {
    await openPattern(
      {
        periods,
        symptomFreeDays: [{ date: '2027-02-24' }, { date: '2027-02-25' }],
      },
      '2027-02-28T10:00',
    );
    expect(screen.getByText(/It takes 2 more cycles/)).toBeVisible();
    expect(
      screen.getByRole('img', { name: 'Week before: 2 of 4' }),
    ).toBeVisible();
    expect(
      screen.getByText('This cycle can be compared from March 8.'),
    ).toBeVisible();
  });

  test.each(['Report for your doctor', 'Treatments', 'Daily check-in'])(
    '%s is offered without periods',
    async name => {
      await openPattern();
      expect(getButton(new RegExp(name))).toBeEnabled();
    },
  );
});
