import {
  DEFAULT_SETTINGS,
  EMPTY_SUPPORT_PLAN,
  type Diary,
  type Settings,
} from '../../src/domain/model';

export type DiaryOverrides = Partial<Omit<Diary, 'settings'>> & {
  settings?: Partial<Settings>;
};

const EMPTY_DIARY: Diary = {
  periods: [],
  trackingPauses: [],
  moodEntries: [],
  symptomEntries: [],
  symptomFreeDays: [],
  dayNotes: [],
  checkInRatings: [],
  treatments: [],
  reminders: [],
  supportPlan: EMPTY_SUPPORT_PLAN,
  settings: { ...DEFAULT_SETTINGS, privacyNoteDismissed: true },
};

/** Replaces whole tables and single settings of `base`, which defaults to an empty diary past the privacy note. */
export function createDiary(
  overrides: DiaryOverrides = {},
  base: Diary = EMPTY_DIARY,
): Diary {
  return {
    ...base,
    ...overrides,
    settings: { ...base.settings, ...overrides.settings },
  };
}
