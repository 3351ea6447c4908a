import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import type { MoodTrend } from '../../domain/statistics';
import { useLocalization } from '../../hooks/useLocalization';
import { useTheme } from '../../hooks/useTheme';
import { spacing } from '../../theme';
import { MoodLineChart, LINE_CHART_HEIGHT } from './MoodLineChart';
import { ChartFrame } from './ChartFrame';

export function MoodTrendCard({ trend }: { trend: MoodTrend }) {
  const { kind } = trend;
  const { t, formatDate, formatDecimal } = useLocalization();
  const { getTextStyle } = useTheme();

  const weekSummaries = trend.weeks.flatMap(({ startDate, average }) =>
    average === null
      ? []
      : t(`statistics.${kind}.week`, {
          date: formatDate(startDate, 'dayMonth'),
          average: formatDecimal(average),
        }),
  );
  const hasGaps = weekSummaries.length < trend.weeks.length;

  const averageLabel = (
    <View accessible style={styles.average}>
      <AppText variant="title" weight="bold">
        {formatDecimal(trend.average)}
      </AppText>
      <AppText variant="footnote" color="textMuted">
        {t(`statistics.${kind}.average`)}
      </AppText>
    </View>
  );

  return (
    <Card title={t(`statistics.${kind}.title`)} accessory={averageLabel}>
      <ChartFrame
        summary={t(`statistics.${kind}.summary`, {
          weeks: weekSummaries.join(t('common.listSeparator')),
        })}
        height={LINE_CHART_HEIGHT + getTextStyle('caption').lineHeight}
      >
        <MoodLineChart trend={trend} />
      </ChartFrame>
      <AppText variant="footnote" color="textMuted">
        {t(
          hasGaps
            ? `statistics.${kind}.scaleWithGaps`
            : `statistics.${kind}.scale`,
        )}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  average: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs },
});
