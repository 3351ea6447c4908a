import { useDeferredValue, useMemo } from 'react';
import type { Database } from '../database/database';
import type { TableName } from '../domain/model';
import type { AppState } from '../store/appStore';
import { useAppStoreApi } from './useAppStore';
import { useFocusedAppStore } from './useFocusedAppStore';

/** Returns a number that grows with every write to one of `tableNames`. */
function getRevision(
  { revisions }: AppState,
  tableNames: readonly TableName[],
): number {
  return tableNames.reduce((sum, name) => sum + revisions[name], 0);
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
  const selectResult = useMemo(() => {
    let cache: { revision: number; result: Result } | undefined;
    return (state: AppState) => {
      const revision = getRevision(state, tableNames);
      if (cache?.revision !== revision) {
        cache = { revision, result: runQuery(state.database) };
      }
      return cache.result;
    };
  }, [runQuery, tableNames]);

  return useFocusedAppStore(selectResult);
}

/** For a slow query: after a write or a new `runQuery`, the screen is first drawn with the previous result. */
export function useDeferredDiaryQuery<Result>(
  tableNames: readonly TableName[],
  runQuery: (database: Database) => Result,
): Result {
  const store = useAppStoreApi();
  const revision = useDeferredValue(
    useFocusedAppStore(state => getRevision(state, tableNames)),
  );
  const deferredRunQuery = useDeferredValue(runQuery);
  return useMemo(
    () => deferredRunQuery(store.getState().database),
    // eslint-disable-next-line react-hooks/exhaustive-deps -- `revision` stands for the rows that `runQuery` reads.
    [deferredRunQuery, revision, store],
  );
}
