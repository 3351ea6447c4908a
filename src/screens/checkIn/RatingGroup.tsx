import { useCallback, useDeferredValue } from 'react';
import { useWindowDimensions } from 'react-native';
import { RowGroup } from '../../components/RowGroup';
import type { LocalDate } from '../../domain/date';
import type { CheckInItem } from '../../domain/model';
import { useAppStore } from '../../hooks/useAppStore';
import { useAttemptWrite } from '../../hooks/useAttemptWrite';
import { useDayRecords } from '../../hooks/useDayRecords';
import { RatingScale } from './RatingScale';

const MIN_ITEM_HEIGHT = 110;

interface RatingGroupProps {
  date: LocalDate;
  items: readonly CheckInItem[];
  title?: string;
}

export function RatingGroup({ date, items, title }: RatingGroupProps) {
  const ratings = useDayRecords('checkInRatings', date);
  const setCheckInRating = useAppStore(state => state.setCheckInRating);
  const attemptWrite = useAttemptWrite();
  const { height } = useWindowDimensions();
  // The first frame has only the items that fill the window.
  const itemCount = useDeferredValue(
    items.length,
    Math.floor(height / MIN_ITEM_HEIGHT),
  );

  const changeRating = useCallback(
    (item: CheckInItem, rating: number | null) =>
      attemptWrite(() => setCheckInRating(date, item, rating)),
    [attemptWrite, date, setCheckInRating],
  );

  return (
    <RowGroup title={title}>
      {items.slice(0, itemCount).map(item => (
        <RatingScale
          key={item}
          item={item}
          selectedRating={
            ratings.find(rating => rating.item === item)?.rating ?? null
          }
          onChange={changeRating}
        />
      ))}
    </RowGroup>
  );
}
