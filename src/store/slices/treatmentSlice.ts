import { sanitizeText } from '../../domain/text';
import {
  validateTreatment,
  type TreatmentDraft,
  type TreatmentProblem,
} from '../../domain/treatment';
import { createId } from '../../services/createId';
import type { SliceCreator } from './sliceCreator';

export interface TreatmentSlice {
  /** Without `id`, it adds a treatment. Returns null once saved. */
  saveTreatment(draft: TreatmentDraft, id?: string): TreatmentProblem | null;
  deleteTreatment(id: string): void;
}

export const createTreatmentSlice: SliceCreator<TreatmentSlice> = (
  _set,
  _get,
  { commitWrite },
) => ({
  saveTreatment(draft, id = createId()) {
    const treatment = {
      ...draft,
      id,
      name: sanitizeText(draft.name),
      dose: sanitizeText(draft.dose),
    };
    const problem = validateTreatment(treatment);
    if (!problem) {
      commitWrite(['treatments'], database =>
        database.treatments.save(treatment),
      );
    }
    return problem;
  },

  deleteTreatment: id =>
    commitWrite(['treatments'], database => database.treatments.remove(id)),
});
