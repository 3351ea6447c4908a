import type { LocalDate } from '../date';
import type { Diary, Settings } from '../model';
import type { DiaryRecords } from './diaryRecords';

export const BACKUP_FORMAT = 'ebbnote-backup';
export const BACKUP_VERSION = 1;

/** Backups come from other time zones and clocks, so none of their dates counts as future. */
export const LAST_DATE: LocalDate = '9999-12-31';

/** The settings without those that describe one phone. */
export type PortableSettings = Omit<
  Settings,
  'appLockEnabled' | 'backgroundUri' | 'privacyNoteDismissed'
>;

export interface Backup {
  exportDate: LocalDate;
  records: DiaryRecords;
  settings: PortableSettings;
}

const DEVICE_FIELDS = {
  appLockEnabled: undefined,
  backgroundUri: undefined,
  privacyNoteDismissed: undefined,
};

/** `JSON.stringify` leaves out the device state, which is set to undefined here. */
export function serializeBackup(diary: Diary, exportDate: LocalDate): string {
  return JSON.stringify({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportDate,
    ...diary,
    reminders: diary.reminders.map(reminder => ({
      ...reminder,
      notificationId: undefined,
    })),
    settings: {
      ...diary.settings,
      ...DEVICE_FIELDS,
      lastExportDate: exportDate,
    },
  });
}

/** Returns the diary that `backup` holds, with the device state of `deviceSettings`. */
export function toRestoredDiary(
  backup: Backup,
  deviceSettings: Settings,
): Diary {
  return {
    ...backup.records,
    settings: { ...deviceSettings, ...backup.settings },
  };
}
