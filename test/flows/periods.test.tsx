import { DOUBLE_TAP_MILLISECONDS } from '../../src/hooks/useSinglePress';
import { createPeriod, createPeriods } from '../support/createPeriods';
import {
  advanceTimers,
  pickDateTime,
  renderApp,
  screen,
} from '../support/renderApp';

const threePeriods = createPeriods([28, 28]);
const openPeriods = threePeriods.with(2, createPeriod('2027-02-26', null));
const longCyclePeriods = createPeriods([28, 28, 28, 28, 28, 28, 56]);

async function renderDiary(periods, date = '2027-03-21') {
  const app = await renderApp({ diary: { periods }, now: `${date}T14:05` });

  async function pressButton(name) {
    await app.user.press(screen.getAllByRole('button', { name }).at(-1));
    await advanceTimers(DOUBLE_TAP_MILLISECONDS);
  }

  return {
    ...app,
    pressButton,
    async pickDate(label, value) {
      await pressButton(new RegExp(`^${label}:`));
      await pickDateTime(value);
    },
    async openDay(name) {
      await app.user.press(screen.getByRole('tab', { name: 'Calendar' }));
      await pressButton(new RegExp(name));
    },
    listPeriods: async () =>
      (await app.readDiary()).periods.map(
        ({ startDate, endDate }) => `${startDate}/${endDate ?? 'open'}`,
      ),
  };
}

const getRing = () =>
  screen.getByRole('img', {
    name: /^(Phase unknown|PMS|Luteal|Ovulation|Follicular|Menstrual),/,
  });

describe('the ring', () => {
  test.each([
    [
      '2027-03-21',
      'PMS, 5 days until period, Day 24 of cycle',
      'Likely between March 24 and March 28',
    ],
    [
      '2027-03-12',
      'Ovulation, 14 days until period, Day 15 of cycle',
      'Ovulation is an estimate, not for contraception.',
    ],
    [
      '2027-03-26',
      'PMS, Period expected today, Day 29 of cycle',
      'Likely between March 24 and March 28',
    ],
    [
      '2027-03-27',
      'PMS, Period late by 1 day, Day 30 of cycle',
      'Still within your likely range, up to March 28.',
    ],
    [
      '2027-03-29',
      'PMS, Period late by 3 days, Day 32 of cycle',
      'It was predicted for March 26. Cycles can vary.',
    ],
    [
      '2027-04-28',
      'Phase unknown, No recent period, Day 62 of cycle',
      'Your last logged period started on February 26, 2027.',
    ],
  ])('on %s reads "%s"', async (date, summary, note) => {
    await renderDiary(threePeriods, date);

    expect(getRing()).toHaveAccessibleName(summary);
    expect(screen.getByText(note)).toBeOnTheScreen();
  });

  test('moves on when the app resumes the next morning', async () => {
    const app = await renderDiary(threePeriods);

    await app.sendToBackground();
    app.adapters.clock.advanceBy(18 * 3_600_000);
    await app.returnToForeground();

    expect(getRing()).toHaveAccessibleName(/4 days until period/);
  });
});

