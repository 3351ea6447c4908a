import { blendColors, createTheme, type Colors, type Theme } from '../../theme';

/** The card's sizes are written for this width, in points, and multiplied by `zoom` for any other. */
export const CARD_DESIGN_WIDTH = 320;

/** The card is an image for someone else, so the system font scale does not apply to it. */
export function createShareCardTheme(appTheme: Theme, zoom: number): Theme {
  const theme = createTheme({ ...appTheme, fontScale: 1, zoom });
  const { accent, surface } = theme.colors;
  // The ring's dots use `border`, whose neutral gray would vanish in the tint.
  const border = blendColors(accent, surface, 0.55);
  return { ...theme, colors: { ...theme.colors, border } };
}

/** From top to bottom. */
export function getCardGradientColors(colors: Colors): string[] {
  return [
    blendColors(colors.accent, colors.accentSoft, 0.22),
    colors.accentSoft,
    blendColors(colors.accentSoft, colors.background, 0.6),
  ];
}
