import type { Instant, LocalDate } from '../date';

export const PHASES = [
  'menstrual',
  'follicular',
  'ovulation',
  'luteal',
  'pms',
] as const;
export type KnownPhase = (typeof PHASES)[number];
export type Phase = KnownPhase | 'unknown';

export const CYCLE_REVIEWS = ['excluded', 'kept'] as const;
export type CycleReview = (typeof CYCLE_REVIEWS)[number];

export const MAX_PERIOD_LENGTH = 15;

export interface PeriodDates {
  startDate: LocalDate;
  /** Null while the period is open. */
  endDate: LocalDate | null;
}

export interface PeriodRecord extends PeriodDates {
  id: string;
  createdAt: Instant;
  /** The user's decision about the interval from this start to the next one. */
  cycleReview: CycleReview | null;
}

export interface TrackingPause {
  id: string;
  startDate: LocalDate;
  /** The day on which tracking resumed, or null while it is paused. */
  endDate: LocalDate | null;
}
