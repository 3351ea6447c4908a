import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCardContentWidth } from '../hooks/useCardContentWidth';
import { useTheme } from '../hooks/useTheme';

const GAP = 6;

interface TileGridProps {
  /** The width that a tile needs at the default text size. */
  minTileWidth: number;
  maxColumnCount: number;
  children: ReactElement[];
}

/** Fills a card with rows of equal tiles. Narrow screens and large text get fewer columns. */
export function TileGrid({
  minTileWidth,
  maxColumnCount,
  children,
}: TileGridProps) {
  const width = useCardContentWidth();
  const { fontScale } = useTheme();
  const fittingCount = Math.floor(
    (width + GAP) / (minTileWidth * Math.max(fontScale, 1) + GAP),
  );
  const rowCount = Math.ceil(
    children.length / Math.max(1, Math.min(fittingCount, maxColumnCount)),
  );
  const columnCount = Math.ceil(children.length / rowCount);
  return (
    <View style={styles.grid}>
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {children.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: GAP },
  row: { flexDirection: 'row', gap: GAP },
});
