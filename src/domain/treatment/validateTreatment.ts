import {
  MAX_TREATMENT_DOSE_LENGTH,
  MAX_TREATMENT_NAME_LENGTH,
  type Treatment,
} from '../model';
import { isWithinLength } from '../text';

export type TreatmentDraft = Omit<Treatment, 'id'>;

export type TreatmentProblem =
  'nameRequired' | 'textTooLong' | 'endBeforeStart';

export function validateTreatment({
  name,
  dose,
  startDate,
  endDate,
}: TreatmentDraft): TreatmentProblem | null {
  if (name === '') {
    return 'nameRequired';
  }
  if (
    !isWithinLength(name, MAX_TREATMENT_NAME_LENGTH) ||
    !isWithinLength(dose, MAX_TREATMENT_DOSE_LENGTH)
  ) {
    return 'textTooLong';
  }
  return endDate !== null && endDate < startDate ? 'endBeforeStart' : null;
}
