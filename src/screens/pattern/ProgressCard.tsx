import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { isTrackingPaused } from '../../domain/cycle';
import { addDays } from '../../domain/date';
import {
  isRatingItem,
  isWindowComplete,
  MIN_KNOWN_DAYS_PER_WINDOW,
  MIN_PATTERN_CYCLE_COUNT,
  POSTMENSTRUAL_SPAN,
  PREMENSTRUAL_SPAN,
  sliceSpan,
  type DaySpan,
  type ItemPattern,
  type PatternItem,
  type ProgressWindow,
  type WindowValues,
} from '../../domain/pattern';
import { useAppStore } from '../../hooks/useAppStore';
import { useCycleOptions } from '../../hooks/useCycleOptions';
import { useLocalization } from '../../hooks/useLocalization';
import { useTheme } from '../../hooks/useTheme';
import { radius, spacing } from '../../theme';
import { useProgressWindow } from './useProgressWindow';

interface MeterProps {
  label: string;
  count: number;
  requiredCount: number;
}

function Meter({ label, count, requiredCount }: MeterProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const value = t('pattern.progress.fraction', {
    current: Math.min(count, requiredCount),
    required: requiredCount,
  });
  return (
    <View
      accessible
      role="img"
      aria-label={t('common.labelWithValue', { label, value })}
      style={styles.meter}
    >
      <View style={styles.meterLabels}>
        <AppText variant="footnote" weight="medium" style={styles.meterLabel}>
          {label}
        </AppText>
        <AppText variant="footnote" color="textMuted">
          {value}
        </AppText>
      </View>
      <View style={styles.segments}>
        {Array.from({ length: requiredCount }, (_, index) => (
          <View
            key={index}
            style={[
              styles.segment,
              { backgroundColor: index < count ? colors.pms : colors.border },
            ]}
          />
        ))}
      </View>
    </View>
  );
}

interface WindowProgressProps {
  periodWindow: ProgressWindow & WindowValues;
  item: PatternItem;
}

function WindowProgress({ periodWindow, item }: WindowProgressProps) {
  const { t, formatDate } = useLocalization();
  const currentDate = useAppStore(state => state.currentDate);
  const { period, range, dailyValues, isPredicted } = periodWindow;
  const countKnownDays = (span: DaySpan) =>
    sliceSpan(dailyValues.series[item], span).filter(value => value !== null)
      .length;
  return (
    <>
      <Divider />
      <AppText role="heading" variant="label">
        {isPredicted
          ? t('pattern.progress.nextPeriod')
          : t('pattern.progress.latestPeriod', {
              date: formatDate(period.startDate, 'dayMonth'),
            })}
      </AppText>
      <Meter
        label={t('pattern.premenstrualWindow')}
        count={countKnownDays(PREMENSTRUAL_SPAN)}
        requiredCount={MIN_KNOWN_DAYS_PER_WINDOW}
      />
      <Meter
        label={t('pattern.postmenstrualWindow')}
        count={countKnownDays(POSTMENSTRUAL_SPAN)}
        requiredCount={MIN_KNOWN_DAYS_PER_WINDOW}
      />
      {!isPredicted && !isWindowComplete(periodWindow, currentDate) && (
        <AppText variant="footnote" color="textMuted">
          {t('pattern.progress.comparedOn', {
            date: formatDate(addDays(range.endDate, 1), 'dayMonth'),
          })}
        </AppText>
      )}
    </>
  );
}

/** Shows how much more data `pattern` needs for a verdict. */
export function ProgressCard({ pattern }: { pattern: ItemPattern }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const currentDate = useAppStore(state => state.currentDate);
  const isPaused = isTrackingPaused(currentDate, useCycleOptions());
  const progressWindow = useProgressWindow();
  const ruleKey = isRatingItem(pattern.item)
    ? 'pattern.progress.ratingRule'
    : 'pattern.progress.rule';
  return (
    <Card title={t('pattern.progress.title')}>
      <Meter
        label={t('pattern.progress.cycles')}
        count={pattern.scorableCount}
        requiredCount={MIN_PATTERN_CYCLE_COUNT}
      />
      <AppText variant="footnote" color="textMuted">
        {t(isPaused ? 'pattern.progress.paused' : ruleKey)}
      </AppText>
      {!isPaused && progressWindow && (
        <WindowProgress periodWindow={progressWindow} item={pattern.item} />
      )}
      {!isPaused && !progressWindow && (
        <Button
          variant="soft"
          label={t('pattern.progress.openPeriods')}
          onPress={() => navigation.navigate('Periods')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  meter: { gap: 6 },
  meterLabels: { flexDirection: 'row', gap: spacing.sm },
  meterLabel: { flex: 1 },
  segments: { flexDirection: 'row', gap: spacing.xs },
  segment: { flex: 1, height: 8, borderRadius: radius.pill },
});
