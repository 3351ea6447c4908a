import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';
import Svg, { Line, Path } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { getMaxMoodLevel, MOOD_NAMES, type MoodKind } from '../../domain/model';
import type { MoodTrend, MoodWeek } from '../../domain/statistics';
import { useCardContentWidth } from '../../hooks/useCardContentWidth';
import { useHasBeenFocused } from '../../hooks/useHasBeenFocused';
import { useLocalization } from '../../hooks/useLocalization';
import { useTheme } from '../../hooks/useTheme';

const MIN_LEVEL = 1;
/** From the lowest level to the highest. */
const SCALE_HEIGHT = 96;
/** Extends below the lowest level, because gifted-charts clips a point on its baseline. */
const PLOT_HEIGHT = SCALE_HEIGHT + 12;
/** Room for a point at the highest level. gifted-charts draws 1 point above its `yAxisExtraHeight`. */
const PLOT_TOP = 9;
const PLOT_INSET = 8;
const POINT_RADIUS = 3.5;
const AXIS_WIDTH = 18;

/** The height without the date labels. */
export const LINE_CHART_HEIGHT = PLOT_TOP + PLOT_HEIGHT;

function getLevelY(level: number, kind: MoodKind): number {
  const maxLevel = getMaxMoodLevel(kind);
  return (
    PLOT_TOP + ((maxLevel - level) / (maxLevel - MIN_LEVEL)) * SCALE_HEIGHT
  );
}

/** gifted-charts' own area slopes across a week without a value, which would read as data. */
function createAreaPath({ kind, weeks }: MoodTrend, pointSpacing: number) {
  return weeks
    .map(({ average }, index) => {
      const nextAverage = weeks[index + 1]?.average ?? null;
      if (average === null || nextAverage === null) {
        return '';
      }
      const x = PLOT_INSET + index * pointSpacing;
      const baseY = getLevelY(MIN_LEVEL, kind);
      return `M${x} ${baseY}V${getLevelY(average, kind)}L${x + pointSpacing} ${getLevelY(nextAverage, kind)}V${baseY}Z`;
    })
    .join('');
}

interface WeekLabelsProps {
  weeks: readonly MoodWeek[];
  pointSpacing: number;
}

/** Names the first and last week, and the middle one unless the text is large. */
function WeekLabels({ weeks, pointSpacing }: WeekLabelsProps) {
  const { formatDate } = useLocalization();
  const { hasLargeText } = useTheme();
  const lastIndex = weeks.length - 1;
  const middleIndex = Math.floor(lastIndex / 2);
  const middleOffset = (middleIndex - lastIndex / 2) * pointSpacing;

  function renderLabel(index: number, align: 'left' | 'center' | 'right') {
    return (
      <AppText
        variant="caption"
        color="textMuted"
        align={align}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={[styles.weekLabel, align === 'center' && { left: middleOffset }]}
      >
        {formatDate(weeks[index]!.startDate, 'shortDayMonth')}
      </AppText>
    );
  }

  return (
    <View style={[styles.overlay, styles.weekLabels]}>
      {renderLabel(0, 'left')}
      {!hasLargeText && renderLabel(middleIndex, 'center')}
      {renderLabel(lastIndex, 'right')}
    </View>
  );
}

/** The axes are ordinary text, because the library's labels follow neither the theme's fonts nor its text scale. */
export function MoodLineChart({ trend }: { trend: MoodTrend }) {
  const { kind, weeks } = trend;
  const width = useCardContentWidth();
  const { formatInteger } = useLocalization();
  const { colors, fontScale, getTextStyle } = useTheme();
  // A preloaded tab must not evaluate the chart library.
  const hasBeenFocused = useHasBeenFocused();
  const { lineHeight } = getTextStyle('caption');
  const color = kind === 'anger' ? colors.anger2 : colors.happiness;
  const levels = MOOD_NAMES[kind].map((_name, index) => MIN_LEVEL + index);
  const axisWidth = AXIS_WIDTH * fontScale;
  const plotWidth = width - axisWidth;
  const pointSpacing = (plotWidth - 2 * PLOT_INSET) / (weeks.length - 1);

  return (
    <>
      {levels.map(level => (
        <AppText
          key={level}
          variant="caption"
          color="textMuted"
          style={[
            styles.overlay,
            { top: getLevelY(level, kind) - lineHeight / 2 },
          ]}
        >
          {formatInteger(level)}
        </AppText>
      ))}
      <View style={{ marginLeft: axisWidth }}>
        <Svg
          width={plotWidth}
          height={LINE_CHART_HEIGHT}
          style={styles.overlay}
        >
          {levels
            .map(level => getLevelY(level, kind))
            .map(y => (
              <Line
                key={y}
                x2={plotWidth}
                y1={y}
                y2={y}
                stroke={colors.border}
              />
            ))}
          <Path
            d={createAreaPath(trend, pointSpacing)}
            fill={color}
            opacity={0.13}
          />
        </Svg>
        {hasBeenFocused && (
          <LineChart
            data={weeks.map(({ average }) => ({
              value:
                average === null
                  ? undefined
                  : LINE_CHART_HEIGHT - getLevelY(average, kind),
            }))}
            interpolateMissingValues={false}
            width={plotWidth}
            height={PLOT_HEIGHT}
            maxValue={PLOT_HEIGHT}
            noOfSections={1}
            spacing={pointSpacing}
            initialSpacing={PLOT_INSET}
            endSpacing={0}
            color={color}
            thickness={2.5}
            dataPointsColor={color}
            dataPointsRadius={POINT_RADIUS}
            hideAxesAndRules
            yAxisLabelWidth={0}
            yAxisThickness={0}
            xAxisThickness={0}
            yAxisExtraHeight={PLOT_TOP + 1}
            disableScroll
          />
        )}
        <WeekLabels weeks={weeks} pointSpacing={pointSpacing} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute' },
  weekLabels: {
    top: LINE_CHART_HEIGHT,
    left: 0,
    right: 0,
    flexDirection: 'row',
  },
  weekLabel: { flex: 1 },
});
