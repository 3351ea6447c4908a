import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme';
import { getMoodColor, radius } from '../../theme';

const HATCH_SPACING = 7;

/** The dot grows with the level, so that color is not the only signal. */
export function AngerDot({ level }: { level: number }) {
  const { colors } = useTheme();
  const size = 4 + 2 * level;
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: radius.pill,
        backgroundColor: getMoodColor(colors, { kind: 'anger', level }),
      }}
    />
  );
}

export function HappinessRing() {
  const { colors } = useTheme();
  return <View style={[styles.ring, { borderColor: colors.happiness }]} />;
}

export function SymptomDash() {
  const { colors } = useTheme();
  return <View style={[styles.dash, { backgroundColor: colors.textMuted }]} />;
}

/** Diagonal lines over a square. The parent clips them to its shape. */
export function Hatching({ size }: { size: number }) {
  const { colors } = useTheme();
  const lines = Array.from(
    { length: Math.ceil((2 * size) / HATCH_SPACING) },
    (_, index) => `M${index * HATCH_SPACING} 0L0 ${index * HATCH_SPACING}`,
  );
  return (
    <Svg width={size} height={size} style={styles.hatching}>
      <Path
        d={lines.join('')}
        stroke={colors.menstrual}
        strokeOpacity={0.28}
        strokeWidth={1.5}
      />
    </Svg>
  );
}

const styles = StyleSheet.create({
  ring: { width: 8, height: 8, borderWidth: 2, borderRadius: radius.pill },
  dash: { width: 8, height: 3, borderRadius: radius.pill },
  hatching: { position: 'absolute', top: 0, left: 0 },
});
