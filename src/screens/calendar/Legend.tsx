import { memo, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { MOOD_NAMES } from '../../domain/model';
import { useTheme } from '../../hooks/useTheme';
import { blendColors, spacing } from '../../theme';
import { AngerDot, HappinessRing, Hatching, SymptomDash } from './marks';

const SWATCH_SIZE = 16;

function LegendItem({ label, children }: PropsWithChildren<{ label: string }>) {
  return (
    <View style={styles.item}>
      {children}
      <AppText variant="caption" color="textMuted" style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

/** Hidden from screen readers, because each cell names its own marks. */
export const Legend = memo(() => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const periodStyle = { borderColor: colors.menstrual };
  const pmsStyle = {
    backgroundColor: colors.pmsTint,
    borderColor: blendColors(colors.pms, colors.pmsTint, 0.35),
  };
  return (
    <View aria-hidden style={styles.legend}>
      <LegendItem label={t('calendar.legend.period')}>
        <View
          style={[
            styles.swatch,
            periodStyle,
            { backgroundColor: colors.menstrual },
          ]}
        />
      </LegendItem>
      <LegendItem label={t('calendar.legend.predicted')}>
        <View style={[styles.swatch, periodStyle]}>
          <Hatching size={SWATCH_SIZE} />
        </View>
      </LegendItem>
      <LegendItem label={t('common.phases.pms')}>
        <View style={[styles.swatch, pmsStyle]} />
      </LegendItem>
      <LegendItem label={t('common.moodKinds.anger')}>
        {MOOD_NAMES.anger.map((name, index) => (
          <AngerDot key={name} level={index + 1} />
        ))}
      </LegendItem>
      <LegendItem label={t('common.moodKinds.happiness')}>
        <HappinessRing />
      </LegendItem>
      <LegendItem label={t('calendar.legend.symptoms')}>
        <SymptomDash />
      </LegendItem>
    </View>
  );
});

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.lg,
    rowGap: 10,
  },
  item: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
  },
  label: { flexShrink: 1 },
  swatch: {
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    borderWidth: 1,
    borderRadius: 6,
    overflow: 'hidden',
  },
});
