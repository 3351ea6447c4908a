import { FlexWidget, type FlexWidgetStyle } from 'react-native-android-widget';
import {
  getWidgetSummary,
  type WidgetEntry,
  type WidgetSize,
  type WidgetTimeline,
} from '../domain/widget';
import { TODAY_URL } from '../platform/links';
import { radius, type ColorScheme } from '../theme';
import {
  resolveColor,
  WidgetIcon,
  WidgetText,
  type WidgetTheme,
} from './widgetParts';

// The library calls these components as plain functions and draws the result to a
// bitmap. They cannot use hooks or fragments, and cannot return null.

const COLUMN: FlexWidgetStyle = { flex: 1, width: 0, height: 'match_parent' };
const CENTERED_COLUMN: FlexWidgetStyle = {
  ...COLUMN,
  alignItems: 'center',
  justifyContent: 'center',
};

interface SectionProps {
  theme: WidgetTheme;
  entry: WidgetEntry;
}

function PhaseBadge({ theme, entry: { phase } }: SectionProps) {
  return (
    <FlexWidget
      style={{
        flexDirection: 'row',
        alignItems: 'center',
        flexGap: 5,
        height: 24,
        paddingHorizontal: 10,
        borderRadius: 12,
        backgroundColor: resolveColor(theme, phase.fill),
      }}
    >
      <WidgetIcon
        theme={theme}
        name={phase.icon}
        color={phase.color}
        size={13}
      />
      <WidgetText
        theme={theme}
        variant="badge"
        text={phase.label}
        color={phase.color}
      />
    </FlexWidget>
  );
}

function Countdown({ theme, entry: { headline, caption } }: SectionProps) {
  if (caption === null) {
    return (
      <WidgetText theme={theme} variant="label" text={headline} maxLines={3} />
    );
  }
  // Android shrinks text to fit only inside fixed bounds.
  const fitStyle = {
    width: 'match_parent',
    adjustsFontSizeToFit: true,
  } as const;
  return (
    <FlexWidget style={{ width: 'match_parent' }}>
      <WidgetText
        theme={theme}
        variant="headline"
        text={headline}
        style={{ ...fitStyle, height: 40 }}
      />
      <WidgetText
        theme={theme}
        variant="caption"
        text={caption}
        style={{ ...fitStyle, height: 20 }}
      />
    </FlexWidget>
  );
}

function PhaseBar({ theme, entry }: SectionProps) {
  return (
    <FlexWidget
      style={{
        flexDirection: 'row',
        flexGap: 2,
        width: 'match_parent',
        marginTop: 10,
      }}
    >
      {entry.segments.map((segment, index) => (
        <FlexWidget
          key={index}
          style={{
            flex: segment.dayCount,
            width: 0,
            height: 5,
            borderRadius: 2.5,
            backgroundColor: resolveColor(theme, segment.color),
          }}
        />
      ))}
    </FlexWidget>
  );
}

function CycleSummary(props: SectionProps) {
  return (
    <FlexWidget style={COLUMN}>
      <PhaseBadge {...props} />
      <FlexWidget style={{ flex: 1 }} />
      <Countdown {...props} />
      {props.entry.segments.length > 0 && <PhaseBar {...props} />}
    </FlexWidget>
  );
}

function MoodTile({ theme, entry: { mood, moodCaption } }: SectionProps) {
  return (
    <FlexWidget
      style={{
        ...CENTERED_COLUMN,
        marginLeft: 16,
        padding: 8,
        borderRadius: radius.tile,
        backgroundColor: resolveColor(theme, mood.fill),
      }}
    >
      <WidgetIcon theme={theme} name={mood.icon} color={mood.color} size={36} />
      <WidgetText
        theme={theme}
        variant="label"
        text={mood.label}
        maxLines={2}
        style={{ marginTop: 6, textAlign: 'center' }}
      />
      <WidgetText
        theme={theme}
        variant="caption"
        text={moodCaption}
        color={theme.style.mutedText}
        maxLines={2}
        style={{ textAlign: 'center' }}
      />
    </FlexWidget>
  );
}

function OpenApp({ theme, label }: { theme: WidgetTheme; label: string }) {
  return (
    <FlexWidget style={CENTERED_COLUMN}>
      <WidgetIcon
        theme={theme}
        name="appMark"
        color={theme.style.accent}
        size={32}
      />
      <WidgetText
        theme={theme}
        variant="label"
        text={label}
        maxLines={2}
        style={{ marginTop: 8, textAlign: 'center' }}
      />
    </FlexWidget>
  );
}

interface TodayWidgetProps {
  timeline: WidgetTimeline;
  entry: WidgetEntry | null;
  size: WidgetSize;
  colorScheme: ColorScheme;
}

export function TodayWidget({
  timeline,
  entry,
  size,
  colorScheme,
}: TodayWidgetProps) {
  const theme = { style: timeline.style, colorScheme };
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: TODAY_URL }}
      accessibilityLabel={getWidgetSummary(timeline, entry, size)}
      style={{
        flexDirection: 'row',
        width: 'match_parent',
        height: 'match_parent',
        padding: 14,
        borderRadius: radius.card,
        backgroundGradient: {
          from: resolveColor(theme, theme.style.backgroundTop),
          to: resolveColor(theme, theme.style.backgroundBottom),
          orientation: 'TOP_BOTTOM',
        },
      }}
    >
      {entry ? (
        <CycleSummary theme={theme} entry={entry} />
      ) : (
        <OpenApp theme={theme} label={timeline.openAppLabel} />
      )}
      {entry && size === 'medium' && <MoodTile theme={theme} entry={entry} />}
    </FlexWidget>
  );
}
