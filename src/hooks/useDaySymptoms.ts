import { useMemo } from 'react';
import type { LocalDate } from '../domain/date';
import type { Symptom } from '../domain/model';
import { useAppStore, useAppStoreApi } from './useAppStore';
import { useAttemptWrite } from './useAttemptWrite';
import { useDayRecords } from './useDayRecords';

/** Without `fixedDate`, each action reads the clock and applies to that day. */
export function useDaySymptoms(fixedDate?: LocalDate) {
  const store = useAppStoreApi();
  const attemptWrite = useAttemptWrite();
  const currentDate = useAppStore(state => state.currentDate);
  const date = fixedDate ?? currentDate;
  const entries = useDayRecords('symptomEntries', date);
  const isSymptomFree = useDayRecords('symptomFreeDays', date).length > 0;

  const actions = useMemo(() => {
    const { adapters, syncClock, stepSymptom, clearSymptom, setSymptomFree } =
      store.getState();
    const getActionDate = () => fixedDate ?? syncClock().date;
    return {
      stepSymptom: (symptom: Symptom) =>
        attemptWrite(() => {
          const severity = stepSymptom(getActionDate(), symptom);
          const { t } = store.getState().localization;
          adapters.accessibility.announce(
            severity
              ? t(`common.severities.${severity}`)
              : t('entries.symptoms.notLogged'),
          );
        }),
      clearSymptom: (symptom: Symptom) =>
        attemptWrite(() => clearSymptom(getActionDate(), symptom)),
      setSymptomFree: (isMarked: boolean) =>
        attemptWrite(() => setSymptomFree(getActionDate(), isMarked)),
    };
  }, [attemptWrite, fixedDate, store]);

  return { entries, isSymptomFree, isToday: date === currentDate, ...actions };
}
