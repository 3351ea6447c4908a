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
  return (
    <Text
      // The theme applies the system font scale, so that layouts can adapt to it too.
      allowFontScaling={false}
      style={[
        getTextStyle(variant, weight),
        { color: colors[colorName], textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}
