import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useSyncExternalStore } from 'react';
import type { Database } from '../database/database';
import type { TableName } from '../domain/model';
import { useAppStoreApi } from './useAppStore';

/**
 * Returns the result of `runQuery`, and runs it again after a write to one of `tableNames`.
 * An unfocused screen ignores writes until it is focused again. Both arguments must keep
 * their identity between renders: a module constant and a `useCallback`.
 */
export function useDiaryQuery<Result>(
  tableNames: readonly TableName[],
  runQuery: (database: Database) => Result,
): Result {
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

  const getResult = useMemo(() => {
    let cache: { revision: number; result: Result } | undefined;
    return () => {
      const { database, revisions } = store.getState();
      const revision = tableNames.reduce(
        (sum, name) => sum + revisions[name],
        0,
      );
      if (cache?.revision !== revision) {
        cache = { revision, result: runQuery(database) };
      }
      return cache.result;
    };
  }, [runQuery, store, tableNames]);

  return useSyncExternalStore(subscribe, getResult);
}
