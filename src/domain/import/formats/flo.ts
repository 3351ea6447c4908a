import * as v from 'valibot';
import { parseIsoDate } from '../dateCell';
import { convertJsonRecords } from '../jsonRecords';
import type { ParsedRecords } from '../types';
import { createVocabulary } from '../vocabulary';

const ListSchema = v.nullish(v.array(v.unknown()), []);
const FileSchema = v.object({
  operationalData: v.object({
    cycles: ListSchema,
    point_events_manual_v2: ListSchema,
  }),
  pointEventsManualData: v.nullish(
    v.object({ point_events_manual_v2: ListSchema }),
    {},
  ),
});
const CycleSchema = v.object({
  period_start_date: v.string(),
  period_end_date: v.nullish(v.string()),
});
const EventSchema = v.object({
  date: v.nullish(v.string(), ''),
  local_date: v.nullish(v.string()),
  category: v.string(),
  subcategory: v.nullish(v.string(), ''),
  deleted: v.nullish(v.boolean()),
});

const getMeaning = createVocabulary({
  'Symptom/DrawingPain': 'cramps',
  'Symptom/Headache': 'headache',
  'Symptom/Backache': 'lowerBackPain',
  'Symptom/Bloating': 'bloating',
  'Symptom/TenderBreasts': 'breastTenderness',
  'Symptom/Fatigue': 'fatigue',
  'Symptom/Acne': 'acne',
  'Symptom/Insomnia': 'insomnia',
  'Symptom/Nausea': 'nausea',
  'Symptom/Cravings': 'cravings',
  'Mood/Happy': 'happiness',
  'Mood/Angry': 'anger',
  'Mood/Panic': 'anxiety',
  'Mood/Swings': 'moodSwings',
});

/** Returns null unless `json` is a Flo export. */
export function parseFlo(json: unknown): ParsedRecords | null {
  const file = v.safeParse(FileSchema, json);
  if (!file.success) {
    return null;
  }
  const { operationalData, pointEventsManualData } = file.output;
  const periods = convertJsonRecords(
    operationalData.cycles,
    CycleSchema,
    (cycle, rowNumber) => [
      {
        startDate: parseIsoDate(cycle.period_start_date, rowNumber),
        endDate: cycle.period_end_date
          ? parseIsoDate(cycle.period_end_date, rowNumber)
          : null,
      },
    ],
  );
  const events = convertJsonRecords(
    [
      ...operationalData.point_events_manual_v2,
      ...pointEventsManualData.point_events_manual_v2,
    ],
    EventSchema,
    (event, rowNumber) => [
      {
        date: parseIsoDate(event.local_date || event.date, rowNumber),
        meaning: event.deleted
          ? 'excludedInSource'
          : getMeaning(`${event.category}/${event.subcategory}`),
      },
    ],
  );
  return {
    source: 'flo',
    periods: periods.results,
    observations: events.results,
    unreadableCount: periods.unreadableCount + events.unreadableCount,
  };
}
