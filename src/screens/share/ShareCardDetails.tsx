import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { MoodIcon } from '../../components/MoodIcon';
import { getMoodName } from '../../domain/model';
import { useTheme } from '../../hooks/useTheme';
import { radius, spacing } from '../../theme';
import type { ShareCardContent } from './shareCardContent';

interface ShareCardDetailsProps {
  content: ShareCardContent;
  zoom: number;
}

export function ShareCardDetails({
  content: { mood, symptoms, isSymptomFree },
  zoom,
}: ShareCardDetailsProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const chipLabels = isSymptomFree
    ? [t('share.card.noSymptoms')]
    : symptoms.map(({ symptom, severity }) =>
        t(`share.card.symptom.${severity}`, {
          symptom: t(`common.symptoms.${symptom}`),
        }),
      );
  const panelStyle = {
    gap: 10 * zoom,
    padding: spacing.md * zoom,
    borderRadius: radius.tile * zoom,
    backgroundColor: colors.surface,
  };
  const chipStyle = {
    paddingHorizontal: spacing.sm * zoom,
    paddingVertical: 3 * zoom,
    borderRadius: spacing.md * zoom,
    backgroundColor: colors.accentSoft,
  };
  return (
    <View style={panelStyle}>
      {mood && (
        <View style={[styles.mood, { gap: spacing.sm * zoom }]}>
          <MoodIcon mood={mood} size={24 * zoom} />
          <AppText variant="label" style={styles.shrink}>
            {t(`share.card.feeling.${getMoodName(mood)}`)}
          </AppText>
        </View>
      )}
      {chipLabels.length > 0 && (
        <View style={[styles.chips, { gap: 5 * zoom }]}>
          {chipLabels.map(label => (
            <View key={label} style={[styles.shrink, chipStyle]}>
              <AppText variant="caption" weight="medium">
                {label}
              </AppText>
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  mood: { flexDirection: 'row', alignItems: 'center' },
  chips: { flexDirection: 'row', flexWrap: 'wrap' },
  shrink: { flexShrink: 1 },
});