describe('the period button', () => {
  test('makes one open record from a double tap', async () => {
    const { user, listPeriods } = await renderDiary([]);
    const button = screen.getByRole('button', { name: 'Period started' });

    await user.press(button);
    await user.press(button);

    expect(await listPeriods()).toEqual(['2027-03-21/open']);
  });

  test('reads the date from the clock at the tap', async () => {
    const { adapters, pressButton, listPeriods } = await renderDiary([]);

    adapters.clock.advanceBy(10.5 * 3_600_000);
    await pressButton('Period started');

    expect(await listPeriods()).toEqual(['2027-03-22/open']);
  });

  test('offers Undo', async () => {
    const { pressButton, listPeriods } = await renderDiary([]);

    await pressButton('Period started');
    await pressButton('Undo');

    expect(await listPeriods()).toEqual([]);
  });

  test('offers to change the day', async () => {
    const { pressButton, pickDate, listPeriods } = await renderDiary([]);

    await pressButton('Period started');
    await pressButton('Change day');
    await pickDate('Start date', '2027-03-20');
    await pressButton('Save');

    expect(await listPeriods()).toEqual(['2027-03-20/open']);
  });

  test('ends a period within its average length today', async () => {
    const { pressButton, listPeriods } = await renderDiary([
      createPeriod('2027-03-17', null),
    ]);

    await pressButton('Period ended');

    expect(await listPeriods()).toEqual(['2027-03-17/2027-03-21']);
  });

  test('reopens a period that ended today', async () => {
    const { pressButton, listPeriods } = await renderDiary([
      createPeriod('2027-03-17'),
    ]);

    await pressButton('Reopen period');

    expect(await listPeriods()).toEqual(['2027-03-17/open']);
  });

  test('asks for the day once the average length has passed', async () => {
    const { pressButton, pickDate, listPeriods } = await renderDiary([
      createPeriod('2027-03-14', null),
    ]);

    await pressButton('Period ended');
    await pressButton('Pick another day');
    await pickDate('End date', '2027-03-19');
    await pressButton('Save');

    expect(await listPeriods()).toEqual(['2027-03-14/2027-03-19']);
  });

  test('reports a failed write', async () => {
    const { adapters, pressButton } = await renderDiary([]);

    adapters.disk.isFull = true;
    await pressButton('Period started');

    expect(screen.getByText(/That wasn’t saved/)).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: 'Period started' }),
    ).toBeOnTheScreen();
  });
});

test('one tap accepts the suggested end of a forgotten period', async () => {
  const { pressButton, listPeriods } = await renderDiary(openPeriods);

  await pressButton('It ended on March 2');

  expect(await listPeriods()).toContain('2027-02-26/2027-03-02');
  expect(
    screen.getByRole('button', { name: 'Period started' }),
  ).toBeOnTheScreen();
});

describe('the sheet for the last three periods', () => {
  test('gives a prediction from three start dates', async () => {
    const { pressButton, pickDate } = await renderDiary([]);

    await pressButton('Log your period to see phases');
    await pickDate('Period 1 start', '2027-01-01');
    await pickDate('Period 2 start', '2027-01-29');
    await pickDate('Period 3 start', '2027-02-26');
    await pressButton('Save');

    expect(getRing()).toHaveAccessibleName(/^PMS, 5 days until period/);
  });

  test('saves only the rows that are not skipped', async () => {
    const { pressButton, pickDate, listPeriods } = await renderDiary([]);

    await pressButton('Log your period to see phases');
    await pickDate('Period 1 start', '2027-02-26');
    await pickDate('Period 3 start', '2027-01-01');
    await pressButton('Skip period 1');
    await pressButton('Save');

    expect(await listPeriods()).toEqual(['2027-01-01/2027-01-05']);
  });

  test('saves nothing when two rows overlap', async () => {
    const { pressButton, pickDate, listPeriods } = await renderDiary([]);

    await pressButton('Log your period to see phases');
    await pickDate('Period 1 start', '2027-02-26');
    await pickDate('Period 2 start', '2027-02-27');
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(
      /overlaps the period that started on February 26/,
    );
    expect(await listPeriods()).toEqual([]);
  });
});

describe('the question about a 56-day cycle', () => {
  test('restores the 28-day prediction when the cycle is excluded', async () => {
    const { pressButton } = await renderDiary(longCyclePeriods);

    await pressButton('Review');
    await pressButton('Exclude this cycle');

    expect(getRing()).toHaveAccessibleName(/5 days until period/);
  });

  test('prefills the missing period', async () => {
    const { pressButton, listPeriods } = await renderDiary(longCyclePeriods);

    await pressButton('Review');
    await pressButton('Add the missing period');
    await pressButton('Save');

    expect(await listPeriods()).toContain('2027-01-29/2027-02-02');
  });

  test('is not asked again after a restart once the cycle is kept', async () => {
    const { pressButton, restartApp } = await renderDiary(longCyclePeriods);

    await pressButton('Review');
    await pressButton('Keep it as it is');
    await restartApp();

    expect(screen.queryByText(/Did a period go unlogged/)).toBeNull();
  });
});

