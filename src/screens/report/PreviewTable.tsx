import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { DividedList } from '../../components/RowGroup';
import { useTheme } from '../../hooks/useTheme';
import type {
  ChartBar,
  TableBlock,
} from '../../services/report/reportDocument';
import { spacing } from '../../theme';

const CHART_HEIGHT = 20;

function MiniChart({ bars }: { bars: ChartBar[] }) {
  const { colors } = useTheme();
  return (
    <View style={styles.chart}>
      {bars.map(({ intensity, isPremenstrual }, dayIndex) => {
        const barStyle = {
          height:
            intensity === null ? 0 : Math.max(1, intensity * CHART_HEIGHT),
          backgroundColor: isPremenstrual ? colors.pms : colors.textMuted,
        };
        return <View key={dayIndex} style={[styles.bar, barStyle]} />;
      })}
    </View>
  );
}

/** A phone is too narrow for the printed columns, so each value carries its own label. */
export function PreviewTable({ table }: { table: TableBlock }) {
  const { hasLargeText } = useTheme();
  return (
    <View>
      <View style={styles.line}>
        <AppText role="heading" variant="overline" style={styles.label}>
          {table.title}
        </AppText>
        {table.chartLabel !== null && (
          <AppText variant="caption" color="textMuted">
            {table.chartLabel}
          </AppText>
        )}
      </View>
      <DividedList>
        {table.rows.map(({ label, values, bars }) => (
          <View key={label} accessible style={styles.row}>
            <View style={styles.line}>
              <AppText
                variant="label"
                weight={table.isEmphasized ? 'bold' : 'medium'}
                style={styles.label}
              >
                {label}
              </AppText>
              {bars.length > 0 && <MiniChart bars={bars} />}
            </View>
            <View style={!hasLargeText && styles.values}>
              {values.map((value, index) => (
                <View key={index} style={!hasLargeText && styles.value}>
                  <AppText variant="caption" color="textMuted">
                    {table.columns[index]}
                  </AppText>
                  <AppText variant="footnote" weight="semibold">
                    {value}
                  </AppText>
                </View>
              ))}
            </View>
          </View>
        ))}
      </DividedList>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingVertical: spacing.sm },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  label: { flexShrink: 1 },
  values: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.xs },
  value: { width: '50%', paddingRight: spacing.sm },
  chart: {
    height: CHART_HEIGHT,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 1,
  },
  bar: { width: 4, borderRadius: 1 },
});
