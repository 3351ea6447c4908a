import { useWindowDimensions } from 'react-native';
import { MAX_CONTENT_WIDTH, SCREEN_PADDING, spacing } from '../theme';

const CARD_INSET = spacing.lg + 1;

/** Returns the width inside a screen's card. Unlike `onLayout`, it is known in the first frame. */
export function useCardContentWidth(): number {
  const { width } = useWindowDimensions();
  return Math.min(width, MAX_CONTENT_WIDTH) - 2 * (SCREEN_PADDING + CARD_INSET);
}
