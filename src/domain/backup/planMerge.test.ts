import { createPeriod } from '../../../test/support/createPeriods';
import { createReminder } from '../../../test/support/createRecords';
import { EMPTY_SUPPORT_PLAN } from '../model';
import { EMPTY_RECORDS } from './diaryRecords';
import { planMerge } from './planMerge';

const planTableMerge = (existing, incoming) =>
  planMerge(
    { ...EMPTY_RECORDS, ...existing },
    { ...EMPTY_RECORDS, ...incoming },
  );
const DATE = '2027-01-10';
const CRAMPS = { id: 'a', date: DATE, symptom: 'cramps' };
const ANGER = { id: 'a', date: DATE, kind: 'anger', origin: 'user' };

test.each([
  [
    'a mood with the same id',
    { moodEntries: [ANGER] },
    { moodEntries: [{ ...ANGER, date: '2027-01-11' }] },
  ],
  [
    'an imported mood of the same date and kind',
    { moodEntries: [ANGER] },
    { moodEntries: [{ ...ANGER, id: 'b', origin: 'import' }] },
  ],
  [
    'the same symptom on the same date',
    { symptomEntries: [CRAMPS] },
    { symptomEntries: [{ ...CRAMPS, id: 'b' }] },
  ],
  [
    'a symptom on a symptom-free day',
    { symptomFreeDays: [{ date: DATE }] },
    { symptomEntries: [CRAMPS] },
  ],
  [
    'a symptom-free mark on a day with a symptom',
    { symptomEntries: [CRAMPS] },
    { symptomFreeDays: [{ date: DATE }] },
  ],
  [
    'a second note for a day',
    { dayNotes: [{ date: DATE, text: 'a' }] },
    { dayNotes: [{ date: DATE, text: 'b' }] },
  ],
  [
    'an equal reminder under another id',
    { reminders: [createReminder({ id: 'a', message: 'a' })] },
    { reminders: [createReminder({ id: 'b', message: 'a' })] },
  ],
  [
    'an overlapping pause',
    { trackingPauses: [{ id: 'a', startDate: '2027-01-01', endDate: null }] },
    { trackingPauses: [{ id: 'b', startDate: DATE, endDate: '2027-02-01' }] },
  ],
  [
    'a second support plan',
    { supportPlan: { ...EMPTY_SUPPORT_PLAN, planText: 'a' } },
    { supportPlan: { ...EMPTY_SUPPORT_PLAN, planText: 'b' } },
  ],
])('the diary wins over %s', (_, existing, incoming) => {
  expect(planTableMerge(existing, incoming)).toMatchObject({
    additions: EMPTY_RECORDS,
    skippedItems: [{ reason: 'alreadyInDiary' }],
  });
});

test('a second logged mood of the same date and kind is added', () => {
  expect(
    planTableMerge(
      { moodEntries: [ANGER] },
      { moodEntries: [{ ...ANGER, id: 'b' }] },
    ).additions.moodEntries,
  ).toHaveLength(1);
});

test.each([
  ['overlaps the start of one', createPeriod('2027-01-07', '2027-01-10')],
  ['overlaps the end of one', createPeriod('2027-01-14', '2027-01-16')],
  ['is open before one', createPeriod('2026-12-01', null)],
  ['follows an open one', createPeriod('2027-03-10', '2027-03-12')],
])('a period that %s is reported as a conflict', (_, period) => {
  const periods = [
    createPeriod(DATE, '2027-01-14'),
    createPeriod('2027-02-10', null),
  ];
  expect(
    planTableMerge({ periods }, { periods: [period] }).skippedItems,
  ).toEqual([{ reason: 'periodConflict', period }]);
});

test('a period added inside a reviewed cycle clears the review', () => {
  const periods = [
    { ...createPeriod('2027-01-01', '2027-01-05'), cycleReview: 'excluded' },
    createPeriod('2027-02-26', null),
  ];
  const plan = planTableMerge(
    { periods },
    { periods: [createPeriod('2027-01-29', '2027-02-02')] },
  );
  expect(plan.updatedPeriods).toEqual([
    createPeriod('2027-01-01', '2027-01-05'),
  ]);
});

test('an added cycle keeps its review', () => {
  const periods = [
    { ...createPeriod('2027-01-01', '2027-01-05'), cycleReview: 'excluded' },
    createPeriod('2027-02-26', null),
  ];
  expect(planTableMerge({}, { periods }).additions.periods).toEqual(periods);
});

test('reminders over the limit are reported', () => {
  const reminders = Array.from({ length: 19 }, (_, index) =>
    createReminder({ id: `r${index}`, message: `r${index}` }),
  );
  const plan = planTableMerge(
    { reminders },
    {
      reminders: [
        createReminder({ id: 'a', message: 'a' }),
        createReminder({ id: 'b', message: 'b' }),
      ],
    },
  );
  expect(plan.additions.reminders).toEqual([
    createReminder({ id: 'a', message: 'a' }),
  ]);
  expect(plan.skippedItems).toEqual([{ reason: 'reminderLimit' }]);
});
