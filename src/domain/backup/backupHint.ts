import { getDaysBetween, type LocalDate } from '../date';
import type { Settings } from '../model';

const FIRST_HINT_DAYS = 30;
const STALE_BACKUP_DAYS = 90;
const DISMISSAL_DAYS = 90;

/** `firstEntryDate` is null for a diary with no entries, which needs no backup. */
export function isBackupHintDue(
  {
    lastExportDate,
    backupHintDismissedDate,
  }: Pick<Settings, 'lastExportDate' | 'backupHintDismissedDate'>,
  firstEntryDate: LocalDate | null,
  currentDate: LocalDate,
): boolean {
  if (firstEntryDate === null) {
    return false;
  }
  if (
    backupHintDismissedDate !== null &&
    getDaysBetween(backupHintDismissedDate, currentDate) < DISMISSAL_DAYS
  ) {
    return false;
  }
  return lastExportDate === null
    ? getDaysBetween(firstEntryDate, currentDate) >= FIRST_HINT_DAYS
    : getDaysBetween(lastExportDate, currentDate) >= STALE_BACKUP_DAYS;
}
