import { useState } from 'react';
import { Animated, StyleSheet, View, type ViewProps } from 'react-native';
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
const MAX_LABEL_WIDTH = 192;
const RESULT_WIDTH = 48;

/** Large labels wrap, so that the first days remain visible on a narrow phone. */
function getLabelWidth(fontScale: number): number {
  return Math.min(LABEL_WIDTH * fontScale, MAX_LABEL_WIDTH);
}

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

interface PreviewRowProps extends Pick<GridBlock, 'describeRow'> {
  row: GridRow;
  scrollX: Animated.Value;
}

function PreviewRow({ row, describeRow, scrollX }: PreviewRowProps) {
  const { colors, fontScale, hasLargeText } = useTheme();
  // Labels stay in view while the days scroll, unless large text would make them cover the days.
  const labelStyle = !hasLargeText && [
    styles.pinned,
    { backgroundColor: colors.surface, transform: [{ translateX: scrollX }] },
  ];
  const { kind, label, cells, results } = row;
  if (kind === 'title') {
    return (
      <Animated.View style={[labelStyle, styles.title]}>
        <AppText variant="caption" weight="bold">
          {label}
        </AppText>
      </Animated.View>
    );
  }
  // The other rows' descriptions name their dates, so an axis adds nothing.
  const accessibilityProps: ViewProps =
    kind === 'axis'
      ? { 'aria-hidden': true }
      : { accessible: true, role: 'img', 'aria-label': describeRow(row) };
  return (
    <View {...accessibilityProps} style={styles.row}>
      <Animated.View
        style={[labelStyle, styles.label, { width: getLabelWidth(fontScale) }]}
      >
        <AppText
          variant="caption"
          color={kind === 'axis' ? 'textMuted' : 'text'}
        >
          {label}
        </AppText>
      </Animated.View>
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
  const [scrollX] = useState(() => new Animated.Value(0));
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
    <Animated.ScrollView
      horizontal
      persistentScrollbar
      // With a hardware keyboard, the arrow keys scroll the focused grid.
      tabIndex={0}
      scrollEventThrottle={16}
      onScroll={Animated.event(
        [{ nativeEvent: { contentOffset: { x: scrollX } } }],
        { useNativeDriver: true },
      )}
    >
      <View style={styles.rows}>
        <View
          aria-hidden
          style={[styles.row, { marginLeft: getLabelWidth(fontScale) }]}
        >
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
          <PreviewRow
            key={index}
            row={row}
            describeRow={grid.describeRow}
            scrollX={scrollX}
          />
        ))}
      </View>
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  rows: { gap: 1, paddingBottom: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  pinned: { zIndex: 1, alignSelf: 'stretch', justifyContent: 'center' },
  label: { paddingRight: spacing.xs },
  title: { alignSelf: 'flex-start', marginTop: spacing.sm },
  cell: { paddingVertical: 2 },
  mark: { height: spacing.sm },
  band: { borderBottomWidth: 1 },
});
