import { EMPTY_RECORDS } from '../../src/domain/backup/diaryRecords';
import {
  DEFAULT_SETTINGS,
  type Diary,
  type Settings,
} from '../../src/domain/model';

export type DiaryOverrides = Partial<Omit<Diary, 'settings'>> & {
  settings?: Partial<Settings>;
};

const EMPTY_DIARY: Diary = {
  ...EMPTY_RECORDS,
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
