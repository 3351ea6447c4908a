import type { LocalDate } from '../../domain/date';
import type { CheckInItem, Reminder } from '../../domain/model';
import type { DiarySlice } from './diarySlice';
import type { SliceCreator } from './sliceCreator';

export interface CheckInSlice {
  /** Disabling the check-in also disables its reminder. Enabling it leaves the reminder as it is. */
  setCheckInEnabled(isEnabled: boolean): void;
  /** A null `rating` makes the item missing again. */
  setCheckInRating(
    date: LocalDate,
    item: CheckInItem,
    rating: number | null,
  ): void;
}

/** Finds the reminder of Today's offer by its message, so one that the user rewrote does not match. */
export function findCheckInReminder({
  reminders,
  localization,
}: DiarySlice): Reminder | undefined {
  const offerMessage = localization.t('checkIn.offer.reminderMessage');
  return reminders.find(({ message }) => message === offerMessage);
}

export const createCheckInSlice: SliceCreator<CheckInSlice> = (
  _set,
  get,
  { commitWrite, syncClock },
) => ({
  setCheckInEnabled(isEnabled) {
    const reminder = findCheckInReminder(get());
    commitWrite(['settings', 'reminders'], ({ settings, reminders }) => {
      settings.save({
        ...get().settings,
        checkInEnabled: isEnabled,
        // Someone who has made this choice needs no offer on Today.
        checkInOfferDismissed: true,
      });
      if (reminder && !isEnabled) {
        reminders.save({ ...reminder, enabled: false, notificationId: null });
      }
    });
  },

  setCheckInRating(date, item, rating) {
    const enteredDate = syncClock().date;
    commitWrite(['checkInRatings'], ({ checkInRatings }) =>
      rating === null
        ? checkInRatings.remove(date, item)
        : checkInRatings.save({ date, item, rating, enteredDate }),
    );
  },
});
