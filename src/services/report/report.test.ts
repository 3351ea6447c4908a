import {
  createDayNote,
  createMoodEntry,
  createSymptomEntry,
} from '../../../test/support/createEntries';
import { createPeriods } from '../../../test/support/createPeriods';
import { createTreatment } from '../../../test/support/createRecords';
import { createTestDatabase } from '../../../test/support/createTestDatabase';
import { getFirstEntryDate } from '../../database/diaryTables';
import { DEFAULT_CYCLE_OPTIONS } from '../../domain/cycle';
import { addDays, listDates } from '../../domain/date';
import { getPageSize, listReportSpans } from '../../domain/report';
import { loadLocalization } from '../../i18n/localization';
import { createReportDocument } from './createReportDocument';
import { readReport } from './readReport';
import { renderReportHtml } from './renderReportHtml';

/** They start on 29 January and 26 February. */
const PERIODS = createPeriods([28]);
const MARKUP = '</td><script>alert("x")</script>';

function listWeek(startDate) {
  return listDates({ startDate, endDate: addDays(startDate, 6) });
}

/** A severe headache in the week before each start, and none on days 4 to 10. */
const PATTERN_DIARY = {
  symptomEntries: PERIODS.flatMap(({ startDate }) =>
    listWeek(addDays(startDate, -7)),
  ).map(date => createSymptomEntry({ date, severity: 'severe' })),
  symptomFreeDays: PERIODS.flatMap(({ startDate }) =>
    listWeek(addDays(startDate, 3)),
  ).map(date => ({ date })),
};

async function createDocument(
  diary,
  { includesNotes = false, spanCount = 2 } = {},
) {
  const database = await createTestDatabase({
    diary: { periods: PERIODS, ...diary },
  });
  const history = {
    periods: database.periods.listAll(),
    options: DEFAULT_CYCLE_OPTIONS,
    currentDate: '2027-03-21',
  };
  const spans = listReportSpans(history, getFirstEntryDate(database)).slice(
    -spanCount,
  );
  const localization = await loadLocalization(
    { language: 'en', firstWeekday: null },
    { languageTags: [], region: 'US', uses24HourClock: false },
  );
  return createReportDocument(
    localization,
    readReport(database, { ...history, spans, includesNotes }),
  );
}

async function createHtml(diary, options) {
  return renderReportHtml(
    await createDocument(diary, options),
    getPageSize('US'),
  );
}

function listBlocks(part, type) {
  return part.blocks.filter(block => block.type === type);
}

function findRow(part, label) {
  return listBlocks(part, 'grid')[0].rows.find(row => row.label === label);
}

/** Returns the cycle days that the row named `label` marks. */
function listMarkedDays(part, label) {
  const { cells } = findRow(part, label);
  return findRow(part, 'Cycle day')
    .cells.filter((_, index) => cells[index].intensity !== null)
    .map(({ text }) => text);
}

describe('summary', () => {
  test('lists a pattern with its counts and both means', async () => {
    const { summary } = await createDocument(PATTERN_DIARY);
    expect(listBlocks(summary, 'table')).toMatchObject([
      {
        title: 'Repeating pattern',
        rows: [
          { label: 'Headache', values: ['2 of 2', '2 of 2', '3.0', '0.0'] },
        ],
      },
    ]);
  });

  test('counts each logged day once, in its own cycle', async () => {
    const { summary } = await createDocument(PATTERN_DIARY);
    expect(listBlocks(summary, 'facts')[0].entries).toContainEqual({
      label: 'Days logged',
      text: '21 of 52',
    });
  });

  test('calls nothing a pattern in one chosen cycle', async () => {
    const { summary } = await createDocument(PATTERN_DIARY, { spanCount: 1 });
    expect(listBlocks(summary, 'table')).toMatchObject([
      { title: 'Too few cycles to tell' },
    ]);
  });

  test('counts days per item when there are no periods', async () => {
    const { summary } = await createDocument(
      { ...PATTERN_DIARY, periods: [] },
      { spanCount: 3 },
    );
    expect(listBlocks(summary, 'table')[0].rows[0]).toMatchObject({
      label: 'Headache',
      values: ['14 of 28', '14 of 28'],
    });
  });
});

