import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { useAdapters } from '../../hooks/useAdapters';
import { useTheme } from '../../hooks/useTheme';
import { radius, spacing } from '../../theme';

const STEPS = ['hold', 'find', 'size'] as const;
const NUMBER_SIZE = 24;

export function AddWidgetSteps() {
  const { t } = useTranslation();
  const { colors, fontScale } = useTheme();
  const platform = useAdapters().links.appStore === 'apple' ? 'ios' : 'android';
  const numberStyle = {
    minWidth: NUMBER_SIZE * fontScale,
    minHeight: NUMBER_SIZE * fontScale,
    backgroundColor: colors.accentSoft,
  };
  return (
    <Card title={t('widget.stepsTitle')}>
      {STEPS.map((step, index) => (
        <View key={step} accessible style={styles.step}>
          <View style={[styles.number, numberStyle]}>
            <AppText variant="footnote" weight="semibold" color="accentStrong">
              {index + 1}
            </AppText>
          </View>
          <AppText style={styles.text}>
            {t(`widget.steps.${platform}.${step}`)}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  number: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  text: { flex: 1 },
});
