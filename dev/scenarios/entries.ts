import {
  getUtcOffsetMinutes,
  MILLISECONDS_PER_MINUTE,
  toInstantAtOffset,
} from '../../src/domain/date';
import {
  CHECK_IN_ITEMS,
  MAX_CHECK_IN_RATING,
  SYMPTOMS,
  type CheckInItem,
  type CheckInRating,
  type DayNote,
  type MoodEntry,
  type Severity,
  type Symptom,
  type SymptomEntry,
} from '../../src/domain/model';
import type { CycleDay } from './cycles';
import type { Random } from './random';
import {
  ANGER_NOTES,
  HAPPINESS_NOTES,
  HARD_DAY_NOTES,
  ORDINARY_DAY_NOTES,
} from './sampleText';

/** The probability of each symptom on the worst premenstrual day and early in a period. */
const SYMPTOM_PROBABILITIES: Record<
  Symptom,
  { premenstrual: number; menstrual: number }
> = {
  headache: { premenstrual: 0.35, menstrual: 0.3 },
  cramps: { premenstrual: 0.1, menstrual: 0.9 },
  lowerBackPain: { premenstrual: 0.1, menstrual: 0.5 },
  bloating: { premenstrual: 0.75, menstrual: 0.2 },
  breastTenderness: { premenstrual: 0.4, menstrual: 0 },
  fatigue: { premenstrual: 0.6, menstrual: 0.5 },
  acne: { premenstrual: 0.15, menstrual: 0.05 },
  insomnia: { premenstrual: 0.3, menstrual: 0 },
  anxiety: { premenstrual: 0.5, menstrual: 0 },
  nausea: { premenstrual: 0.03, menstrual: 0.15 },
  cravings: { premenstrual: 0.4, menstrual: 0 },
  moodSwings: { premenstrual: 0.65, menstrual: 0 },
};
const BASELINE_SYMPTOM_PROBABILITY = 0.02;

/** How far each rating rises on the worst premenstrual day. Other items rise by one point. */
const RATING_INCREASES: Partial<Record<CheckInItem, number>> = {
  irritability: 4,
  moodSwings: 3.6,
  anxiety: 3.2,
  physicalSymptoms: 3.2,
  energy: 3,
  overwhelmed: 2.8,
  interference: 2.6,
  lowMood: 2,
};

/** A day's moods fall in the morning, the afternoon and the evening, in that order. */
const MOOD_INTERVAL_MINUTES = 5 * 60;

export function createMoodEntries(
  { date, premenstrualIntensity }: CycleDay,
  random: Random,
  timeZone: string,
): MoodEntry[] {
  const morning = { date, time: '07:00' };
  const utcOffsetMinutes = getUtcOffsetMinutes(
    toInstantAtOffset({ date, time: '12:00' }, 0),
    timeZone,
  );
  const entryCount = random.getItem([1, 1, 2, 2, 3]);
  return Array.from({ length: entryCount }, (_, index) => {
    const isAnger = random.getBoolean(0.1 + 0.75 * premenstrualIntensity);
    const level = isAnger
      ? 1 +
        Math.floor(random.getFraction() * (1.2 + 1.8 * premenstrualIntensity))
      : random.getInteger(1, 3) +
        (premenstrualIntensity > 0 ? 0 : random.getInteger(0, 2));
    const minutesAfterMorning =
      (index + random.getFraction()) * MOOD_INTERVAL_MINUTES;
    const recordedAt =
      toInstantAtOffset(morning, utcOffsetMinutes) +
      Math.floor(minutesAfterMorning) * MILLISECONDS_PER_MINUTE;
    return {
      id: random.getUuid(),
      kind: isAnger ? 'anger' : 'happiness',
      level,
      note: random.getBoolean(0.25)
        ? random.getItem(isAnger ? ANGER_NOTES : HAPPINESS_NOTES)
        : '',
      recordedAt,
      date,
      utcOffsetMinutes,
      updatedAt: recordedAt,
      origin: 'user',
    };
  });
}

function getSeverity(probability: number, random: Random): Severity {
  const score = probability + random.getFraction();
  if (score > 1.35) {
    return 'severe';
  }
  return score > 0.85 ? 'moderate' : 'mild';
}

export function createSymptomEntries(
  { date, cycleDay, premenstrualIntensity }: CycleDay,
  random: Random,
): SymptomEntry[] {
  const menstrualIntensity = Math.max(0, (5 - cycleDay) / 4);
  return SYMPTOMS.flatMap(symptom => {
    const { premenstrual, menstrual } = SYMPTOM_PROBABILITIES[symptom];
    const probability = Math.max(
      BASELINE_SYMPTOM_PROBABILITY,
      premenstrual * premenstrualIntensity,
      menstrual * menstrualIntensity,
    );
    if (!random.getBoolean(probability)) {
      return [];
    }
    const severity = getSeverity(probability, random);
    return { id: random.getUuid(), date, symptom, severity, origin: 'user' };
  });
}

export function createDayNote(
  { date, premenstrualIntensity }: CycleDay,
  random: Random,
): DayNote {
  return {
    date,
    text: random.getItem(
      premenstrualIntensity > 0.4 ? HARD_DAY_NOTES : ORDINARY_DAY_NOTES,
    ),
    updatedAt: toInstantAtOffset({ date, time: '12:00' }, 0),
  };
}

export function createCheckInRatings(
  { date, premenstrualIntensity }: CycleDay,
  random: Random,
): CheckInRating[] {
  return CHECK_IN_ITEMS.map(item => {
    const increase = (RATING_INCREASES[item] ?? 1) * premenstrualIntensity;
    const rating = Math.floor(1 + increase + 1.4 * random.getFraction());
    return {
      date,
      item,
      rating: Math.min(rating, MAX_CHECK_IN_RATING),
      enteredDate: date,
    };
  });
}
