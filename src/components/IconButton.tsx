import { StyleSheet } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { MIN_TOUCH_SIZE, radius } from '../theme';
import type { Icon } from './icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: Icon;
  label: string;
  onPress(): void;
  variant?: 'outline' | 'plain';
  disabled?: boolean;
}

export function IconButton({
  icon: ButtonIcon,
  label,
  variant = 'outline',
  ...touchableProps
}: IconButtonProps) {
  const { colors } = useTheme();
  const outlineStyle = {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
  };
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, variant === 'outline' && outlineStyle]}
      {...touchableProps}
    >
      <ButtonIcon
        size={20}
        color={variant === 'outline' ? colors.text : colors.textMuted}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