describe('grid', () => {
  test('tells an unknown day from a day with none', async () => {
    const { details } = await createDocument(PATTERN_DIARY);
    const texts = findRow(details[0], 'Headache').cells.map(({ text }) => text);
    expect(texts.slice(0, 18).join('')).toBe('3333333···0000000·');
  });

  test('ends a row with both means and the result', async () => {
    const { details } = await createDocument(PATTERN_DIARY);
    expect(findRow(details[0], 'Headache').results).toEqual([
      '3.0',
      '0.0',
      '▲',
    ]);
  });

  test('describes a row by its result and its runs of equal days', async () => {
    const { details } = await createDocument(PATTERN_DIARY);
    const [grid] = listBlocks(details[0], 'grid');
    expect(
      grid.describeRow(findRow(details[0], 'Headache')).split('\n'),
    ).toEqual([
      'Headache',
      'Higher, then low again',
      'Average, week before: 3.0',
      'Average, days 4–10: 0.0',
      'January 22 – January 28: 3',
      'January 29 – January 31: Not logged',
      'February 1 – February 7: 0',
      'February 8 – February 18: Not logged',
      'February 19 – February 25: 3',
    ]);
  });

  test('describes the second grid of a long cycle by its own dates', async () => {
    const { details } = await createDocument({
      periods: createPeriods([60]),
      symptomEntries: ['2026-12-28', '2027-02-20'].map(date =>
        createSymptomEntry({ date, severity: 'severe' }),
      ),
    });
    const [, { rows, describeRow }] = listBlocks(details[0], 'grid');
    expect(
      describeRow(rows.find(({ label }) => label === 'Headache')).split('\n'),
    ).toEqual([
      'Headache',
      'January 24 – February 19: Not logged',
      'February 20: 3',
      'February 21 – February 25: Not logged',
    ]);
  });

  test('marks the period days', async () => {
    const { details } = await createDocument(PATTERN_DIARY);
    expect(listMarkedDays(details[0], 'Period')).toEqual([
      '1',
      '2',
      '3',
      '4',
      '5',
    ]);
  });

  test('marks the days of a treatment', async () => {
    const { details } = await createDocument({
      ...PATTERN_DIARY,
      treatments: [
        createTreatment({
          name: 'Calcium',
          startDate: '2027-01-28',
          endDate: '2027-01-30',
        }),
      ],
    });
    expect(listMarkedDays(details[0], 'Calcium')).toEqual(['−1', '1', '2']);
  });

  test('splits a 60-day cycle without losing a day', async () => {
    const { details } = await createDocument({
      periods: createPeriods([60], '2027-03-02'),
      symptomFreeDays: [{ date: '2027-01-02' }, { date: '2027-03-01' }],
    });
    expect(listBlocks(details[0], 'grid').map(grid => grid.dayCount)).toEqual([
      34, 33,
    ]);
  });

  test('omits the unlogged years of a cycle that never ended', async () => {
    const { details } = await createDocument({
      periods: createPeriods([], '2022-01-01'),
      symptomFreeDays: [{ date: '2027-03-20' }],
    });
    expect(listBlocks(details[0], 'grid')).toHaveLength(1);
  });

  test('has no means for an excluded cycle', async () => {
    const { details } = await createDocument({
      ...PATTERN_DIARY,
      periods: [{ ...PERIODS[0], cycleReview: 'excluded' }, PERIODS[1]],
    });
    expect(findRow(details[0], 'Headache').results).toEqual([]);
  });

  test('counts a rating as late from the second day after its date', async () => {
    const checkInRatings = [
      ['sleep', '2027-02-11'],
      ['energy', '2027-02-12'],
    ].map(([item, enteredDate]) => ({
      date: '2027-02-10',
      item,
      rating: 2,
      enteredDate,
    }));
    expect(await createHtml({ checkInRatings })).toContain(
      'more than a day late: 1 of 2.',
    );
  });
});

describe('HTML', () => {
  test('leaves out imported entries and their notes', async () => {
    const options = { includesNotes: true };
    const importedDiary = {
      symptomEntries: [createSymptomEntry({ origin: 'import' })],
      moodEntries: [createMoodEntry({ origin: 'import', note: 'Imported' })],
    };
    expect(await createHtml(importedDiary, options)).toBe(
      await createHtml({}, options),
    );
  });

  test.each([
    ['a day note', { dayNotes: [createDayNote({ text: MARKUP })] }],
    ['a mood note', { moodEntries: [createMoodEntry({ note: MARKUP })] }],
    [
      'a treatment',
      {
        ...PATTERN_DIARY,
        treatments: [createTreatment({ name: MARKUP, dose: MARKUP })],
      },
    ],
  ])('keeps markup in %s as text', async (_, diary) => {
    const html = await createHtml(diary, { includesNotes: true });
    expect(html).toContain('&#60;script&#62;alert(&#34;x&#34;)');
    expect(html).not.toContain('<script');
  });

  test.each([
    ['emoji', 'Tired 😴 in 🇯🇵 👍🏽'],
    ['ZWJ sequences', '👩‍👩‍👧‍👦 at home'],
    ['combining marks', 'Cafe\u0301 เหนื่อย'],
  ])('keeps %s in a note unchanged', async (_, text) => {
    const dayNotes = [createDayNote({ text })];
    expect(await createHtml({ dayNotes }, { includesNotes: true })).toContain(
      text,
    );
  });

  test('declares UTF-8', async () => {
    expect(await createHtml({})).toContain('<meta charset="utf-8">');
  });

  test('allows no script and no request', async () => {
    expect(await createHtml({})).toContain(
      `content="default-src 'none'; style-src 'unsafe-inline'"`,
    );
  });

  test('uses no wording of a diagnosis', async () => {
    expect(JSON.stringify(await createDocument(PATTERN_DIARY))).not.toMatch(
      /you have|meets criteria|PMDD|normal|risk/i,
    );
  });
});
