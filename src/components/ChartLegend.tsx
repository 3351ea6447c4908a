import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { AppText } from './AppText';

interface LegendEntry {
  label: string;
  mark: ReactNode;
}

export function Swatch({ color }: { color: string }) {
  return <View style={[styles.swatch, { backgroundColor: color }]} />;
}

/** A chart's key. Screen readers skip it, because the chart's summary names its values. */
export function ChartLegend({ entries }: { entries: readonly LegendEntry[] }) {
  return (
    <View aria-hidden style={styles.legend}>
      {entries.map(({ label, mark }) => (
        <View key={label} style={styles.entry}>
          {mark}
          <AppText variant="footnote" color="textMuted" style={styles.label}>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  entry: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  label: { flexShrink: 1 },
  swatch: { width: 11, height: 11, borderRadius: 3.5 },
});
