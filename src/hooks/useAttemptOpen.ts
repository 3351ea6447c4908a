import { useTranslation } from 'react-i18next';
import { useAppStore } from './useAppStore';

/** Returns a function that runs `open`, which opens another app or the system settings, and shows a toast if it rejects. */
export function useAttemptOpen(): (open: () => Promise<void>) => Promise<void> {
  const { t } = useTranslation();
  const showToast = useAppStore(state => state.showToast);
  return async open => {
    try {
      await open();
    } catch {
      showToast({ message: t('common.linkFailed'), tone: 'error' });
    }
  };
}
