import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { getDayOfMonth, type LocalDate } from '../../domain/date';
import { useLocalization } from '../../hooks/useLocalization';
import { useTheme } from '../../hooks/useTheme';
import { describeDay } from './describeDay';
import { DAY_TILE_RADIUS, DAY_TILE_SIZE } from './gridMetrics';
import { AngerDot, HappinessRing, Hatching, SymptomDash } from './marks';
import { useGridTextStyle } from './useGridTextStyle';
import type { CalendarDay } from './useMonthDays';

interface DayCellProps extends CalendarDay {
  onPress(date: LocalDate): void;
}

export const DayCell = memo(({ onPress, ...day }: DayCellProps) => {
  const localization = useLocalization();
  const { colors } = useTheme();
  const numberStyle = useGridTextStyle('body', day.isToday ? 'bold' : 'medium');

  return (
    <Touchable
      aria-label={describeDay(day, localization)}
      hitSlop={0}
      onPress={() => onPress(day.date)}
      style={styles.cell}
    >
      <View
        style={[
          styles.tile,
          day.isFilled && { backgroundColor: colors.menstrual },
          day.isHatched && [styles.hatched, { borderColor: colors.menstrual }],
          day.isToday && [styles.today, { borderColor: colors.text }],
        ]}
      >
        {day.isHatched && <Hatching size={DAY_TILE_SIZE} />}
        <AppText
          color={day.isFilled ? 'textOnMenstrual' : 'text'}
          style={numberStyle}
        >
          {getDayOfMonth(day.date)}
        </AppText>
      </View>
      <View style={styles.marks}>
        {day.angerLevel !== undefined && <AngerDot level={day.angerLevel} />}
        {day.happinessLevel !== undefined && <HappinessRing />}
        {Boolean(day.symptomCount) && <SymptomDash />}
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  cell: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  tile: {
    width: DAY_TILE_SIZE,
    maxWidth: '92%',
    height: DAY_TILE_SIZE,
    borderRadius: DAY_TILE_RADIUS,
    alignItems: 'center',
    justifyContent: 'center',
  },
  hatched: { borderWidth: 1.25, overflow: 'hidden' },
  today: { borderWidth: 2 },
  marks: {
    height: 12,
    marginTop: 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
  },
});
