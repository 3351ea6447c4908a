import type { LocalDate, Weekday } from '../date';

export const THEME_COLORS = [
  'coral',
  'pink',
  'peach',
  'amber',
  'sage',
  'mint',
  'teal',
  'sky',
  'indigo',
  'lavender',
  'orchid',
  'slate',
] as const;
export type ThemeColor = (typeof THEME_COLORS)[number];

export const DARK_MODES = ['system', 'light', 'dark'] as const;
export type DarkMode = (typeof DARK_MODES)[number];

export const LANGUAGES = [
  'en',
  'ja',
  'ko',
  'zh-Hant',
  'zh-Hans',
  'fr',
  'de',
  'es',
  'pt',
  'it',
  'nl',
  'th',
] as const;
export type Language = (typeof LANGUAGES)[number];

export const MIN_PMS_WINDOW_DAYS = 3;
export const MAX_PMS_WINDOW_DAYS = 11;

export interface Settings {
  themeColor: ThemeColor;
  darkMode: DarkMode;
  /** The photo's path, relative to the private directory. */
  backgroundUri: string | null;
  /** Null follows the device. */
  language: Language | null;
  /** Null follows the device region. */
  firstWeekday: Weekday | null;
  /** ISO 3166-1 code of the region whose crisis lines are listed. Null follows the device region. */
  supportRegion: string | null;
  shareIncludeMood: boolean;
  shareIncludeSymptoms: boolean;
  hapticsEnabled: boolean;
  pmsWindowDays: number;
  checkInEnabled: boolean;
  checkInOfferDismissed: boolean;
  privacyNoteDismissed: boolean;
  appLockEnabled: boolean;
  /** Null until the user chooses: details are then hidden while the app lock is on. */
  widgetDetailsHidden: boolean | null;
  lastExportDate: LocalDate | null;
  backupHintDismissedDate: LocalDate | null;
}

export const DEFAULT_SETTINGS: Settings = {
  themeColor: 'coral',
  darkMode: 'system',
  backgroundUri: null,
  language: null,
  firstWeekday: null,
  supportRegion: null,
  shareIncludeMood: true,
  shareIncludeSymptoms: true,
  hapticsEnabled: true,
  pmsWindowDays: 7,
  checkInEnabled: false,
  checkInOfferDismissed: false,
  privacyNoteDismissed: false,
  appLockEnabled: false,
  widgetDetailsHidden: null,
  lastExportDate: null,
  backupHintDismissedDate: null,
};
