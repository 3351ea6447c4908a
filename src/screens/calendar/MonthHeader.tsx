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
import { useGridTextStyle } from './useGridTextStyle';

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
  const titleStyle = useGridTextStyle('heading');
  const buttonTextStyle = useGridTextStyle('footnote', 'semibold');
  // Both lines are always reserved, so that the grid stays in place when the button appears.
  const minHeight = Math.max(
    MIN_TOUCH_SIZE,
    titleStyle.lineHeight + buttonTextStyle.lineHeight,
  );
  // The button extends over the title, which makes it a full touch target.
  const titleOverlap = minHeight - buttonTextStyle.lineHeight;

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
      <View style={[styles.titles, { minHeight }]}>
        <AppText role="heading" align="center" style={titleStyle}>
          {formatDate(month, 'monthYear')}
        </AppText>
        {month !== currentMonth && (
          <Touchable
            onPress={() => showMonth(currentMonth)}
            style={{ marginTop: -titleOverlap, paddingTop: titleOverlap }}
          >
            <AppText
              style={buttonTextStyle}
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
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 14,
  },
  titles: { flex: 1, justifyContent: 'center' },
});
