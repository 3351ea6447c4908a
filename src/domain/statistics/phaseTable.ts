import {
  getCycleStatus,
  getPhasesByDate,
  isTrackingPaused,
  type CycleOptions,
  type CyclePeriod,
  type NoPredictionReason,
} from '../cycle';
import type { DateRange, LocalDate } from '../date';
import {
  PHASES,
  type Diary,
  type KnownPhase,
  type Phase,
  type Symptom,
} from '../model';
import { getAverageLevel } from './averageLevel';
import { rankSymptomDays } from './symptomDays';

const TOP_SYMPTOM_COUNT = 3;

export type StatisticsEntries = Pick<Diary, 'moodEntries' | 'symptomEntries'>;

export interface PhaseRow {
  phase: KnownPhase;
  averageAnger: number | null;
  averageHappiness: number | null;
  topSymptoms: Symptom[];
}

/** Entries on days without a known phase. */
export interface SkippedEntries {
  reason: NoPredictionReason;
  entryCount: number;
}

export interface PhaseTable {
  /** One row for each of `PHASES`, or none if every entry was skipped. */
  rows: PhaseRow[];
  skippedEntries: SkippedEntries[];
}

/** Consecutive unknown days outside a pause share one reason, so it is computed once for each run. */
function getSkipReasonsByDate(
  phasesByDate: ReadonlyMap<LocalDate, Phase>,
  periods: readonly CyclePeriod[],
  options: CycleOptions,
): Map<LocalDate, NoPredictionReason | null> {
  const reasonsByDate = new Map<LocalDate, NoPredictionReason | null>();
  let runReason: NoPredictionReason | null = null;
  for (const [date, phase] of phasesByDate) {
    if (phase !== 'unknown') {
      runReason = null;
    } else if (isTrackingPaused(date, options)) {
      runReason = null;
      reasonsByDate.set(date, 'paused');
    } else {
      runReason ??= getCycleStatus(periods, date, options).noPredictionReason;
      reasonsByDate.set(date, runReason);
    }
  }
  return reasonsByDate;
}

function countSkippedEntries(
  entries: readonly { date: LocalDate }[],
  reasonsByDate: ReadonlyMap<LocalDate, NoPredictionReason | null>,
): SkippedEntries[] {
  const countsByReason = new Map<NoPredictionReason, number>();
  for (const { date } of entries) {
    const reason = reasonsByDate.get(date);
    if (reason) {
      countsByReason.set(reason, (countsByReason.get(reason) ?? 0) + 1);
    }
  }
  return [...countsByReason].map(([reason, entryCount]) => ({
    reason,
    entryCount,
  }));
}

/** Assigns each entry the phase that its date had at the time. The entries must lie inside `range`. */
export function getPhaseTable(
  { moodEntries, symptomEntries }: StatisticsEntries,
  periods: readonly CyclePeriod[],
  range: DateRange,
  options: CycleOptions,
): PhaseTable {
  const phasesByDate = getPhasesByDate(periods, range, options);
  const entries = [...moodEntries, ...symptomEntries];

  function createRow(phase: KnownPhase): PhaseRow {
    const isInPhase = ({ date }: { date: LocalDate }) =>
      phasesByDate.get(date) === phase;
    const moods = moodEntries.filter(isInPhase);
    return {
      phase,
      averageAnger: getAverageLevel(moods, 'anger'),
      averageHappiness: getAverageLevel(moods, 'happiness'),
      topSymptoms: rankSymptomDays(symptomEntries.filter(isInPhase))
        .slice(0, TOP_SYMPTOM_COUNT)
        .map(({ symptom }) => symptom),
    };
  }

  const hasKnownPhase = entries.some(
    ({ date }) => phasesByDate.get(date) !== 'unknown',
  );
  return {
    rows: hasKnownPhase ? PHASES.map(createRow) : [],
    skippedEntries: countSkippedEntries(
      entries,
      getSkipReasonsByDate(phasesByDate, periods, options),
    ),
  };
}
