import { StyleSheet } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { radius, spacing } from '../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress(): void;
}

export function Chip({ label, isSelected, onPress }: ChipProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={label}
      hitSlop={6}
      onPress={onPress}
      style={[
        styles.chip,
        { backgroundColor: isSelected ? colors.accent : colors.surfaceMuted },
      ]}
    >
      <AppText
        variant="footnote"
        weight="semibold"
        color={isSelected ? 'textOnAccent' : 'text'}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: 36,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radius.card,
  },
});
