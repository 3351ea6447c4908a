import { Linking, Platform } from 'react-native';
import type { Links } from '../links';

export function createLinks(): Links {
  return {
    appStore: Platform.OS === 'ios' ? 'apple' : 'google',
    openUrl: url => Linking.openURL(url),
    openSystemSettings: () => Linking.openSettings(),
    subscribe(listener) {
      const subscription = Linking.addEventListener('url', ({ url }) =>
        listener(url),
      );
      return () => subscription.remove();
    },
  };
}
