import { loadLocalization } from '../../i18n/localization';
import { readDevicePreferences } from '../../platform/deviceLocale';
import type { Unsubscribe } from '../../platform/unsubscribe';
import type { AppStore } from '../appStore';

/** Reloads `localization` when its settings or the device's preferences change. */
export function startLocalizationEffect(store: AppStore): Unsubscribe {
  const { adapters } = store.getState();

  function serializeInputs(): string {
    const { language, firstWeekday } = store.getState().settings;
    return JSON.stringify([
      language,
      firstWeekday,
      readDevicePreferences(adapters.deviceLocale),
    ]);
  }

  let latestInputs = serializeInputs();

  async function reloadIfChanged(): Promise<void> {
    const inputs = serializeInputs();
    if (inputs === latestInputs) {
      return;
    }
    latestInputs = inputs;
    const localization = await loadLocalization(
      store.getState().settings,
      readDevicePreferences(adapters.deviceLocale),
    );
    if (inputs === latestInputs) {
      store.setState({ localization });
    }
  }

  const unsubscribeFromStore = store.subscribe((state, previousState) => {
    if (state.settings !== previousState.settings) {
      reloadIfChanged();
    }
  });
  const unsubscribeFromLifecycle =
    adapters.appLifecycle.subscribe(reloadIfChanged);
  return () => {
    unsubscribeFromStore();
    unsubscribeFromLifecycle();
  };
}
