import type { Mood, Phase, ThemeColor } from '../domain/model';
import colorTokens from './colorTokens.json';

export type ColorScheme = 'light' | 'dark';

export type Colors = ReturnType<typeof getColors>;
export type ColorName = keyof Colors;

/** `accent` is a fill under `textOnAccent`. `accentStrong` is the accent for text and icons. */
export function getColors(themeColor: ThemeColor, colorScheme: ColorScheme) {
  return {
    ...colorTokens.neutral[colorScheme],
    ...colorTokens.semantic[colorScheme],
    ...colorTokens.accent[themeColor][colorScheme],
  };
}

export function getMoodColor(colors: Colors, { kind, level }: Mood): string {
  if (kind === 'happiness') {
    return colors.happiness;
  }
  return [colors.anger1, colors.anger2][level - 1] ?? colors.anger3;
}

function getChannels(hexColor: string): number[] {
  return [1, 3, 5].map(offset =>
    parseInt(hexColor.slice(offset, offset + 2), 16),
  );
}

/** Returns `foreground` at `opacity` over `background`, as an opaque `#rrggbb` color. */
export function blendColors(
  foreground: string,
  background: string,
  opacity: number,
): string {
  const backgroundChannels = getChannels(background);
  const channels = getChannels(foreground).map((channel, index) =>
    Math.round(
      channel * opacity + (backgroundChannels[index] ?? 0) * (1 - opacity),
    ),
  );
  return `#${channels.map(channel => channel.toString(16).padStart(2, '0')).join('')}`;
}

/** As text, every pure phase color but that of PMS is under 4.5:1. */
export function getPhaseTextColor(colors: Colors, phase: Phase): string {
  if (phase === 'unknown') {
    return colors.textMuted;
  }
  return phase === 'pms'
    ? colors.pms
    : blendColors(colors[phase], colors.text, 0.45);
}
