import { getMoodTint } from '../components/MoodIcon';
import { getBadgeColors } from '../components/PhaseBadge';
import { MOOD_KINDS, MOOD_NAMES, PHASES, THEME_COLORS } from '../domain/model';
import { getCardGradientColors } from '../screens/share/shareCardTheme';
import { blendColors, getColors } from './colors';
import { getTextColorOverPhoto, PHOTO_SCRIM_OPACITY } from './photoScrim';

const MIN_TEXT_CONTRAST = 4.5;
/** The accent's opacity at the center of `CycleRing`. */
const RING_GLOW_OPACITY = 0.17;

/** Each text token, and the tokens that it may stand on. */
const BACKGROUNDS_BY_TEXT_COLOR = {
  text: ['background', 'surface', 'surfaceMuted', 'accentSoft', 'pmsTint'],
  textMuted: ['background', 'surface', 'surfaceMuted', 'accentSoft', 'pmsTint'],
  accentStrong: ['background', 'surface', 'surfaceMuted', 'accentSoft'],
  danger: ['background', 'surface', 'surfaceMuted', 'accentSoft'],
  textOnAccent: ['accent'],
  textOnMenstrual: ['menstrual'],
  pms: ['background', 'surface', 'pmsTint'],
  background: ['text'],
};

const MOODS = MOOD_KINDS.flatMap(kind =>
  MOOD_NAMES[kind].map((_name, index) => ({ kind, level: index + 1 })),
);

/** WCAG 2 relative luminance. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(hexChannel => {
    const channel = parseInt(hexChannel, 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** Each pair is a name, a text color and a background color. */
function expectReadable(pairs) {
  const failures = pairs
    .map(([name, text, background]) => ({
      name,
      contrast: getContrast(text, background),
    }))
    .filter(({ contrast }) => contrast < MIN_TEXT_CONTRAST);
  expect(failures).toEqual([]);
}

test.each([
  ['#000000', 21],
  ['#767676', 4.54],
])('the contrast of %s on white is %d', (color, expectedContrast) => {
  expect(getContrast(color, '#ffffff')).toBeCloseTo(expectedContrast);
});

describe.each(
  THEME_COLORS.flatMap(themeColor => [
    [themeColor, 'light'],
    [themeColor, 'dark'],
  ]),
)('%s in %s mode', (themeColor, colorScheme) => {
  const colors = getColors(themeColor, colorScheme);

  test('every text token is readable on its backgrounds', () => {
    expectReadable(
      Object.entries(BACKGROUNDS_BY_TEXT_COLOR).flatMap(([text, backgrounds]) =>
        backgrounds.map(background => [
          `${text} on ${background}`,
          colors[text],
          colors[background],
        ]),
      ),
    );
  });

  test('text is readable on every mood button', () => {
    expectReadable(
      MOODS.map(mood => [
        `${mood.kind} ${mood.level}`,
        colors.text,
        getMoodTint(colors, mood),
      ]),
    );
  });

  test('text is readable along the share card’s gradient', () => {
    expectReadable(
      getCardGradientColors(colors).map(stopColor => [
        stopColor,
        colors.text,
        stopColor,
      ]),
    );
  });

  test('every phase badge is readable', () => {
    expectReadable(
      [...PHASES, 'unknown'].map(phase => {
        const { text, fill } = getBadgeColors(colors, phase);
        return [phase, text, fill];
      }),
    );
  });

  describe.each(['#000000', '#ffffff'])('over a photo of %s', photoColor => {
    const background = blendColors(
      colors.background,
      photoColor,
      PHOTO_SCRIM_OPACITY[colorScheme],
    );

    test('text outside cards is readable', () => {
      expectReadable(
        ['text', 'textMuted', 'accentStrong', 'danger'].map(name => [
          name,
          colors[getTextColorOverPhoto(name)],
          background,
        ]),
      );
    });

    test('text is readable in the glow of the cycle ring', () => {
      expectReadable([
        [
          'text',
          colors.text,
          blendColors(colors.accent, background, RING_GLOW_OPACITY),
        ],
      ]);
    });
  });
});
