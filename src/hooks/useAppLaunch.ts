import { useCallback, useEffect, useState } from 'react';
import { DEFAULT_SETTINGS } from '../domain/model';
import { loadLocalization, type Localization } from '../i18n/localization';
import type { PlatformAdapters } from '../platform/adapters';
import { readDevicePreferences } from '../platform/deviceLocale';
import { initializeApp } from '../services/initializeApp';
import { createAppStore, type AppStore } from '../store/appStore';

type LaunchState =
  | { status: 'loading' }
  | { status: 'ready'; store: AppStore }
  | { status: 'failed'; error: unknown; localization: Localization };

async function createFailedLaunch(
  adapters: PlatformAdapters,
  error: unknown,
): Promise<LaunchState> {
  const localization = await loadLocalization(
    DEFAULT_SETTINGS,
    readDevicePreferences(adapters.deviceLocale),
  );
  return { status: 'failed', error, localization };
}

async function launchApp(adapters: PlatformAdapters): Promise<LaunchState> {
  try {
    return {
      status: 'ready',
      store: createAppStore(await initializeApp(adapters)),
    };
  } catch (error) {
    return createFailedLaunch(adapters, error);
  }
}

export function useAppLaunch(adapters: PlatformAdapters) {
  const [launch, setLaunch] = useState<LaunchState>({ status: 'loading' });
  const startLaunch = useCallback(
    async () => setLaunch(await launchApp(adapters)),
    [adapters],
  );
  const failLaunch = useCallback(
    async (error: unknown) =>
      setLaunch(await createFailedLaunch(adapters, error)),
    [adapters],
  );

  useEffect(() => {
    startLaunch();
  }, [startLaunch]);

  /** A database with a damaged page opens normally, and fails only when a screen reads that page. */
  async function checkDatabase(store: AppStore): Promise<void> {
    try {
      store.getState().database.checkIntegrity();
    } catch (error) {
      await failLaunch(error);
    }
  }

  return { launch, retryLaunch: startLaunch, failLaunch, checkDatabase };
}
