import { Text, type TextProps } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import type { ColorName, FontWeight, TextVariant } from '../theme';
import { useReadableTextColor } from './ScreenBackground';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export function AppText({
  variant = 'body',
  weight,
  color = 'text',
  align,
  style,
  ...textProps
}: AppTextProps) {
  const { colors, getTextStyle } = useTheme();
  const colorName = useReadableTextColor(color);
  const { lineHeight, ...fontStyle } = getTextStyle(variant, weight);
  return (
    <Text
      // The theme applies the system font scale, so that layouts can adapt to it too.
      allowFontScaling={false}
      // Like the system's labels: Korean wraps between words, and no line holds a single short word.
      lineBreakStrategyIOS="standard"
      style={[
        fontStyle,
        // A line height does not shrink with the font. If layout rounds the frame
        // below it, no size fits and iOS draws the text at 4 points.
        !textProps.adjustsFontSizeToFit && { lineHeight },
        { color: colors[colorName], textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}
