import { StyleSheet, type ViewStyle } from 'react-native';
import { getAveragePeriodLength } from '../../domain/cycle';
import {
  PERIOD_START_INDEX,
  WINDOW_DAY_COUNT,
  type DaySpan,
  type ItemPattern,
} from '../../domain/pattern';

/** Positions an overlay across the columns of `span`, in a parent that holds days −14 to 10. */
export function getSpanStyle({ startIndex, dayCount }: DaySpan): ViewStyle {
  return {
    position: 'absolute',
    left: `${(100 * startIndex) / WINDOW_DAY_COUNT}%`,
    width: `${(100 * dayCount) / WINDOW_DAY_COUNT}%`,
  };
}

/** The average period of the shown cycles, cut off at day 10. */
export function getPeriodSpan({ cycles }: ItemPattern): DaySpan {
  const periodLength = getAveragePeriodLength(
    cycles.map(({ period }) => period),
  );
  return {
    startIndex: PERIOD_START_INDEX,
    dayCount: Math.min(periodLength, WINDOW_DAY_COUNT - PERIOD_START_INDEX),
  };
}

export const dayStyles = StyleSheet.create({
  row: { flexDirection: 'row' },
  column: { flex: 1, marginHorizontal: 1 },
  underline: { height: 4, borderRadius: 2 },
});
