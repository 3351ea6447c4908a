import { useNavigation } from '@react-navigation/native';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { DEFAULT_REMINDER_DRAFT } from '../../domain/reminder';
import { useAppStore, useAppStoreApi } from '../../hooks/useAppStore';
import { useAttemptWrite } from '../../hooks/useAttemptWrite';
import { useCheckInSetting } from '../../hooks/useCheckInSetting';
import { useLocalization } from '../../hooks/useLocalization';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';

/** Renders until it is answered or dismissed. Settings can turn the check-in on later. */
export function CheckInOffer() {
  const { t, formatTime } = useLocalization();
  const navigation = useNavigation();
  const { setCheckInEnabled, saveReminder } = useAppStoreApi().getState();
  const { reportReminderOff } = useCheckInSetting();
  const attemptWrite = useAttemptWrite();
  const attemptUpdateSettings = useUpdateSettings();
  const isAnswered = useAppStore(
    ({ settings }) => settings.checkInEnabled || settings.checkInOfferDismissed,
  );

  function reportReminderState(isEnabled: boolean): void {
    if (!isEnabled) {
      reportReminderOff();
    }
  }

  function startCheckIn(hasReminder: boolean): void {
    attemptWrite(() => {
      setCheckInEnabled(true);
      navigation.navigate('CheckIn');
      if (hasReminder) {
        const message = t('checkIn.offer.reminderMessage');
        saveReminder({ ...DEFAULT_REMINDER_DRAFT, message }).then(
          reportReminderState,
        );
      }
    });
  }

  if (isAnswered) {
    return null;
  }
  return (
    <Banner
      icon={Stethoscope}
      title={t('checkIn.offer.title')}
      message={t('checkIn.offer.message', {
        time: formatTime(DEFAULT_REMINDER_DRAFT.time),
      })}
      onDismiss={() => attemptUpdateSettings({ checkInOfferDismissed: true })}
    >
      <Button
        variant="outline"
        label={t('checkIn.offer.startWithReminder')}
        onPress={() => startCheckIn(true)}
      />
      <Button
        variant="plain"
        label={t('checkIn.offer.startWithoutReminder')}
        onPress={() => startCheckIn(false)}
      />
    </Banner>
  );
}
