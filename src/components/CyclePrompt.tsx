import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { radius, spacing } from '../theme';
import { AppText } from './AppText';

/** A question with pill buttons as `children`. It is lower than `Banner`, so that Today's mood rows stay in view. */
export function CyclePrompt({
  message,
  children,
}: PropsWithChildren<{ message: string }>) {
  const { colors } = useTheme();
  return (
    <View style={[styles.prompt, { backgroundColor: colors.accentSoft }]}>
      <AppText variant="footnote" weight="medium" align="center">
        {message}
      </AppText>
      <View style={styles.answers}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { padding: 10, gap: 6, borderRadius: radius.card },
  answers: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});
