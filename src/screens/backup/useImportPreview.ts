import { useMemo, useState } from 'react';
import { readDiary } from '../../database/diaryTables';
import {
  hasRecords,
  type DiaryRecords,
} from '../../domain/backup/diaryRecords';
import { planMerge } from '../../domain/backup/planMerge';
import { DEFAULT_IMPORT_SEVERITY } from '../../domain/import';
import type { Severity } from '../../domain/model';
import { useAppStoreApi } from '../../hooks/useAppStore';
import type { LoadedFile } from '../../services/backup/loadImport';
import { yieldToUi } from '../../services/backup/yieldToUi';

export type RestoreMode = 'merge' | 'replace';

export interface ImportOutcome {
  isBackup: boolean;
  mode: RestoreMode;
  addedRecords: DiaryRecords;
}

export type ImportPreviewModel = ReturnType<typeof useImportPreview>;

function applySeverity(
  records: DiaryRecords,
  severity: Severity,
): DiaryRecords {
  return {
    ...records,
    symptomEntries: records.symptomEntries.map(entry => ({
      ...entry,
      severity,
    })),
  };
}

export function useImportPreview(
  file: LoadedFile,
  onImported: (outcome: ImportOutcome) => void,
) {
  const store = useAppStoreApi();
  // Read once, for the preview alone: the write plans again inside its transaction.
  const [diary] = useState(() => readDiary(store.getState().database));
  const isBackup = file.source === 'backup';
  // With nothing to merge into, a backup also brings its settings.
  const canChooseMode = isBackup && hasRecords(diary);
  const [mode, setMode] = useState<RestoreMode>(
    isBackup && !canChooseMode ? 'replace' : 'merge',
  );
  const [severity, setSeverity] = useState(DEFAULT_IMPORT_SEVERITY);
  const [omittedPeriodIds, setOmittedPeriodIds] = useState<string[]>([]);
  const [saveStatus, setSaveStatus] = useState<'idle' | 'saving' | 'failed'>(
    'idle',
  );

  const plan = useMemo(
    () =>
      mode === 'merge'
        ? planMerge(diary, file.records)
        : { additions: file.records, skippedItems: [] },
    [diary, file, mode],
  );
  const additions = {
    ...plan.additions,
    periods: plan.additions.periods.filter(
      period => !omittedPeriodIds.includes(period.id),
    ),
  };

  function writeRecords(): DiaryRecords {
    const { mergeRecords, restoreBackup } = store.getState();
    if (file.source !== 'backup') {
      return mergeRecords(applySeverity(additions, severity));
    }
    if (mode === 'merge') {
      return mergeRecords(file.records);
    }
    restoreBackup(file);
    return file.records;
  }

  async function confirmImport(): Promise<void> {
    setSaveStatus('saving');
    await yieldToUi();
    try {
      onImported({ isBackup, mode, addedRecords: writeRecords() });
    } catch {
      setSaveStatus('failed');
    }
  }

  return {
    canChooseMode,
    mode,
    setMode,
    severity,
    setSeverity,
    newPeriods: plan.additions.periods,
    omittedPeriodIds,
    togglePeriod: (id: string) =>
      setOmittedPeriodIds(ids =>
        ids.includes(id) ? ids.filter(otherId => otherId !== id) : [...ids, id],
      ),
    additions,
    skippedItems: [
      ...(isBackup ? [] : file.skippedItems),
      ...plan.skippedItems,
    ],
    canConfirm: mode === 'replace' || hasRecords(additions),
    saveStatus,
    confirmImport,
  };
}
