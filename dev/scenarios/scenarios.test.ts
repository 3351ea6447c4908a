import { readDiary } from '../../src/database/diaryTables';
import { createTestDatabase } from '../../test/support/createTestDatabase';

async function loadScenario(scenario, seed?) {
  return readDiary(await createTestDatabase({ scenario, seed }));
}

test('threePeriods has three closed periods 28 days apart', async () => {
  const { periods } = await loadScenario('threePeriods');

  expect(periods.map(period => [period.startDate, period.endDate])).toEqual([
    ['2027-01-01', '2027-01-05'],
    ['2027-01-29', '2027-02-02'],
    ['2027-02-26', '2027-03-02'],
  ]);
});

test('sixMonths has its last period 23 days before now', async () => {
  const { periods } = await loadScenario('sixMonths');

  expect(periods.at(-1).startDate).toBe('2027-02-26');
});

test('the same seed gives the same diary', async () => {
  expect(await loadScenario('sixMonths', 7)).toEqual(
    await loadScenario('sixMonths', 7),
  );
});

test('tenYears has about 25,000 rows', async () => {
  const diary = await loadScenario('tenYears');
  const rowCount = Object.values(diary).filter(Array.isArray).flat().length;

  expect(rowCount).toBeGreaterThan(23_000);
  expect(rowCount).toBeLessThan(27_000);
});
