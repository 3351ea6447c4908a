export const MAX_CONTACT_NAME_LENGTH = 80;
export const MAX_CONTACT_PHONE_LENGTH = 32;
export const MAX_SUPPORT_PLAN_LENGTH = 2000;

/** What the user wrote on the Get help screen. An unset field is an empty string. */
export interface SupportPlan {
  contactName: string;
  contactPhone: string;
  planText: string;
}

export const EMPTY_SUPPORT_PLAN: SupportPlan = {
  contactName: '',
  contactPhone: '',
  planText: '',
};

export function hasSupportPlan(supportPlan: SupportPlan): boolean {
  return Object.values(supportPlan).some(Boolean);
}
