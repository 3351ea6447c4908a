import type { ColorName, ColorScheme } from './colors';

/**
 * The opacity of the `background` color over a photo. With it, the `text` color reaches
 * 4.5:1 over a pure black or pure white pixel, also inside the glow of the cycle ring.
 */
export const PHOTO_SCRIM_OPACITY: Record<ColorScheme, number> = {
  light: 0.6,
  dark: 0.72,
};

/** These would need a scrim of about 90%, which hides the photo. */
const LOW_CONTRAST_COLORS: readonly ColorName[] = [
  'textMuted',
  'accentStrong',
  'danger',
];

export function getTextColorOverPhoto(colorName: ColorName): ColorName {
  return LOW_CONTRAST_COLORS.includes(colorName) ? 'text' : colorName;
}
