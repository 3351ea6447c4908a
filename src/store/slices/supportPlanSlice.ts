import type { SupportPlan } from '../../domain/model';
import {
  validateSupportPlan,
  type SupportPlanProblem,
} from '../../domain/support';
import { sanitizeText } from '../../domain/text';
import type { SliceCreator } from './sliceCreator';

export interface SupportPlanSlice {
  /** Returns null once saved. */
  saveSupportPlan(draft: SupportPlan): SupportPlanProblem | null;
}

export const createSupportPlanSlice: SliceCreator<SupportPlanSlice> = (
  _set,
  _get,
  { commitWrite },
) => ({
  saveSupportPlan(draft) {
    const plan = {
      contactName: sanitizeText(draft.contactName),
      contactPhone: sanitizeText(draft.contactPhone),
      planText: sanitizeText(draft.planText),
    };
    const problem = validateSupportPlan(plan);
    if (!problem) {
      commitWrite(['supportPlan'], database => database.supportPlan.save(plan));
    }
    return problem;
  },
});
