import {
  getSeverityLevel,
  SYMPTOMS,
  type Severity,
  type Symptom,
  type SymptomEntry,
} from '../model';

export interface SymptomDays {
  symptom: Symptom;
  dayCount: number;
  dayCountBySeverity: Record<Severity, number>;
  severitySum: number;
}

/** Counts the days of each logged symptom. Ranks by days, then summed severity, then the order of `SYMPTOMS`. */
export function rankSymptomDays(
  symptomEntries: readonly SymptomEntry[],
): SymptomDays[] {
  const countsBySymptom = new Map<Symptom, SymptomDays>();
  // A symptom has at most one entry a day, so entries and days are the same count.
  for (const { symptom, severity } of symptomEntries) {
    const counts = countsBySymptom.get(symptom) ?? {
      symptom,
      dayCount: 0,
      dayCountBySeverity: { mild: 0, moderate: 0, severe: 0 },
      severitySum: 0,
    };
    counts.dayCount += 1;
    counts.dayCountBySeverity[severity] += 1;
    counts.severitySum += getSeverityLevel(severity);
    countsBySymptom.set(symptom, counts);
  }
  return [...countsBySymptom.values()].sort(
    (first, second) =>
      second.dayCount - first.dayCount ||
      second.severitySum - first.severitySum ||
      SYMPTOMS.indexOf(first.symptom) - SYMPTOMS.indexOf(second.symptom),
  );
}
