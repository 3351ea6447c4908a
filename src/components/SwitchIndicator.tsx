import { Animated, StyleSheet, View } from 'react-native';
import { useSpringValue } from '../hooks/useSpringValue';
import { useTheme } from '../hooks/useTheme';
import { radius } from '../theme';

const THUMB_TRAVEL = 20;

/** The picture of a switch. The `Touchable` around it has the switch role and state. */
export function SwitchIndicator({ isOn }: { isOn: boolean }) {
  const { colors } = useTheme();
  const translateX = useSpringValue(isOn ? THUMB_TRAVEL : 0);
  const trackStyle = {
    backgroundColor: isOn ? colors.accent : colors.surfaceMuted,
    borderColor: isOn ? colors.accent : colors.textMuted,
  };
  const thumbStyle = {
    backgroundColor: isOn ? colors.surface : colors.textMuted,
    transform: [{ translateX }, { scale: isOn ? 1 : 0.72 }],
  };
  return (
    <View style={[styles.track, trackStyle]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    width: 50,
    height: 30,
    padding: 2,
    borderWidth: 1,
    borderRadius: radius.pill,
  },
  thumb: { width: 24, height: 24, borderRadius: radius.pill },
});