describe('Day Detail', () => {
  test('marks a recent day as the start', async () => {
    const { openDay, pressButton, listPeriods } = await renderDiary([]);

    await openDay('March 19, 2027');
    await pressButton('Mark as period start');

    expect(await listPeriods()).toEqual(['2027-03-19/open']);
  });

  test('marks a day as the end', async () => {
    const { openDay, pressButton, listPeriods } =
      await renderDiary(threePeriods);

    await openDay('March 4, 2027');
    await pressButton('Mark as period end');

    expect(await listPeriods()).toContain('2027-02-26/2027-03-04');
  });

  test('moves a nearby start', async () => {
    const { openDay, pressButton, listPeriods } = await renderDiary([
      createPeriod('2027-03-15'),
    ]);

    await openDay('March 13, 2027');
    await pressButton('Mark as period start');
    await pressButton('Move its start to March 13');

    expect(await listPeriods()).toEqual(['2027-03-13/2027-03-19']);
  });

  test('ends an open period before it starts a new one', async () => {
    const { openDay, pressButton, listPeriods } = await renderDiary([
      createPeriod('2027-02-26', null),
    ]);

    await openDay('March 20, 2027');
    await pressButton('Mark as period start');
    await pressButton('It ended on March 2');

    expect(await listPeriods()).toEqual([
      '2027-02-26/2027-03-02',
      '2027-03-20/open',
    ]);
  });

  test('shows a future day without period actions', async () => {
    const { openDay } = await renderDiary(threePeriods);

    await openDay('March 27, 2027');

    expect(
      screen.getByRole('heading', { name: 'Predicted period' }),
    ).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Mark as/ })).toBeNull();
  });
});

describe('Periods', () => {
  async function renderPeriodsScreen(periods) {
    const app = await renderDiary(periods);
    await app.pressButton('Periods');
    return app;
  }

  test('predicts once a third period is added', async () => {
    const { pressButton, pickDate } = await renderPeriodsScreen(
      threePeriods.slice(0, 2),
    );

    await pressButton('Add a period');
    await pickDate('Start date', '2027-02-26');
    await pressButton('Save');

    expect(screen.getByLabelText('Average cycle: 28 days')).toBeOnTheScreen();
    expect(screen.getByText('Next period: March 26')).toBeOnTheScreen();
  });

  test('flags a cycle over 60 days as irregular', async () => {
    await renderPeriodsScreen(createPeriods([28, 61]));

    expect(screen.getAllByText('Irregular')).toHaveLength(1);
  });

  test('includes an excluded cycle again', async () => {
    const { pressButton } = await renderPeriodsScreen(
      threePeriods.with(0, { ...threePeriods[0], cycleReview: 'excluded' }),
    );

    await pressButton('Include the cycle from January 1, 2027');

    expect(screen.getByText('Next period: March 26')).toBeOnTheScreen();
  });

  test('rejects an end before the start and saves nothing', async () => {
    const { pressButton, pickDate, listPeriods } = await renderPeriodsScreen(
      [],
    );

    await pressButton('Add a period');
    await pickDate('Start date', '2027-02-26');
    await pickDate('End date', '2027-02-25');
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'The end is before the start. Choose February 26 or a later day.',
    );
    expect(await listPeriods()).toEqual([]);
  });

  test('keeps the chosen dates after a failed write', async () => {
    const { adapters, pressButton, pickDate } = await renderPeriodsScreen([]);

    await pressButton('Add a period');
    await pickDate('Start date', '2027-02-26');
    adapters.disk.isFull = true;
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/That wasn’t saved/);
    expect(
      screen.getByLabelText('Start date: February 26, 2027'),
    ).toBeOnTheScreen();
  });

  test('asks for the end of an open period when a later one is added', async () => {
    const { pressButton, listPeriods } = await renderPeriodsScreen([
      createPeriod('2027-02-26', null),
    ]);

    await pressButton('Add a period');
    await pressButton('Save');
    await pressButton('It ended on March 2');

    expect(await listPeriods()).toEqual([
      '2027-02-26/2027-03-02',
      '2027-03-21/open',
    ]);
  });

  test('drops the prediction when a period is deleted', async () => {
    const { pressButton } = await renderPeriodsScreen(threePeriods);

    await pressButton(/Jan 29/);
    await pressButton('Delete period');
    await pressButton('Delete');

    expect(
      screen.getByRole('heading', { name: 'Needs 3 periods' }),
    ).toBeOnTheScreen();
  });

  test('clears an exclusion when the next start moves', async () => {
    const { pressButton, pickDate, readDiary } = await renderPeriodsScreen(
      threePeriods.with(0, { ...threePeriods[0], cycleReview: 'excluded' }),
    );

    await pressButton(/Jan 29/);
    await pickDate('Start date', '2027-01-30');
    await pressButton('Save');

    expect((await readDiary()).periods[0].cycleReview).toBeNull();
  });
});

