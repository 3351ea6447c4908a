import { SafeAreaProvider, type Metrics } from 'react-native-safe-area-context';
import { AppearanceProvider } from './components/AppearanceProvider';
import { StoreProvider } from './components/StoreProvider';
import { ToastHost } from './components/ToastHost';
import { DEFAULT_SETTINGS } from './domain/model';
import { AdaptersContext } from './hooks/useAdapters';
import { useAppLaunch } from './hooks/useAppLaunch';
import { RootNavigator } from './navigation/RootNavigator';
import type { PlatformAdapters } from './platform/adapters';
import { ErrorBoundary } from './screens/error/ErrorBoundary';
import { LockGate } from './screens/lock/LockGate';
import { RecoveryScreen } from './screens/recovery/RecoveryScreen';

interface AppProps {
  adapters: PlatformAdapters;
  initialSafeAreaMetrics?: Metrics | null;
}

export function App({ adapters, initialSafeAreaMetrics }: AppProps) {
  const { launch, retryLaunch, failLaunch, checkDatabase } =
    useAppLaunch(adapters);
  return (
    <SafeAreaProvider initialMetrics={initialSafeAreaMetrics}>
      <AdaptersContext value={adapters}>
        {launch.status === 'ready' && (
          <StoreProvider store={launch.store} onEffectError={failLaunch}>
            <LockGate>
              <ErrorBoundary onError={() => checkDatabase(launch.store)}>
                <RootNavigator />
                <ToastHost />
              </ErrorBoundary>
            </LockGate>
          </StoreProvider>
        )}
        {launch.status === 'failed' && (
          <AppearanceProvider
            themeColor={DEFAULT_SETTINGS.themeColor}
            darkMode={DEFAULT_SETTINGS.darkMode}
            localization={launch.localization}
          >
            <RecoveryScreen error={launch.error} onRetry={retryLaunch} />
          </AppearanceProvider>
        )}
      </AdaptersContext>
    </SafeAreaProvider>
  );
}
