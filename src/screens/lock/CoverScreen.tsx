import type { PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { AppMarkTile } from '../../components/AppMarkTile';
import {
  ScreenFrame,
  type ScreenBodyProps,
} from '../../components/ScreenFrame';
import { Wordmark } from '../../components/Wordmark';
import { useTheme } from '../../hooks/useTheme';
import { spacing } from '../../theme';

const MAX_ARTWORK_SIZE = 264;
/** Radii in a 100-unit view box. The translucent circles darken where they overlap. */
const CIRCLE_RADII = [50, 40, 30];

/** The app's identity and nothing from the diary. `children` stand under the wordmark. */
export function CoverScreen({
  footer,
  children,
}: PropsWithChildren<Pick<ScreenBodyProps, 'footer'>>) {
  const { colors, fontScale } = useTheme();
  const { height } = useWindowDimensions();
  const size = Math.min(MAX_ARTWORK_SIZE, (height * 0.34) / fontScale);
  return (
    <ScreenFrame footer={footer}>
      <View style={styles.content}>
        <View
          aria-hidden
          style={[styles.artwork, { width: size, height: size }]}
        >
          <Svg viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
            {CIRCLE_RADII.map(radius => (
              <Circle
                key={radius}
                cx={50}
                cy={50}
                r={radius}
                fill={colors.accent}
                opacity={0.08}
              />
            ))}
          </Svg>
          <AppMarkTile size={size * 0.34} />
        </View>
        <Wordmark variant="hero" />
        {children}
      </View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    paddingTop: spacing.xl,
  },
  artwork: { alignItems: 'center', justifyContent: 'center' },
});
