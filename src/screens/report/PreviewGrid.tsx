import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useTheme } from '../../hooks/useTheme';
import { getCellColors } from '../../services/report/cellColors';
import type {
  GridBlock,
  GridCell,
  GridRow,
} from '../../services/report/reportDocument';
import { spacing } from '../../theme';

const DAY_WIDTH = 20;
const LABEL_WIDTH = 128;
const RESULT_WIDTH = 48;

export function PreviewCell({ cell }: { cell: GridCell }) {
  const { colors, fontScale } = useTheme();
  const { text, intensity } = cell;
  return (
    <AppText
      variant="caption"
      align="center"
      style={[
        styles.cell,
        { width: DAY_WIDTH * fontScale },
        intensity !== null && getCellColors(colors, intensity),
      ]}
    >
      {text}
    </AppText>
  );
}

function PreviewRow({ row }: { row: GridRow }) {
  const { colors, fontScale } = useTheme();
  const { kind, label, cells, results } = row;
  if (kind === 'title') {
    return (
      <AppText variant="caption" weight="bold" style={styles.title}>
        {label}
      </AppText>
    );
  }
  return (
    <View accessible style={styles.row}>
      <AppText
        variant="caption"
        color={kind === 'axis' ? 'textMuted' : 'text'}
        style={{ width: LABEL_WIDTH * fontScale }}
      >
        {label}
      </AppText>
      {cells.map((cell, dayIndex) =>
        kind === 'marks' ? (
          <View
            key={dayIndex}
            style={[
              styles.mark,
              { width: DAY_WIDTH * fontScale },
              cell.intensity !== null && { backgroundColor: colors.text },
            ]}
          />
        ) : (
          <PreviewCell key={dayIndex} cell={cell} />
        ),
      )}
      {results.map((result, index) => (
        <AppText
          key={index}
          variant="caption"
          align="center"
          style={{ width: RESULT_WIDTH * fontScale }}
        >
          {result}
        </AppText>
      ))}
    </View>
  );
}

export function PreviewGrid({ grid }: { grid: GridBlock }) {
  const { colors, fontScale } = useTheme();
  const bands = grid.bands.map(({ label, dayCount }) => ({
    label,
    width: dayCount * DAY_WIDTH,
  }));
  if (grid.resultColumnCount > 0) {
    bands.push({
      label: grid.resultLabel,
      width: grid.resultColumnCount * RESULT_WIDTH,
    });
  }
  return (
    <ScrollView horizontal persistentScrollbar>
      <View style={styles.rows}>
        <View style={[styles.row, { marginLeft: LABEL_WIDTH * fontScale }]}>
          {bands.map(({ label, width }, index) => (
            <AppText
              key={index}
              variant="caption"
              weight="semibold"
              align="center"
              style={[
                { width: width * fontScale, borderColor: colors.text },
                label !== '' && styles.band,
              ]}
            >
              {label}
            </AppText>
          ))}
        </View>
        {grid.rows.map((row, index) => (
          <PreviewRow key={index} row={row} />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  rows: { gap: 1, paddingBottom: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  title: { marginTop: spacing.sm },
  cell: { paddingVertical: 2 },
  mark: { height: spacing.sm },
  band: { borderBottomWidth: 1 },
});
