import { createPeriods } from '../../../test/support/createPeriods';
import {
  analyzePatterns,
  getAveragesByDay,
  type WindowValues,
} from './analysis';
import { PATTERN_ITEMS, type PatternItem } from './items';
import { createPatternOverview } from './overview';
import { listPeriodWindows } from './windows';

// One character for each of days −14 to 10. A dot is an unlogged day.
const ELEVATED = '0000000 2222222 000 0000000';
const PERSISTENT = '0000000 3333333 000 2000000';
const FLAT = '1111111 1111111 111 1111111';
const ABSENT = '0000000 0000000 000 0000000';
const SPARSE = '....... ....333 ... 0000000';
const UNLOGGED = '....... ....... ... .......';

type Cycle = Partial<Record<PatternItem, string>>;

function parseValues(text = UNLOGGED) {
  return [...text.replaceAll(' ', '')].map(character =>
    character === '.' ? null : Number(character),
  );
}

function createWindows(cycles: Cycle[]): WindowValues[] {
  const periods = createPeriods(cycles.slice(1).map(() => 28));
  return listPeriodWindows(periods).map((window, index) => ({
    ...window,
    dailyValues: {
      range: window.range,
      series: Object.fromEntries(
        PATTERN_ITEMS.map(item => [item, parseValues(cycles[index][item])]),
      ),
    },
  }));
}

function analyzeAnger(cycles: string[]) {
  return analyzePatterns(createWindows(cycles.map(anger => ({ anger }))))[0];
}

test.each([
  ['1 of 1', [ELEVATED], 'insufficientData'],
  ['1 of 2', [ELEVATED, FLAT], 'noPattern'],
  ['2 of 2', [ELEVATED, ELEVATED], 'pattern'],
  ['2 of 3', [ELEVATED, FLAT, PERSISTENT], 'pattern'],
  ['2 of 4', [ELEVATED, FLAT, ELEVATED, FLAT], 'noPattern'],
  ['2 of 3 scorable', [ELEVATED, FLAT, ELEVATED, SPARSE], 'pattern'],
])('the verdict for %s elevated cycles', (_, cycles, expected) => {
  expect(analyzeAnger(cycles).verdict).toBe(expected);
});

test('a result has its counts', () => {
  expect(analyzeAnger([ELEVATED, PERSISTENT, FLAT, SPARSE])).toMatchObject({
    scorableCount: 3,
    elevatedCount: 2,
    clearedCount: 1,
    knownDayCount: 3 * 24 + 10,
  });
});

test('one scorable cycle needs one more', () => {
  expect(analyzeAnger([ELEVATED, SPARSE]).missingCycleCount).toBe(1);
});

test('a cycle has the mean of each window', () => {
  const [cycle] = analyzeAnger(['3333333 12.3.2. 333 0.1.0.1']).cycles;
  expect([cycle.premenstrual.mean, cycle.postmenstrual.mean]).toEqual([2, 0.5]);
});

test('the average of a day leaves out the cycles in which it was not logged', () => {
  const pattern = analyzeAnger([
    '33..... ....... ... .......',
    '0...... ....... ... .......',
  ]);
  expect(getAveragesByDay(pattern).slice(0, 3)).toEqual([1.5, 3, null]);
});

test.each([
  ['4', 'elevatedCleared'],
  ['6', 'notElevated'],
])(
  'a highest rating of %s on another item makes an increase of 1 %s',
  (rating, expected) => {
    const patterns = analyzePatterns(
      createWindows([
        {
          'checkInItems.lowMood': '....... 4444444 ... 3333333',
          'checkInItems.sleep': `${rating}...... ....... ... .......`,
        },
      ]),
    );
    const lowMood = patterns.find(
      ({ item }) => item === 'checkInItems.lowMood',
    );
    expect(lowMood.cycles[0].classification).toBe(expected);
  },
);

describe('the overview', () => {
  test('offers patterns first and omits items that never occurred', () => {
    const cycle = {
      anger: FLAT,
      'symptoms.acne': ABSENT,
      'symptoms.nausea': ELEVATED,
    };
    const { patterns } = createPatternOverview(createWindows([cycle, cycle]));
    expect(patterns.map(({ item }) => item)).toEqual([
      'symptoms.nausea',
      'anger',
    ]);
  });

  test('finds no pattern, rather than too little data, in a diary of good days', () => {
    const cycle = { 'checkInItems.sleep': FLAT };
    expect(createPatternOverview(createWindows([cycle, cycle]))).toMatchObject({
      verdict: 'noPattern',
      patterns: [{ item: 'checkInItems.sleep', verdict: 'noPattern' }],
    });
  });

  test('drops the cycles before the first entry, and keeps later unlogged ones', () => {
    const { patterns } = createPatternOverview(
      createWindows([{}, { anger: FLAT }, {}]),
    );
    expect(patterns[0].cycles.map(({ period }) => period.startDate)).toEqual([
      '2027-01-29',
      '2027-02-26',
    ]);
  });

  test('needs 2 cycles without periods', () => {
    expect(createPatternOverview([]).patterns).toMatchObject([
      { verdict: 'insufficientData', missingCycleCount: 2 },
    ]);
  });
});
