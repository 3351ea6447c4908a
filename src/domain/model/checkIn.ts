import type { LocalDate } from '../date';

export const CHECK_IN_ITEMS = [
  'lowMood',
  'anxiety',
  'moodSwings',
  'irritability',
  'lossOfInterest',
  'concentration',
  'energy',
  'appetite',
  'sleep',
  'overwhelmed',
  'physicalSymptoms',
  'interference',
] as const;
export type CheckInItem = (typeof CHECK_IN_ITEMS)[number];

export const MAX_CHECK_IN_RATING = 6;

export interface CheckInRating {
  date: LocalDate;
  item: CheckInItem;
  /** From 1 (not at all) to 6 (extreme). */
  rating: number;
  /** The day on which the user entered or last changed the rating. */
  enteredDate: LocalDate;
}
