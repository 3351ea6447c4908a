import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getDefaultEndDate, REQUIRED_PERIOD_COUNT } from '../../domain/cycle';
import { addDays, type LocalDate } from '../../domain/date';
import type { PeriodDates } from '../../domain/model';
import { useAppStore } from '../../hooks/useAppStore';
import {
  usePeriodWrites,
  type PeriodSaveError,
} from '../../hooks/usePeriodWrites';

/** An empty row's picker opens this many days before the earliest known start. */
const TYPICAL_CYCLE_LENGTH = 28;

/** One row for each period that a prediction still needs. A skipped row has no draft. */
export function useRecentPeriodsForm(onSaved: () => void) {
  const { t } = useTranslation();
  const periods = useAppStore(state => state.periods);
  const currentDate = useAppStore(state => state.currentDate);
  const { savePeriods } = usePeriodWrites();
  const [draftsByNumber, setDraftsByNumber] = useState<
    Record<number, PeriodDates | undefined>
  >({});
  const [error, setError] = useState<PeriodSaveError | null>(null);

  const rowNumbers = Array.from(
    { length: REQUIRED_PERIOD_COUNT },
    (_, index) => index + 1,
  ).slice(periods.length);
  const drafts = rowNumbers.flatMap(number => draftsByNumber[number] ?? []);
  const [earliestStartDate] = [...periods, ...drafts]
    .map(period => period.startDate)
    .sort();

  function createRow(number: number) {
    const draft = draftsByNumber[number];

    function changeDraft(nextDraft: PeriodDates | undefined): void {
      setDraftsByNumber({ ...draftsByNumber, [number]: nextDraft });
      setError(null);
    }

    function changeStart(startDate: LocalDate): void {
      const otherDrafts = drafts.filter(otherDraft => otherDraft !== draft);
      const knownPeriods = [...periods, ...otherDrafts];
      const endDate = getDefaultEndDate(startDate, knownPeriods, currentDate);
      changeDraft({ startDate, endDate });
    }

    const hasError = draft && drafts.indexOf(draft) === error?.draftIndex;
    return {
      number,
      draft,
      labels: {
        startDate: t('periods.recentSheet.startLabel', { number }),
        endDate: t('periods.recentSheet.endLabel', { number }),
      },
      error: hasError ? error : null,
      changeDraft,
      changeStart,
    };
  }

  const rows = rowNumbers.map(createRow);

  /** For a field's error it names the field, which may be scrolled out of view. */
  function getFormErrorMessage(): string | undefined {
    const invalidRow = rows.find(row => row.error);
    return invalidRow && error?.problem
      ? t('periods.recentSheet.checkField', {
          label: invalidRow.labels[error.problem.field],
        })
      : error?.message;
  }

  function saveDrafts(): void {
    const saveError =
      drafts.length === 0
        ? { message: t('periods.recentSheet.empty') }
        : savePeriods(drafts, {
            message: t('periods.toasts.saved', { count: drafts.length }),
          });
    setError(saveError);
    if (!saveError) {
      setDraftsByNumber({});
      onSaved();
    }
  }

  return {
    loggedPeriods: periods.slice(-REQUIRED_PERIOD_COUNT),
    rows,
    currentDate,
    initialPickerDate: earliestStartDate
      ? addDays(earliestStartDate, -TYPICAL_CYCLE_LENGTH)
      : currentDate,
    formErrorMessage: getFormErrorMessage(),
    saveDrafts,
  };
}
