import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { radius, spacing } from '../theme';
import { AppText } from './AppText';
import type { Icon } from './icon';
import { IconButton } from './IconButton';
import { IconTile } from './IconTile';

interface BannerProps {
  icon: Icon;
  title?: string;
  message: string;
  onDismiss?(): void;
}

/** A tinted notice. `children` are its actions, usually outline buttons. */
export function Banner({
  icon,
  title,
  message,
  onDismiss,
  children,
}: PropsWithChildren<BannerProps>) {
  const { t } = useTranslation();
  const { colors, hasLargeText } = useTheme();
  return (
    <View style={[styles.banner, { backgroundColor: colors.accentSoft }]}>
      <View style={styles.summary}>
        {!hasLargeText && (
          <IconTile icon={icon} backgroundColor={colors.surface} />
        )}
        <View style={styles.texts}>
          {title !== undefined && (
            <AppText role="heading" variant="label">
              {title}
            </AppText>
          )}
          <AppText variant="footnote">{message}</AppText>
        </View>
        {onDismiss && (
          <View style={styles.dismissButton}>
            <IconButton
              icon={X}
              variant="plain"
              label={t('common.actions.dismiss')}
              onPress={onDismiss}
            />
          </View>
        )}
      </View>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { padding: spacing.lg, gap: spacing.md, borderRadius: radius.card },
  summary: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, gap: 2, justifyContent: 'center' },
  dismissButton: { margin: -spacing.md },
  actions: { gap: spacing.sm },
});
