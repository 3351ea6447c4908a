import { clearStaleReviews, sortPeriods, validatePeriod } from '../cycle';
import { findPeriodIndex } from '../cycle/periodSearch';
import type { SkippedItem, SkipReason } from '../import/types';
import {
  EMPTY_SUPPORT_PLAN,
  hasSupportPlan,
  MAX_REMINDER_COUNT,
  type PeriodRecord,
  type Reminder,
  type TrackingPause,
} from '../model';
import { LAST_DATE } from './backupFormat';
import type { ListTableName, Row } from './backupSchema';
import type { DiaryRecords } from './diaryRecords';
import { listUniqueKeys } from './uniqueKeys';

export interface MergePlan {
  additions: DiaryRecords;
  /** Existing periods whose `cycleReview` is cleared, because an added period splits their cycle. */
  updatedPeriods: PeriodRecord[];
  skippedItems: SkippedItem[];
}

function hasPeriodConflict(
  period: PeriodRecord,
  sortedPeriods: readonly PeriodRecord[],
): boolean {
  const index = findPeriodIndex(sortedPeriods, period.startDate);
  const neighbors = sortedPeriods.slice(Math.max(index, 0), index + 2);
  return validatePeriod(period, neighbors, LAST_DATE) !== null;
}

function isOverlapping(first: TrackingPause, second: TrackingPause): boolean {
  return (
    first.startDate < (second.endDate ?? LAST_DATE) &&
    second.startDate < (first.endDate ?? LAST_DATE)
  );
}

function getReminderKey({ time, message, cycleWindow }: Reminder): string {
  return [
    time,
    cycleWindow?.daysBeforePeriod,
    cycleWindow?.durationDays,
    message,
  ].join();
}

/** Keeps a `cycleReview` only if its cycle has the same dates as in the list that it came from. */
function resolveReviews(
  existing: PeriodRecord[],
  incoming: PeriodRecord[],
  added: PeriodRecord[],
) {
  const merged = [...existing, ...added];
  return {
    addedPeriods: clearStaleReviews(incoming, merged).slice(existing.length),
    updatedPeriods: clearStaleReviews(existing, merged)
      .slice(0, existing.length)
      .filter((period, index) => period !== existing[index]),
  };
}

/** Selects what to add from `incoming`, which must be valid in itself. Existing records always win. */
export function planMerge(
  existing: DiaryRecords,
  incoming: DiaryRecords,
): MergePlan {
  const skippedItems: SkippedItem[] = [];

  function skipWhere<Item>(
    items: Item[],
    reason: SkipReason,
    isSkipped: (item: Item, index: number) => boolean,
  ): Item[] {
    return items.filter((item, index) => {
      const shouldSkip = isSkipped(item, index);
      if (shouldSkip) {
        skippedItems.push({ reason });
      }
      return !shouldSkip;
    });
  }

  function selectNewRows<Name extends ListTableName>(
    name: Name,
    isCovered?: (row: Row<Name>) => boolean,
  ): Row<Name>[] {
    const existingRows: Row<Name>[] = existing[name];
    const usedKeys = new Set(
      existingRows.flatMap(row => listUniqueKeys(name, row)),
    );
    return skipWhere<Row<Name>>(
      incoming[name],
      'alreadyInDiary',
      row =>
        listUniqueKeys(name, row).some(key => usedKeys.has(key)) ||
        Boolean(isCovered?.(row)),
    );
  }

  const sortedPeriods = sortPeriods(existing.periods);
  const compatiblePeriods = selectNewRows('periods').filter(period => {
    const hasConflict = hasPeriodConflict(period, sortedPeriods);
    if (hasConflict) {
      skippedItems.push({ reason: 'periodConflict', period });
    }
    return !hasConflict;
  });
  const { addedPeriods, updatedPeriods } = resolveReviews(
    existing.periods,
    incoming.periods,
    compatiblePeriods,
  );

  const moodKeys = new Set(
    existing.moodEntries.map(entry => entry.date + entry.kind),
  );
  const symptomDates = new Set(
    existing.symptomEntries.map(entry => entry.date),
  );
  const symptomFreeDates = new Set(
    existing.symptomFreeDays.map(day => day.date),
  );
  const reminderKeys = new Set(existing.reminders.map(getReminderKey));
  const [supportPlan = EMPTY_SUPPORT_PLAN] = skipWhere(
    [incoming.supportPlan].filter(hasSupportPlan),
    'alreadyInDiary',
    () => hasSupportPlan(existing.supportPlan),
  );

  const additions: DiaryRecords = {
    periods: addedPeriods,
    trackingPauses: selectNewRows('trackingPauses', pause =>
      existing.trackingPauses.some(other => isOverlapping(pause, other)),
    ),
    // An imported mood gets a new id at every import, so its date and kind identify it.
    moodEntries: selectNewRows(
      'moodEntries',
      entry =>
        entry.origin === 'import' && moodKeys.has(entry.date + entry.kind),
    ),
    symptomEntries: selectNewRows('symptomEntries', entry =>
      symptomFreeDates.has(entry.date),
    ),
    symptomFreeDays: selectNewRows('symptomFreeDays', day =>
      symptomDates.has(day.date),
    ),
    dayNotes: selectNewRows('dayNotes'),
    checkInRatings: selectNewRows('checkInRatings'),
    treatments: selectNewRows('treatments'),
    reminders: skipWhere(
      selectNewRows('reminders', reminder =>
        reminderKeys.has(getReminderKey(reminder)),
      ),
      'reminderLimit',
      (_, index) => existing.reminders.length + index >= MAX_REMINDER_COUNT,
    ),
    supportPlan,
  };
  return { additions, updatedPeriods, skippedItems };
}
