import * as v from 'valibot';
import type { LocalDate } from '../date';
import { MOOD_KINDS, MOOD_NAMES, PHASES, type Settings } from '../model';

// The timeline holds everything that a widget draws, because no widget can run
// the app at midnight. ios/EbbnoteWidget/WidgetTimeline.swift mirrors these schemas.

export const WIDGET_TIMELINE_VERSION = 1;

const PHASE_NAMES = [...PHASES, 'unknown'] as const;

export const WIDGET_ICON_NAMES = [
  ...PHASE_NAMES,
  ...MOOD_NAMES.anger,
  ...MOOD_NAMES.happiness,
  'noMood',
] as const;

const HexColorSchema = v.pipe(
  v.string(),
  v.regex(/^#[\da-f]{6}([\da-f]{2})?$/i),
);

export const AdaptiveColorSchema = v.object({
  light: HexColorSchema,
  dark: HexColorSchema,
});

/** A font is a PostScript name, or null for the system font. */
export const WidgetStyleSchema = v.object({
  backgroundTop: AdaptiveColorSchema,
  backgroundBottom: AdaptiveColorSchema,
  text: AdaptiveColorSchema,
  mutedText: AdaptiveColorSchema,
  accent: AdaptiveColorSchema,
  headlineFont: v.nullable(v.string()),
  labelFont: v.nullable(v.string()),
  captionFont: v.nullable(v.string()),
});

export const WidgetBadgeSchema = v.object({
  icon: v.picklist(WIDGET_ICON_NAMES),
  label: v.string(),
  color: AdaptiveColorSchema,
  fill: AdaptiveColorSchema,
});

export const WidgetSegmentSchema = v.object({
  dayCount: v.number(),
  color: AdaptiveColorSchema,
});

const CycleSnapshotSchema = v.object({
  phase: v.picklist(PHASE_NAMES),
  cycleDay: v.nullable(v.number()),
  daysUntilPeriod: v.nullable(v.number()),
  todayMood: v.nullable(
    v.object({ kind: v.picklist(MOOD_KINDS), level: v.number() }),
  ),
  avgCycleLength: v.nullable(v.number()),
  predictedStarts: v.array(v.string()),
});

export const WidgetEntrySchema = v.object({
  date: v.string(),
  snapshot: CycleSnapshotSchema,
  phase: WidgetBadgeSchema,
  /** A short count in large type. If `caption` is null, it is a sentence in small type. */
  headline: v.string(),
  caption: v.nullable(v.string()),
  segments: v.array(WidgetSegmentSchema),
  mood: WidgetBadgeSchema,
  moodCaption: v.string(),
  /** The screen reader's text for each size. */
  smallSummary: v.string(),
  mediumSummary: v.string(),
});

export const WidgetTimelineSchema = v.object({
  version: v.literal(WIDGET_TIMELINE_VERSION),
  style: WidgetStyleSchema,
  openAppLabel: v.string(),
  /** Empty while details are hidden. */
  entries: v.array(WidgetEntrySchema),
});

const TimelineJsonSchema = v.pipe(
  v.string(),
  v.parseJson(),
  WidgetTimelineSchema,
);

export type WidgetSize = 'small' | 'medium';
export type WidgetIconName = (typeof WIDGET_ICON_NAMES)[number];
export type AdaptiveColor = v.InferOutput<typeof AdaptiveColorSchema>;
export type WidgetStyle = v.InferOutput<typeof WidgetStyleSchema>;
export type WidgetBadge = v.InferOutput<typeof WidgetBadgeSchema>;
export type WidgetEntry = v.InferOutput<typeof WidgetEntrySchema>;
export type WidgetTimeline = v.InferOutput<typeof WidgetTimelineSchema>;

/** Returns null if `json` is not a timeline of the current version. */
export function parseWidgetTimeline(json: string): WidgetTimeline | null {
  const result = v.safeParse(TimelineJsonSchema, json);
  return result.success ? result.output : null;
}

/** Returns null if the timeline is hidden or does not reach `date`. */
export function findWidgetEntry(
  timeline: WidgetTimeline,
  date: LocalDate,
): WidgetEntry | null {
  return timeline.entries.find(entry => entry.date === date) ?? null;
}

export function getWidgetSummary(
  timeline: WidgetTimeline,
  entry: WidgetEntry | null,
  size: WidgetSize,
): string {
  return entry?.[`${size}Summary`] ?? timeline.openAppLabel;
}

/** Until the user chooses, details are hidden while the app lock is on. */
export function areWidgetDetailsHidden(settings: Settings): boolean {
  return settings.widgetDetailsHidden ?? settings.appLockEnabled;
}
