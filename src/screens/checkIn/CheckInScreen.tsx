import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { DayNoteCard } from '../../components/DayNoteCard';
import { DeferredContent } from '../../components/DeferredContent';
import { LinkRow } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { getDefaultCheckInDate } from '../../domain/date';
import { CHECK_IN_ITEMS, type CheckInItem } from '../../domain/model';
import { useAppStoreApi } from '../../hooks/useAppStore';
import { useDayTitle } from '../../hooks/useDayTitle';
import type { ScreenProps } from '../../navigation/routes';
import { RatingGroup } from './RatingGroup';

const LOW_MOOD_ITEMS: readonly CheckInItem[] = [
  'lowMood',
  'overwhelmed',
  'anxiety',
];
const OTHER_ITEMS = CHECK_IN_ITEMS.filter(
  item => !LOW_MOOD_ITEMS.includes(item),
);

export function CheckInScreen({
  route: { params },
  navigation,
}: ScreenProps<'CheckIn'>) {
  const { t } = useTranslation();
  const { currentDate, isLateNight } = useAppStoreApi().getState();
  // The date is fixed on opening, so a check-in that crosses midnight stays on one day.
  const [date] = useState(
    params?.date ?? getDefaultCheckInDate(currentDate, isLateNight),
  );
  const isLowMoodFocus = params?.focus === 'lowMood';

  return (
    <Screen
      title={t('checkIn.title')}
      footer={
        <Button label={t('common.actions.done')} onPress={navigation.goBack} />
      }
    >
      <AppText role="heading" variant="title">
        {useDayTitle(date)}
      </AppText>
      <AppText variant="footnote" color="textMuted" style={{ marginTop: -8 }}>
        {t('checkIn.instructions')}
      </AppText>
      <RatingGroup
        date={date}
        items={isLowMoodFocus ? LOW_MOOD_ITEMS : CHECK_IN_ITEMS}
      />
      <DayNoteCard date={date} />
      <RowGroup>
        <LinkRow
          icon={LifeBuoy}
          label={t('help.title')}
          description={t('checkIn.helpDescription')}
          onPress={() => navigation.navigate('Help')}
        />
      </RowGroup>
      {isLowMoodFocus && (
        <DeferredContent>
          <RatingGroup
            date={date}
            items={OTHER_ITEMS}
            title={t('checkIn.otherRatings')}
          />
        </DeferredContent>
      )}
    </Screen>
  );
}
