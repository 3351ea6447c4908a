import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { PhaseBadge } from '../../components/PhaseBadge';
import { getCycleMarks, getDayPeriods } from '../../domain/cycle';
import { countDays, toDayRange, type LocalDate } from '../../domain/date';
import type { PeriodDates } from '../../domain/model';
import { useCycleHistory } from '../../hooks/useCycleHistory';
import { useCycleStatus } from '../../hooks/useCycleStatus';
import { useLocalization } from '../../hooks/useLocalization';
import { getCycleDayText } from '../../i18n/cycleText';
import type { Localization } from '../../i18n/localization';
import { spacing } from '../../theme';
import { DayPeriodButtons } from './DayPeriodButtons';

function getLoggedText(
  period: PeriodDates | null,
  date: LocalDate,
  { t }: Localization,
): string {
  if (!period) {
    return t('periods.day.none');
  }
  if (date === period.startDate) {
    return t('periods.day.firstDay');
  }
  return date === period.endDate
    ? t('periods.day.lastDay')
    : t('periods.day.periodDay', {
        day: countDays({ ...period, endDate: date }),
      });
}

export function PeriodStatusCard({ date }: { date: LocalDate }) {
  const localization = useLocalization();
  const { t } = localization;
  const { periods, options, currentDate } = useCycleHistory();
  const status = useCycleStatus(date);

  const mark = getCycleMarks(
    periods,
    toDayRange(date),
    currentDate,
    options,
  ).get(date);
  const dayPeriods = getDayPeriods(periods, date);
  const isFuture = date > currentDate;

  let periodText = getLoggedText(
    dayPeriods.containingPeriod,
    date,
    localization,
  );
  if (mark?.isHatched) {
    periodText = t('periods.day.predicted');
  } else if (isFuture && !mark?.isFilled) {
    periodText = t('periods.day.notPredicted');
  }
  // From the predicted start on, a future day probably belongs to another cycle.
  const hasCycleDay = !isFuture || (status.daysUntilPeriod ?? 0) > 0;
  const cycleDayText = hasCycleDay && getCycleDayText(status, localization);

  return (
    <Card>
      <View style={styles.summary}>
        <View style={styles.texts}>
          <AppText role="heading" variant="heading">
            {cycleDayText || periodText}
          </AppText>
          {cycleDayText ? (
            <AppText variant="footnote" color="textMuted">
              {periodText}
            </AppText>
          ) : null}
        </View>
        {mark?.isTinted && <PhaseBadge phase="pms" />}
        {mark?.isFilled && status.phase === 'menstrual' && (
          <PhaseBadge phase="menstrual" />
        )}
      </View>
      {!isFuture && <DayPeriodButtons date={date} {...dayPeriods} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  texts: { flexShrink: 1 },
});
