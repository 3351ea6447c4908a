import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { CheckInRow } from '../../components/CheckInRow';
import { DayNoteCard } from '../../components/DayNoteCard';
import { DeferredContent } from '../../components/DeferredContent';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { SymptomsCard } from '../../components/SymptomsCard';
import type { Database } from '../../database/database';
import { toDayRange, type LocalDate } from '../../domain/date';
import { ENTRY_TABLE_NAMES } from '../../domain/model';
import { useAppStore } from '../../hooks/useAppStore';
import { useDayTitle } from '../../hooks/useDayTitle';
import { useDiaryQuery } from '../../hooks/useDiaryQuery';
import type { ScreenProps } from '../../navigation/routes';
import { DayMoodsCard } from './DayMoodsCard';
import { PeriodStatusCard } from './PeriodStatusCard';

/** Selects a boolean, so that a tap in one card does not render the whole screen. */
function useIsEmptyFutureDay(date: LocalDate): boolean {
  const isFuture = useAppStore(state => date > state.currentDate);
  // After travel to the west, a day that was already logged can lie ahead again.
  const runQuery = useCallback(
    (database: Database) =>
      isFuture &&
      ENTRY_TABLE_NAMES.every(
        name => database[name].listInRange(toDayRange(date)).length === 0,
      ),
    [date, isFuture],
  );
  return useDiaryQuery(ENTRY_TABLE_NAMES, runQuery);
}

export function DayDetailScreen({ route }: ScreenProps<'DayDetail'>) {
  const { date } = route.params;
  const { t } = useTranslation();
  const title = useDayTitle(date);
  const isEmptyFutureDay = useIsEmptyFutureDay(date);

  return (
    <Screen title={title}>
      <PeriodStatusCard date={date} />
      {isEmptyFutureDay ? (
        <EmptyState
          icon={CalendarClock}
          title={t('entries.day.futureTitle')}
          message={t('entries.day.futureMessage')}
        />
      ) : (
        <>
          <DayMoodsCard date={date} />
          <SymptomsCard date={date} />
          <DeferredContent>
            <DayNoteCard date={date} />
            <CheckInRow date={date} label={t('checkIn.title')} />
          </DeferredContent>
        </>
      )}
    </Screen>
  );
}
