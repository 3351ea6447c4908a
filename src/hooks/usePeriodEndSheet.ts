import { useState } from 'react';
import type { PeriodRecord } from '../domain/model';
import type { PeriodDraft } from '../store/slices/periodSlice';

export interface PeriodEndRequest {
  openPeriod: PeriodRecord;
  /** A later period that is saved together with the end. */
  nextPeriod?: PeriodDraft;
  /** Skips the suggestion and shows the date field. */
  startsWithDateField?: boolean;
}

export interface PeriodEndSheetState {
  /** Kept after closing, so that the sheet keeps its content while it slides out. */
  request: PeriodEndRequest | null;
  isVisible: boolean;
  openSheet(request: PeriodEndRequest): void;
  closeSheet(): void;
}

/** Pass the result to `PeriodEndSheet`. */
export function usePeriodEndSheet(): PeriodEndSheetState {
  const [request, setRequest] = useState<PeriodEndRequest | null>(null);
  const [isVisible, setIsVisible] = useState(false);
  return {
    request,
    isVisible,
    openSheet(nextRequest) {
      setRequest(nextRequest);
      setIsVisible(true);
    },
    closeSheet: () => setIsVisible(false),
  };
}
