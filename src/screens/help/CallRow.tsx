import Phone from 'lucide-react-native/icons/phone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconTile } from '../../components/IconTile';
import { InlineError } from '../../components/InlineError';
import { Touchable } from '../../components/Touchable';
import { toPhoneUrl } from '../../domain/support';
import { useAdapters } from '../../hooks/useAdapters';
import { useTheme } from '../../hooks/useTheme';
import { spacing } from '../../theme';

interface CallRowProps {
  name: string;
  phoneNumber: string;
}

/** A failure is shown inline, because the lock screen covers toasts. */
export function CallRow({ name, phoneNumber }: CallRowProps) {
  const { t } = useTranslation();
  const { links } = useAdapters();
  const { colors } = useTheme();
  const [hasFailed, setHasFailed] = useState(false);

  function dialNumber(): void {
    setHasFailed(false);
    links.openUrl(toPhoneUrl(phoneNumber)).catch(() => setHasFailed(true));
  }

  return (
    <View>
      <Touchable
        aria-label={t('help.call', { name, phoneNumber })}
        onPress={dialNumber}
        style={styles.row}
      >
        <View style={styles.texts}>
          <AppText variant="footnote" color="textMuted">
            {name}
          </AppText>
          <AppText variant="title">{phoneNumber}</AppText>
        </View>
        <IconTile
          icon={Phone}
          size={44}
          color={colors.textOnAccent}
          backgroundColor={colors.accent}
        />
      </Touchable>
      <InlineError message={hasFailed ? t('help.callFailed') : null} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
});
