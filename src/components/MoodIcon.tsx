import FaceAngry from 'lucide-react-native/icons/face-angry';
import FaceExpressionless from 'lucide-react-native/icons/face-expressionless';
import FaceGrinning from 'lucide-react-native/icons/face-grinning';
import FaceSlightlySmiling from 'lucide-react-native/icons/face-slightly-smiling';
import Flame from 'lucide-react-native/icons/flame';
import Heart from 'lucide-react-native/icons/heart';
import Leaf from 'lucide-react-native/icons/leaf';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { getMoodName, type Mood, type MoodName } from '../domain/model';
import { useTheme } from '../hooks/useTheme';
import { blendColors, getMoodColor, type Colors } from '../theme';
import type { Icon } from './icon';
import { IconTile } from './IconTile';

export const MOOD_ICONS: Record<MoodName, Icon> = {
  annoyed: FaceExpressionless,
  angry: FaceAngry,
  furious: Flame,
  content: Leaf,
  glad: FaceSlightlySmiling,
  happy: FaceGrinning,
  joyful: Heart,
  elated: Sparkles,
};

/** Anger levels differ in hue. Happiness levels share one, so its tint deepens with the level. */
export function getMoodTint(colors: Colors, mood: Mood): string {
  const opacity = mood.kind === 'anger' ? 0.14 : 0.05 + 0.03 * mood.level;
  return blendColors(getMoodColor(colors, mood), colors.surface, opacity);
}

interface MoodIconProps {
  mood: Mood;
  size?: number;
}

export function MoodIcon({ mood, size = 24 }: MoodIconProps) {
  const { colors } = useTheme();
  const NamedIcon = MOOD_ICONS[getMoodName(mood)];
  return <NamedIcon size={size} color={getMoodColor(colors, mood)} />;
}

export function MoodTile({ mood }: { mood: Mood }) {
  const { colors } = useTheme();
  return (
    <IconTile
      icon={MOOD_ICONS[getMoodName(mood)]}
      color={getMoodColor(colors, mood)}
      backgroundColor={getMoodTint(colors, mood)}
    />
  );
}
