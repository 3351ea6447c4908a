import { applyUtcOffset, getDaysBetween, type LocalDate } from '../date';
import type { PeriodRecord, Settings } from '../model';

const FIRST_HINT_DAYS = 30;
const STALE_BACKUP_DAYS = 90;
const DISMISSAL_DAYS = 90;

/** A diary that holds only periods counts from the day of entering them, since they are often backdated. */
export function getFirstRecordDate(
  firstEntryDate: LocalDate | null,
  [firstPeriod]: readonly PeriodRecord[],
): LocalDate | null {
  return (
    firstEntryDate ??
    (firstPeriod ? applyUtcOffset(firstPeriod.createdAt, 0).date : null)
  );
}

/** `firstRecordDate` is null for a diary with no records, which needs no backup. */
export function isBackupHintDue(
  {
    lastExportDate,
    backupHintDismissedDate,
  }: Pick<Settings, 'lastExportDate' | 'backupHintDismissedDate'>,
  firstRecordDate: LocalDate | null,
  currentDate: LocalDate,
): boolean {
  if (firstRecordDate === null) {
    return false;
  }
  if (
    backupHintDismissedDate !== null &&
    getDaysBetween(backupHintDismissedDate, currentDate) < DISMISSAL_DAYS
  ) {
    return false;
  }
  return lastExportDate === null
    ? getDaysBetween(firstRecordDate, currentDate) >= FIRST_HINT_DAYS
    : getDaysBetween(lastExportDate, currentDate) >= STALE_BACKUP_DAYS;
}
