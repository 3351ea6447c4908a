import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Touchable } from '../../components/Touchable';
import type { CycleInterval } from '../../domain/cycle';
import type { PeriodRecord } from '../../domain/model';
import { useLocalization } from '../../hooks/useLocalization';
import { usePeriodWrites } from '../../hooks/usePeriodWrites';
import { useTheme } from '../../hooks/useTheme';
import { getPeriodDatesText, getPeriodLengthText } from '../../i18n/periodText';
import { radius, spacing } from '../../theme';
import { CycleBar } from './CycleBar';

function CycleSummary({ interval }: { interval: CycleInterval<PeriodRecord> }) {
  const { t, formatDate } = useLocalization();
  const { colors } = useTheme();
  const { reviewCycle } = usePeriodWrites();
  const { period, length, status } = interval;
  const isExcluded = status === 'excluded';
  const action = isExcluded ? 'include' : 'exclude';
  return (
    <View style={styles.summary}>
      <View style={styles.cycleLength}>
        <AppText variant="footnote" weight="medium">
          {t('periods.list.cycleLength', { count: length })}
        </AppText>
        {status !== 'valid' && (
          <View style={[styles.flag, { borderColor: colors.textMuted }]}>
            <AppText variant="caption" weight="semibold" color="textMuted">
              {t(`periods.list.flags.${status}`)}
            </AppText>
          </View>
        )}
      </View>
      {status !== 'paused' && (
        <Button
          variant="plain"
          shape="pill"
          label={t(`periods.list.${action}`)}
          aria-label={t(`periods.list.${action}Label`, {
            date: formatDate(period.startDate, 'longDate'),
          })}
          onPress={() =>
            reviewCycle(period.id, isExcluded ? 'kept' : 'excluded')
          }
          style={styles.reviewButton}
        />
      )}
    </View>
  );
}

interface PeriodCardProps {
  period: PeriodRecord;
  /** Undefined for the latest period, whose cycle has not ended. */
  interval: CycleInterval<PeriodRecord> | undefined;
}

export const PeriodCard = memo(({ period, interval }: PeriodCardProps) => {
  const localization = useLocalization();
  const { colors } = useTheme();
  const navigation = useNavigation();
  return (
    <Card style={styles.card}>
      <Touchable
        onPress={() =>
          navigation.navigate('PeriodEditor', { periodId: period.id })
        }
        style={styles.link}
      >
        <View style={styles.heading}>
          <View style={styles.texts}>
            <AppText variant="label">
              {getPeriodDatesText(period, localization)}
            </AppText>
            <AppText variant="footnote" color="textMuted">
              {getPeriodLengthText(period, localization)}
            </AppText>
          </View>
          <ChevronRight size={18} color={colors.textMuted} />
        </View>
        <CycleBar period={period} interval={interval} />
      </Touchable>
      {interval ? (
        <CycleSummary interval={interval} />
      ) : (
        <View style={styles.cycleLength}>
          <AppText variant="footnote" weight="medium">
            {localization.t('periods.list.currentCycle')}
          </AppText>
        </View>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: 0, paddingBottom: 0 },
  link: { gap: spacing.md, paddingTop: spacing.lg },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  cycleLength: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
    paddingVertical: spacing.md,
  },
  flag: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 1,
    borderWidth: 1,
    borderRadius: radius.pill,
  },
  reviewButton: { marginLeft: 'auto', marginRight: -spacing.md },
});
