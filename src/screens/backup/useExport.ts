import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ExportFormat } from '../../domain/backup/fileLimits';
import { useAppStoreApi } from '../../hooks/useAppStore';
import { yieldToUi } from '../../services/backup/yieldToUi';

export function useExport() {
  const { t } = useTranslation();
  const store = useAppStoreApi();
  const [activeFormat, setActiveFormat] = useState<ExportFormat | null>(null);

  async function startExport(format: ExportFormat): Promise<void> {
    const { exportDiary, showToast } = store.getState();
    setActiveFormat(format);
    await yieldToUi();
    try {
      if ((await exportDiary(format)) === 'saved') {
        showToast({ message: t(`backup.export.${format}.saved`) });
      }
    } catch {
      showToast({ message: t('backup.export.failed'), tone: 'error' });
    }
    setActiveFormat(null);
  }

  return { activeFormat, startExport };
}
