import type { Database } from '../database/database';
import type { Treatment } from '../domain/model';
import { useDiaryQuery } from './useDiaryQuery';

const TREATMENT_TABLES = ['treatments'] as const;

function listTreatments(database: Database): Treatment[] {
  return database.treatments.listAll();
}

/** Returns every treatment, oldest first. */
export function useTreatments(): readonly Treatment[] {
  return useDiaryQuery(TREATMENT_TABLES, listTreatments);
}
