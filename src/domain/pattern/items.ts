import {
  CHECK_IN_ITEMS,
  MAX_CHECK_IN_RATING,
  SYMPTOMS,
  type CheckInItem,
  type Symptom,
} from '../model';

/** Anxiety and mood swings are both symptoms and check-in items, so an id includes its source. */
export type PatternItem = 'anger' | SymptomItem | RatingItem;
type SymptomItem = `symptoms.${Symptom}`;
type RatingItem = `checkInItems.${CheckInItem}`;

const SYMPTOM_ITEMS = SYMPTOMS.map(
  (symptom): SymptomItem => `symptoms.${symptom}`,
);
export const RATING_ITEMS = CHECK_IN_ITEMS.map(
  (item): RatingItem => `checkInItems.${item}`,
);
export const PATTERN_ITEMS: readonly PatternItem[] = [
  'anger',
  ...SYMPTOM_ITEMS,
  ...RATING_ITEMS,
];

/** The values of an item. `minValue` means that the item was absent on a known day. */
export interface ValueScale {
  minValue: number;
  maxValue: number;
}

const LEVEL_SCALE: ValueScale = { minValue: 0, maxValue: 3 };
const RATING_SCALE: ValueScale = { minValue: 1, maxValue: MAX_CHECK_IN_RATING };

export function isRatingItem(item: PatternItem): item is RatingItem {
  return item.startsWith('checkInItems.');
}

export function getValueScale(item: PatternItem): ValueScale {
  return isRatingItem(item) ? RATING_SCALE : LEVEL_SCALE;
}
