import { getCycleStatus, type CycleStatus } from '../../domain/cycle';
import { addDays, type LocalDate } from '../../domain/date';
import {
  getMoodName,
  type Diary,
  type Mood,
  type Settings,
} from '../../domain/model';
import {
  areWidgetDetailsHidden,
  WIDGET_TIMELINE_VERSION,
  type WidgetBadge,
  type WidgetEntry,
  type WidgetTimeline,
} from '../../domain/widget';
import {
  getCountdownText,
  getCycleSummaryText,
  getPhaseText,
} from '../../i18n/cycleText';
import type { Localization } from '../../i18n/localization';
import {
  blendColors,
  getMoodColor,
  getPhaseTextColor,
  type Colors,
} from '../../theme';
import {
  applyOpacity,
  createColorAdapter,
  createWidgetStyle,
  type AdaptColor,
} from './widgetStyle';

const TIMELINE_DAY_COUNT = 60;

const FILL_OPACITY = 0.1;
const INACTIVE_SEGMENT_OPACITY = 0.4;

export interface TimelineInput extends Pick<
  Diary,
  'periods' | 'trackingPauses' | 'settings'
> {
  currentDate: LocalDate;
  todayMood: Mood | null;
  localization: Localization;
}

interface EntryContext {
  localization: Localization;
  adaptColor: AdaptColor;
}

function createPhaseBadge(
  status: CycleStatus,
  { localization, adaptColor }: EntryContext,
): WidgetBadge {
  const { phase } = status;
  const fillColorName = phase === 'unknown' ? 'textMuted' : phase;
  return {
    icon: phase,
    // The full name of the unknown phase is too wide for a small widget.
    label:
      phase === 'unknown'
        ? localization.t('widget.unknownPhase')
        : getPhaseText(status, localization),
    // The widget's tinted background needs more contrast than a card does.
    color: adaptColor(colors =>
      blendColors(getPhaseTextColor(colors, phase), colors.text, 0.75),
    ),
    fill: adaptColor(colors =>
      applyOpacity(colors[fillColorName], FILL_OPACITY),
    ),
  };
}

function createMoodBadge(
  mood: Mood | null,
  { localization: { t }, adaptColor }: EntryContext,
): WidgetBadge {
  const moodName = mood && getMoodName(mood);
  const selectColor = (colors: Colors) =>
    mood ? getMoodColor(colors, mood) : colors.textMuted;
  return {
    icon: moodName ?? 'noMood',
    label: moodName ? t(`common.moods.${moodName}`) : t('widget.noMood'),
    color: adaptColor(selectColor),
    fill: adaptColor(colors => applyOpacity(selectColor(colors), FILL_OPACITY)),
  };
}

/** Until there are enough periods to predict, the cycle day takes the countdown's position. */
function getHeadlineText(status: CycleStatus, localization: Localization) {
  const countdown = getCountdownText(status, localization);
  if (
    status.noPredictionReason !== 'tooFewPeriods' ||
    status.cycleDay === null
  ) {
    return countdown;
  }
  return {
    headline: localization.t('widget.cycleDay', { day: status.cycleDay }),
    caption: countdown.headline,
  };
}

function createEntry(
  date: LocalDate,
  status: CycleStatus,
  mood: Mood | null,
  context: EntryContext,
): WidgetEntry {
  const { localization, adaptColor } = context;
  const { t } = localization;
  const { phase, cycleDay, daysUntilPeriod, avgCycleLength, predictedStarts } =
    status;
  const { headline, caption } = getHeadlineText(status, localization);
  const moodBadge = createMoodBadge(mood, context);
  const moodCaption = t('widget.moodCaption');
  const cycleSummary = getCycleSummaryText(status, localization);
  const moodSummary = t('common.labelWithValue', {
    label: moodCaption,
    value: moodBadge.label,
  });
  return {
    date,
    snapshot: {
      phase,
      cycleDay,
      daysUntilPeriod,
      avgCycleLength,
      predictedStarts,
      // `mood` can be a whole entry, whose note must not be stored.
      todayMood: mood && { kind: mood.kind, level: mood.level },
    },
    phase: createPhaseBadge(status, context),
    headline,
    caption,
    segments: status.phaseSegments.map(segment => ({
      dayCount: segment.dayCount,
      color: adaptColor(colors =>
        applyOpacity(
          colors[segment.phase],
          segment.phase === phase ? 1 : INACTIVE_SEGMENT_OPACITY,
        ),
      ),
    })),
    mood: moodBadge,
    moodCaption,
    smallSummary: cycleSummary,
    mediumSummary: [cycleSummary, moodSummary].join(t('common.listSeparator')),
  };
}

/** Returns a timeline with no diary content, which a widget shows as "Open app". */
export function createEmptyTimeline(
  settings: Settings,
  { language, t }: Localization,
): WidgetTimeline {
  return {
    version: WIDGET_TIMELINE_VERSION,
    style: createWidgetStyle(createColorAdapter(settings), language),
    openAppLabel: t('widget.native.openApp'),
    entries: [],
  };
}

/** Returns what the widget shows on each of `dayCount` days if nothing more is logged. */
export function createWidgetTimeline(
  input: TimelineInput,
  dayCount = TIMELINE_DAY_COUNT,
): WidgetTimeline {
  const { periods, trackingPauses, settings, localization } = input;
  const emptyTimeline = createEmptyTimeline(settings, localization);
  if (areWidgetDetailsHidden(settings)) {
    return emptyTimeline;
  }
  const options = { pmsWindowDays: settings.pmsWindowDays, trackingPauses };
  const context = { localization, adaptColor: createColorAdapter(settings) };
  const entries = Array.from({ length: dayCount }, (_, dayIndex) => {
    const date = addDays(input.currentDate, dayIndex);
    const status = getCycleStatus(periods, date, options);
    const mood = dayIndex === 0 ? input.todayMood : null;
    return createEntry(date, status, mood, context);
  });
  return { ...emptyTimeline, entries };
}
