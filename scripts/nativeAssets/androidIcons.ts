import type { Colors } from '../../src/theme/colors';
import {
  createIconSvg,
  DARK_COLORS,
  ICON_COLORS,
  LIGHT_COLORS,
  MARK,
  MARK_SIZE,
} from './artwork';
import {
  ANDROID_RESOURCES,
  formatXml,
  type GeneratedFiles,
} from './generatedFiles';
import { renderPng } from './png';

const SCRIPT_NAME = 'generate:icons';
const NAMESPACE = 'xmlns:android="http://schemas.android.com/apk/res/android"';

/** Android 7 has no adaptive icons. Sizes are in pixels. */
const LEGACY_ICON_SIZES = {
  mdpi: 48,
  hdpi: 72,
  xhdpi: 96,
  xxhdpi: 144,
  xxxhdpi: 192,
};
const LEGACY_CORNER_RADIUS = 9;

/** Centers the mark, scaled to `markSize`, in a drawable of `size`. Both are in dp. */
function createMarkDrawable(color: string, size: number, markSize: number) {
  const offset = (size - markSize) / 2;
  const scale = markSize / MARK_SIZE;
  return formatXml(
    SCRIPT_NAME,
    `<vector ${NAMESPACE}
    android:width="${size}dp"
    android:height="${size}dp"
    android:viewportWidth="${size}"
    android:viewportHeight="${size}">
    <group
        android:scaleX="${scale}"
        android:scaleY="${scale}"
        android:translateX="${offset}"
        android:translateY="${offset}">
        <path
            android:pathData="${MARK.pathData}"
            android:strokeColor="${color}"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="${MARK.strokeWidth}" />
    </group>
</vector>`,
  );
}

function createIconBackground(): string {
  return formatXml(
    SCRIPT_NAME,
    `<shape ${NAMESPACE}>
    <gradient
        android:angle="270"
        android:endColor="${ICON_COLORS.bottom}"
        android:startColor="${ICON_COLORS.top}" />
</shape>`,
  );
}

function createColorResources(colors: Colors): string {
  return formatXml(
    SCRIPT_NAME,
    `<resources>
    <color name="background">${colors.background}</color>
    <color name="surface">${colors.surface}</color>
    <color name="text">${colors.text}</color>
    <color name="accent">${colors.accent}</color>
    <color name="accent_soft">${colors.accentSoft}</color>
    <color name="accent_strong">${colors.accentStrong}</color>
</resources>`,
  );
}

export function createAndroidIcons(): GeneratedFiles {
  const drawables = `${ANDROID_RESOURCES}/drawable`;
  const legacyIconSvg = createIconSvg(ICON_COLORS, LEGACY_CORNER_RADIUS);
  return {
    [`${drawables}/ic_launcher_background.xml`]: createIconBackground(),
    [`${drawables}/ic_launcher_foreground.xml`]: createMarkDrawable(
      ICON_COLORS.mark,
      108,
      42,
    ),
    [`${drawables}/ic_notification.xml`]: createMarkDrawable(
      ICON_COLORS.mark,
      24,
      24,
    ),
    [`${drawables}/launch_mark.xml`]: createMarkDrawable(
      '@color/accent',
      288,
      96,
    ),
    [`${ANDROID_RESOURCES}/values/colors.xml`]:
      createColorResources(LIGHT_COLORS),
    [`${ANDROID_RESOURCES}/values-night/colors.xml`]:
      createColorResources(DARK_COLORS),
    'android/play-store-icon.png': renderPng(createIconSvg(ICON_COLORS), 512),
    ...Object.fromEntries(
      Object.entries(LEGACY_ICON_SIZES).map(([density, size]) => [
        `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher.png`,
        renderPng(legacyIconSvg, size),
      ]),
    ),
  };
}
