import { StyleSheet, View } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import type { Icon } from './icon';

interface IconTileProps {
  icon: Icon;
  size?: number;
  /** Both default to the accent. */
  color?: string;
  backgroundColor?: string;
}

export function IconTile({
  icon: TileIcon,
  size = 40,
  color,
  backgroundColor,
}: IconTileProps) {
  const { colors } = useTheme();
  const tileStyle = {
    width: size,
    height: size,
    borderRadius: size * 0.34,
    backgroundColor: backgroundColor ?? colors.accentSoft,
  };
  return (
    <View style={[styles.tile, tileStyle]}>
      <TileIcon size={size / 2} color={color ?? colors.accentStrong} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
