import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { radius, spacing } from '../theme';
import { AppText } from './AppText';
import { OpaqueSurface } from './ScreenBackground';

interface CardProps extends ViewProps {
  title?: string;
  /** Stands beside the title, or under it when both do not fit. */
  accessory?: ReactNode;
}

export function Card({
  title,
  accessory,
  style,
  children,
  ...viewProps
}: CardProps) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.card,
        { backgroundColor: colors.surface, borderColor: colors.border },
        style,
      ]}
      {...viewProps}
    >
      <OpaqueSurface>
        {title !== undefined && (
          <View style={styles.header}>
            <AppText role="heading" variant="heading" style={styles.title}>
              {title}
            </AppText>
            {accessory}
          </View>
        )}
        {children}
      </OpaqueSurface>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    borderWidth: 1,
    borderRadius: radius.card,
    padding: spacing.lg,
    gap: spacing.md,
  },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  title: { flexShrink: 1 },
});
