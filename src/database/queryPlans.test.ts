import { createTestAdapters } from '../../test/support/createTestAdapters';
import { getMonthRange } from '../domain/date';
import { DATABASE_FILE_NAME, openDatabase } from './database';

const DATE = '2027-03-21';
const RANGE = getMonthRange(DATE);
const DATED_TABLES = [
  'moodEntries',
  'symptomEntries',
  'symptomFreeDays',
  'dayNotes',
  'checkInRatings',
];

const JOURNAL_CRITERIA = ['', 'walk'].flatMap(searchInput =>
  [
    { type: 'all' },
    { type: 'mood', kind: 'anger' },
    { type: 'symptom', symptom: 'cramps' },
  ].map(filter => ({ searchInput, filter })),
);

/** Returns the steps of SQLite's plan for every statement that `runQuery` executes. */
async function explainQuery(runQuery) {
  const { sqlDriver } = await createTestAdapters({ scenario: 'sixMonths' });
  const connection = sqlDriver.openDatabase(DATABASE_FILE_NAME);
  const execute = jest.fn(connection.execute);
  const database = openDatabase({
    openDatabase: () => ({ ...connection, execute }),
  });
  execute.mockClear();
  runQuery(database);
  return execute.mock.calls
    .flatMap(([sql, parameters]) =>
      connection.execute(`EXPLAIN QUERY PLAN ${sql}`, parameters),
    )
    .map(step => step.detail);
}

function expectIndexSearch(steps) {
  expect(steps).toContainEqual(expect.stringMatching(/^SEARCH/));
  expect(steps).not.toContainEqual(expect.stringMatching(/^SCAN/));
}

test.each(DATED_TABLES)(
  'reads a date range of %s from an index',
  async name => {
    expectIndexSearch(
      await explainQuery(database => database[name].listInRange(RANGE)),
    );
  },
);

test.each(DATED_TABLES)(
  'reads the first date of %s from an index',
  async name => {
    expectIndexSearch(
      await explainQuery(database => database[name].getFirstDate()),
    );
  },
);

test('finds a mood entry by id in an index', async () => {
  expectIndexSearch(
    await explainQuery(database => database.moodEntries.findById('id')),
  );
});

describe.each(JOURNAL_CRITERIA)(
  'the journal with filter $filter.type and search "$searchInput"',
  criteria => {
    test('reads dates in index order, so that it can stop at the limit', async () => {
      const steps = await explainQuery(({ journal }) =>
        journal.listDates(criteria, 30),
      );
      expect(steps).toContainEqual(expect.stringContaining('INDEX'));
      expect(steps).not.toContainEqual(expect.stringContaining('TEMP B-TREE'));
    });

    test('reads a day by its date', async () => {
      const steps = await explainQuery(({ journal }) =>
        journal.readDay(DATE, criteria),
      );
      expect(
        steps.filter(step => /^(SCAN|SEARCH)(?!.*date=\?)/.test(step)),
      ).toEqual([]);
    });
  },
);
