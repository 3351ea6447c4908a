import { StyleSheet, View } from 'react-native';
import { getAveragePeriodLength, type CycleInterval } from '../../domain/cycle';
import { countDays } from '../../domain/date';
import type { PeriodDates } from '../../domain/model';
import { useAppStore } from '../../hooks/useAppStore';
import { useTheme } from '../../hooks/useTheme';
import { radius } from '../../theme';

/** All bars share this scale, so that cycles can be compared. A longer cycle fills the width. */
const FULL_WIDTH_DAYS = 40;

interface CycleBarProps {
  period: PeriodDates;
  interval: CycleInterval | undefined;
}

/** A cycle's length as a bar, with its period days colored. */
export function CycleBar({ period, interval }: CycleBarProps) {
  const { colors } = useTheme();
  const currentDate = useAppStore(state => state.currentDate);
  const elapsedDays = countDays({ ...period, endDate: currentDate });
  const cycleDays = Math.max(interval?.length ?? elapsedDays, 1);
  const periodDays = useAppStore(({ periods }) =>
    period.endDate === null
      ? Math.min(cycleDays, getAveragePeriodLength(periods))
      : countDays({ ...period, endDate: period.endDate }),
  );
  const isLeftOut = interval !== undefined && interval.status !== 'valid';
  const trackStyle = {
    width: `${Math.min(cycleDays / FULL_WIDTH_DAYS, 1) * 100}%`,
    backgroundColor: colors.border,
  } as const;
  const periodStyle = {
    width: `${(periodDays / cycleDays) * 100}%`,
    backgroundColor: colors.menstrual,
  } as const;
  return (
    <View style={[styles.bar, trackStyle, isLeftOut && styles.leftOut]}>
      <View style={[styles.bar, periodStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, minWidth: 8, borderRadius: radius.pill },
  leftOut: { opacity: 0.5 },
});
