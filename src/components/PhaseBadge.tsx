import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Droplet from 'lucide-react-native/icons/droplet';
import Leaf from 'lucide-react-native/icons/leaf';
import Moon from 'lucide-react-native/icons/moon';
import Sprout from 'lucide-react-native/icons/sprout';
import Sun from 'lucide-react-native/icons/sun';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Phase } from '../domain/model';
import { useTheme } from '../hooks/useTheme';
import { blendColors, radius, spacing, type Colors } from '../theme';
import { AppText } from './AppText';
import type { Icon } from './icon';

export const PHASE_ICONS: Record<Phase, Icon> = {
  menstrual: Droplet,
  follicular: Sprout,
  ovulation: Sun,
  luteal: Leaf,
  pms: Moon,
  unknown: CircleDashed,
};

function getBadgeColors(colors: Colors, phase: Phase) {
  if (phase === 'unknown') {
    return { fill: colors.surfaceMuted, text: colors.textMuted };
  }
  if (phase === 'pms') {
    return { fill: colors.pmsTint, text: colors.pms };
  }
  return {
    fill: blendColors(colors[phase], colors.surface, 0.18),
    // The pure phase colors are under 4.5:1 as text.
    text: blendColors(colors[phase], colors.text, 0.45),
  };
}

export function PhaseBadge({ phase }: { phase: Phase }) {
  const { t } = useTranslation();
  const { fill, text } = getBadgeColors(useTheme().colors, phase);
  const PhaseIcon = PHASE_ICONS[phase];
  return (
    <View style={[styles.badge, { backgroundColor: fill }]}>
      <PhaseIcon size={14} color={text} />
      <AppText
        variant="footnote"
        weight="semibold"
        style={[styles.label, { color: text }]}
      >
        {t(`common.phases.${phase}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: 3,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
});
