import fc from 'fast-check';
import { mutateText } from '../../../test/support/mutateText';
import { readFixture } from '../../../test/support/readFixture';
import { findInvalidPeriod } from '../cycle';
import { ImportError, parseImportFile } from '.';

const TODAY = '2027-03-21';
const DRIP_HEADER = 'date,bleeding.value,note.value';

const parseText = (text, options?) => parseImportFile(text, TODAY, options);
const parseFixture = name => parseText(readFixture(`import/${name}`));
const listPeriods = history =>
  history.periods.map(period => `${period.startDate}/${period.endDate}`);
const listSymptoms = history =>
  history.symptomEntries.map(entry => `${entry.date} ${entry.symptom}`);
const listReasons = history =>
  history.skippedItems.map(item => item.reason).sort();
const parseBleedingDays = (...dates) =>
  parseText([DRIP_HEADER, ...dates.map(date => `${date},2,`)].join('\n'));

function getProblem(text) {
  try {
    parseText(text);
    return null;
  } catch (error) {
    return error.problem;
  }
}

describe('drip', () => {
  const history = parseFixture('drip.csv');

  test('bleeding days form periods, without spotting and excluded days', () => {
    expect(listPeriods(history)).toEqual([
      '2026-11-18/2026-11-22',
      '2026-12-16/2026-12-17',
    ]);
  });

  test('flags become symptoms', () => {
    expect(listSymptoms(history)).toEqual([
      '2026-11-17 breastTenderness',
      '2026-11-18 cramps',
      '2026-11-18 lowerBackPain',
      '2026-11-19 fatigue',
      '2026-12-16 cramps',
    ]);
  });

  test('angry is anger 2 and happy is happiness 3', () => {
    expect(history.moodEntries).toEqual([
      { date: '2026-11-17', kind: 'anger', level: 2 },
      { date: '2026-11-22', kind: 'happiness', level: 3 },
    ]);
  });

  test('the notes of a day are joined, with their quotes and line breaks', () => {
    expect(history.dayNotes).toEqual([
      { date: '2026-11-18', text: '"rest" day\nheat pad helped' },
      { date: '2026-11-22', text: 'long walk,\ncafé after' },
    ]);
  });

  test('whatever is not imported is reported', () => {
    expect(listReasons(history)).toEqual([
      'excludedInSource',
      'noEquivalent',
      'spotting',
    ]);
  });

  test('a file that a German spreadsheet saved is read', () => {
    expect(
      listSymptoms(
        parseText(
          'Date;Bleeding value;Pain tender breasts\r\n18.11.2026;2;WAHR',
        ),
      ),
    ).toEqual(['2026-11-18 breastTenderness']);
  });

  test('a note over the limit is shortened and reported', () => {
    const { dayNotes, skippedItems } = parseText(
      `${DRIP_HEADER}\n2027-01-01,,${'🌿'.repeat(2001)}`,
    );
    expect(dayNotes[0].text).toBe('🌿'.repeat(2000));
    expect(skippedItems).toEqual([{ reason: 'noteOverflow' }]);
  });
});

describe('Clue', () => {
  test('the period option "none" is not bleeding', () => {
    expect(listPeriods(parseFixture('clue-measurements.json'))).toEqual([
      '2026-11-18/2026-11-19',
    ]);
  });

  test('two options with one meaning give one entry', () => {
    expect(listSymptoms(parseFixture('clue-measurements.json'))).toEqual([
      '2026-11-18 headache',
      '2026-11-15 cravings',
    ]);
  });

  test('a date-time keeps its written day', () => {
    expect(listPeriods(parseFixture('clue.cluedata'))).toEqual([
      '2026-11-18/2026-11-19',
    ]);
  });

  test('a malformed record is reported', () => {
    expect(
      listReasons(
        parseText('{"data":[{"day":"2027-01-01"},{"period":"light"}]}'),
      ),
    ).toEqual(['unreadableRecord']);
  });
});

describe('Flo', () => {
  const history = parseFixture('flo.json');

  test('periods are sorted, and the one that reaches today is open', () => {
    expect(listPeriods(history)).toEqual([
      '2027-01-21/2027-01-25',
      '2027-02-18/2027-02-21',
      '2027-03-18/null',
    ]);
  });

  test('an event takes its local date', () => {
    expect(listSymptoms(history)).toEqual(['2027-02-18 cramps']);
  });

  test('deleted, future and unknown records are reported', () => {
    expect(listReasons(history)).toEqual([
      'excludedInSource',
      'future',
      'noEquivalent',
    ]);
  });

  test('an open period before a later one is skipped', () => {
    const cycles = [
      { period_start_date: '2027-01-01' },
      { period_start_date: '2027-02-01' },
    ];
    expect(
      listReasons(parseText(JSON.stringify({ operationalData: { cycles } }))),
    ).toEqual(['periodWithoutEnd']);
  });
});

