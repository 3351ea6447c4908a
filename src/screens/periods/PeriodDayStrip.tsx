import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import {
  countDays,
  getDayOfMonth,
  listDates,
  type LocalDate,
} from '../../domain/date';
import { MAX_PERIOD_LENGTH, type PeriodDates } from '../../domain/model';
import { useLocalization } from '../../hooks/useLocalization';
import { useTheme } from '../../hooks/useTheme';
import { getPeriodLengthText } from '../../i18n/periodText';
import { spacing } from '../../theme';

interface PeriodDayStripProps {
  period: PeriodDates;
  currentDate: LocalDate;
}

/** Previews the days that a draft covers. Renders nothing while its length is invalid. */
export function PeriodDayStrip({ period, currentDate }: PeriodDayStripProps) {
  const localization = useLocalization();
  const { colors } = useTheme();
  const range = { ...period, endDate: period.endDate ?? currentDate };
  const dayCount = countDays(range);
  if (dayCount < 1 || dayCount > MAX_PERIOD_LENGTH) {
    return null;
  }
  return (
    <Card title={getPeriodLengthText(period, localization)}>
      <View aria-hidden style={styles.days}>
        {listDates(range).map(date => (
          <View key={date} style={styles.day}>
            <AppText variant="caption" color="textMuted" align="center">
              {localization.formatDate(date, 'shortWeekday')}
            </AppText>
            <View style={[styles.tile, { backgroundColor: colors.menstrual }]}>
              <AppText variant="label" color="textOnMenstrual" align="center">
                {localization.formatInteger(getDayOfMonth(date))}
              </AppText>
            </View>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  days: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  day: { gap: spacing.xs },
  tile: { minWidth: 38, padding: 9, borderRadius: spacing.md },
});
