import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { spacing } from '../../theme';
import { Legend } from './Legend';
import { MonthHeader } from './MonthHeader';
import { MonthPager } from './MonthPager';
import { useCalendarMonths } from './useCalendarMonths';
import { WeekdayLabels } from './WeekdayLabels';

export function MonthCard() {
  const { months, month, currentMonth, selectMonth } = useCalendarMonths();
  const pageIndex = months.indexOf(month);
  return (
    <Card style={styles.card}>
      <MonthHeader
        month={month}
        previousMonth={months[pageIndex - 1]}
        nextMonth={months[pageIndex + 1]}
        currentMonth={currentMonth}
        onSelect={selectMonth}
      />
      <WeekdayLabels />
      <MonthPager
        // The native pager needs a constant set of pages.
        key={`${months[0]}/${months.length}`}
        months={months}
        pageIndex={pageIndex}
        onSelect={selectMonth}
      />
      <View style={styles.footer}>
        <Divider />
        <Legend />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 0, paddingTop: spacing.md, gap: spacing.sm },
  footer: { gap: spacing.md, paddingHorizontal: spacing.lg },
});
