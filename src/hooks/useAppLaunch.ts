import { useCallback, useEffect, useState } from 'react';
import { DEFAULT_SETTINGS } from '../domain/model';
import { loadLocalization, type Localization } from '../i18n/localization';
import type { PlatformAdapters } from '../platform/adapters';
import { initializeApp } from '../services/initializeApp';
import { createAppStore, type AppStore } from '../store/appStore';

type LaunchState =
  | { status: 'loading' }
  | { status: 'ready'; store: AppStore }
  | { status: 'failed'; error: unknown; localization: Localization };

async function launchApp(adapters: PlatformAdapters): Promise<LaunchState> {
  try {
    return {
      status: 'ready',
      store: createAppStore(await initializeApp(adapters)),
    };
  } catch (error) {
    const localization = await loadLocalization(
      DEFAULT_SETTINGS,
      adapters.deviceLocale.getPreferences(),
    );
    return { status: 'failed', error, localization };
  }
}

export function useAppLaunch(adapters: PlatformAdapters) {
  const [launch, setLaunch] = useState<LaunchState>({ status: 'loading' });
  const startLaunch = useCallback(
    async () => setLaunch(await launchApp(adapters)),
    [adapters],
  );

  useEffect(() => {
    startLaunch();
  }, [startLaunch]);

  return { launch, retryLaunch: startLaunch };
}
