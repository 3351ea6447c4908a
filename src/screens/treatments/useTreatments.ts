import type { Database } from '../../database/database';
import type { Treatment } from '../../domain/model';
import { useDiaryQuery } from '../../hooks/useDiaryQuery';

const TABLE_NAMES = ['treatments'] as const;

function listNewestFirst(database: Database): Treatment[] {
  return database.treatments.listAll().reverse();
}

export function useTreatments(): Treatment[] {
  return useDiaryQuery(TABLE_NAMES, listNewestFirst);
}
