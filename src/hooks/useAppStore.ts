import { createContext } from 'react';
import { useStore } from 'zustand';
import type { AppState, AppStore } from '../store/appStore';
import { useRequiredContext } from './useRequiredContext';

export const AppStoreContext = createContext<AppStore | null>(null);

export function useAppStoreApi(): AppStore {
  return useRequiredContext(AppStoreContext, 'AppStoreContext');
}

export function useAppStore<Selection>(
  select: (state: AppState) => Selection,
): Selection {
  return useStore(useAppStoreApi(), select);
}
