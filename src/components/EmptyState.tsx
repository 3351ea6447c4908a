import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { AppText } from './AppText';
import type { Icon } from './icon';
import { IconTile } from './IconTile';

interface EmptyStateProps {
  icon: Icon;
  title: string;
  message?: string;
}

/** `children` are its actions. */
export function EmptyState({
  icon,
  title,
  message,
  children,
}: PropsWithChildren<EmptyStateProps>) {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} size={64} />
      <View style={styles.texts}>
        <AppText role="heading" variant="title" align="center">
          {title}
        </AppText>
        {message !== undefined && (
          <AppText color="textMuted" align="center">
            {message}
          </AppText>
        )}
      </View>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  texts: { width: '100%', maxWidth: 340, gap: spacing.sm },
  actions: { width: '100%', maxWidth: 280, gap: spacing.sm },
});
