import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';
import Svg, { Line, Path } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import type { AngerWeek } from '../../domain/statistics';
import { useCardContentWidth } from '../../hooks/useCardContentWidth';
import { useLocalization } from '../../hooks/useLocalization';
import { useTheme } from '../../hooks/useTheme';

const MIN_LEVEL = 1;
const MAX_LEVEL = 3;
const LEVELS = [MIN_LEVEL, 2, MAX_LEVEL];
/** Below the lowest level, because gifted-charts clips a point on its baseline. */
const BASELINE_LEVEL = 0.75;
const LEVEL_STEP_HEIGHT = 48;
const PLOT_HEIGHT = (MAX_LEVEL - BASELINE_LEVEL) * LEVEL_STEP_HEIGHT;
/** Room for a point at the highest level. gifted-charts draws 1 point above its `yAxisExtraHeight`. */
const PLOT_TOP = 9;
const PLOT_INSET = 8;
const POINT_RADIUS = 3.5;
const AXIS_WIDTH = 18;

/** The height without the date labels. */
export const LINE_CHART_HEIGHT = PLOT_TOP + PLOT_HEIGHT;

function getLevelY(level: number): number {
  return PLOT_TOP + (MAX_LEVEL - level) * LEVEL_STEP_HEIGHT;
}

/** gifted-charts' own area slopes across a week without a value, which would read as data. */
function createAreaPath(weeks: readonly AngerWeek[], pointSpacing: number) {
  return weeks
    .map(({ average }, index) => {
      const nextAverage = weeks[index + 1]?.average ?? null;
      if (average === null || nextAverage === null) {
        return '';
      }
      const x = PLOT_INSET + index * pointSpacing;
      const baseY = getLevelY(MIN_LEVEL);
      return `M${x} ${baseY}V${getLevelY(average)}L${x + pointSpacing} ${getLevelY(nextAverage)}V${baseY}Z`;
    })
    .join('');
}

interface WeekLabelsProps {
  weeks: readonly AngerWeek[];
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
export function AngerLineChart({ weeks }: { weeks: readonly AngerWeek[] }) {
  const width = useCardContentWidth();
  const { formatInteger } = useLocalization();
  const { colors, fontScale, getTextStyle } = useTheme();
  const { lineHeight } = getTextStyle('caption');
  const axisWidth = AXIS_WIDTH * fontScale;
  const plotWidth = width - axisWidth;
  const pointSpacing = (plotWidth - 2 * PLOT_INSET) / (weeks.length - 1);

  return (
    <>
      {LEVELS.map(level => (
        <AppText
          key={level}
          variant="caption"
          color="textMuted"
          style={[styles.overlay, { top: getLevelY(level) - lineHeight / 2 }]}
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
          {LEVELS.map(getLevelY).map(y => (
            <Line key={y} x2={plotWidth} y1={y} y2={y} stroke={colors.border} />
          ))}
          <Path
            d={createAreaPath(weeks, pointSpacing)}
            fill={colors.anger2}
            opacity={0.13}
          />
        </Svg>
        <LineChart
          data={weeks.map(({ average }) => ({
            value: average === null ? undefined : average - BASELINE_LEVEL,
          }))}
          interpolateMissingValues={false}
          width={plotWidth}
          height={PLOT_HEIGHT}
          maxValue={MAX_LEVEL - BASELINE_LEVEL}
          noOfSections={1}
          spacing={pointSpacing}
          initialSpacing={PLOT_INSET}
          endSpacing={0}
          color={colors.anger2}
          thickness={2.5}
          dataPointsColor={colors.anger2}
          dataPointsRadius={POINT_RADIUS}
          hideAxesAndRules
          yAxisLabelWidth={0}
          yAxisThickness={0}
          xAxisThickness={0}
          yAxisExtraHeight={PLOT_TOP + 1}
          disableScroll
        />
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
