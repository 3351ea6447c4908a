import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { InlineError } from '../../components/InlineError';
import { ChoiceRow } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import type { LoadedFile } from '../../services/backup/loadImport';
import { FileSummary } from './FileSummary';
import { HistoryChoices } from './HistoryChoices';
import { RecordCountList } from './RecordCountList';
import { SkippedList } from './SkippedList';
import {
  useImportPreview,
  type ImportOutcome,
  type RestoreMode,
} from './useImportPreview';

const RESTORE_MODES: RestoreMode[] = ['merge', 'replace'];

interface ImportPreviewProps {
  file: LoadedFile;
  fileName: string;
  onPickFile(): void;
  onImported(outcome: ImportOutcome): void;
}

export function ImportPreview({
  file,
  fileName,
  onPickFile,
  onImported,
}: ImportPreviewProps) {
  const { t } = useTranslation();
  const preview = useImportPreview(file, onImported);
  const [isConfirmingReplace, setIsConfirmingReplace] = useState(false);
  const isReplacing = preview.mode === 'replace';
  const isSaving = preview.saveStatus === 'saving';

  const footer = (
    <>
      {preview.saveStatus === 'failed' && (
        <InlineError message={t('backup.import.writeFailed')} />
      )}
      <Button
        label={
          file.source === 'backup'
            ? t('backup.preview.restoreAction')
            : t('backup.preview.importAction')
        }
        disabled={!preview.canConfirm}
        isBusy={isSaving}
        onPress={
          isReplacing && preview.canChooseMode
            ? () => setIsConfirmingReplace(true)
            : preview.confirmImport
        }
      />
    </>
  );

  return (
    <Screen title={t('backup.import.title')} footer={footer}>
      <FileSummary file={file} fileName={fileName} />
      {preview.canChooseMode && (
        <RowGroup title={t('backup.preview.modeTitle')}>
          {RESTORE_MODES.map(mode => (
            <ChoiceRow
              key={mode}
              label={t(`backup.preview.${mode}`)}
              description={t(`backup.preview.${mode}Description`)}
              isSelected={preview.mode === mode}
              onPress={() => preview.setMode(mode)}
            />
          ))}
        </RowGroup>
      )}
      {preview.canConfirm ? (
        <RecordCountList
          title={
            isReplacing
              ? t('backup.preview.restoredTitle')
              : t('backup.preview.additionsTitle')
          }
          records={preview.additions}
          includesSettings={isReplacing}
        />
      ) : (
        <Banner
          icon={CircleCheck}
          title={t('backup.preview.nothingTitle')}
          message={t('backup.preview.nothingMessage')}
        />
      )}
      {file.source !== 'backup' && (
        <HistoryChoices file={file} preview={preview} />
      )}
      <SkippedList skippedItems={preview.skippedItems} />
      <Button
        variant="plain"
        label={t('backup.import.chooseAnotherFile')}
        disabled={isSaving}
        onPress={onPickFile}
      />
      <ConfirmSheet
        isDestructive
        isVisible={isConfirmingReplace}
        title={t('backup.replace.title')}
        message={t('backup.replace.message')}
        confirmLabel={t('backup.replace.confirm')}
        onConfirm={preview.confirmImport}
        onClose={() => setIsConfirmingReplace(false)}
      />
    </Screen>
  );
}
