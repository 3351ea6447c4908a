import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { MIN_TOUCH_SIZE } from '../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** A quiet link that has a full-size touch target but takes the height of its text in the layout. */
export function TextLink({
  label,
  onPress,
}: {
  label: string;
  onPress(): void;
}) {
  const { colors } = useTheme();
  return (
    <Touchable onPress={onPress} style={styles.link}>
      <AppText variant="footnote" color="textMuted" style={styles.label}>
        {label}
      </AppText>
      <ChevronRight size={14} color={colors.textMuted} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: MIN_TOUCH_SIZE,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    marginVertical: -12,
    paddingVertical: 12,
  },
  label: { flexShrink: 1 },
});
