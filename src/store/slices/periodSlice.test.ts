import { createPeriods } from '../../../test/support/createPeriods';
import { createTestAdapters } from '../../../test/support/createTestAdapters';
import { launchStore } from '../../../test/support/launchStore';

const periods = createPeriods([28, 28]).map((period, index) => ({
  ...period,
  cycleReview: index === 0 ? 'excluded' : null,
}));

async function createStore() {
  const adapters = await createTestAdapters({ diary: { periods } });
  return launchStore(adapters);
}

test('undoing a deletion restores the record and the review that it cleared', async () => {
  const { getState } = await createStore();

  getState().undoPeriodChange(getState().deletePeriod(periods[1].id));

  expect(getState().periods).toEqual(periods);
});

test('an undo is refused after a later write', async () => {
  const { getState } = await createStore();
  const change = getState().deletePeriod(periods[0].id);
  getState().deletePeriod(periods[1].id);

  expect(getState().undoPeriodChange(change)).toBe(false);
  expect(getState().periods).toEqual([periods[2]]);
});

test('one invalid draft keeps all drafts from being saved', async () => {
  const { getState } = await createStore();

  const result = getState().savePeriods([
    { startDate: '2026-12-04', endDate: '2026-12-08' },
    { startDate: '2027-03-22', endDate: null },
  ]);

  expect(result).toMatchObject({
    draftIndex: 1,
    problem: { code: 'startInFuture' },
  });
  expect(getState().periods).toEqual(periods);
});

test('pausing twice stores one pause', async () => {
  const { getState } = await createStore();

  getState().pauseTracking();
  getState().pauseTracking();

  expect(getState().trackingPauses).toHaveLength(1);
});
