import { useAppStore } from './useAppStore';
import { useAdapters } from './useAdapters';
import { useLocalization } from './useLocalization';

/** Returns a function that opens `url` in another app and shows a toast if that fails. */
export function useOpenUrl(): (url: string) => Promise<void> {
  const { links } = useAdapters();
  const { t } = useLocalization();
  const showToast = useAppStore(state => state.showToast);
  return async url => {
    try {
      await links.openUrl(url);
    } catch {
      showToast({ message: t('common.linkFailed'), tone: 'error' });
    }
  };
}
