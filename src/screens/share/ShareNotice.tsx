import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useReadableTextColor } from '../../components/ScreenBackground';
import { useTheme } from '../../hooks/useTheme';
import { spacing } from '../../theme';

export function ShareNotice() {
  const { t } = useTranslation();
  const { colors, hasLargeText } = useTheme();
  const colorName = useReadableTextColor('textMuted');
  return (
    <View style={styles.notice}>
      {!hasLargeText && <ShieldCheck size={16} color={colors[colorName]} />}
      <AppText
        variant="footnote"
        color={colorName}
        align="center"
        style={styles.text}
      >
        {t('share.notice')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  text: { flexShrink: 1 },
});
