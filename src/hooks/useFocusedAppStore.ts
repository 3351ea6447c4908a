import { useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import type { AppState } from '../store/appStore';
import { useAppStoreApi } from './useAppStore';

/** Like `useAppStore`, but a change renders an unfocused screen only when it is focused again. */
export function useFocusedAppStore<Selection>(
  select: (state: AppState) => Selection,
): Selection {
  const store = useAppStoreApi();
  const navigation = useNavigation();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const unsubscribeFromFocus = navigation.addListener('focus', onChange);
      const unsubscribeFromStore = store.subscribe(() => {
        if (navigation.isFocused()) {
          onChange();
        }
      });
      return () => {
        unsubscribeFromFocus();
        unsubscribeFromStore();
      };
    },
    [navigation, store],
  );
  return useSyncExternalStore(subscribe, () => select(store.getState()));
}
