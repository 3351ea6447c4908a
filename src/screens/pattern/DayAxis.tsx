import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import {
  PERIOD_START_INDEX,
  PREMENSTRUAL_SPAN,
  WINDOW_DAY_COUNT,
  type ItemPattern,
} from '../../domain/pattern';
import { useTheme } from '../../hooks/useTheme';
import { spacing } from '../../theme';
import { dayStyles, getPeriodSpan, getSpanStyle } from './dayLayout';

/** Underlines the week before and the period, and names days −14, 1 and 10. */
export function DayAxis({ pattern }: { pattern: ItemPattern }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.axis}>
      <View style={dayStyles.underline}>
        <View
          style={[
            dayStyles.underline,
            getSpanStyle(PREMENSTRUAL_SPAN),
            { backgroundColor: colors.pmsTint },
          ]}
        />
        <View
          style={[
            dayStyles.underline,
            getSpanStyle(getPeriodSpan(pattern)),
            { backgroundColor: colors.menstrual },
          ]}
        />
      </View>
      <View style={dayStyles.row}>
        <AppText
          variant="caption"
          color="textMuted"
          style={{ flex: PERIOD_START_INDEX }}
        >
          {t('pattern.axis.firstDay')}
        </AppText>
        <View style={styles.periodLabels}>
          <AppText variant="caption" color="textMuted">
            {t('pattern.axis.period')}
          </AppText>
          <AppText variant="caption" color="textMuted" style={styles.lastDay}>
            {t('pattern.axis.lastDay')}
          </AppText>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { gap: spacing.xs, marginTop: spacing.xs },
  periodLabels: {
    flex: WINDOW_DAY_COUNT - PERIOD_START_INDEX,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xs,
  },
  lastDay: { marginLeft: 'auto' },
});
