import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { radius } from '../../theme';

/** Marks a day that was not logged, which must not look like a day without the item. */
export function UnknownDayDot() {
  const { colors } = useTheme();
  return <View style={[styles.dot, { backgroundColor: colors.textMuted }]} />;
}

const styles = StyleSheet.create({
  dot: { width: 3, height: 3, borderRadius: radius.pill },
});
