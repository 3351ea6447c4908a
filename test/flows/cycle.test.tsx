import { createPeriod, createPeriods } from '../support/createPeriods';
import {
  getButton,
  pickDate,
  pressTopmostControl,
  screen,
} from '../support/renderApp';
import { getCycleRing, renderWithPeriods } from '../support/renderWithPeriods';

const THREE_PERIODS = createPeriods([28, 28]);
const OPEN_PERIODS = THREE_PERIODS.with(2, createPeriod('2027-02-26', null));
const LONG_CYCLE_PERIODS = createPeriods([28, 28, 28, 28, 28, 28, 56]);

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
    await renderWithPeriods(THREE_PERIODS, date);

    expect(getCycleRing()).toHaveAccessibleName(summary);
    expect(screen.getByText(note)).toBeOnTheScreen();
  });

  test('moves on when the app resumes the next morning', async () => {
    const app = await renderWithPeriods(THREE_PERIODS);

    await app.sendToBackground();
    app.adapters.clock.advanceBy(18 * 3_600_000);
    await app.returnToForeground();

    expect(getCycleRing()).toHaveAccessibleName(/4 days until period/);
  });
});

describe('the period button', () => {
  test('makes one open record from a double tap', async () => {
    const { user, listPeriods } = await renderWithPeriods([]);
    const button = getButton('Period started');

    await user.press(button);
    await user.press(button);

    expect(await listPeriods()).toEqual(['2027-03-21/open']);
  });

  test('reads the date from the clock at the tap', async () => {
    const { adapters, listPeriods } = await renderWithPeriods([]);

    adapters.clock.advanceBy(10.5 * 3_600_000);
    await pressTopmostControl('Period started');

    expect(await listPeriods()).toEqual(['2027-03-22/open']);
  });

  test('offers Undo', async () => {
    const { listPeriods } = await renderWithPeriods([]);

    await pressTopmostControl('Period started');
    await pressTopmostControl('Undo');

    expect(await listPeriods()).toEqual([]);
  });

  test('offers to change the day', async () => {
    const { listPeriods } = await renderWithPeriods([]);

    await pressTopmostControl('Period started');
    await pressTopmostControl('Change day');
    await pickDate('Start date', '2027-03-20');
    await pressTopmostControl('Save');

    expect(await listPeriods()).toEqual(['2027-03-20/open']);
  });

  test('ends a period within its average length today', async () => {
    const { listPeriods } = await renderWithPeriods([
      createPeriod('2027-03-17', null),
    ]);

    await pressTopmostControl('Period ended');

    expect(await listPeriods()).toEqual(['2027-03-17/2027-03-21']);
  });

  test('reopens a period that ended today', async () => {
    const { listPeriods } = await renderWithPeriods([
      createPeriod('2027-03-17'),
    ]);

    await pressTopmostControl('Reopen period');

    expect(await listPeriods()).toEqual(['2027-03-17/open']);
  });

  test('asks for the day once the average length has passed', async () => {
    const { listPeriods } = await renderWithPeriods([
      createPeriod('2027-03-14', null),
    ]);

    await pressTopmostControl('Period ended');
    await pressTopmostControl('Pick another day');
    await pickDate('End date', '2027-03-19');
    await pressTopmostControl('Save');

    expect(await listPeriods()).toEqual(['2027-03-14/2027-03-19']);
  });

  test('reports a failed write', async () => {
    const { adapters } = await renderWithPeriods([]);

    adapters.disk.isFull = true;
    await pressTopmostControl('Period started');

    expect(screen.getByText(/That wasn’t saved/)).toBeOnTheScreen();
    expect(getButton('Period started')).toBeOnTheScreen();
  });
});

test('one tap accepts the suggested end of a forgotten period', async () => {
  const { listPeriods } = await renderWithPeriods(OPEN_PERIODS);

  await pressTopmostControl('It ended on March 2');

  expect(await listPeriods()).toContain('2027-02-26/2027-03-02');
  expect(getButton('Period started')).toBeOnTheScreen();
});

