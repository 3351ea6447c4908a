import {
  MAX_CONTACT_NAME_LENGTH,
  MAX_CONTACT_PHONE_LENGTH,
  MAX_SUPPORT_PLAN_LENGTH,
  type SupportPlan,
} from '../model';
import { isWithinLength } from '../text';

export type SupportPlanProblem = 'textTooLong' | 'invalidPhone';

const PHONE_NUMBER_PATTERN = /^\+?[\d\s()./-]*\d[\d\s()./-]*$/;

/** NFKC turns the full-width digits of CJK keyboards into ASCII. */
export function toPhoneUrl(phoneNumber: string): string {
  return `tel:${phoneNumber.normalize('NFKC').replace(/[^\d+]/g, '')}`;
}

export function validateSupportPlan({
  contactName,
  contactPhone,
  planText,
}: SupportPlan): SupportPlanProblem | null {
  if (
    !isWithinLength(contactName, MAX_CONTACT_NAME_LENGTH) ||
    !isWithinLength(contactPhone, MAX_CONTACT_PHONE_LENGTH) ||
    !isWithinLength(planText, MAX_SUPPORT_PLAN_LENGTH)
  ) {
    return 'textTooLong';
  }
  // A number pasted from a contacts app can hold direction marks and Unicode hyphens.
  const phoneNumber = contactPhone
    .normalize('NFKC')
    .replace(/[\u200e-\u2015\u202a-\u202e]/g, '')
    .trim();
  return phoneNumber === '' || PHONE_NUMBER_PATTERN.test(phoneNumber)
    ? null
    : 'invalidPhone';
}
