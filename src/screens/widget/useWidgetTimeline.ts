import { useCallback, useMemo } from 'react';
import type { Database } from '../../database/database';
import type { WidgetTimeline } from '../../domain/widget';
import { useAppStore } from '../../hooks/useAppStore';
import { useDiaryQuery } from '../../hooks/useDiaryQuery';
import { useLocalization } from '../../hooks/useLocalization';
import { createWidgetTimeline } from '../../services/widget/createWidgetTimeline';
import { readLatestMood } from '../../services/widget/readLatestMood';

const MOOD_TABLES = ['moodEntries'] as const;
const PREVIEW_DAY_COUNT = 1;

/** Returns the widget's timeline for today only. */
export function useWidgetTimeline(): WidgetTimeline {
  const periods = useAppStore(state => state.periods);
  const trackingPauses = useAppStore(state => state.trackingPauses);
  const settings = useAppStore(state => state.settings);
  const currentDate = useAppStore(state => state.currentDate);
  const localization = useLocalization();
  const todayMood = useDiaryQuery(
    MOOD_TABLES,
    useCallback(
      (database: Database) => readLatestMood(database, currentDate),
      [currentDate],
    ),
  );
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
