import type { LocalDate } from '../../domain/date';
import type { CheckInItem } from '../../domain/model';
import type { SliceCreator } from './sliceCreator';

export interface CheckInSlice {
  /** A null `rating` makes the item missing again. */
  setCheckInRating(
    date: LocalDate,
    item: CheckInItem,
    rating: number | null,
  ): void;
}

export const createCheckInSlice: SliceCreator<CheckInSlice> = (
  _set,
  _get,
  { commitWrite, syncClock },
) => ({
  setCheckInRating(date, item, rating) {
    const enteredDate = syncClock().date;
    commitWrite(['checkInRatings'], ({ checkInRatings }) =>
      rating === null
        ? checkInRatings.remove(date, item)
        : checkInRatings.save({ date, item, rating, enteredDate }),
    );
  },
});
