import { useNavigation } from '@react-navigation/native';
import { useMemo, useSyncExternalStore } from 'react';

/**
 * False in a preloaded tab until the user first opens it.
 * Unlike `useIsFocused`, it causes no render when the focus changes again.
 */
export function useHasBeenFocused(): boolean {
  const navigation = useNavigation();
  const { subscribe, getSnapshot } = useMemo(() => {
    let hasBeenFocused = false;
    return {
      subscribe: (onChange: () => void) =>
        navigation.addListener('focus', onChange),
      getSnapshot: () => (hasBeenFocused ||= navigation.isFocused()),
    };
  }, [navigation]);
  return useSyncExternalStore(subscribe, getSnapshot);
}
