import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { Touchable } from '../../components/Touchable';
import type { LocalDate } from '../../domain/date';
import { useAdapters } from '../../hooks/useAdapters';
import { useLocalization } from '../../hooks/useLocalization';
import { MIN_TOUCH_SIZE, spacing } from '../../theme';

/** The button under the title extends over it, so that it is large enough and the header keeps its height. */
const TITLE_OVERLAP = 24;

interface MonthHeaderProps {
  month: LocalDate;
  /** Each is undefined at its end of the calendar. */
  previousMonth?: LocalDate;
  nextMonth?: LocalDate;
  currentMonth: LocalDate;
  onSelect(month: LocalDate): void;
}

export function MonthHeader({
  month,
  previousMonth,
  nextMonth,
  currentMonth,
  onSelect,
}: MonthHeaderProps) {
  const { t, formatDate } = useLocalization();
  const { accessibility } = useAdapters();

  function showMonth(targetMonth = month) {
    onSelect(targetMonth);
    accessibility.announce(formatDate(targetMonth, 'monthYear'));
  }

  return (
    <View style={styles.header}>
      <IconButton
        icon={ChevronLeft}
        label={t('calendar.previousMonth')}
        disabled={!previousMonth}
        onPress={() => showMonth(previousMonth)}
      />
      <View style={styles.titles}>
        <AppText role="heading" variant="heading" align="center">
          {formatDate(month, 'monthYear')}
        </AppText>
        {month !== currentMonth && (
          <Touchable
            onPress={() => showMonth(currentMonth)}
            style={styles.todayButton}
          >
            <AppText
              variant="footnote"
              weight="semibold"
              color="accentStrong"
              align="center"
            >
              {t('calendar.backToToday')}
            </AppText>
          </Touchable>
        )}
      </View>
      <IconButton
        icon={ChevronRight}
        label={t('calendar.nextMonth')}
        disabled={!nextMonth}
        onPress={() => showMonth(nextMonth)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.xs,
    paddingHorizontal: 14,
  },
  titles: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  todayButton: {
    minHeight: MIN_TOUCH_SIZE,
    marginTop: -TITLE_OVERLAP,
    paddingTop: TITLE_OVERLAP,
  },
});
