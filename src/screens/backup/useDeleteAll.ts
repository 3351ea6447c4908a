import { useAppStoreApi } from '../../hooks/useAppStore';
import { eraseResidualData } from '../../services/backup/eraseResidualData';

/** Reports through toasts, because the deletion returns the app to its first launch. */
export function useDeleteAll(): () => Promise<void> {
  const store = useAppStoreApi();

  function reportErasure(isComplete: boolean): void {
    const {
      localization: { t },
      showToast,
    } = store.getState();
    // The retry leaves the tables alone: they can hold new entries by then.
    const retryAction = {
      label: t('common.actions.tryAgain'),
      onPress: () => eraseResidualData(store.getState()).then(reportErasure),
    };
    showToast(
      isComplete
        ? { message: t('backup.deleteAll.deleted'), position: 'top' }
        : {
            message: t('backup.deleteAll.incomplete'),
            tone: 'error',
            position: 'top',
            actions: [retryAction],
          },
    );
  }

  return async () => {
    const { deleteAllData, localization, showToast } = store.getState();
    try {
      reportErasure(await deleteAllData());
    } catch {
      showToast({
        message: localization.t('backup.deleteAll.failed'),
        tone: 'error',
      });
    }
  };
}
