import {
  SvgWidget,
  TextWidget,
  type HexColor,
  type TextWidgetStyle,
} from 'react-native-android-widget';
import type { AdaptiveColor, WidgetStyle } from '../domain/widget';
import type { ColorScheme } from '../theme';
import {
  createWidgetIconSvg,
  type WidgetImageName,
} from '../theme/widgetIcons';

export interface WidgetTheme {
  style: WidgetStyle;
  colorScheme: ColorScheme;
}

const TEXT_VARIANTS = {
  headline: { font: 'headlineFont', fontSize: 32, fontWeight: '700' },
  label: { font: 'labelFont', fontSize: 15, fontWeight: '600' },
  badge: { font: 'labelFont', fontSize: 12, fontWeight: '600' },
  caption: { font: 'captionFont', fontSize: 13, fontWeight: '400' },
} as const;

export function resolveColor(theme: WidgetTheme, color: AdaptiveColor) {
  return color[theme.colorScheme] as HexColor;
}

interface WidgetTextProps {
  theme: WidgetTheme;
  variant: keyof typeof TEXT_VARIANTS;
  text: string;
  color?: AdaptiveColor;
  maxLines?: number;
  style?: TextWidgetStyle;
}

export function WidgetText({
  theme,
  variant,
  text,
  color = theme.style.text,
  maxLines = 1,
  style,
}: WidgetTextProps) {
  const { font, ...size } = TEXT_VARIANTS[variant];
  return (
    <TextWidget
      text={text}
      maxLines={maxLines}
      truncate="END"
      // The launcher fixes the widget's size, so larger text would be cut off.
      allowFontScaling={false}
      style={{
        ...size,
        fontFamily: theme.style[font] ?? undefined,
        color: resolveColor(theme, color),
        ...style,
      }}
    />
  );
}

interface WidgetIconProps {
  theme: WidgetTheme;
  name: WidgetImageName;
  color: AdaptiveColor;
  size: number;
}

export function WidgetIcon({ theme, name, color, size }: WidgetIconProps) {
  return (
    <SvgWidget
      svg={createWidgetIconSvg(name, resolveColor(theme, color))}
      style={{ width: size, height: size }}
    />
  );
}
