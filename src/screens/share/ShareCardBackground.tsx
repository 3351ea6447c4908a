import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme';
import { getCardGradientColors } from './shareCardTheme';

export function ShareCardBackground() {
  const stopColors = getCardGradientColors(useTheme().colors);
  const gradientId = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 1 1"
        preserveAspectRatio="none"
      >
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0.25} y2={1}>
            {stopColors.map((color, index) => (
              <Stop
                key={index}
                offset={index / (stopColors.length - 1)}
                stopColor={color}
              />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width={1} height={1} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
