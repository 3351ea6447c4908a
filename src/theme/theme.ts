import type { Language, ThemeColor } from '../domain/model';
import { getColors, type Colors, type ColorScheme } from './colors';
import {
  createTextStyle,
  MAX_FONT_SCALE,
  type FontWeight,
  type TextVariant,
} from './typography';

const LARGE_TEXT_FONT_SCALE = 1.3;

type ThemeTextStyle = ReturnType<typeof createTextStyle>;

export interface ThemeOptions {
  themeColor: ThemeColor;
  colorScheme: ColorScheme;
  language: Language;
  fontScale: number;
  /** Scales all text uniformly and without a cap, for a view that is drawn at another size. */
  zoom?: number;
}

export interface Theme extends ThemeOptions {
  colors: Colors;
  /** True when side-by-side layouts should stack or use fewer columns. */
  hasLargeText: boolean;
  /** The returned sizes already include `fontScale`. */
  getTextStyle(variant: TextVariant, weight?: FontWeight): ThemeTextStyle;
}

function zoomTextStyle(style: ThemeTextStyle, zoom: number): ThemeTextStyle {
  return {
    ...style,
    fontSize: style.fontSize * zoom,
    lineHeight: style.lineHeight * zoom,
    letterSpacing: (style.letterSpacing ?? 0) * zoom,
  };
}

export function createTheme(options: ThemeOptions): Theme {
  const fontScale = Math.min(options.fontScale, MAX_FONT_SCALE);
  return {
    ...options,
    fontScale,
    colors: getColors(options.themeColor, options.colorScheme),
    hasLargeText: fontScale >= LARGE_TEXT_FONT_SCALE,
    getTextStyle: (variant, weight) =>
      zoomTextStyle(
        createTextStyle(options.language, fontScale, variant, weight),
        options.zoom ?? 1,
      ),
  };
}
