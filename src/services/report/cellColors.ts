import { blendColors, type Colors } from '../../theme/colors';

/** The midpoint separates high days from the others on both scales. */
const MAX_LOW_INTENSITY = 0.5;

/** Returns shades of the text color, so that a grayscale print loses nothing. High days are inverted. */
export function getCellColors({ text, surface }: Colors, intensity: number) {
  const isHigh = intensity > MAX_LOW_INTENSITY;
  const opacity = isHigh ? 0.45 + 0.45 * intensity : 0.05 + 0.55 * intensity;
  return {
    backgroundColor: blendColors(text, surface, opacity),
    color: isHigh ? surface : text,
  };
}
