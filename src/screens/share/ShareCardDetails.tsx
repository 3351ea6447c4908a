import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { MoodIcon } from '../../components/MoodIcon';
import { getMoodName } from '../../domain/model';
import { useTheme } from '../../hooks/useTheme';
import { radius, spacing } from '../../theme';
import type { ShareCardContent } from './shareCardContent';
import { ShareCardSymptoms } from './ShareCardSymptoms';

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
  const panelStyle = {
    gap: 10 * zoom,
    padding: spacing.md * zoom,
    borderRadius: radius.tile * zoom,
    backgroundColor: colors.background,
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
      {symptoms.length > 0 && (
        <ShareCardSymptoms symptoms={symptoms} zoom={zoom} />
      )}
      {isSymptomFree && (
        <AppText variant="footnote" weight="medium">
          {t('share.card.noSymptoms')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  mood: { flexDirection: 'row', alignItems: 'center' },
  shrink: { flexShrink: 1 },
});
