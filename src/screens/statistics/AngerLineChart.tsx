import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';
import Svg, { Line, Path } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import type { AngerWeek } from '../../domain/statistics';
import { useLocalization } from '../../hooks/useLocalization';
import { useTheme } from '../../hooks/useTheme';

const LEVELS = [1, 2, 3];
const MIN_LEVEL = 1;
const LEVEL_STEP_COUNT = LEVELS.length - 1;
const LEVEL_STEP_HEIGHT = 46;
const PLOT_HEIGHT = LEVEL_STEP_COUNT * LEVEL_STEP_HEIGHT;
/** gifted-charts draws its maximum value this far below its top edge. */
const PLOT_TOP = 9;
const PLOT_INSET = 8;
const POINT_RADIUS = 3.5;
const AXIS_WIDTH = 18;
const DATE_LABEL_WIDTH = 80;

/** The height without the date labels. */
export const LINE_CHART_HEIGHT = PLOT_TOP + PLOT_HEIGHT + 12;

function getLevelY(level: number): number {
  return PLOT_TOP + PLOT_HEIGHT - (level - MIN_LEVEL) * LEVEL_STEP_HEIGHT;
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

interface AngerLineChartProps {
  weeks: readonly AngerWeek[];
  width: number;
}

/** The axes are ordinary text, because the library's labels follow neither the theme's fonts nor its text scale. */
export function AngerLineChart({ weeks, width }: AngerLineChartProps) {
  const { formatDate, formatInteger } = useLocalization();
  const { colors, fontScale, getTextStyle } = useTheme();
  const { lineHeight } = getTextStyle('caption');
  const axisWidth = AXIS_WIDTH * fontScale;
  const plotWidth = width - axisWidth;
  const pointSpacing = (plotWidth - 2 * PLOT_INSET) / (weeks.length - 1);
  const labelWidth = DATE_LABEL_WIDTH * fontScale;
  const weeksPerLabel = Math.ceil(labelWidth / pointSpacing);
  const dateLabels = weeks
    .map(({ startDate }, index) => ({ startDate, left: index * pointSpacing }))
    .filter(
      ({ left }, index) =>
        index % weeksPerLabel === 0 && left + 0.75 * labelWidth <= plotWidth,
    );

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
          data={weeks.map(({ average }) => ({ value: average ?? undefined }))}
          interpolateMissingValues={false}
          width={plotWidth}
          height={PLOT_HEIGHT}
          yAxisOffset={MIN_LEVEL}
          maxValue={LEVEL_STEP_COUNT}
          noOfSections={LEVEL_STEP_COUNT}
          noOfSectionsBelowXAxis={0}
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
          yAxisExtraHeight={0}
          disableScroll
        />
        {dateLabels.map(({ startDate, left }) => (
          <AppText
            key={startDate}
            variant="caption"
            color="textMuted"
            numberOfLines={1}
            style={[styles.overlay, { top: LINE_CHART_HEIGHT, left }]}
          >
            {formatDate(startDate, 'shortDayMonth')}
          </AppText>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({ overlay: { position: 'absolute' } });
