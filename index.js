// Hermes has no Intl.PluralRules, and i18next needs it for every count.
import 'intl-pluralrules';
import { AppRegistry } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { name as appName } from './app.json';
import { App } from './src/App';
import { createNativeAdapters } from './src/platform/native/createNativeAdapters';
import { registerBackgroundDeliveryHandler } from './src/platform/native/notifier';
import { syncNotificationsInBackground } from './src/services/reminders/syncNotifications';
import { registerWidgetTask } from './src/widget/registerWidgetTask';

const adapters = createNativeAdapters();

function PhoneApp() {
  return (
    <App adapters={adapters} initialSafeAreaMetrics={initialWindowMetrics} />
  );
}

// The system can start the process for any one of these, and expects it to be
// registered by the time this module has run.
AppRegistry.registerComponent(appName, () => PhoneApp);
registerWidgetTask(adapters);
registerBackgroundDeliveryHandler(() =>
  syncNotificationsInBackground(adapters),
);
