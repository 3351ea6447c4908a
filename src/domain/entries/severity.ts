import { getSeverityLevel, SEVERITIES, type Severity } from '../model';

/** Steps through none, mild, moderate, severe and back to none. */
export function getNextSeverity(severity: Severity | null): Severity | null {
  return SEVERITIES[severity ? getSeverityLevel(severity) : 0] ?? null;
}
