import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { canStayOpen } from '../domain/cycle';
import type { LocalDate } from '../domain/date';
import type { PeriodRecord } from '../domain/model';
import type { PeriodDraft } from '../store/slices/periodSlice';
import { useAppStoreApi } from './useAppStore';
import { usePeriodWrites, type SavedToastOptions } from './usePeriodWrites';
import { useSheet } from './useSheet';

export interface PeriodEndRequest {
  openPeriod: PeriodRecord;
  /** A later period that is saved together with the end. */
  nextPeriod?: PeriodDraft;
}

/** The one-tap period actions of Today and Day Detail. Render `PeriodEndSheet` with `endSheet`. */
export function usePeriodActions() {
  const { t } = useTranslation();
  const store = useAppStoreApi();
  const navigation = useNavigation();
  const { savePeriods } = usePeriodWrites();
  const endSheet = useSheet<PeriodEndRequest>();

  function savePeriod(draft: PeriodDraft, toast: SavedToastOptions): void {
    const error = savePeriods([draft], toast);
    if (error) {
      store.getState().showToast({ message: error.message, tone: 'error' });
    }
  }

  function startPeriod(startDate: LocalDate): void {
    const { periods, syncClock } = store.getState();
    if (!canStayOpen(startDate, periods, syncClock().date)) {
      // The app never writes an end by itself: the user confirms the prefilled one.
      navigation.navigate('PeriodEditor', { startDate });
      return;
    }
    const draft = { startDate, endDate: null };
    const openPeriod = periods.find(period => period.endDate === null);
    if (openPeriod) {
      endSheet.openSheet({ openPeriod, nextPeriod: draft });
    } else {
      savePeriod(draft, {
        message: t('periods.toasts.started'),
        canChangeDay: true,
      });
    }
  }

  return {
    endSheet,
    startPeriod,
    endPeriod: (period: PeriodRecord, endDate: LocalDate) =>
      savePeriod(
        { ...period, endDate },
        { message: t('periods.toasts.ended'), canChangeDay: true },
      ),
    reopenPeriod: (period: PeriodRecord) =>
      savePeriod(
        { ...period, endDate: null },
        { message: t('periods.toasts.reopened') },
      ),
    movePeriodStart: (period: PeriodRecord, startDate: LocalDate) =>
      savePeriod(
        { ...period, startDate },
        { message: t('periods.toasts.moved') },
      ),
  };
}
