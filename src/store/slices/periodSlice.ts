import {
  clearStaleReviews,
  listResumablePauses,
  validatePeriod,
  type PeriodProblem,
} from '../../domain/cycle';
import type {
  CycleReview,
  PeriodDates,
  PeriodRecord,
} from '../../domain/model';
import { createId } from '../../services/createId';
import type { SliceCreator } from './sliceCreator';

/** Updates the record `id`, or adds a record when there is none. */
export interface PeriodDraft extends PeriodDates {
  id?: string;
}

/** The store's period list before and after one write. */
export interface PeriodChange {
  previousPeriods: PeriodRecord[];
  periods: PeriodRecord[];
}

export type PeriodSaveResult =
  | { problem: null; change: PeriodChange; periodIds: string[] }
  | { problem: PeriodProblem; draftIndex: number };

export interface PeriodSlice {
  /** Saves all of `drafts` or none. */
  savePeriods(drafts: readonly PeriodDraft[]): PeriodSaveResult;
  deletePeriod(id: string): PeriodChange;
  /** Stores the decision about the interval that the record `id` starts. */
  reviewCycle(id: string, cycleReview: CycleReview): PeriodChange;
  /** Returns false, and changes nothing, if the periods were written again after `change`. */
  undoPeriodChange(change: PeriodChange): boolean;
  pauseTracking(): void;
  resumeTracking(): void;
}

export const createPeriodSlice: SliceCreator<PeriodSlice> = (_set, get) => {
  /** Writes only the records whose identity differs from the stored ones. */
  function replacePeriods(periods: readonly PeriodRecord[]): PeriodChange {
    const previousPeriods = get().periods;
    get().commitWrite(['periods'], database => {
      // Removing first keeps the unique start and the single open period valid after each statement.
      previousPeriods
        .filter(period => !periods.includes(period))
        .forEach(period => database.periods.remove(period.id));
      periods
        .filter(period => !previousPeriods.includes(period))
        .forEach(period => database.periods.save(period));
    });
    return { previousPeriods, periods: get().periods };
  }

  function changePeriodDates(periods: readonly PeriodRecord[]): PeriodChange {
    return replacePeriods(clearStaleReviews(get().periods, periods));
  }

  return {
    savePeriods(drafts) {
      const now = get().syncClock();
      const records = drafts.map(({ id = createId(), startDate, endDate }) => ({
        id,
        createdAt: now.instant,
        cycleReview: null,
        ...get().periods.find(period => period.id === id),
        startDate,
        endDate,
      }));
      const periodIds = records.map(record => record.id);
      const periods = get().periods.filter(({ id }) => !periodIds.includes(id));

      for (const [draftIndex, record] of records.entries()) {
        const problem = validatePeriod(record, periods, now.date);
        if (problem) {
          return { problem, draftIndex };
        }
        periods.push(record);
      }
      return { problem: null, change: changePeriodDates(periods), periodIds };
    },

    deletePeriod: id =>
      changePeriodDates(get().periods.filter(period => period.id !== id)),

    reviewCycle: (id, cycleReview) =>
      replacePeriods(
        get().periods.map(period =>
          period.id === id ? { ...period, cycleReview } : period,
        ),
      ),

    undoPeriodChange({ previousPeriods, periods }) {
      if (periods !== get().periods) {
        return false;
      }
      replacePeriods(previousPeriods);
      return true;
    },

    pauseTracking() {
      const { date } = get().syncClock();
      if (get().trackingPauses.every(pause => pause.endDate !== null)) {
        get().commitWrite(['trackingPauses'], database =>
          database.trackingPauses.save({
            id: createId(),
            startDate: date,
            endDate: null,
          }),
        );
      }
    },

    resumeTracking() {
      const { date } = get().syncClock();
      const pauses = listResumablePauses(get().trackingPauses, date);
      get().commitWrite(['trackingPauses'], ({ trackingPauses }) =>
        pauses.forEach(pause =>
          // A pause that lasted no day is removed, so that it excludes no cycle.
          date > pause.startDate
            ? trackingPauses.save({ ...pause, endDate: date })
            : trackingPauses.remove(pause.id),
        ),
      );
    },
  };
};
