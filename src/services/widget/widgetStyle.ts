import type { Language, Settings } from '../../domain/model';
import type { AdaptiveColor, WidgetStyle } from '../../domain/widget';
import { blendColors, getColors, type Colors } from '../../theme';
import { createTextStyle } from '../../theme/typography';

/** Evaluates `selectColor` for the system's light and dark appearance. */
export type AdaptColor = (
  selectColor: (colors: Colors) => string,
) => AdaptiveColor;

/** If the app's dark mode setting overrides the system's, both appearances get the same color. */
export function createColorAdapter({
  themeColor,
  darkMode,
}: Settings): AdaptColor {
  const light = getColors(themeColor, darkMode === 'dark' ? 'dark' : 'light');
  const dark = getColors(themeColor, darkMode === 'light' ? 'light' : 'dark');
  return selectColor => ({
    light: selectColor(light),
    dark: selectColor(dark),
  });
}

/** A tinted iOS home screen draws every opaque color as white, so fills under text are translucent. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return `${hexColor}${alpha.toString(16).padStart(2, '0')}`;
}

export function createWidgetStyle(
  adaptColor: AdaptColor,
  language: Language,
): WidgetStyle {
  return {
    backgroundTop: adaptColor(colors => colors.accentSoft),
    backgroundBottom: adaptColor(colors => colors.surface),
    text: adaptColor(colors => colors.text),
    mutedText: adaptColor(colors =>
      blendColors(colors.textMuted, colors.text, 0.75),
    ),
    accent: adaptColor(colors => colors.accentStrong),
    headlineFont: createTextStyle(language, 1, 'hero').fontFamily ?? null,
    labelFont: createTextStyle(language, 1, 'label').fontFamily ?? null,
    captionFont: createTextStyle(language, 1, 'footnote').fontFamily ?? null,
  };
}
