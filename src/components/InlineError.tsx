import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAdapters } from '../hooks/useAdapters';
import { useTheme } from '../hooks/useTheme';
import { spacing } from '../theme';
import { AppText } from './AppText';

/** Renders nothing without a `message`. */
export function InlineError({ message }: { message?: string | null }) {
  const { colors } = useTheme();
  const { accessibility } = useAdapters();

  useEffect(() => {
    if (message) {
      accessibility.announce(message);
    }
  }, [accessibility, message]);

  if (!message) {
    return null;
  }
  return (
    <View accessible role="alert" style={styles.error}>
      <CircleAlert size={16} color={colors.danger} style={styles.icon} />
      <AppText variant="footnote" color="danger" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', gap: spacing.sm },
  icon: { marginTop: 2 },
  message: { flex: 1 },
});
