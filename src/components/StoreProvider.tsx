import { useEffect, type PropsWithChildren } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { AppStoreContext } from '../hooks/useAppStore';
import type { AppState, AppStore } from '../store/appStore';
import { startEffects } from '../store/effects';
import { AppearanceProvider } from './AppearanceProvider';
import { IsLockedContext } from './BottomSheet';
import { BackgroundPhotoContext } from './ScreenBackground';
import { HapticCueContext } from './Touchable';

function selectContextValues({
  settings,
  adapters,
  localization,
  isLocked,
  backgroundPhotoUri,
}: AppState) {
  return {
    themeColor: settings.themeColor,
    darkMode: settings.darkMode,
    playCue: settings.hapticsEnabled ? adapters.haptics.playCue : null,
    localization,
    isLocked,
    backgroundPhotoUri,
  };
}

interface StoreProviderProps {
  store: AppStore;
  /** Must unmount the provider, because the app does not lock without its effects. */
  onEffectError(error: unknown): void;
}

/** Provides the store, runs its effects, and passes the design system the state that it depends on. */
export function StoreProvider({
  store,
  onEffectError,
  children,
}: PropsWithChildren<StoreProviderProps>) {
  const { playCue, isLocked, backgroundPhotoUri, ...appearance } = useStore(
    store,
    useShallow(selectContextValues),
  );

  useEffect(() => {
    try {
      return startEffects(store);
    } catch (error) {
      onEffectError(error);
    }
  }, [onEffectError, store]);

  return (
    <AppStoreContext value={store}>
      <AppearanceProvider {...appearance}>
        <HapticCueContext value={playCue}>
          <IsLockedContext value={isLocked}>
            <BackgroundPhotoContext value={backgroundPhotoUri}>
              {children}
            </BackgroundPhotoContext>
          </IsLockedContext>
        </HapticCueContext>
      </AppearanceProvider>
    </AppStoreContext>
  );
}
