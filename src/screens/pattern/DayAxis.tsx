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

interface DayAxisProps {
  pattern: ItemPattern;
  /** `ends` names days −14 and 10. `premenstrual` names the week before instead. */
  labels: 'ends' | 'premenstrual';
}

/** Underlines the week before and the period. */
export function DayAxis({ pattern, labels }: DayAxisProps) {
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
          align={labels === 'ends' ? 'left' : 'right'}
          style={styles.leadingLabel}
        >
          {t(
            labels === 'ends'
              ? 'pattern.axis.firstDay'
              : 'pattern.premenstrualWindow',
          )}
        </AppText>
        <View style={styles.periodLabels}>
          <AppText variant="caption" color="textMuted">
            {t('pattern.axis.period')}
          </AppText>
          {labels === 'ends' && (
            <AppText variant="caption" color="textMuted" style={styles.lastDay}>
              {t('pattern.axis.lastDay')}
            </AppText>
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { gap: spacing.xs, marginTop: spacing.xs },
  leadingLabel: {
    width: `${(100 * PERIOD_START_INDEX) / WINDOW_DAY_COUNT}%`,
    paddingRight: spacing.sm,
  },
  periodLabels: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
  },
  lastDay: { marginLeft: 'auto' },
});