describe('cycle settings', () => {
  async function changeCycleSettings(buttonNames) {
    const app = await renderDiary(threePeriods);
    for (const name of [
      'Periods',
      'Cycle settings',
      ...buttonNames,
      'Back',
      'Back',
    ]) {
      await app.pressButton(name);
    }
    return app;
  }

  test('a 4-day PMS window makes the fifth day before the period luteal', async () => {
    await changeCycleSettings(Array(3).fill('Decrease: PMS window'));

    expect(getRing()).toHaveAccessibleName(/^Luteal/);
  });

  test('a pause hides the phase and the prediction', async () => {
    await changeCycleSettings(['Pause tracking']);

    expect(getRing()).toHaveAccessibleName('Phase unknown, Tracking paused');
  });

  test('resuming on a later day stores the end of the pause', async () => {
    const { adapters, pressButton, readDiary } = await changeCycleSettings([
      'Pause tracking',
    ]);

    adapters.clock.advanceBy(48 * 3_600_000);
    await pressButton('Resume tracking');

    expect((await readDiary()).trackingPauses).toMatchObject([
      { startDate: '2027-03-21', endDate: '2027-03-23' },
    ]);
  });

  test('a pause that includes today again after travel can be resumed', async () => {
    const trackingPauses = [
      { id: 'pause', startDate: '2027-03-01', endDate: '2027-03-22' },
    ];
    const { user } = await renderApp({
      diary: { periods: threePeriods, trackingPauses },
    });

    await user.press(screen.getByRole('button', { name: 'Periods' }));
    await user.press(screen.getByRole('button', { name: 'Cycle settings' }));

    expect(
      screen.getByRole('button', { name: 'Resume tracking' }),
    ).toBeOnTheScreen();
  });

  test('resuming on the same day leaves no pause', async () => {
    const { readDiary } = await changeCycleSettings([
      'Pause tracking',
      'Resume tracking',
    ]);

    expect((await readDiary()).trackingPauses).toEqual([]);
  });
});

describe('bleeding that resumes two days after the end', () => {
  test.each([
    ['Continue that period', '2027-02-26/open'],
    ['Log a separate period', '2027-03-04/open'],
  ])('"%s" makes %s the latest period', async (answer, expectedPeriod) => {
    const { pressButton, listPeriods } = await renderDiary(
      threePeriods,
      '2027-03-04',
    );
    await pressButton('Period started');

    await pressButton(answer);

    expect((await listPeriods()).at(-1)).toBe(expectedPeriod);
  });
});
