import CalendarDays from 'lucide-react-native/icons/calendar-days';
import List from 'lucide-react-native/icons/list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TabScreen } from '../../components/TabScreen';
import { JournalList } from '../journal/JournalList';
import { MonthCard } from './MonthCard';
import { PeriodsRow } from './PeriodsRow';

type CalendarView = 'month' | 'journal';

export function CalendarScreen() {
  const { t } = useTranslation();
  const [view, setView] = useState<CalendarView>('month');
  const isMonthView = view === 'month';

  return (
    <TabScreen
      title={isMonthView ? t('calendar.title') : t('journal.title')}
      isScrollable={isMonthView}
      headerActions={
        <SegmentedControl<CalendarView>
          label={t('calendar.viewSwitch')}
          segments={[
            {
              value: 'month',
              label: t('calendar.monthView'),
              icon: CalendarDays,
            },
            { value: 'journal', label: t('journal.title'), icon: List },
          ]}
          value={view}
          onChange={setView}
        />
      }
    >
      {isMonthView ? (
        <>
          <MonthCard />
          <PeriodsRow />
        </>
      ) : (
        <JournalList />
      )}
    </TabScreen>
  );
}
