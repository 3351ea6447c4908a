import type { LocalDate } from '../date';
import { MAX_DAY_NOTE_LENGTH } from '../model';
import { sanitizeText } from '../text';
import { groupBleedingDays, selectValidPeriods } from './importedPeriods';
import type {
  ImportedHistory,
  ImportedNote,
  Observation,
  ParsedRecords,
  SkippedItem,
} from './types';

/** The levels named "Angry" and "Happy". */
const IMPORTED_MOOD_LEVELS = { anger: 2, happiness: 3 };

function classifyObservations(
  observations: readonly Observation[],
  currentDate: LocalDate,
) {
  const bleedingDates: LocalDate[] = [];
  const symptomEntries = new Map<
    string,
    ImportedHistory['symptomEntries'][number]
  >();
  const moodEntries = new Map<string, ImportedHistory['moodEntries'][number]>();
  const skippedItems: SkippedItem[] = [];
  for (const { date, meaning } of observations) {
    if (date > currentDate) {
      skippedItems.push({ reason: 'future' });
      continue;
    }
    switch (meaning) {
      case 'bleeding':
        bleedingDates.push(date);
        break;
      case 'spotting':
      case 'excludedInSource':
      case 'noEquivalent':
        skippedItems.push({ reason: meaning });
        break;
      case 'anger':
      case 'happiness':
        moodEntries.set(date + meaning, {
          date,
          kind: meaning,
          level: IMPORTED_MOOD_LEVELS[meaning],
        });
        break;
      default:
        symptomEntries.set(date + meaning, { date, symptom: meaning });
    }
  }
  return {
    bleedingDates,
    symptomEntries: [...symptomEntries.values()],
    moodEntries: [...moodEntries.values()],
    skippedItems,
  };
}

/** Joins the notes of each day into one day note. */
function joinNotes(notes: readonly ImportedNote[], currentDate: LocalDate) {
  const textsByDate = new Map<LocalDate, Set<string>>();
  for (const note of notes) {
    const text = sanitizeText(note.text);
    if (text) {
      textsByDate.set(
        note.date,
        (textsByDate.get(note.date) ?? new Set<string>()).add(text),
      );
    }
  }
  const dayNotes: ImportedNote[] = [];
  const skippedItems: SkippedItem[] = [];
  textsByDate.forEach((texts, date) => {
    if (date > currentDate) {
      skippedItems.push({ reason: 'future' });
      return;
    }
    const codePoints = Array.from([...texts].join('\n'));
    dayNotes.push({
      date,
      text: codePoints.slice(0, MAX_DAY_NOTE_LENGTH).join(''),
    });
    if (codePoints.length > MAX_DAY_NOTE_LENGTH) {
      skippedItems.push({ reason: 'noteOverflow' });
    }
  });
  return { dayNotes, skippedItems };
}

/** Applies the rules that all formats share. */
export function buildHistory(
  {
    source,
    observations = [],
    periods = [],
    notes = [],
    unreadableCount,
  }: ParsedRecords,
  currentDate: LocalDate,
): ImportedHistory {
  const entries = classifyObservations(observations, currentDate);
  const validPeriods = selectValidPeriods(
    [...periods, ...groupBleedingDays(entries.bleedingDates)],
    currentDate,
  );
  const joinedNotes = joinNotes(notes, currentDate);
  return {
    source,
    periods: validPeriods.periods,
    symptomEntries: entries.symptomEntries,
    moodEntries: entries.moodEntries,
    dayNotes: joinedNotes.dayNotes,
    skippedItems: [
      ...validPeriods.skippedItems,
      ...entries.skippedItems,
      ...joinedNotes.skippedItems,
      ...Array<SkippedItem>(unreadableCount).fill({
        reason: 'unreadableRecord',
      }),
    ],
  };
}
