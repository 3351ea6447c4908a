import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ChartLegend, Swatch } from '../../components/ChartLegend';
import { SEVERITIES, type Severity } from '../../domain/model';
import type { SymptomDays } from '../../domain/statistics';
import { useCardContentWidth } from '../../hooks/useCardContentWidth';
import { useLocalization } from '../../hooks/useLocalization';
import { useTheme } from '../../hooks/useTheme';
import { blendColors, spacing, type Colors } from '../../theme';
import { ChartFrame } from './ChartFrame';

const BAR_THICKNESS = 14;
const MAX_SEGMENT_GAP = 1.5;
const COUNT_WIDTH = 30;
const MAX_NAME_WIDTH = 120;
/** gifted-charts rotates a vertical chart to make a horizontal one. These shifts return its origin to the top left. */
const ORIGIN_SHIFT = { shiftX: -65, shiftY: -27 };

const SEVERITY_OPACITIES: Record<Severity, number> = {
  mild: 0.32,
  moderate: 0.62,
  severe: 1,
};

function getSeverityColor(colors: Colors, severity: Severity): string {
  return blendColors(
    colors.accentStrong,
    colors.surface,
    SEVERITY_OPACITIES[severity],
  );
}

/** A name stands beside its bar on up to two lines, or above it with large text. */
function useRowMetrics() {
  const { getTextStyle, hasLargeText } = useTheme();
  const { lineHeight } = getTextStyle('caption');
  const rowHeight = 2 * lineHeight;
  const barTop = hasLargeText ? lineHeight : (rowHeight - BAR_THICKNESS) / 2;
  return { rowHeight, barTop, lineHeight };
}

interface SymptomDaysProps {
  /** Ranked, so the first has the most days. */
  symptomDays: readonly SymptomDays[];
}

function SymptomBars({ symptomDays }: SymptomDaysProps) {
  const width = useCardContentWidth();
  const { t, formatInteger } = useLocalization();
  const { colors, fontScale, hasLargeText } = useTheme();
  const { rowHeight, barTop, lineHeight } = useRowMetrics();
  const barLeft = hasLargeText
    ? 0
    : Math.min(0.4 * width, MAX_NAME_WIDTH * fontScale);
  const maxBarLength = width - barLeft - COUNT_WIDTH * fontScale;
  const maxDayCount = Math.max(...symptomDays.map(row => row.dayCount));
  const dayLength = maxBarLength / maxDayCount;
  // A gap is cut from the next segment, so it must be shorter than one day.
  const segmentGap = Math.min(MAX_SEGMENT_GAP, dayLength / 2);

  const stackData = symptomDays.map(({ dayCountBySeverity }) => ({
    stacks: SEVERITIES.filter(severity => dayCountBySeverity[severity] > 0).map(
      (severity, index) => ({
        value: dayCountBySeverity[severity],
        color: getSeverityColor(colors, severity),
        marginBottom: index === 0 ? 0 : segmentGap,
      }),
    ),
  }));

  return (
    <>
      <View style={[styles.overlay, { top: barTop, left: barLeft }]}>
        <BarChart
          horizontal
          yAxisAtTop
          {...ORIGIN_SHIFT}
          stackData={stackData}
          width={maxBarLength}
          height={symptomDays.length * rowHeight}
          maxValue={maxDayCount}
          noOfSections={1}
          barWidth={BAR_THICKNESS}
          barBorderRadius={4}
          spacing={rowHeight - BAR_THICKNESS}
          initialSpacing={0}
          endSpacing={0}
          hideAxesAndRules
          yAxisLabelWidth={0}
          yAxisThickness={0}
          xAxisThickness={0}
          yAxisExtraHeight={0}
          disablePress
          disableScroll
        />
      </View>
      {symptomDays.map(({ symptom, dayCount }) => (
        <View
          key={symptom}
          style={[{ height: rowHeight }, !hasLargeText && styles.centeredRow]}
        >
          <AppText
            variant="caption"
            weight="medium"
            numberOfLines={hasLargeText ? 1 : 2}
            adjustsFontSizeToFit={hasLargeText}
            style={!hasLargeText && { width: barLeft - spacing.sm }}
          >
            {t(`common.symptoms.${symptom}`)}
          </AppText>
          <AppText
            variant="caption"
            color="textMuted"
            style={[
              styles.overlay,
              {
                top: barTop + (BAR_THICKNESS - lineHeight) / 2,
                left: barLeft + dayCount * dayLength + spacing.sm,
              },
            ]}
          >
            {formatInteger(dayCount)}
          </AppText>
        </View>
      ))}
    </>
  );
}

export function SymptomDaysCard({ symptomDays }: SymptomDaysProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { rowHeight } = useRowMetrics();
  const summary = symptomDays
    .map(({ symptom, dayCount, dayCountBySeverity }) =>
      t('statistics.symptoms.summary', {
        symptom: t(`common.symptoms.${symptom}`),
        count: dayCount,
        ...dayCountBySeverity,
      }),
    )
    .join(' ');
  return (
    <Card title={t('statistics.symptoms.title')} style={styles.card}>
      <ChartFrame summary={summary} height={symptomDays.length * rowHeight}>
        <SymptomBars symptomDays={symptomDays} />
      </ChartFrame>
      <ChartLegend
        entries={SEVERITIES.map(severity => ({
          label: t(`common.severities.${severity}`),
          mark: <Swatch color={getSeverityColor(colors, severity)} />,
        }))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  // The rotated chart's layout box extends past the card.
  card: { gap: spacing.sm, overflow: 'hidden' },
  overlay: { position: 'absolute' },
  centeredRow: { justifyContent: 'center' },
});
