import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getDefaultEndDate } from '../../domain/cycle';
import type { LocalDate } from '../../domain/date';
import { useAppStore } from '../../hooks/useAppStore';
import { useFormExit } from '../../hooks/useFormExit';
import type { PeriodEndRequest } from '../../hooks/usePeriodActions';
import {
  usePeriodWrites,
  type PeriodSaveError,
} from '../../hooks/usePeriodWrites';
import { useSheet } from '../../hooks/useSheet';
import type { StackRoutes } from '../../navigation/routes';
import type { PeriodDraft } from '../../store/slices/periodSlice';

export function usePeriodForm(params: StackRoutes['PeriodEditor']) {
  const { t } = useTranslation();
  const periods = useAppStore(state => state.periods);
  const currentDate = useAppStore(state => state.currentDate);
  const writes = usePeriodWrites();
  const endSheet = useSheet<PeriodEndRequest>();

  function createDraft(startDate: LocalDate): PeriodDraft {
    return {
      startDate,
      endDate: getDefaultEndDate(startDate, periods, currentDate),
    };
  }

  const [initialDraft] = useState<PeriodDraft>(
    () =>
      periods.find(period => period.id === params?.periodId) ??
      createDraft(params?.startDate ?? currentDate),
  );
  const [draft, setDraft] = useState(initialDraft);
  const [isEndPrefilled, setIsEndPrefilled] = useState(!initialDraft.id);
  const [error, setError] = useState<PeriodSaveError | null>(null);
  const formExit = useFormExit(
    draft.startDate !== initialDraft.startDate ||
      draft.endDate !== initialDraft.endDate,
  );

  function changeStart(startDate: LocalDate): void {
    setDraft(isEndPrefilled ? createDraft(startDate) : { ...draft, startDate });
    setError(null);
  }

  function changeEnd(endDate: LocalDate | null): void {
    setDraft({ ...draft, endDate });
    setIsEndPrefilled(false);
    setError(null);
  }

  function saveDraft(): void {
    const saveError = writes.savePeriods([draft], {
      message: t('periods.toasts.saved', { count: 1 }),
    });
    setError(saveError);
    const openPeriod = periods.find(period => period.endDate === null);
    if (!saveError) {
      formExit.exitForm();
    } else if (openPeriod && saveError.problem?.code === 'earlierPeriodOpen') {
      endSheet.openSheet({ openPeriod, nextPeriod: draft });
    }
  }

  return {
    draft,
    error,
    currentDate,
    formExit,
    endSheet,
    changeStart,
    changeEnd,
    saveDraft,
    deletePeriod: (id: string) => writes.deletePeriod(id, formExit.exitForm),
  };
}
