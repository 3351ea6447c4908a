import { useNavigation } from '@react-navigation/native';
import {
  useCallback,
  useDeferredValue,
  useMemo,
  useSyncExternalStore,
} from 'react';
import type { Database } from '../database/database';
import type { TableName } from '../domain/model';
import type { AppStore } from '../store/appStore';
import { useAppStoreApi } from './useAppStore';

/** Returns a number that grows with every write to one of `tableNames`. */
function getRevision(
  store: AppStore,
  tableNames: readonly TableName[],
): number {
  const { revisions } = store.getState();
  return tableNames.reduce((sum, name) => sum + revisions[name], 0);
}

/** Returns a function that subscribes to the store while the screen is focused, and to its next focus. */
function useFocusedSubscription(store: AppStore) {
  const navigation = useNavigation();
  return useCallback(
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
}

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
  const getResult = useMemo(() => {
    let cache: { revision: number; result: Result } | undefined;
    return () => {
      const revision = getRevision(store, tableNames);
      if (cache?.revision !== revision) {
        cache = { revision, result: runQuery(store.getState().database) };
      }
      return cache.result;
    };
  }, [runQuery, store, tableNames]);

  return useSyncExternalStore(useFocusedSubscription(store), getResult);
}

/** For a slow query: after a write, the screen is drawn with the previous result before `runQuery` runs again. */
export function useDeferredDiaryQuery<Result>(
  tableNames: readonly TableName[],
  runQuery: (database: Database) => Result,
): Result {
  const store = useAppStoreApi();
  const revision = useDeferredValue(
    useSyncExternalStore(useFocusedSubscription(store), () =>
      getRevision(store, tableNames),
    ),
  );
  return useMemo(
    () => runQuery(store.getState().database),
    // eslint-disable-next-line react-hooks/exhaustive-deps -- `revision` stands for the rows that `runQuery` reads.
    [revision, runQuery, store],
  );
}
