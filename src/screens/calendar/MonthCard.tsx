import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { DAYS_PER_WEEK } from '../../domain/date';
import { useTouchOverhang } from '../../hooks/useTouchOverhang';
import { spacing } from '../../theme';
import { GRID_PADDING } from './gridMetrics';
import { Legend } from './Legend';
import { MonthHeader } from './MonthHeader';
import { MonthPager } from './MonthPager';
import { useCalendarMonths } from './useCalendarMonths';
import { WeekdayLabels } from './WeekdayLabels';

/** On a narrow screen the grid takes the card's padding, and then the card takes the screen's. */
function useMargins() {
  const overhang = useTouchOverhang(DAYS_PER_WEEK);
  const cardOverhang = Math.max(0, overhang - spacing.lg);
  const gridInset = Math.min(
    GRID_PADDING,
    spacing.lg - overhang + cardOverhang,
  );
  return {
    card: { marginHorizontal: -cardOverhang },
    grid: { marginHorizontal: gridInset - GRID_PADDING },
  };
}

export function MonthCard() {
  const { months, month, currentMonth, selectMonth } = useCalendarMonths();
  const pageIndex = months.indexOf(month);
  const margins = useMargins();
  return (
    <Card style={[styles.card, margins.card]}>
      <MonthHeader
        month={month}
        previousMonth={months[pageIndex - 1]}
        nextMonth={months[pageIndex + 1]}
        currentMonth={currentMonth}
        onSelect={selectMonth}
      />
      <View style={[styles.grid, margins.grid]}>
        <WeekdayLabels />
        <MonthPager
          // The native pager needs a constant set of pages.
          key={`${months[0]}/${months.length}`}
          months={months}
          pageIndex={pageIndex}
          onSelect={selectMonth}
        />
      </View>
      <View style={styles.footer}>
        <Divider />
        <Legend />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 0, paddingTop: spacing.md, gap: spacing.sm },
  grid: { gap: spacing.sm },
  footer: { gap: spacing.md, paddingHorizontal: spacing.lg },
});
