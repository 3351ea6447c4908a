import { StyleSheet, View } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { AppMark } from './AppMark';

/** The app icon in the theme's accent. It is decorative. */
export function AppMarkTile({ size }: { size: number }) {
  const { colors } = useTheme();
  const tileStyle = {
    width: size,
    height: size,
    borderRadius: size * 0.28,
    backgroundColor: colors.accent,
  };
  return (
    <View style={[styles.tile, tileStyle]}>
      <AppMark size={size * 0.66} color={colors.textOnAccent} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
