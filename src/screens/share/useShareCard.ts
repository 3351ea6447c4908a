import { useRef, type ComponentRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import { useAdapters } from '../../hooks/useAdapters';
import { useAppStore } from '../../hooks/useAppStore';
import { useCycleStatus } from '../../hooks/useCycleStatus';
import { useDayRecords } from '../../hooks/useDayRecords';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import { withTimeout } from '../../platform/timeout';
import { shareTemporaryFile } from '../../services/fileSharing';
import {
  selectSharedRecords,
  type DayRecords,
  type ShareCardContent,
} from './shareCardContent';

export function useShareCard() {
  const { t } = useTranslation();
  const adapters = useAdapters();
  const date = useAppStore(state => state.currentDate);
  const settings = useAppStore(state => state.settings);
  const runWithLockSuspended = useAppStore(state => state.runWithLockSuspended);
  const records: DayRecords = {
    moodEntries: useDayRecords('moodEntries', date),
    symptomEntries: useDayRecords('symptomEntries', date),
    isSymptomFree: useDayRecords('symptomFreeDays', date).length > 0,
  };
  const content: ShareCardContent = {
    date,
    status: useCycleStatus(),
    ...selectSharedRecords(records, settings),
  };
  const captureRef = useRef<ComponentRef<typeof View>>(null);

  const { isRunning, runTask } = useExclusiveTask(async () => {
    if (!captureRef.current) {
      throw new Error('captureRef is not attached to a view');
    }
    const temporaryPath = await withTimeout(
      adapters.viewCapture.capturePng(captureRef.current),
    );
    await runWithLockSuspended(() =>
      shareTemporaryFile(adapters, {
        temporaryPath,
        fileName: `ebbnote-${date}.png`,
        mimeType: 'image/png',
      }),
    );
  }, t('share.failed'));

  return {
    records,
    content,
    captureRef,
    isSharing: isRunning,
    shareCard: runTask,
  };
}
