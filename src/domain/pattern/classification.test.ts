import fc from 'fast-check';
import {
  classifyRatingWindows,
  classifyWindows,
  isElevated,
  LEVEL_THRESHOLDS,
  summarizeWindow,
  type DayValue,
} from './classification';

function classifyLevels(premenstrual: DayValue[], postmenstrual: DayValue[]) {
  return classifyWindows(
    summarizeWindow(premenstrual, LEVEL_THRESHOLDS),
    summarizeWindow(postmenstrual, LEVEL_THRESHOLDS),
    LEVEL_THRESHOLDS,
  );
}

test.each([
  ['3 known days before', [6, 6, 6], [1, 1, 1, 1], 'insufficientData'],
  ['3 known days after', [6, 6, 6, 6], [1, 1, 1, null], 'insufficientData'],
  ['one high day', [6, 3, 3, 3], [1, 1, 1, 1], 'notElevated'],
  ['an increase of 25%', [4, 4, 3, 2], [2, 2, 2, 2], 'notElevated'],
  ['an increase of 30%', [4, 4, 3, 3], [2, 2, 2, 2], 'elevatedCleared'],
  ['a 3 afterwards', [6, 6, 6, 6], [1, 1, 1, 3], 'elevatedCleared'],
  ['a 4 afterwards', [6, 6, 6, 6], [1, 1, 1, 4], 'elevatedPersistent'],
])('ratings with %s', (_, premenstrual, postmenstrual, expected) => {
  expect(classifyRatingWindows(premenstrual, postmenstrual, 6)).toBe(expected);
});

test('the required increase follows the range that the person uses', () => {
  expect(classifyRatingWindows([4, 4, 2, 2], [2, 2, 2, 2], 4)).toBe(
    'elevatedCleared',
  );
});

test.each([
  ['one high day', [3, 1, 1, 1], [0, 0, 0, 0], 'notElevated'],
  ['an increase of 0.8', [2, 2, 0, 0, 0], [0, 0, 0, 0], 'notElevated'],
  ['an increase of 1', [2, 2, 0, 0], [0, 0, 0, 0], 'elevatedCleared'],
  ['a 1 afterwards', [3, 3, 3, 3], [0, 0, 0, 1], 'elevatedCleared'],
  ['a 2 afterwards', [3, 3, 3, 3], [0, 0, 0, 2], 'elevatedPersistent'],
])('levels with %s', (_, premenstrual, postmenstrual, expected) => {
  expect(classifyLevels(premenstrual, postmenstrual)).toBe(expected);
});

test('an increase of exactly 1 counts although floating point makes it smaller', () => {
  // 7/5 − 2/5 evaluates to 0.9999999999999999.
  expect(classifyLevels([2, 2, 1, 1, 1], [1, 1, 0, 0, 0])).toBe(
    'elevatedCleared',
  );
});

test('unknown days do not lower a mean', () => {
  expect(
    classifyLevels([2, 2, 2, 2, 2, 2, 2], [2, 2, 2, 2, null, null, null]),
  ).toBe('notElevated');
});

test.each([
  ['levels', 0, 3, classifyLevels],
  [
    'ratings',
    1,
    6,
    (premenstrual: number[], postmenstrual: number[]) =>
      classifyRatingWindows(
        premenstrual,
        postmenstrual,
        Math.max(...premenstrual, ...postmenstrual),
      ),
  ],
])('a decrease in %s is never elevated', (_, min, max, classify) => {
  const values = fc.array(fc.integer({ min, max }), {
    minLength: 4,
    maxLength: 7,
  });
  const getMean = (list: number[]) =>
    list.reduce((sum, value) => sum + value) / list.length;
  fc.assert(
    fc.property(values, values, (first, second) => {
      const [lower, higher] =
        getMean(first) <= getMean(second) ? [first, second] : [second, first];
      return !isElevated(classify(lower, higher));
    }),
    { seed: 1, numRuns: 2000 },
  );
});
