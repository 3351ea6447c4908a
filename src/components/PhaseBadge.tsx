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
import {
  blendColors,
  getPhaseTextColor,
  radius,
  spacing,
  type Colors,
} from '../theme';
import { AppText } from './AppText';
import type { Icon } from './icon';

const PHASE_ICONS: Record<Phase, Icon> = {
  menstrual: Droplet,
  follicular: Sprout,
  ovulation: Sun,
  luteal: Leaf,
  pms: Moon,
  unknown: CircleDashed,
};

function getBadgeFill(colors: Colors, phase: Phase): string {
  if (phase === 'unknown') {
    return colors.surfaceMuted;
  }
  return phase === 'pms'
    ? colors.pmsTint
    : blendColors(colors[phase], colors.surface, 0.18);
}

export function getBadgeColors(colors: Colors, phase: Phase) {
  return {
    fill: getBadgeFill(colors, phase),
    text: getPhaseTextColor(colors, phase),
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
