import { useNavigation } from '@react-navigation/native';
import { memo, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  listColumnSpans,
  listWeeks,
  type ColumnSpan,
} from '../../domain/calendar';
import { DAYS_PER_WEEK, type LocalDate } from '../../domain/date';
import { useLocalization } from '../../hooks/useLocalization';
import { useTheme } from '../../hooks/useTheme';
import { DayCell } from './DayCell';
import {
  DAY_TILE_RADIUS,
  GRID_PADDING,
  MAX_WEEK_HEIGHT,
  WEEK_GAP,
} from './gridMetrics';
import { useMonthDays } from './useMonthDays';

const COLUMN_PERCENT = 100 / DAYS_PER_WEEK;

/** One view spans all its days, because adjacent backgrounds leave seams at fractional widths. */
function PmsBand({ firstColumn, columnCount }: ColumnSpan) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.band,
        {
          left: `${firstColumn * COLUMN_PERCENT}%`,
          width: `${columnCount * COLUMN_PERCENT}%`,
          backgroundColor: colors.pmsTint,
        },
      ]}
    />
  );
}

export const MonthGrid = memo(({ month }: { month: LocalDate }) => {
  const navigation = useNavigation();
  const { firstWeekday } = useLocalization();
  const getDay = useMonthDays(month);
  const openDay = useCallback(
    (date: LocalDate) => navigation.navigate('DayDetail', { date }),
    [navigation],
  );
  const isTinted = (date: LocalDate) => getDay(date).isTinted === true;

  return (
    <View style={styles.grid}>
      {listWeeks(month, firstWeekday).map((week, row) => (
        <View key={row} style={styles.week}>
          {listColumnSpans(week, isTinted).map(span => (
            <PmsBand key={span.firstColumn} {...span} />
          ))}
          {week.map((date, column) =>
            date === null ? (
              <View key={column} style={styles.blankCell} />
            ) : (
              <DayCell key={date} {...getDay(date)} onPress={openDay} />
            ),
          )}
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  grid: {
    flex: 1,
    justifyContent: 'space-around',
    gap: WEEK_GAP,
    paddingHorizontal: GRID_PADDING,
  },
  week: { flex: 1, maxHeight: MAX_WEEK_HEIGHT, flexDirection: 'row' },
  blankCell: { flex: 1 },
  band: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderRadius: DAY_TILE_RADIUS + 1,
  },
});
