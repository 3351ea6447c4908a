import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useTranslation } from 'react-i18next';
import { CheckInRow } from '../../components/CheckInRow';
import { DayNoteCard } from '../../components/DayNoteCard';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { SymptomsCard } from '../../components/SymptomsCard';
import { useAppStore } from '../../hooks/useAppStore';
import { useDayRecords } from '../../hooks/useDayRecords';
import { useDayTitle } from '../../hooks/useDayTitle';
import type { ScreenProps } from '../../navigation/routes';
import { DayMoodsCard } from './DayMoodsCard';
import { PeriodStatusCard } from './PeriodStatusCard';

export function DayDetailScreen({ route }: ScreenProps<'DayDetail'>) {
  const { date } = route.params;
  const { t } = useTranslation();
  const title = useDayTitle(date);
  const isFuture = useAppStore(state => date > state.currentDate);
  const moodEntries = useDayRecords('moodEntries', date);
  const symptomEntries = useDayRecords('symptomEntries', date);
  const dayNotes = useDayRecords('dayNotes', date);
  // After travel to the west, a day that was already logged can lie ahead again.
  const hasEntries =
    moodEntries.length + symptomEntries.length + dayNotes.length > 0;

  return (
    <Screen title={title}>
      <PeriodStatusCard date={date} />
      {isFuture && !hasEntries ? (
        <EmptyState
          icon={CalendarClock}
          title={t('entries.day.futureTitle')}
          message={t('entries.day.futureMessage')}
        />
      ) : (
        <>
          <DayMoodsCard date={date} entries={moodEntries} />
          <SymptomsCard date={date} />
          <DayNoteCard date={date} />
          <CheckInRow date={date} label={t('checkIn.title')} />
        </>
      )}
    </Screen>
  );
}
