import type { SliceCreator } from './sliceCreator';

export interface ToastAction {
  label: string;
  onPress(): void;
}

export interface Toast {
  message: string;
  tone?: 'success' | 'error';
  /** `top` is for a screen whose buttons a toast at the bottom would cover. */
  position?: 'top' | 'bottom';
  actions?: ToastAction[];
}

export interface ToastSlice {
  toast: Toast | null;
  /** Replaces the visible toast. */
  showToast(toast: Toast): void;
  /** Reports a write that threw. */
  showSaveFailure(): void;
  hideToast(): void;
}

export const createToastSlice: SliceCreator<ToastSlice> = (set, get) => ({
  toast: null,
  showToast: toast => set({ toast }),
  showSaveFailure: () =>
    get().showToast({
      message: get().localization.t('common.saveFailed'),
      tone: 'error',
    }),
  hideToast: () => set({ toast: null }),
});
