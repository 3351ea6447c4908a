import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { SelectRow } from '../../components/SelectRow';
import type { Weekday } from '../../domain/date';
import { useAppStore } from '../../hooks/useAppStore';
import { useLocalization } from '../../hooks/useLocalization';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';
import { getRegionFirstWeekday } from '../../i18n/firstWeekday';

/** Monday, Sunday and Saturday: the days on which a region's week can start. */
const FIRST_WEEKDAYS: readonly Weekday[] = [1, 0, 6];

export function FirstWeekdayRow() {
  const { t, firstWeekday, region, formatWeekday } = useLocalization();
  const override = useAppStore(state => state.settings.firstWeekday);
  const updateSettings = useUpdateSettings();

  const options = [
    {
      value: null,
      label: t('settings.firstWeekday.region'),
      detail: formatWeekday(getRegionFirstWeekday(region), 'longWeekday'),
    },
    ...FIRST_WEEKDAYS.map(weekday => ({
      value: weekday,
      label: formatWeekday(weekday, 'longWeekday'),
    })),
  ];

  return (
    <SelectRow<Weekday | null>
      icon={CalendarDays}
      label={t('settings.firstWeekday.title')}
      valueText={formatWeekday(firstWeekday, 'longWeekday')}
      value={override}
      options={options}
      onChange={weekday => updateSettings({ firstWeekday: weekday })}
    />
  );
}
