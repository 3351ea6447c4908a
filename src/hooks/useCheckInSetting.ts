import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { findCheckInReminder } from '../store/slices/checkInSlice';
import type { Toast } from '../store/slices/toastSlice';
import { useAppStoreApi } from './useAppStore';
import { useAttemptWrite } from './useAttemptWrite';

/** Turns the daily check-in on or off, and tells the user when its reminder is off. */
export function useCheckInSetting() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useAppStoreApi();
  const attemptWrite = useAttemptWrite();

  function showReminderToast(toast: Toast): void {
    const action = {
      label: t('checkIn.offer.openReminders'),
      onPress: () => navigation.navigate('Reminders'),
    };
    store.getState().showToast({ ...toast, actions: [action] });
  }

  function reportReminderOff(): void {
    showReminderToast({
      tone: 'error',
      message: t('checkIn.offer.reminderOff'),
    });
  }

  function changeCheckInEnabled(isEnabled: boolean): void {
    const reminder = findCheckInReminder(store.getState());
    attemptWrite(() => {
      store.getState().setCheckInEnabled(isEnabled);
      if (!reminder || reminder.enabled === isEnabled) {
        return;
      }
      if (isEnabled) {
        reportReminderOff();
      } else {
        showReminderToast({ message: t('checkIn.offer.reminderDisabled') });
      }
    });
  }

  return { changeCheckInEnabled, reportReminderOff };
}
