import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { radius, spacing } from '../theme';
import { AppText } from './AppText';
import type { Icon } from './icon';
import { IconTile } from './IconTile';
import { SwitchIndicator } from './SwitchIndicator';
import { Touchable } from './Touchable';

interface RowContentProps {
  label: string;
  description?: string;
  value?: string;
  icon?: Icon;
  isDestructive?: boolean;
}

function RowContent({
  label,
  description,
  value,
  icon,
  isDestructive,
}: RowContentProps) {
  const { colors, hasLargeText } = useTheme();
  const tileColors = isDestructive && {
    color: colors.danger,
    backgroundColor: colors.surfaceMuted,
  };
  return (
    <>
      {icon && !hasLargeText && <IconTile icon={icon} {...tileColors} />}
      <View style={styles.texts}>
        <View style={styles.labelLine}>
          <AppText
            variant="label"
            color={isDestructive ? 'danger' : 'text'}
            style={styles.shrink}
          >
            {label}
          </AppText>
          {value !== undefined && (
            <AppText variant="footnote" color="textMuted" style={styles.shrink}>
              {value}
            </AppText>
          )}
        </View>
        {description !== undefined && (
          <AppText variant="footnote" color="textMuted">
            {description}
          </AppText>
        )}
      </View>
    </>
  );
}

/** A row that is not pressable itself. `children` stand at its end. */
export function Row({
  children,
  ...content
}: RowContentProps & { children?: ReactNode }) {
  return (
    <View style={styles.row}>
      <RowContent {...content} />
      {children}
    </View>
  );
}

interface LinkRowProps extends RowContentProps {
  onPress(): void;
  trailingIcon?: Icon;
}

/** Its accessible name is the text that it shows. */
export function LinkRow({
  onPress,
  trailingIcon: TrailingIcon = ChevronRight,
  ...content
}: LinkRowProps) {
  const { colors } = useTheme();
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <RowContent {...content} />
      <TrailingIcon size={18} color={colors.textMuted} />
    </Touchable>
  );
}

interface SwitchRowProps extends RowContentProps {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function SwitchRow({ isOn, onChange, ...content }: SwitchRowProps) {
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      aria-label={content.label}
      accessibilityHint={content.description}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <RowContent {...content} />
      <SwitchIndicator isOn={isOn} />
    </Touchable>
  );
}

interface ChoiceRowProps extends RowContentProps {
  isSelected: boolean;
  onPress(): void;
  role?: 'radio' | 'checkbox';
  /** The language that VoiceOver pronounces the row in. */
  accessibilityLanguage?: string;
}

export function ChoiceRow({
  isSelected,
  onPress,
  role = 'radio',
  accessibilityLanguage,
  ...content
}: ChoiceRowProps) {
  const { colors } = useTheme();
  const markStyle = {
    backgroundColor: isSelected ? colors.accent : undefined,
    borderColor: isSelected ? colors.accent : colors.textMuted,
    borderRadius: role === 'radio' ? radius.pill : spacing.sm,
  };
  return (
    <Touchable
      role={role}
      accessibilityLanguage={accessibilityLanguage}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.row}
    >
      <RowContent {...content} />
      <View style={[styles.mark, markStyle]}>
        {isSelected && (
          <Check size={14} strokeWidth={3} color={colors.textOnAccent} />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
  labelLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  shrink: { flexShrink: 1 },
  mark: {
    width: 22,
    height: 22,
    borderWidth: 1.5,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
