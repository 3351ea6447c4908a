import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { DayNoteCard } from '../../components/DayNoteCard';
import { LinkRow } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { getDefaultCheckInDate } from '../../domain/date';
import { CHECK_IN_ITEMS, type CheckInItem } from '../../domain/model';
import { useAppStoreApi } from '../../hooks/useAppStore';
import { useAttemptWrite } from '../../hooks/useAttemptWrite';
import { useDayRecords } from '../../hooks/useDayRecords';
import { useDayTitle } from '../../hooks/useDayTitle';
import type { ScreenProps } from '../../navigation/routes';
import { RatingScale } from './RatingScale';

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
  const { currentDate, isLateNight, setCheckInRating } =
    useAppStoreApi().getState();
  // The date is fixed on opening, so a check-in that crosses midnight stays on one day.
  const [date] = useState(
    params?.date ?? getDefaultCheckInDate(currentDate, isLateNight),
  );
  const ratings = useDayRecords('checkInRatings', date);
  const attemptWrite = useAttemptWrite();
  const isLowMoodFocus = params?.focus === 'lowMood';

  const changeRating = useCallback(
    (item: CheckInItem, rating: number | null) =>
      attemptWrite(() => setCheckInRating(date, item, rating)),
    [attemptWrite, date, setCheckInRating],
  );

  function renderScales(items: readonly CheckInItem[]) {
    return items.map(item => (
      <RatingScale
        key={item}
        item={item}
        selectedRating={
          ratings.find(rating => rating.item === item)?.rating ?? null
        }
        onChange={changeRating}
      />
    ));
  }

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
      <RowGroup>
        {renderScales(isLowMoodFocus ? LOW_MOOD_ITEMS : CHECK_IN_ITEMS)}
      </RowGroup>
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
        <RowGroup title={t('checkIn.otherRatings')}>
          {renderScales(OTHER_ITEMS)}
        </RowGroup>
      )}
    </Screen>
  );
}
