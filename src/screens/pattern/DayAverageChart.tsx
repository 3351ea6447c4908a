import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ChartLegend, Swatch } from '../../components/ChartLegend';
import {
  getAveragesByDay,
  getMeanOfKnown,
  getValueScale,
  POSTMENSTRUAL_SPAN,
  PREMENSTRUAL_SPAN,
  sliceSpan,
  type DaySpan,
  type ItemPattern,
} from '../../domain/pattern';
import { useCardContentWidth } from '../../hooks/useCardContentWidth';
import { useLocalization } from '../../hooks/useLocalization';
import { useTheme } from '../../hooks/useTheme';
import { listValueNames } from '../../i18n/patternText';
import { blendColors, spacing } from '../../theme';
import { DayAxis } from './DayAxis';
import { dayStyles, getSpanStyle } from './dayLayout';
import { UnknownDayDot } from './UnknownDayDot';

/** A known day at the lowest value still gets a bar, unlike a day that was not logged. */
const MIN_BAR_HEIGHT = 3;
const MIN_PLOT_HEIGHT = 114;
const MIN_LABELED_WIDTH = 290;

function isPremenstrualDay(dayIndex: number): boolean {
  const { startIndex, dayCount } = PREMENSTRUAL_SPAN;
  return dayIndex >= startIndex && dayIndex < startIndex + dayCount;
}

function useChartSummary(pattern: ItemPattern): string {
  const { t, formatDecimal } = useLocalization();

  function formatSpanMean(span: DaySpan): string {
    const mean = getMeanOfKnown(
      pattern.cycles.flatMap(({ values }) => sliceSpan(values, span)),
    );
    return mean === null ? t('pattern.notLogged') : formatDecimal(mean);
  }

  return t('pattern.chartSummary', {
    ...getValueScale(pattern.item),
    premenstrualMean: formatSpanMean(PREMENSTRUAL_SPAN),
    postmenstrualMean: formatSpanMean(POSTMENSTRUAL_SPAN),
  });
}

export function DayAverageChart({ pattern }: { pattern: ItemPattern }) {
  const localization = useLocalization();
  const { t } = localization;
  const { colors, getTextStyle, hasLargeText } = useTheme();
  const width = useCardContentWidth();
  // When the names do not fit beside the plot, the axis shows numbers and a legend names them.
  const hasLegend = hasLargeText || width < MIN_LABELED_WIDTH;
  const summary = useChartSummary(pattern);
  const { minValue, maxValue } = getValueScale(pattern.item);
  const valueNames = listValueNames(localization, pattern.item);
  const { lineHeight } = getTextStyle('caption');
  const stepCount = maxValue - minValue;
  const stepHeight = Math.max(
    MIN_PLOT_HEIGHT / stepCount,
    lineHeight + spacing.sm,
  );
  const bandHeaderHeight = hasLegend ? lineHeight / 2 : 2 * lineHeight;
  const plotHeight = bandHeaderHeight + stepCount * stepHeight;
  const mutedBarColor = blendColors(colors.textMuted, colors.surface, 0.55);
  const bands = [
    {
      span: PREMENSTRUAL_SPAN,
      label: t('pattern.premenstrualWindow'),
      fill: colors.pmsTint,
      textColor: 'pms',
    },
    {
      span: POSTMENSTRUAL_SPAN,
      label: t('pattern.postmenstrualWindow'),
      fill: colors.surfaceMuted,
      textColor: 'textMuted',
    },
  ] as const;

  const formatValue = (index: number) =>
    localization.formatInteger(minValue + index);
  const legendEntries = [
    ...bands.map(({ label, fill }) => ({
      label,
      mark: <Swatch color={fill} />,
    })),
    ...valueNames.map((label, index) => ({
      label,
      mark: <AppText variant="footnote">{formatValue(index)}</AppText>,
    })),
  ];

  return (
    <>
      <View accessible role="img" aria-label={summary} style={styles.chart}>
        <View
          style={[styles.valueAxis, { height: plotHeight + stepHeight / 2 }]}
        >
          {valueNames.map((name, index) => (
            <View
              key={name}
              style={[styles.valueLabel, { height: stepHeight }]}
            >
              <AppText
                variant="caption"
                color="textMuted"
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {hasLegend ? formatValue(index) : name}
              </AppText>
            </View>
          ))}
        </View>
        <View style={styles.plot}>
          <View style={[dayStyles.row, styles.bars, { height: plotHeight }]}>
            {bands.map(({ span, label, fill, textColor }) => (
              <View
                key={label}
                style={[
                  getSpanStyle(span),
                  styles.band,
                  { backgroundColor: fill },
                ]}
              >
                {!hasLegend && (
                  <View
                    style={[styles.valueLabel, { height: bandHeaderHeight }]}
                  >
                    <AppText
                      variant="caption"
                      color={textColor}
                      align="center"
                      numberOfLines={2}
                    >
                      {label}
                    </AppText>
                  </View>
                )}
              </View>
            ))}
            {valueNames.map((name, index) => (
              <View
                key={name}
                style={[
                  styles.rule,
                  {
                    bottom: index * stepHeight,
                    backgroundColor: colors.border,
                  },
                ]}
              />
            ))}
            {getAveragesByDay(pattern).map((average, dayIndex) =>
              average === null ? (
                <View
                  key={dayIndex}
                  style={[dayStyles.column, styles.unknownDay]}
                >
                  <UnknownDayDot />
                </View>
              ) : (
                <View
                  key={dayIndex}
                  style={[
                    dayStyles.column,
                    styles.bar,
                    {
                      height: Math.max(
                        MIN_BAR_HEIGHT,
                        (average - minValue) * stepHeight,
                      ),
                      backgroundColor: isPremenstrualDay(dayIndex)
                        ? colors.pms
                        : mutedBarColor,
                    },
                  ]}
                />
              ),
            )}
          </View>
          <DayAxis pattern={pattern} labels="ends" />
        </View>
      </View>
      {hasLegend && <ChartLegend entries={legendEntries} />}
    </>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: 6 },
  valueAxis: { maxWidth: '30%', flexDirection: 'column-reverse' },
  valueLabel: { justifyContent: 'center' },
  plot: { flex: 1 },
  bars: { alignItems: 'flex-end' },
  band: {
    top: 0,
    bottom: 0,
    borderTopLeftRadius: spacing.sm,
    borderTopRightRadius: spacing.sm,
  },
  rule: { position: 'absolute', left: 0, right: 0, height: 1 },
  bar: { borderRadius: 3 },
  unknownDay: { alignItems: 'center', marginBottom: spacing.xs },
});
