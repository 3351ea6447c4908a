import * as v from 'valibot';
import { parseIsoDate } from '../dateCell';
import { convertJsonRecords } from '../jsonRecords';
import type { ParsedRecords } from '../types';
import { createVocabulary } from '../vocabulary';

const FileSchema = v.object({ data: v.array(v.unknown()) });
const DaySchema = v.looseObject({ day: v.string() });

const getMeaning = createVocabulary({
  'period/spotting': 'spotting',
  'period/light': 'bleeding',
  'period/medium': 'bleeding',
  'period/heavy': 'bleeding',
  'pain/cramps': 'cramps',
  'pain/headache': 'headache',
  'pain/tender_breasts': 'breastTenderness',
  'mood/happy': 'happiness',
  'mood/angry': 'anger',
});

/** Returns null unless `json` is Clue's older .cluedata backup. */
export function parseClueData(json: unknown): ParsedRecords | null {
  if (
    !v.is(FileSchema, json) ||
    !json.data.some(item => v.is(DaySchema, item))
  ) {
    return null;
  }
  const { results, unreadableCount } = convertJsonRecords(
    json.data,
    DaySchema,
    ({ day, ...categories }, rowNumber) => {
      const date = parseIsoDate(day, rowNumber);
      return Object.entries(categories).flatMap(([category, values]) =>
        [values ?? []].flat().map(value => ({
          date,
          meaning:
            typeof value === 'string'
              ? getMeaning(`${category}/${value}`)
              : 'noEquivalent',
        })),
      );
    },
  );
  return { source: 'clue', observations: results, unreadableCount };
}
