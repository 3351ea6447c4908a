import { createTestDatabase } from '../../test/support/createTestDatabase';
import { DEFAULT_CYCLE_OPTIONS } from '../domain/cycle';
import { readPatternOverview } from './readPatterns';

function listComparedStarts(database, currentDate) {
  const { patterns } = readPatternOverview(
    database,
    database.periods.listAll(),
    currentDate,
    DEFAULT_CYCLE_OPTIONS,
  );
  return patterns[0].cycles.map(({ period }) => period.startDate);
}

test('a long history is compared over its last 12 cycles', async () => {
  const database = await createTestDatabase({ scenario: 'tenYears' });
  const lastStarts = database.periods
    .listAll()
    .slice(-12)
    .map(({ startDate }) => startDate);
  expect(listComparedStarts(database, '2027-03-21')).toEqual(lastStarts);
});

test('the latest start is not compared on its day 10', async () => {
  const database = await createTestDatabase({ scenario: 'sixMonths' });
  expect(listComparedStarts(database, '2027-03-07').pop()).toBe('2027-01-29');
});
