import { createPeriod, createPeriods } from '../support/createPeriods';
import {
  getButton,
  pickDate,
  pressControl,
  pressControls,
  pressTopmostControl,
  queryButton,
  renderApp,
  screen,
} from '../support/renderApp';
import { getCycleRing, renderWithPeriods } from '../support/renderWithPeriods';

const THREE_PERIODS = createPeriods([28, 28]);

describe('Day Detail', () => {
  test('marks a recent day as the start', async () => {
    const { listPeriods } = await renderWithPeriods([]);

    await pressControls('Calendar', /March 19, 2027/);
    await pressTopmostControl('Mark as period start');

    expect(await listPeriods()).toEqual(['2027-03-19/open']);
  });

  test('marks a day as the end', async () => {
    const { listPeriods } = await renderWithPeriods(THREE_PERIODS);

    await pressControls('Calendar', /March 4, 2027/);
    await pressTopmostControl('Mark as period end');

    expect(await listPeriods()).toContain('2027-02-26/2027-03-04');
  });

  test('moves a nearby start', async () => {
    const { listPeriods } = await renderWithPeriods([
      createPeriod('2027-03-15'),
    ]);

    await pressControls('Calendar', /March 13, 2027/);
    await pressTopmostControl('Mark as period start');
    await pressTopmostControl('Move its start to March 13');

    expect(await listPeriods()).toEqual(['2027-03-13/2027-03-19']);
  });

  test('ends an open period before it starts a new one', async () => {
    const { listPeriods } = await renderWithPeriods([
      createPeriod('2027-02-26', null),
    ]);

    await pressControls('Calendar', /March 20, 2027/);
    await pressTopmostControl('Mark as period start');
    await pressTopmostControl('It ended on March 2');

    expect(await listPeriods()).toEqual([
      '2027-02-26/2027-03-02',
      '2027-03-20/open',
    ]);
  });

  test('shows a future day without period actions', async () => {
    await renderWithPeriods(THREE_PERIODS);

    await pressControls('Calendar', /March 27, 2027/);

    expect(
      screen.getByRole('heading', { name: 'Predicted period' }),
    ).toBeOnTheScreen();
    expect(queryButton(/^Mark as/)).toBeNull();
  });
});

describe('Periods', () => {
  async function renderPeriodsScreen(periods) {
    const app = await renderWithPeriods(periods);
    await pressTopmostControl('Periods');
    return app;
  }

  test('predicts once a third period is added', async () => {
    await renderPeriodsScreen(THREE_PERIODS.slice(0, 2));

    await pressTopmostControl('Add a period');
    await pickDate('Start date', '2027-02-26');
    await pressTopmostControl('Save');

    expect(screen.getByLabelText('Average cycle: 28 days')).toBeOnTheScreen();
    expect(screen.getByText('Next period: March 26')).toBeOnTheScreen();
  });

  test('flags a cycle over 60 days as irregular', async () => {
    await renderPeriodsScreen(createPeriods([28, 61]));

    expect(screen.getAllByText('Irregular')).toHaveLength(1);
  });

  test('includes an excluded cycle again', async () => {
    await renderPeriodsScreen(
      THREE_PERIODS.with(0, { ...THREE_PERIODS[0], cycleReview: 'excluded' }),
    );

    await pressTopmostControl('Include the cycle from January 1, 2027');

    expect(screen.getByText('Next period: March 26')).toBeOnTheScreen();
  });

  test('rejects an end before the start and saves nothing', async () => {
    const { listPeriods } = await renderPeriodsScreen([]);

    await pressTopmostControl('Add a period');
    await pickDate('Start date', '2027-02-26');
    await pickDate('End date', '2027-02-25');
    await pressTopmostControl('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'The end is before the start. Choose February 26 or a later day.',
    );
    expect(await listPeriods()).toEqual([]);
  });

  test('keeps the chosen dates after a failed write', async () => {
    const { adapters } = await renderPeriodsScreen([]);

    await pressTopmostControl('Add a period');
    await pickDate('Start date', '2027-02-26');
    adapters.disk.isFull = true;
    await pressTopmostControl('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/That wasn’t saved/);
    expect(
      screen.getByLabelText('Start date: February 26, 2027'),
    ).toBeOnTheScreen();
  });

  test('asks for the end of an open period when a later one is added', async () => {
    const { listPeriods } = await renderPeriodsScreen([
      createPeriod('2027-02-26', null),
    ]);

    await pressTopmostControl('Add a period');
    await pressTopmostControl('Save');
    await pressTopmostControl('It ended on March 2');

    expect(await listPeriods()).toEqual([
      '2027-02-26/2027-03-02',
      '2027-03-21/open',
    ]);
  });

  test('drops the prediction when a period is deleted', async () => {
    await renderPeriodsScreen(THREE_PERIODS);

    await pressTopmostControl(/Jan 29/);
    await pressTopmostControl('Delete period');
    await pressTopmostControl('Delete');

    expect(
      screen.getByRole('heading', { name: 'Needs 3 periods' }),
    ).toBeOnTheScreen();
  });

  test('clears an exclusion when the next start moves', async () => {
    const { readDiary } = await renderPeriodsScreen(
      THREE_PERIODS.with(0, { ...THREE_PERIODS[0], cycleReview: 'excluded' }),
    );

    await pressTopmostControl(/Jan 29/);
    await pickDate('Start date', '2027-01-30');
    await pressTopmostControl('Save');

    expect((await readDiary()).periods[0].cycleReview).toBeNull();
  });
});

describe('cycle settings', () => {
  async function changeCycleSettings(buttonNames) {
    const app = await renderWithPeriods(THREE_PERIODS);
    await pressControls(
      'Periods',
      'Cycle settings',
      ...buttonNames,
      'Back',
      'Back',
    );
    return app;
  }

  test('a 4-day PMS window makes the fifth day before the period luteal', async () => {
    await changeCycleSettings(Array(3).fill('Decrease: PMS window'));

    expect(getCycleRing()).toHaveAccessibleName(/^Luteal/);
  });

  test('a pause hides the phase and the prediction', async () => {
    await changeCycleSettings(['Pause tracking']);

    expect(getCycleRing()).toHaveAccessibleName(
      'Phase unknown, Tracking paused',
    );
  });

  test('resuming on a later day stores the end of the pause', async () => {
    const { adapters, readDiary } = await changeCycleSettings([
      'Pause tracking',
    ]);

    adapters.clock.advanceBy(48 * 3_600_000);
    await pressTopmostControl('Resume tracking');

    expect((await readDiary()).trackingPauses).toMatchObject([
      { startDate: '2027-03-21', endDate: '2027-03-23' },
    ]);
  });

  test('a pause that includes today again after travel can be resumed', async () => {
    const trackingPauses = [
      { id: 'pause', startDate: '2027-03-01', endDate: '2027-03-22' },
    ];
    await renderApp({
      diary: { periods: THREE_PERIODS, trackingPauses },
    });

    await pressControl('Periods');
    await pressControl('Cycle settings');

    expect(getButton('Resume tracking')).toBeOnTheScreen();
  });

  test('resuming on the same day leaves no pause', async () => {
    const { readDiary } = await changeCycleSettings([
      'Pause tracking',
      'Resume tracking',
    ]);

    expect((await readDiary()).trackingPauses).toEqual([]);
  });
});
