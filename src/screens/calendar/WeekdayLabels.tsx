import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { listWeekdays } from '../../domain/calendar';
import { useLocalization } from '../../hooks/useLocalization';
import { useTheme } from '../../hooks/useTheme';
import { spacing } from '../../theme';
import { GRID_PADDING } from './gridMetrics';

/** Some locales, such as Thai and European Portuguese, have longer short names than a column holds. */
const MAX_LABEL_LENGTH = 4;

/** Hidden from screen readers, because each cell names its weekday. */
export const WeekdayLabels = memo(() => {
  const { firstWeekday, formatWeekday } = useLocalization();
  const { hasLargeText } = useTheme();
  const weekdays = listWeekdays(firstWeekday);
  const needsNarrowLabels =
    hasLargeText ||
    weekdays.some(
      weekday =>
        formatWeekday(weekday, 'shortWeekday').length > MAX_LABEL_LENGTH,
    );
  const labelStyle = needsNarrowLabels ? 'narrowWeekday' : 'shortWeekday';
  return (
    <View aria-hidden style={styles.row}>
      {weekdays.map(weekday => (
        <AppText
          key={weekday}
          variant="caption"
          color="textMuted"
          align="center"
          style={styles.label}
        >
          {formatWeekday(weekday, labelStyle)}
        </AppText>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    paddingHorizontal: GRID_PADDING,
    paddingTop: spacing.xs,
  },
  label: { flex: 1 },
});
