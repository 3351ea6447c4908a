import { StyleSheet, View } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { MIN_TOUCH_SIZE, radius, spacing } from '../theme';
import { AppText } from './AppText';
import type { Icon } from './icon';
import { OpaqueSurface } from './ScreenBackground';
import { Touchable } from './Touchable';

interface Segment<Value> {
  value: Value;
  label: string;
  /** Replaces the visible label. */
  icon?: Icon;
}

interface SegmentedControlProps<Value> {
  label: string;
  segments: readonly Segment<Value>[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  segments,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const { colors, hasLargeText } = useTheme();
  const isStacked = hasLargeText && segments.some(segment => !segment.icon);
  const trackColors = {
    backgroundColor: colors.surfaceMuted,
    borderColor: colors.border,
  };
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, trackColors, !isStacked && styles.row]}
    >
      {segments.map(
        ({ value: segmentValue, label: segmentLabel, icon: SegmentIcon }) => {
          const isSelected = segmentValue === value;
          const color = isSelected ? 'text' : 'textMuted';
          return (
            <Touchable
              key={segmentValue}
              role="radio"
              aria-checked={isSelected}
              aria-label={segmentLabel}
              hitSlop={spacing.xs}
              onPress={() => onChange(segmentValue)}
              style={[
                styles.segment,
                isSelected && {
                  backgroundColor: colors.surface,
                  borderColor: colors.border,
                },
              ]}
            >
              {SegmentIcon ? (
                <SegmentIcon size={18} color={colors[color]} />
              ) : (
                <OpaqueSurface>
                  <AppText
                    variant="footnote"
                    weight="semibold"
                    color={color}
                    align="center"
                  >
                    {segmentLabel}
                  </AppText>
                </OpaqueSurface>
              )}
            </Touchable>
          );
        },
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { padding: 2, borderWidth: 1, borderRadius: radius.card + 2 },
  row: { flexDirection: 'row' },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: 40,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radius.card,
  },
});