describe('the sheet for the last three periods', () => {
  test('gives a prediction from three start dates', async () => {
    await renderWithPeriods([]);

    await pressTopmostControl('Log your period to see phases');
    await pickDate('Period 1 start', '2027-01-01');
    await pickDate('Period 2 start', '2027-01-29');
    await pickDate('Period 3 start', '2027-02-26');
    await pressTopmostControl('Save');

    expect(getCycleRing()).toHaveAccessibleName(/^PMS, 5 days until period/);
  });

  test('saves only the rows that are not skipped', async () => {
    const { listPeriods } = await renderWithPeriods([]);

    await pressTopmostControl('Log your period to see phases');
    await pickDate('Period 1 start', '2027-02-26');
    await pickDate('Period 3 start', '2027-01-01');
    await pressTopmostControl('Skip period 1');
    await pressTopmostControl('Save');

    expect(await listPeriods()).toEqual(['2027-01-01/2027-01-05']);
  });

  test('saves nothing when two rows overlap', async () => {
    const { listPeriods } = await renderWithPeriods([]);

    await pressTopmostControl('Log your period to see phases');
    await pickDate('Period 1 start', '2027-02-26');
    await pickDate('Period 2 start', '2027-02-27');
    await pressTopmostControl('Save');

    expect(
      screen.getByRole('alert', {
        name: /overlaps the period that started on February 26/,
      }),
    ).toBeOnTheScreen();
    expect(await listPeriods()).toEqual([]);
  });

  test('names the invalid field above the Save button', async () => {
    await renderWithPeriods([]);

    await pressTopmostControl('Log your period to see phases');
    await pickDate('Period 3 start', '2027-01-10');
    await pickDate('Period 3 end', '2027-01-09');
    await pressTopmostControl('Save');

    expect(screen.getAllByRole('alert').at(-1)).toHaveTextContent(
      'Check “Period 3 end”.',
    );
  });
});

test.each([
  ['irregular', createPeriods([70, 28])],
  [
    'excluded',
    THREE_PERIODS.with(0, { ...THREE_PERIODS[0], cycleReview: 'excluded' }),
  ],
])(
  'with three periods and an %s cycle, the prompt opens Periods',
  async (_status, periods) => {
    await renderWithPeriods(periods);

    await pressTopmostControl('Review your periods');

    expect(screen.getByRole('heading', { name: 'Periods' })).toBeOnTheScreen();
  },
);

describe('the question about a 56-day cycle', () => {
  test('restores the 28-day prediction when the cycle is excluded', async () => {
    await renderWithPeriods(LONG_CYCLE_PERIODS);

    await pressTopmostControl('Review');
    await pressTopmostControl('Exclude this cycle');

    expect(getCycleRing()).toHaveAccessibleName(/5 days until period/);
  });

  test('prefills the missing period', async () => {
    const { listPeriods } = await renderWithPeriods(LONG_CYCLE_PERIODS);

    await pressTopmostControl('Review');
    await pressTopmostControl('Add the missing period');
    await pressTopmostControl('Save');

    expect(await listPeriods()).toContain('2027-01-29/2027-02-02');
  });

  test('is not asked again after a restart once the cycle is kept', async () => {
    const { restartApp } = await renderWithPeriods(LONG_CYCLE_PERIODS);

    await pressTopmostControl('Review');
    await pressTopmostControl('Keep it as it is');
    await restartApp();

    expect(screen.queryByText(/Did a period go unlogged/)).toBeNull();
  });
});

describe('bleeding that resumes two days after the end', () => {
  test.each([
    ['Continue that period', '2027-02-26/open'],
    ['Log a separate period', '2027-03-04/open'],
  ])('"%s" makes %s the latest period', async (answer, expectedPeriod) => {
    const { listPeriods } = await renderWithPeriods(
      THREE_PERIODS,
      '2027-03-04',
    );
    await pressTopmostControl('Period started');

    await pressTopmostControl(answer);

    expect((await listPeriods()).at(-1)).toBe(expectedPeriod);
  });
});
