import type { ColorName, ColorScheme } from './colors';

/**
 * The opacity of the `background` color over a photo. It is just enough for the
 * `text` color to reach 4.5:1 over a pure black or pure white pixel.
 */
export const PHOTO_SCRIM_OPACITY: Record<ColorScheme, number> = {
  light: 0.6,
  dark: 0.64,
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
