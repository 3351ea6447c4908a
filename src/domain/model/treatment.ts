import type { LocalDate } from '../date';

export const MAX_TREATMENT_NAME_LENGTH = 80;
export const MAX_TREATMENT_DOSE_LENGTH = 80;

export interface Treatment {
  id: string;
  name: string;
  dose: string;
  startDate: LocalDate;
  /** Null while the treatment is ongoing. */
  endDate: LocalDate | null;
}
