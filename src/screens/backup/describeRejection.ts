import type { TFunction } from 'i18next';
import { BACKUP_FILE_PREFIX } from '../../domain/backup/fileLimits';
import type { FileRejection } from './useImportFile';

/** Returns the cause and what to do about it. */
export function describeRejection(
  problem: FileRejection,
  t: TFunction,
): string {
  switch (problem.code) {
    case 'unknownFormat':
      return t(`backup.problems.${problem.reason}`);
    case 'invalidDate':
      return t('backup.problems.invalidDate', {
        row: problem.rowNumber,
        value: problem.value,
      });
    case 'fileTooLarge':
      return t('backup.problems.fileTooLarge', {
        size: problem.maxMegabytes,
        prefix: BACKUP_FILE_PREFIX,
      });
    case 'newerVersion':
      return t('backup.problems.newerVersion');
    case 'invalidBackup':
      return t('backup.problems.invalidBackup', { path: problem.path });
  }
}
