import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ExportFormat } from '../../domain/backup/fileLimits';
import { useAppStore } from '../../hooks/useAppStore';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import { yieldToUi } from '../../services/backup/yieldToUi';

export function useExport() {
  const { t } = useTranslation();
  const exportDiary = useAppStore(state => state.exportDiary);
  const showToast = useAppStore(state => state.showToast);
  const [latestFormat, setLatestFormat] = useState<ExportFormat | null>(null);

  const { isRunning, runTask } = useExclusiveTask(
    async (format: ExportFormat) => {
      setLatestFormat(format);
      await yieldToUi();
      if ((await exportDiary(format)) === 'saved') {
        showToast({ message: t(`backup.export.${format}.saved`) });
      }
    },
    t('backup.export.failed'),
  );

  return {
    activeFormat: isRunning ? latestFormat : null,
    startExport: runTask,
  };
}
