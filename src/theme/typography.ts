import type { TextStyle } from 'react-native';
import type { Language } from '../domain/model';

export type FontWeight = 'regular' | 'medium' | 'semibold' | 'bold';

interface TextPreset {
  size: number;
  lineHeight: number;
  weight: FontWeight;
  tracking?: number;
}

const TEXT_PRESETS = {
  hero: { size: 34, lineHeight: 38, weight: 'bold', tracking: -0.9 },
  display: { size: 28, lineHeight: 33, weight: 'bold', tracking: -0.7 },
  title: { size: 22, lineHeight: 26, weight: 'semibold', tracking: -0.4 },
  heading: { size: 17, lineHeight: 22, weight: 'semibold', tracking: -0.2 },
  label: { size: 15, lineHeight: 20, weight: 'semibold', tracking: -0.1 },
  body: { size: 15, lineHeight: 22, weight: 'regular' },
  footnote: { size: 13, lineHeight: 19, weight: 'regular' },
  caption: { size: 12, lineHeight: 16, weight: 'regular' },
  tabLabel: { size: 11, lineHeight: 14, weight: 'medium' },
  overline: { size: 12, lineHeight: 16, weight: 'semibold', tracking: 0.6 },
} satisfies Record<string, TextPreset>;

export type TextVariant = keyof typeof TEXT_PRESETS;

export const MAX_FONT_SCALE = 2;
/** Like the system's own scaling, large type grows less than body text. */
const MAX_DISPLAY_FONT_SCALE = 1.4;
const MIN_DISPLAY_SIZE = 22;

const FONT_FILE_SUFFIXES = {
  regular: 'Regular',
  medium: 'Medium',
  semibold: 'SemiBold',
  bold: 'Bold',
} as const;
const SYSTEM_FONT_WEIGHTS = {
  regular: '400',
  medium: '500',
  semibold: '600',
  bold: '700',
} as const;

type Script = 'latin' | 'thai' | 'cjk';

const SCRIPTS: Partial<Record<Language, Script>> = {
  th: 'thai',
  ja: 'cjk',
  ko: 'cjk',
  'zh-Hans': 'cjk',
  'zh-Hant': 'cjk',
};

/** Thai stacks marks above and below the line, and CJK glyphs fill the em square. */
const MIN_LINE_HEIGHT_RATIOS: Record<Script, number> = {
  latin: 1,
  thai: 1.55,
  cjk: 1.35,
};

/** Each bundled weight is its own family, so that Android never synthesizes bold. */
function getFont(
  script: Script,
  weight: FontWeight,
  isDisplay: boolean,
): TextStyle {
  if (script === 'cjk') {
    return { fontWeight: SYSTEM_FONT_WEIGHTS[weight] };
  }
  if (script === 'thai') {
    return { fontFamily: `NotoSansThai-${FONT_FILE_SUFFIXES[weight]}` };
  }
  if (isDisplay) {
    return {
      fontFamily: `BricolageGrotesque-${weight === 'bold' ? 'Bold' : 'SemiBold'}`,
    };
  }
  return { fontFamily: `SchibstedGrotesk-${FONT_FILE_SUFFIXES[weight]}` };
}

export function createTextStyle(
  language: Language,
  fontScale: number,
  variant: TextVariant,
  weight?: FontWeight,
): TextStyle & { fontSize: number; lineHeight: number } {
  const preset: TextPreset = TEXT_PRESETS[variant];
  const script = SCRIPTS[language] ?? 'latin';
  const isDisplay = preset.size >= MIN_DISPLAY_SIZE;
  const scale = Math.min(
    fontScale,
    isDisplay ? MAX_DISPLAY_FONT_SCALE : MAX_FONT_SCALE,
  );
  return {
    ...getFont(script, weight ?? preset.weight, isDisplay),
    fontSize: preset.size * scale,
    lineHeight: Math.ceil(
      Math.max(
        preset.lineHeight,
        preset.size * MIN_LINE_HEIGHT_RATIOS[script],
      ) * scale,
    ),
    letterSpacing: script === 'latin' ? preset.tracking : 0,
    textTransform: variant === 'overline' ? 'uppercase' : 'none',
  };
}
