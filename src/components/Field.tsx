import type { PropsWithChildren } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { radius, spacing } from '../theme';
import { AppText } from './AppText';
import { InlineError } from './InlineError';

export interface FieldProps {
  label: string;
  error?: string | null;
}

/** A label above a control, and its error below. */
export function Field({
  label,
  error,
  children,
}: PropsWithChildren<FieldProps>) {
  return (
    <View style={styles.field}>
      <AppText variant="footnote" weight="semibold">
        {label}
      </AppText>
      {children}
      <InlineError message={error} />
    </View>
  );
}

export function useInputStyle(
  hasError: boolean,
  isActive: boolean,
): ViewStyle[] {
  const { colors } = useTheme();
  const borderColor = isActive ? colors.textMuted : colors.border;
  return [
    styles.input,
    {
      backgroundColor: colors.surface,
      borderColor: hasError ? colors.danger : borderColor,
    },
  ];
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  input: {
    minHeight: 48,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderRadius: radius.tile,
  },
});
