import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { radius, spacing, type ColorName } from '../theme';
import { AppText } from './AppText';
import type { Icon } from './icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

const TONES = {
  accent: { fill: 'accentSoft', icon: 'accentStrong' },
  pms: { fill: 'pmsTint', icon: 'pms' },
} satisfies Record<string, { fill: ColorName; icon: ColorName }>;

interface LinkCardProps {
  icon: Icon;
  title: string;
  description: string;
  tone?: keyof typeof TONES;
  onPress(): void;
}

/** A tinted card that opens a screen. Its accessible name is the text that it shows. */
export function LinkCard({
  icon,
  title,
  description,
  tone = 'accent',
  onPress,
}: LinkCardProps) {
  const { colors, hasLargeText } = useTheme();
  const iconColor = colors[TONES[tone].icon];
  return (
    <Touchable
      onPress={onPress}
      style={[styles.card, { backgroundColor: colors[TONES[tone].fill] }]}
    >
      {!hasLargeText && (
        <IconTile
          icon={icon}
          color={iconColor}
          backgroundColor={colors.surface}
        />
      )}
      <View style={styles.texts}>
        <AppText variant="label">{title}</AppText>
        <AppText variant="footnote" color="textMuted">
          {description}
        </AppText>
      </View>
      <ChevronRight size={18} color={iconColor} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
    borderRadius: radius.card,
  },
  texts: { flex: 1, gap: 2 },
});
