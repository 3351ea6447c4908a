import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Backup } from '../../domain/backup/backupFormat';
import { useAdapters } from '../../hooks/useAdapters';
import {
  LONG_TASK_TIMEOUT_MILLISECONDS,
  withTimeout,
} from '../../platform/timeout';
import {
  preserveDatabase,
  recoverFromBackup,
} from '../../services/backup/recoverDatabase';
import { yieldToUi } from '../../services/backup/yieldToUi';
import { describeRejection } from '../backup/describeRejection';
import { useImportFile } from '../backup/useImportFile';

export type Recovery = ReturnType<typeof useRecovery>;

export function useRecovery(launchApp: () => Promise<void>) {
  const { t } = useTranslation();
  const adapters = useAdapters();
  const {
    state: fileState,
    pickFile,
    reset: discardFile,
  } = useImportFile(adapters.documentPicker.pickDocument);
  const [status, setStatus] = useState<
    'idle' | 'busy' | 'failed' | 'stillFailing'
  >('idle');

  async function launchAfter(
    repairDatabase?: () => Promise<void>,
  ): Promise<void> {
    setStatus('busy');
    await yieldToUi();
    try {
      if (repairDatabase) {
        await withTimeout(repairDatabase(), LONG_TASK_TIMEOUT_MILLISECONDS);
      }
      await launchApp();
      // A successful launch has unmounted the screen by now.
      setStatus('stillFailing');
    } catch {
      setStatus('failed');
    }
  }

  function getErrorMessage(): string | null {
    if (status !== 'idle') {
      return status === 'busy' ? null : t(`recovery.${status}`);
    }
    if (fileState.status === 'failed') {
      return describeRejection(fileState.problem, t);
    }
    const isFromAnotherApp =
      fileState.status === 'asking' ||
      (fileState.status === 'loaded' && fileState.file.source !== 'backup');
    return isFromAnotherApp ? t('recovery.restore.notBackup') : null;
  }

  return {
    fileState,
    isBusy: status === 'busy',
    errorMessage: getErrorMessage(),
    discardFile,
    pickBackup(): Promise<void> {
      setStatus('idle');
      return pickFile();
    },
    retryLaunch: () => launchAfter(),
    startNewDiary: () => launchAfter(() => preserveDatabase(adapters)),
    restoreBackup: (backup: Backup) =>
      launchAfter(() => recoverFromBackup(adapters, backup)),
  };
}
