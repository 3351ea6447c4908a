import type { Language, ThemeColor } from '../domain/model';
import { getColors, type Colors, type ColorScheme } from './colors';
import {
  createTextStyle,
  MAX_FONT_SCALE,
  type FontWeight,
  type TextVariant,
} from './typography';

const LARGE_TEXT_FONT_SCALE = 1.3;

export interface ThemeOptions {
  themeColor: ThemeColor;
  colorScheme: ColorScheme;
  language: Language;
  fontScale: number;
}

export interface Theme extends ThemeOptions {
  colors: Colors;
  /** True when side-by-side layouts should stack or use fewer columns. */
  hasLargeText: boolean;
  /** The returned sizes already include `fontScale`. */
  getTextStyle(
    variant: TextVariant,
    weight?: FontWeight,
  ): ReturnType<typeof createTextStyle>;
}

export function createTheme(options: ThemeOptions): Theme {
  const fontScale = Math.min(options.fontScale, MAX_FONT_SCALE);
  return {
    ...options,
    fontScale,
    colors: getColors(options.themeColor, options.colorScheme),
    hasLargeText: fontScale >= LARGE_TEXT_FONT_SCALE,
    getTextStyle: (variant, weight) =>
      createTextStyle(options.language, fontScale, variant, weight),
  };
}
