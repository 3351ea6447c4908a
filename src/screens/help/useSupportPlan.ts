import type { Database } from '../../database/database';
import type { SupportPlan } from '../../domain/model';
import { useDiaryQuery } from '../../hooks/useDiaryQuery';

const TABLE_NAMES = ['supportPlan'] as const;

function readSupportPlan(database: Database): SupportPlan {
  return database.supportPlan.read();
}

export function useSupportPlan(): SupportPlan {
  return useDiaryQuery(TABLE_NAMES, readSupportPlan);
}