describe('periods', () => {
  test('a gap of 2 days stays in one period', () => {
    expect(listPeriods(parseBleedingDays('2027-01-01', '2027-01-04'))).toEqual([
      '2027-01-01/2027-01-04',
    ]);
  });

  test('a gap of 3 days starts another period', () => {
    expect(parseBleedingDays('2027-01-01', '2027-01-05').periods).toHaveLength(
      2,
    );
  });

  test.each([
    ['periodTooLong', '2027-02-01,2027-02-16'],
    ['periodReversed', '2027-02-05,2027-02-01'],
    ['periodOverlap', '2027-01-05,2027-01-07'],
    ['future', '2027-03-22,2027-03-25'],
  ])('%s is skipped and reported', (reason, row) => {
    const history = parseText(`2027-01-01,2027-01-05\n${row}`);
    expect(listPeriods(history)).toEqual(['2027-01-01/2027-01-05']);
    expect(listReasons(history)).toEqual([reason]);
  });
});

describe('a spreadsheet', () => {
  test('a missing end is estimated and marked', () => {
    expect(parseFixture('periods.csv').periods[2]).toEqual({
      startDate: '2026-12-16',
      endDate: '2026-12-20',
      isEndEstimated: true,
    });
  });

  test.each([
    '2027/1/29',
    '20270129',
    '2027年1月29日',
    '2027. 1. 29.',
    '2027년 1월 29일',
    '２０２７／１／２９',
    '2027/01/29(金)',
    '29.01.27',
    '1/29/2027 12:00 AM',
    '2027-01-29T23:30:00-08:00',
    '29/1/2570',
    '๒๙ ม.ค. ๒๕๗๐',
    '29 มกราคม 2570',
    'Friday, January 29th, 2027',
    '29-Jan-27',
    '29 janv. 2027',
    '29 de enero de 2027',
    '29. Januar 2027',
    '29 gennaio 2027',
  ])('reads the date %s', text => {
    expect(parseText(`"${text}"`).periods[0].startDate).toBe('2027-01-29');
  });

  test.each([
    ['tabs', '2027-01-01\t2027-01-05\n2027-01-29\t2027-02-02'],
    [
      'a BOM and mixed line endings',
      '\uFEFF2027-01-01;2027-01-05\r\r\n2027-01-29;2027-02-02\n',
    ],
    [
      'a dated title and a header',
      'Periods until 2027-03-01\n\nFrom,To\n2027-01-01,2027-01-05\n2027-01-29,2027-02-02',
    ],
    [
      'a leading number column',
      '1|2027-01-01|2027-01-05\n2|2027-01-29|2027-02-02',
    ],
    [
      'commas in unquoted dates',
      'Jan 1, 2027;Jan 5, 2027\nJan 29, 2027;Feb 2, 2027',
    ],
    ['the end column first', '2027-01-05,2027-01-01\n2027-02-02,2027-01-29'],
    [
      'a repeated row',
      '2027-01-01,2027-01-05\n2027-01-01,2027-01-05\n2027-01-29,2027-02-02',
    ],
  ])('reads a table with %s', (_, text) => {
    expect(listPeriods(parseText(text))).toEqual([
      '2027-01-01/2027-01-05',
      '2027-01-29/2027-02-02',
    ]);
  });

  test('a field over 12 anywhere settles the date order', () => {
    expect(parseText('1/2/2026\n1/30/2026').periods[0].startDate).toBe(
      '2026-01-02',
    );
  });

  test('an unsettled date order is reported with both readings', () => {
    expect(getProblem('1/2/2026')).toEqual({
      code: 'ambiguousDateOrder',
      value: '1/2/2026',
      dayFirstDate: '2026-02-01',
      monthFirstDate: '2026-01-02',
    });
  });

  test('the dateOrder option settles it', () => {
    expect(
      parseText('1/2/2026', { dateOrder: 'monthFirst' }).periods[0].startDate,
    ).toBe('2026-01-02');
  });

  test.each(['2027-02-29', '2027-02'])(
    'the invalid date %s names its row',
    value => {
      expect(getProblem(`Start\n\n2027-01-01\n${value}`)).toEqual({
        code: 'invalidDate',
        rowNumber: 4,
        value,
      });
    },
  );
});

test.each([
  ['empty', '\uFEFF \n'],
  ['archive', 'PK\u0003\u0004abc'],
  ['truncated', readFixture('import/flo.json').slice(0, 200)],
  ['truncated', `${DRIP_HEADER}\n2027-01-01,2,"cut off`],
  ['unrecognized', '{"items":[]}'],
  [
    'unrecognized',
    'Date,Steps\n2027-01-01,900\n2027-01-02,4000\n2027-01-03,7000',
  ],
])('an unknown format gives the reason %s', (reason, text) => {
  expect(getProblem(text)).toEqual({ code: 'unknownFormat', reason });
});

function findInvariantViolation(text) {
  try {
    return findInvalidPeriod(parseText(text).periods, TODAY);
  } catch (error) {
    return error instanceof ImportError ? null : error;
  }
}

test.each([
  'drip.csv',
  'clue-measurements.json',
  'clue.cluedata',
  'flo.json',
  'periods.csv',
])('every mutation of %s gives valid periods or an ImportError', name => {
  fc.assert(
    fc.property(mutateText(readFixture(`import/${name}`)), text => {
      expect(findInvariantViolation(text)).toBeNull();
    }),
    { seed: 6, numRuns: 500 },
  );
});
