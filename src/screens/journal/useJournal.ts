import { useCallback, useDeferredValue, useState } from 'react';
import type { Database } from '../../database/database';
import { ALL_ENTRIES, type JournalCriteria } from '../../domain/journal';
import { ENTRY_TABLE_NAMES } from '../../domain/model';
import { useDiaryQuery } from '../../hooks/useDiaryQuery';

const DATES_PER_PAGE = 30;

function hasAnyEntry(database: Database): boolean {
  return database.journal.listDates(ALL_ENTRIES, 1).length > 0;
}

/** Loads only dates. Each card reads its own entries when the list mounts it. */
export function useJournal() {
  const [request, setRequest] = useState({
    criteria: ALL_ENTRIES,
    limit: DATES_PER_PAGE,
  });
  // The results follow the controls, so that a filter chip never waits for them.
  const loaded = useDeferredValue(request);
  const listDates = useCallback(
    (database: Database) =>
      database.journal.listDates(loaded.criteria, loaded.limit),
    [loaded],
  );
  const dates = useDiaryQuery(ENTRY_TABLE_NAMES, listDates);
  const updateCriteria = useCallback(
    (changes: Partial<JournalCriteria>) =>
      setRequest(({ criteria }) => ({
        criteria: { ...criteria, ...changes },
        limit: DATES_PER_PAGE,
      })),
    [],
  );

  return {
    hasEntries: useDiaryQuery(ENTRY_TABLE_NAMES, hasAnyEntry),
    criteria: request.criteria,
    /** The criteria that `dates` match. */
    loadedCriteria: loaded.criteria,
    dates,
    updateCriteria,
    loadNextPage() {
      if (loaded === request && dates.length === request.limit) {
        // A search may be pending in a transition, and must not be overwritten.
        setRequest(latest =>
          latest === request
            ? { ...request, limit: request.limit + DATES_PER_PAGE }
            : latest,
        );
      }
    },
  };
}
