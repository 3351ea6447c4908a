import * as v from 'valibot';
import { parseIsoDate } from '../dateCell';
import { convertJsonRecords } from '../jsonRecords';
import type { Meaning, ParsedRecords } from '../types';
import { createVocabulary } from '../vocabulary';

const MeasurementSchema = v.object({
  type: v.string(),
  date: v.string(),
  value: v.unknown(),
});
const OptionSchema = v.object({ option: v.string() });

const getOptionMeaning = createVocabulary({
  'period/light': 'bleeding',
  'period/medium': 'bleeding',
  'period/heavy': 'bleeding',
  'period/very_heavy': 'bleeding',
  'pain/period_cramps': 'cramps',
  'pain/lower_back': 'lowerBackPain',
  'pain/breast_tenderness': 'breastTenderness',
  'pain/headache': 'headache',
  'pain/migraine': 'headache',
  'pain/migraine_with_aura': 'headache',
  'feelings/happy': 'happiness',
  'feelings/angry': 'anger',
  'feelings/anxious': 'anxiety',
  'feelings/mood_swings': 'moodSwings',
  'energy/tired': 'fatigue',
  'energy/exhausted': 'fatigue',
  'digestion/nauseous': 'nausea',
});

/** Types that mean the same whatever their option is. */
const getTypeMeaning = createVocabulary({
  craving: 'cravings',
  cravings: 'cravings',
  spotting: 'spotting',
});

function getMeaning(type: string, value: unknown): Meaning {
  const meaning = v.is(OptionSchema, value)
    ? getOptionMeaning(`${type}/${value.option}`)
    : 'noEquivalent';
  return meaning === 'noEquivalent' ? getTypeMeaning(type) : meaning;
}

/** Returns null unless `json` is Clue's measurements.json. */
export function parseClueMeasurements(json: unknown): ParsedRecords | null {
  if (
    !Array.isArray(json) ||
    !json.some(item => v.is(MeasurementSchema, item))
  ) {
    return null;
  }
  const { results, unreadableCount } = convertJsonRecords(
    json,
    MeasurementSchema,
    (measurement, rowNumber) => {
      const date = parseIsoDate(measurement.date, rowNumber);
      return [measurement.value]
        .flat()
        .map(value => ({ date, meaning: getMeaning(measurement.type, value) }));
    },
  );
  return { source: 'clue', observations: results, unreadableCount };
}
