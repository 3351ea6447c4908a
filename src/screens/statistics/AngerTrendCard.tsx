import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import type { AngerTrend } from '../../domain/statistics';
import { useLocalization } from '../../hooks/useLocalization';
import { useTheme } from '../../hooks/useTheme';
import { spacing } from '../../theme';
import { AngerLineChart, LINE_CHART_HEIGHT } from './AngerLineChart';
import { ChartFrame } from './ChartFrame';

export function AngerTrendCard({ trend }: { trend: AngerTrend }) {
  const { t } = useTranslation();
  const { formatDate, formatDecimal } = useLocalization();
  const { getTextStyle } = useTheme();

  const weekSummaries = trend.weeks.flatMap(({ startDate, average }) =>
    average === null
      ? []
      : t('statistics.anger.week', {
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
        {t('statistics.anger.average')}
      </AppText>
    </View>
  );

  return (
    <Card title={t('statistics.anger.title')} accessory={averageLabel}>
      <ChartFrame
        summary={t('statistics.anger.summary', {
          weeks: weekSummaries.join(t('common.listSeparator')),
        })}
        height={LINE_CHART_HEIGHT + getTextStyle('caption').lineHeight}
      >
        <AngerLineChart weeks={trend.weeks} />
      </ChartFrame>
      <AppText variant="footnote" color="textMuted">
        {t(
          hasGaps ? 'statistics.anger.scaleWithGaps' : 'statistics.anger.scale',
        )}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  average: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs },
});
