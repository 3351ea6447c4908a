import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { useAppStore } from '../../hooks/useAppStore';
import { useCycleStatus } from '../../hooks/useCycleStatus';
import { useLocalization } from '../../hooks/useLocalization';
import { useTheme } from '../../hooks/useTheme';
import { getCountdownText, getPredictionNoteText } from '../../i18n/cycleText';
import { radius, spacing } from '../../theme';

interface AverageTileProps {
  label: string;
  dayCount: number | null;
}

function AverageTile({ label, dayCount }: AverageTileProps) {
  const { t } = useLocalization();
  const { colors } = useTheme();
  const value =
    dayCount === null
      ? t('periods.list.noAverage')
      : t('common.dayCount', { count: dayCount });
  return (
    <View
      accessible
      role="group"
      aria-label={t('common.labelWithValue', { label, value })}
      style={[styles.tile, { backgroundColor: colors.surfaceMuted }]}
    >
      <AppText variant="footnote" color="textMuted">
        {label}
      </AppText>
      <AppText variant="title">{value}</AppText>
    </View>
  );
}

/** The next period, or the reason why there is no prediction, above both averages. */
export function PredictionCard() {
  const localization = useLocalization();
  const { t, formatDate } = localization;
  const { hasLargeText } = useTheme();
  const status = useCycleStatus();
  const currentDate = useAppStore(state => state.currentDate);
  const hasClosedPeriod = useAppStore(state =>
    state.periods.some(period => period.endDate !== null),
  );

  const [nextStartDate] = status.predictedStarts;
  const title =
    nextStartDate && nextStartDate > currentDate
      ? t('periods.list.nextPeriod', {
          date: formatDate(nextStartDate, 'dayMonth'),
        })
      : getCountdownText(status, localization).sentence;
  const note = status.noPredictionReason
    ? t(`periods.list.noPrediction.${status.noPredictionReason}`)
    : getPredictionNoteText(status, currentDate, localization);

  return (
    <Card>
      <View style={styles.texts}>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        <AppText color="textMuted">{note}</AppText>
      </View>
      <View style={[styles.tiles, !hasLargeText && styles.tileRow]}>
        <AverageTile
          label={t('periods.list.averageCycle')}
          dayCount={status.avgCycleLength}
        />
        <AverageTile
          label={t('periods.list.averagePeriod')}
          dayCount={hasClosedPeriod ? status.avgPeriodLength : null}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  texts: { gap: 2 },
  tiles: { gap: spacing.sm },
  tileRow: { flexDirection: 'row' },
  tile: {
    minWidth: '45%',
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'space-between',
    padding: spacing.md,
    borderRadius: radius.tile,
  },
});
