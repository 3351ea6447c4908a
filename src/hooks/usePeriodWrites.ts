import { useNavigation } from '@react-navigation/native';
import type { PeriodProblem } from '../domain/cycle';
import type { CycleReview } from '../domain/model';
import { getPeriodProblemText } from '../i18n/periodText';
import type {
  PeriodChange,
  PeriodDraft,
  PeriodSaveResult,
} from '../store/slices/periodSlice';
import { useAppStoreApi } from './useAppStore';
import { useAttemptWrite } from './useAttemptWrite';
import { useLocalization } from './useLocalization';

export interface PeriodSaveError {
  message: string;
  /** Both are absent when storage failed. */
  problem?: PeriodProblem;
  draftIndex?: number;
}

export interface SavedToastOptions {
  message: string;
  /** Adds an action that opens the editor for the last draft. */
  canChangeDay?: boolean;
}

/** Returns the message if `error` belongs to `field`. Without `field`, returns that of an error of the whole form. */
export function getFieldError(
  error: PeriodSaveError | null,
  field?: PeriodProblem['field'],
): string | undefined {
  return error?.problem?.field === field ? error?.message : undefined;
}

/** Period writes that confirm with a toast and offer Undo. */
export function usePeriodWrites() {
  const store = useAppStoreApi();
  const navigation = useNavigation();
  const localization = useLocalization();
  const attemptWrite = useAttemptWrite();
  const { t } = localization;

  function undoChange(change: PeriodChange): void {
    const { undoPeriodChange, showToast } = store.getState();
    attemptWrite(() => {
      if (!undoPeriodChange(change)) {
        showToast({ message: t('periods.toasts.undoFailed'), tone: 'error' });
      }
    });
  }

  function showUndoToast(
    message: string,
    change: PeriodChange,
    editablePeriodId?: string,
  ): void {
    const undoAction = {
      label: t('common.actions.undo'),
      onPress: () => undoChange(change),
    };
    const changeDayAction = {
      label: t('periods.actions.changeDay'),
      onPress: () =>
        navigation.navigate('PeriodEditor', { periodId: editablePeriodId }),
    };
    store.getState().showToast({
      message,
      actions: editablePeriodId ? [changeDayAction, undoAction] : [undoAction],
    });
  }

  /** Returns the error instead of showing it, because a sheet would cover the toast. */
  function savePeriods(
    drafts: readonly PeriodDraft[],
    { message, canChangeDay }: SavedToastOptions,
  ): PeriodSaveError | null {
    let result: PeriodSaveResult;
    try {
      result = store.getState().savePeriods(drafts);
    } catch {
      return { message: t('common.saveFailed') };
    }
    if (result.problem) {
      const draft = drafts[result.draftIndex]!;
      return {
        ...result,
        message: getPeriodProblemText(result.problem, draft, localization),
      };
    }
    const lastId = result.periodIds[drafts.length - 1];
    showUndoToast(message, result.change, canChangeDay ? lastId : undefined);
    return null;
  }

  function deletePeriod(id: string, onDeleted: () => void): void {
    attemptWrite(() => {
      const change = store.getState().deletePeriod(id);
      showUndoToast(t('periods.toasts.deleted'), change);
      onDeleted();
    });
  }

  function reviewCycle(id: string, review: CycleReview): void {
    attemptWrite(() => {
      const change = store.getState().reviewCycle(id, review);
      showUndoToast(t(`periods.toasts.${review}`), change);
    });
  }

  return { savePeriods, deletePeriod, reviewCycle };
}
