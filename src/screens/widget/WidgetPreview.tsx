import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, {
  Defs,
  LinearGradient,
  Rect,
  Stop,
  SvgXml,
} from 'react-native-svg';
import { AppText } from '../../components/AppText';
import type {
  AdaptiveColor,
  WidgetEntry,
  WidgetSize,
  WidgetTimeline,
} from '../../domain/widget';
import { useTheme } from '../../hooks/useTheme';
import {
  radius,
  spacing,
  type FontWeight,
  type TextVariant,
} from '../../theme';
import { createTextStyle } from '../../theme/typography';
import {
  createWidgetIconSvg,
  type WidgetImageName,
} from '../../theme/widgetIcons';

const WIDGET_HEIGHT = 158;
const MAX_MEDIUM_WIDTH = 338;

interface PreviewTextProps {
  variant: TextVariant;
  weight?: FontWeight;
  color?: AdaptiveColor;
  isCentered?: boolean;
  children: string;
}

/** Ignores the system's text size, because the preview is a picture of a fixed size. */
function PreviewText({
  variant,
  weight,
  color,
  isCentered,
  children,
}: PreviewTextProps) {
  const { language, colorScheme } = useTheme();
  return (
    <AppText
      align={isCentered ? 'center' : undefined}
      style={[
        createTextStyle(language, 1, variant, weight),
        color && { color: color[colorScheme] },
        styles.text,
      ]}
    >
      {children}
    </AppText>
  );
}

interface PreviewIconProps {
  name: WidgetImageName;
  color: AdaptiveColor;
  size: number;
}

function PreviewIcon({ name, color, size }: PreviewIconProps) {
  const xml = createWidgetIconSvg(name, color[useTheme().colorScheme]);
  return <SvgXml xml={xml} width={size} height={size} />;
}

function PreviewBackground({ timeline }: { timeline: WidgetTimeline }) {
  const { colorScheme } = useTheme();
  const gradientId = useId();
  const { backgroundTop, backgroundBottom } = timeline.style;
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={backgroundTop[colorScheme]} />
            <Stop offset="1" stopColor={backgroundBottom[colorScheme]} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

function CycleSummary({ entry }: { entry: WidgetEntry }) {
  const { colorScheme } = useTheme();
  const { phase, headline, caption, segments } = entry;
  return (
    <View style={styles.summary}>
      <View
        style={[styles.badge, { backgroundColor: phase.fill[colorScheme] }]}
      >
        <PreviewIcon name={phase.icon} color={phase.color} size={13} />
        <PreviewText variant="caption" weight="semibold" color={phase.color}>
          {phase.label}
        </PreviewText>
      </View>
      <View>
        <PreviewText variant={caption === null ? 'label' : 'display'}>
          {headline}
        </PreviewText>
        {caption !== null && (
          <PreviewText variant="footnote">{caption}</PreviewText>
        )}
        {segments.length > 0 && (
          <View style={styles.bar}>
            {segments.map(({ dayCount, color }, index) => (
              <View
                key={index}
                style={[
                  styles.segment,
                  { flex: dayCount, backgroundColor: color[colorScheme] },
                ]}
              />
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

function MoodTile({
  entry,
  captionColor,
}: {
  entry: WidgetEntry;
  captionColor: AdaptiveColor;
}) {
  const { colorScheme } = useTheme();
  const { icon, label, color, fill } = entry.mood;
  return (
    <View
      style={[
        styles.centered,
        styles.tile,
        { backgroundColor: fill[colorScheme] },
      ]}
    >
      <PreviewIcon name={icon} color={color} size={36} />
      <PreviewText variant="label" isCentered>
        {label}
      </PreviewText>
      <PreviewText variant="footnote" color={captionColor} isCentered>
        {entry.moodCaption}
      </PreviewText>
    </View>
  );
}

interface WidgetPreviewProps {
  timeline: WidgetTimeline;
  entry: WidgetEntry | null;
  size: WidgetSize;
  label: string;
}

/** Draws an entry of the timeline as the native widgets do. */
export function WidgetPreview({
  timeline,
  entry,
  size,
  label,
}: WidgetPreviewProps) {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.widget, styles[size], { borderColor: colors.border }]}
    >
      <PreviewBackground timeline={timeline} />
      {entry ? (
        <CycleSummary entry={entry} />
      ) : (
        <View style={styles.centered}>
          <PreviewIcon name="appMark" color={timeline.style.accent} size={32} />
          <PreviewText variant="label" isCentered>
            {timeline.openAppLabel}
          </PreviewText>
        </View>
      )}
      {entry && size === 'medium' && (
        <MoodTile entry={entry} captionColor={timeline.style.mutedText} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  widget: {
    minHeight: WIDGET_HEIGHT,
    flexDirection: 'row',
    gap: spacing.sm,
    padding: 14,
    borderWidth: 1,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  small: { width: WIDGET_HEIGHT },
  medium: { width: '100%', maxWidth: MAX_MEDIUM_WIDTH },
  text: { flexShrink: 1 },
  summary: { flex: 1, justifyContent: 'space-between', gap: spacing.xs },
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
  bar: { flexDirection: 'row', gap: 2, marginTop: spacing.md },
  segment: { height: 5, borderRadius: radius.pill },
  centered: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  tile: { paddingVertical: spacing.sm, borderRadius: radius.tile },
});
