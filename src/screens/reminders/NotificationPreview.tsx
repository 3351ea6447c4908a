import { StyleSheet, View } from 'react-native';
import { displayName as appName } from '../../../app.json';
import { AppMarkTile } from '../../components/AppMarkTile';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import type { Reminder } from '../../domain/model';
import { sanitizeText } from '../../domain/text';
import { useLocalization } from '../../hooks/useLocalization';
import { useTheme } from '../../hooks/useTheme';
import { radius, spacing } from '../../theme';

/** Shows what someone who looks at the phone would read. */
export function NotificationPreview({
  time,
  message,
}: Pick<Reminder, 'time' | 'message'>) {
  const { t, formatTime } = useLocalization();
  const { colors, hasLargeText } = useTheme();
  return (
    <View style={[styles.preview, { backgroundColor: colors.accentSoft }]}>
      <Card aria-hidden style={styles.notification}>
        {!hasLargeText && <AppMarkTile size={38} />}
        <View style={styles.texts}>
          <View style={styles.header}>
            <AppText variant="footnote" weight="semibold">
              {appName}
            </AppText>
            <AppText variant="caption" color="textMuted">
              {formatTime(time)}
            </AppText>
          </View>
          <AppText variant="footnote" testID="excerpt" numberOfLines={3}>
            {sanitizeText(message) || t('reminders.defaultMessage')}
          </AppText>
        </View>
      </Card>
      <AppText variant="caption" align="center">
        {t('reminders.editor.messageHint')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { padding: spacing.md, gap: spacing.sm, borderRadius: radius.card },
  notification: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.md,
    borderRadius: radius.tile,
  },
  texts: { flex: 1 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
