import { createRandom, type Random } from '../../../dev/scenarios/random';
import { createPeriods } from '../../../test/support/createPeriods';
import { listDates } from '../date';
import { SEVERITIES, SYMPTOMS } from '../model';
import { buildDailyValues, type PatternEntries } from './dailyValues';
import { createPatternOverview } from './overview';
import { listPeriodWindows, PREMENSTRUAL_SPAN, sliceSpan } from './windows';

const DIARY_COUNT = 2000;
const CYCLE_LENGTH = 28;
const LOGGING_PROBABILITY = 0.8;
const REPEAT_PROBABILITY = 0.3;
/** Cumulative probabilities of levels 0 to 3. */
const BASELINE_DISTRIBUTION = [0.7, 0.85, 0.95, 1];
const ELEVATED_DISTRIBUTION = [0.1, 0.2, 0.6, 1];

function drawLevel(random: Random, distribution: number[]): number {
  const fraction = random.getFraction();
  return distribution.findIndex(bound => fraction < bound);
}

/** Simulates anger and the 12 symptoms independently. Anger is raised on `elevatedDates`. */
function simulateEntries(
  random: Random,
  dates: string[],
  elevatedDates: Set<string>,
): PatternEntries {
  const entries = {
    moodEntries: [],
    symptomEntries: [],
    symptomFreeDays: [],
    checkInRatings: [],
  };
  let levels = ['anger', ...SYMPTOMS].map(() =>
    drawLevel(random, BASELINE_DISTRIBUTION),
  );
  for (const date of dates) {
    levels = levels.map(level =>
      random.getBoolean(REPEAT_PROBABILITY)
        ? level
        : drawLevel(random, BASELINE_DISTRIBUTION),
    );
    if (elevatedDates.has(date)) {
      levels[0] = drawLevel(random, ELEVATED_DISTRIBUTION);
    }
    if (!random.getBoolean(LOGGING_PROBABILITY)) {
      continue;
    }
    const angerLevel = levels[0];
    const symptomEntries = SYMPTOMS.map((symptom, index) => ({
      date,
      symptom,
      severity: SEVERITIES[levels[index + 1] - 1],
      origin: 'user',
    })).filter(({ severity }) => severity !== undefined);
    entries.symptomEntries.push(...symptomEntries);
    if (symptomEntries.length === 0) {
      entries.symptomFreeDays.push({ date });
    }
    if (angerLevel > 0) {
      entries.moodEntries.push({
        date,
        kind: 'anger',
        level: angerLevel,
        origin: 'user',
      });
    }
  }
  return entries;
}

/** Returns the fraction of simulated diaries that are told of a pattern. */
function measurePatternRate(cycleCount: number, hasElevatedItem: boolean) {
  const random = createRandom(1);
  const windows = listPeriodWindows(
    createPeriods(Array(cycleCount - 1).fill(CYCLE_LENGTH)),
  );
  const dates = listDates({
    startDate: windows[0].range.startDate,
    endDate: windows[cycleCount - 1].range.endDate,
  });
  const premenstrualDates = windows.flatMap(({ range }) =>
    sliceSpan(listDates(range), PREMENSTRUAL_SPAN),
  );
  const elevatedDates = new Set(hasElevatedItem ? premenstrualDates : []);

  const verdicts = Array.from({ length: DIARY_COUNT }, () => {
    const entries = simulateEntries(random, dates, elevatedDates);
    return createPatternOverview(
      windows.map(window => ({
        ...window,
        dailyValues: buildDailyValues(entries, window.range),
      })),
    ).verdict;
  });
  return verdicts.filter(verdict => verdict === 'pattern').length / DIARY_COUNT;
}

test.each([4, 6])(
  'at most 6%% of random diaries of %i cycles show a pattern',
  cycleCount => {
    expect(measurePatternRate(cycleCount, false)).toBeLessThanOrEqual(0.06);
  },
);

test('at least 90% of six-cycle diaries with an elevated item show a pattern', () => {
  expect(measurePatternRate(6, true)).toBeGreaterThanOrEqual(0.9);
});
