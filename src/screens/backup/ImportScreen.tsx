import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { useAdapters } from '../../hooks/useAdapters';
import { useAppStore } from '../../hooks/useAppStore';
import { DateOrderQuestion } from './DateOrderQuestion';
import { FileProblem } from './FileProblem';
import { FileProgress } from './FileProgress';
import { ImportIntro } from './ImportIntro';
import { ImportPreview } from './ImportPreview';
import { ImportResult } from './ImportResult';
import { useImportFile } from './useImportFile';
import type { ImportOutcome } from './useImportPreview';

/** One flow for a backup and for another app's export: pick, preview, confirm, result. */
export function ImportScreen() {
  const { t } = useTranslation();
  const { documentPicker } = useAdapters();
  const runWithLockSuspended = useAppStore(state => state.runWithLockSuspended);
  const { state, pickFile, chooseDateOrder } = useImportFile(() =>
    runWithLockSuspended(documentPicker.pickDocument),
  );
  const [outcome, setOutcome] = useState<ImportOutcome | null>(null);

  if (outcome) {
    return <ImportResult outcome={outcome} />;
  }
  if (state.status === 'loaded') {
    return (
      <ImportPreview
        file={state.file}
        fileName={state.fileName}
        onPickFile={pickFile}
        onImported={setOutcome}
      />
    );
  }
  return (
    <Screen
      title={t('backup.import.title')}
      footer={
        state.status !== 'loading' && (
          <Button
            label={
              state.status === 'idle'
                ? t('backup.import.chooseFile')
                : t('backup.import.chooseAnotherFile')
            }
            variant={state.status === 'asking' ? 'secondary' : 'primary'}
            onPress={pickFile}
          />
        )
      }
    >
      {state.status === 'idle' && <ImportIntro />}
      {state.status === 'loading' && (
        <FileProgress fileName={state.fileName} progress={state.progress} />
      )}
      {state.status === 'asking' && (
        <DateOrderQuestion
          ambiguity={state.ambiguity}
          onAnswer={chooseDateOrder}
        />
      )}
      {state.status === 'failed' && <FileProblem problem={state.problem} />}
    </Screen>
  );
}
