import { StyleSheet, View } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { radius, spacing } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';

/** With less room for the message, the button wraps below it. */
const MIN_MESSAGE_WIDTH = 130;

interface CyclePromptProps {
  message: string;
  actionLabel: string;
  onPress(): void;
}

/** A notice with one action, in one row. It is lower than `Banner`, so that Today's mood rows stay in view. */
export function CyclePrompt({
  message,
  actionLabel,
  onPress,
}: CyclePromptProps) {
  const { colors, fontScale } = useTheme();
  return (
    <View style={[styles.prompt, { backgroundColor: colors.accentSoft }]}>
      <AppText
        variant="footnote"
        weight="medium"
        style={[styles.message, { flexBasis: MIN_MESSAGE_WIDTH * fontScale }]}
      >
        {message}
      </AppText>
      <Button
        shape="pill"
        variant="outline"
        label={actionLabel}
        onPress={onPress}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radius.card,
  },
  message: { flexGrow: 100, flexShrink: 1, marginLeft: spacing.sm },
  button: { flexGrow: 1, maxWidth: '100%' },
});
