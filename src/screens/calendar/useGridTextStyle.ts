import { useTheme } from '../../hooks/useTheme';
import {
  createTextStyle,
  type FontWeight,
  type TextVariant,
} from '../../theme/typography';

/** At a larger scale, two digits overflow a column and a month's name breaks between the arrows. */
const MAX_GRID_FONT_SCALE = 1.4;

/** The style of text that must fit the month grid's fixed width. */
export function useGridTextStyle(variant: TextVariant, weight?: FontWeight) {
  const { language, fontScale } = useTheme();
  const gridFontScale = Math.min(fontScale, MAX_GRID_FONT_SCALE);
  return createTextStyle(language, gridFontScale, variant, weight);
}
