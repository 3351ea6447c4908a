import type { LocalDate } from '../date';
import crisisLines from './crisisLines.json';

/** Only a number that was read on its operator's or a government's own page is listed. */
export interface CrisisLine {
  /** ISO 3166-1 alpha-2 code. */
  region: string;
  /** In the operator's own language. */
  name: string;
  phoneNumber: string;
  sourceUrl: string;
  /** The day on which an archived copy of `sourceUrl` was read. */
  checkedDate: LocalDate;
}

export const CRISIS_LINES: readonly CrisisLine[] = crisisLines;

export function listCrisisLines(region: string): CrisisLine[] {
  return CRISIS_LINES.filter(line => line.region === region);
}
