import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { ChoiceRow, LinkRow } from '../../components/Row';
import { DividedList } from '../../components/RowGroup';
import type { Weekday } from '../../domain/date';
import { useAppStore } from '../../hooks/useAppStore';
import { useLocalization } from '../../hooks/useLocalization';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';
import { getRegionFirstWeekday } from '../../i18n/firstWeekday';

/** Monday, Sunday and Saturday: the days on which a region's week can start. */
const FIRST_WEEKDAYS: readonly Weekday[] = [1, 0, 6];

export function FirstWeekdayRow() {
  const { t } = useTranslation();
  const { firstWeekday, region, formatWeekday } = useLocalization();
  const override = useAppStore(state => state.settings.firstWeekday);
  const updateSettings = useUpdateSettings();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function closeSheet(): void {
    setIsSheetVisible(false);
  }

  function selectWeekday(weekday: Weekday | null): void {
    closeSheet();
    updateSettings({ firstWeekday: weekday });
  }

  return (
    <>
      <LinkRow
        icon={CalendarDays}
        label={t('settings.firstWeekday.title')}
        value={formatWeekday(firstWeekday, 'longWeekday')}
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        isVisible={isSheetVisible}
        title={t('settings.firstWeekday.title')}
        onClose={closeSheet}
      >
        <DividedList>
          <ChoiceRow
            label={t('settings.firstWeekday.region')}
            value={formatWeekday(getRegionFirstWeekday(region), 'longWeekday')}
            isSelected={override === null}
            onPress={() => selectWeekday(null)}
          />
          {FIRST_WEEKDAYS.map(weekday => (
            <ChoiceRow
              key={weekday}
              label={formatWeekday(weekday, 'longWeekday')}
              isSelected={override === weekday}
              onPress={() => selectWeekday(weekday)}
            />
          ))}
        </DividedList>
        <Button
          label={t('common.actions.cancel')}
          variant="secondary"
          onPress={closeSheet}
        />
      </BottomSheet>
    </>
  );
}
