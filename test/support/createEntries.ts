import type { DayNote, MoodEntry, SymptomEntry } from '../../src/domain/model';

const DEFAULT_DATE = '2027-03-21';

/** The id derives from the other fields, so entries that differ never collide. */
export function createMoodEntry({
  date = DEFAULT_DATE,
  kind = 'happiness',
  level = 3,
  note = '',
  recordedAt = Date.parse(`${date}T09:00Z`),
  ...overrides
}: Partial<MoodEntry> = {}): MoodEntry {
  return {
    id: `${date}-${kind}-${level}-${recordedAt}`,
    kind,
    level,
    note,
    recordedAt,
    date,
    utcOffsetMinutes: 0,
    updatedAt: recordedAt,
    origin: 'user',
    ...overrides,
  };
}

export function createSymptomEntry({
  date = DEFAULT_DATE,
  symptom = 'headache',
  ...overrides
}: Partial<SymptomEntry> = {}): SymptomEntry {
  return {
    id: `${date}-${symptom}`,
    date,
    symptom,
    severity: 'mild',
    origin: 'user',
    ...overrides,
  };
}

export function createDayNote(overrides: Partial<DayNote> = {}): DayNote {
  return { date: DEFAULT_DATE, text: 'Quiet day', updatedAt: 0, ...overrides };
}
