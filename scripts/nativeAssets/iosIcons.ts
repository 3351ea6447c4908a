import { WIDGET_ICON_NAMES } from '../../src/domain/widget';
import { createWidgetIconSvg } from '../../src/theme/widgetIcons';
import {
  createIconSvg,
  createMarkSvg,
  DARK_COLORS,
  ICON_COLORS,
  LIGHT_COLORS,
  type IconColors,
} from './artwork';
import { formatJson, type GeneratedFiles } from './generatedFiles';
import { renderOpaquePng } from './png';

const APP_ASSETS = 'ios/Ebbnote/Images.xcassets';
const WIDGET_ASSETS = 'ios/EbbnoteWidget/Assets.xcassets';
const ICON_SIZE = 1024;
const LAUNCH_MARK_SIZE = 96;

const ICON_VARIANTS: Record<string, IconColors> = {
  light: ICON_COLORS,
  dark: {
    top: DARK_COLORS.surface,
    bottom: DARK_COLORS.background,
    mark: DARK_COLORS.accent,
  },
  // The system colors this grayscale variant with the user's tint.
  tinted: { top: 'black', bottom: 'black', mark: 'white' },
};

function formatContents(contents: object): string {
  return formatJson({ ...contents, info: { author: 'xcode', version: 1 } });
}

function getAppearance(variant: string) {
  return variant === 'light'
    ? {}
    : { appearances: [{ appearance: 'luminosity', value: variant }] };
}

function createAppIconSet(directory: string): GeneratedFiles {
  const images = Object.keys(ICON_VARIANTS).map(variant => ({
    ...getAppearance(variant),
    filename: `${variant}.png`,
    idiom: 'universal',
    platform: 'ios',
    size: `${ICON_SIZE}x${ICON_SIZE}`,
  }));
  return {
    [`${directory}/Contents.json`]: formatContents({ images }),
    ...Object.fromEntries(
      Object.entries(ICON_VARIANTS).map(([variant, colors]) => [
        `${directory}/${variant}.png`,
        renderOpaquePng(createIconSvg(colors), ICON_SIZE),
      ]),
    ),
  };
}

function createColorSet(
  path: string,
  colorName: keyof typeof LIGHT_COLORS,
): GeneratedFiles {
  const colors = Object.entries({
    light: LIGHT_COLORS[colorName],
    dark: DARK_COLORS[colorName],
  }).map(([variant, hexColor]) => ({
    ...getAppearance(variant),
    idiom: 'universal',
    color: {
      'color-space': 'srgb',
      components: {
        red: `0x${hexColor.slice(1, 3)}`,
        green: `0x${hexColor.slice(3, 5)}`,
        blue: `0x${hexColor.slice(5, 7)}`,
        alpha: '1.000',
      },
    },
  }));
  return { [`${path}.colorset/Contents.json`]: formatContents({ colors }) };
}

function createImageSet(
  path: string,
  svgsByVariant: Record<string, string>,
  renderingIntent: 'original' | 'template',
): GeneratedFiles {
  const images = Object.keys(svgsByVariant).map(variant => ({
    ...getAppearance(variant),
    filename: `${variant}.svg`,
    idiom: 'universal',
  }));
  const properties = {
    'preserves-vector-representation': true,
    'template-rendering-intent': renderingIntent,
  };
  return {
    [`${path}.imageset/Contents.json`]: formatContents({ images, properties }),
    ...Object.fromEntries(
      Object.entries(svgsByVariant).map(([variant, svg]) => [
        `${path}.imageset/${variant}.svg`,
        svg,
      ]),
    ),
  };
}

function createWidgetImageSets(): GeneratedFiles {
  const imageSets = [...WIDGET_ICON_NAMES, 'appMark' as const].map(name =>
    createImageSet(
      `${WIDGET_ASSETS}/${name}`,
      { light: `${createWidgetIconSvg(name, 'black')}\n` },
      'template',
    ),
  );
  return Object.assign({}, ...imageSets);
}

export function createIosIcons(): GeneratedFiles {
  return {
    ...createAppIconSet(`${APP_ASSETS}/AppIcon.appiconset`),
    ...createColorSet(`${APP_ASSETS}/LaunchBackground`, 'background'),
    ...createImageSet(
      `${APP_ASSETS}/LaunchMark`,
      {
        light: createMarkSvg(LIGHT_COLORS.accent, LAUNCH_MARK_SIZE),
        dark: createMarkSvg(DARK_COLORS.accent, LAUNCH_MARK_SIZE),
      },
      'original',
    ),
    [`${WIDGET_ASSETS}/Contents.json`]: formatContents({}),
    ...createColorSet(`${WIDGET_ASSETS}/DefaultAccent`, 'accentStrong'),
    ...createColorSet(`${WIDGET_ASSETS}/DefaultBackgroundTop`, 'accentSoft'),
    ...createColorSet(`${WIDGET_ASSETS}/DefaultBackgroundBottom`, 'surface'),
    ...createWidgetImageSets(),
  };
}
