import { toDayRange, type LocalDate } from '../../domain/date';
import { getNextSeverity } from '../../domain/entries';
import type { Severity, Symptom } from '../../domain/model';
import { createId } from '../../services/createId';
import type { SliceCreator } from './sliceCreator';

export interface SymptomSlice {
  /** Saves and returns the next severity. It steps from the stored one, so no fast tap is lost. */
  stepSymptom(date: LocalDate, symptom: Symptom): Severity | null;
  clearSymptom(date: LocalDate, symptom: Symptom): void;
  /** The mark applies only to a day with no symptom entry. */
  setSymptomFree(date: LocalDate, isSymptomFree: boolean): void;
}

export const createSymptomSlice: SliceCreator<SymptomSlice> = (
  _set,
  _get,
  { commitWrite },
) => ({
  stepSymptom: (date, symptom) =>
    commitWrite(
      ['symptomEntries', 'symptomFreeDays'],
      ({ symptomEntries, symptomFreeDays }) => {
        const entry = symptomEntries
          .listInRange(toDayRange(date))
          .find(candidate => candidate.symptom === symptom);
        const severity = getNextSeverity(entry?.severity ?? null);
        if (severity) {
          symptomEntries.save({
            id: entry?.id ?? createId(),
            date,
            symptom,
            severity,
            origin: 'user',
          });
          symptomFreeDays.remove(date);
        } else {
          symptomEntries.remove(date, symptom);
        }
        return severity;
      },
    ),

  clearSymptom: (date, symptom) =>
    commitWrite(['symptomEntries'], database =>
      database.symptomEntries.remove(date, symptom),
    ),

  setSymptomFree: (date, isSymptomFree) =>
    commitWrite(['symptomFreeDays'], ({ symptomEntries, symptomFreeDays }) => {
      if (
        isSymptomFree &&
        symptomEntries.listInRange(toDayRange(date)).length === 0
      ) {
        symptomFreeDays.save({ date });
      } else {
        symptomFreeDays.remove(date);
      }
    }),
});
