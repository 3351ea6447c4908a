import { MIN_TOUCH_SIZE } from '../theme';
import { useCardContentWidth } from './useCardContentWidth';

/** Returns how far a row of `targetCount` full-size touch targets extends past each side of a card's content. */
export function useTouchOverhang(targetCount: number): number {
  const width = useCardContentWidth();
  return Math.max(0, (targetCount * MIN_TOUCH_SIZE - width) / 2);
}
