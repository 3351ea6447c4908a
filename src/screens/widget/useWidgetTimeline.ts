import { useMemo } from 'react';
import { getLatestEntry } from '../../domain/entries';
import type { WidgetTimeline } from '../../domain/widget';
import { useAppStore } from '../../hooks/useAppStore';
import { useDayRecords } from '../../hooks/useDayRecords';
import { useLocalization } from '../../hooks/useLocalization';
import { createWidgetTimeline } from '../../services/widget/createWidgetTimeline';

const PREVIEW_DAY_COUNT = 1;

/** Returns the widget's timeline for today only. */
export function useWidgetTimeline(): WidgetTimeline {
  const periods = useAppStore(state => state.periods);
  const trackingPauses = useAppStore(state => state.trackingPauses);
  const settings = useAppStore(state => state.settings);
  const currentDate = useAppStore(state => state.currentDate);
  const localization = useLocalization();
  const todayMood = getLatestEntry(useDayRecords('moodEntries', currentDate));
  return useMemo(
    () =>
      createWidgetTimeline(
        {
          periods,
          trackingPauses,
          settings,
          currentDate,
          todayMood,
          localization,
        },
        PREVIEW_DAY_COUNT,
      ),
    [periods, trackingPauses, settings, currentDate, todayMood, localization],
  );
}
