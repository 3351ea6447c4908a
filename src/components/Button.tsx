import { Fragment } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { MIN_TOUCH_SIZE, radius, spacing, type ColorName } from '../theme';
import { AppText } from './AppText';
import type { Icon } from './icon';
import { OpaqueSurface } from './ScreenBackground';
import { Touchable } from './Touchable';

interface ButtonPreset {
  text: ColorName;
  fill?: ColorName;
  border?: ColorName;
}

const PRESETS = {
  primary: { text: 'textOnAccent', fill: 'accent' },
  secondary: { text: 'text', fill: 'surfaceMuted', border: 'border' },
  outline: { text: 'text', fill: 'surface', border: 'border' },
  soft: { text: 'accentStrong', fill: 'accentSoft' },
  plain: { text: 'accentStrong' },
  danger: { text: 'danger', fill: 'surface', border: 'border' },
} satisfies Record<string, ButtonPreset>;

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof PRESETS;
  /** `pill` is a compact, fully round button for headers and cards. */
  shape?: 'block' | 'pill';
  icon?: Icon;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  variant = 'primary',
  shape = 'block',
  icon: LeadingIcon,
  disabled,
  isBusy = false,
  style,
  ...touchableProps
}: ButtonProps) {
  const { colors } = useTheme();
  const { text, fill, border }: ButtonPreset = PRESETS[variant];
  const colorStyle = {
    backgroundColor: fill && colors[fill],
    borderColor: border ? colors[border] : 'transparent',
  };
  const LabelSurface = fill ? OpaqueSurface : Fragment;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[styles.base, styles[shape], colorStyle, style]}
      {...touchableProps}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[text]} />}
      {!isBusy && LeadingIcon && <LeadingIcon size={18} color={colors[text]} />}
      <LabelSurface>
        <AppText
          variant={shape === 'pill' ? 'footnote' : 'label'}
          weight="semibold"
          color={text}
          align="center"
          style={styles.label}
        >
          {label}
        </AppText>
      </LabelSurface>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  base: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    paddingVertical: spacing.sm,
  },
  block: {
    minHeight: 48,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.tile,
  },
  pill: {
    minHeight: MIN_TOUCH_SIZE,
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
});
