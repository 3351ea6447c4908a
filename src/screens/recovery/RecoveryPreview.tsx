import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { InlineError } from '../../components/InlineError';
import { ScreenFrame } from '../../components/ScreenFrame';
import type { LoadedBackup } from '../../services/backup/loadImport';
import { FileSummary } from '../backup/FileSummary';
import { RecordCountList } from '../backup/RecordCountList';
import type { Recovery } from './useRecovery';

interface RecoveryPreviewProps {
  backup: LoadedBackup;
  fileName: string;
  recovery: Recovery;
}

export function RecoveryPreview({
  backup,
  fileName,
  recovery,
}: RecoveryPreviewProps) {
  const { t } = useTranslation();
  return (
    <ScreenFrame
      footer={
        <>
          <InlineError message={recovery.errorMessage} />
          <Button
            label={t('backup.preview.restoreAction')}
            isBusy={recovery.isBusy}
            onPress={() => recovery.restoreBackup(backup)}
          />
          <Button
            variant="plain"
            label={t('common.actions.cancel')}
            disabled={recovery.isBusy}
            onPress={recovery.discardFile}
          />
        </>
      }
    >
      <FileSummary file={backup} fileName={fileName} />
      <RecordCountList
        includesSettings
        title={t('backup.preview.restoredTitle')}
        records={backup.records}
      />
    </ScreenFrame>
  );
}
