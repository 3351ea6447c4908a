import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { useAdapters } from '../../hooks/useAdapters';
import { useAppStore } from '../../hooks/useAppStore';
import { useAttemptOpen } from '../../hooks/useAttemptOpen';
import type { AppState } from '../../store/appStore';

function selectProblem(state: AppState) {
  if (state.notificationPermission === 'denied') {
    return 'denied';
  }
  if (state.hasSchedulingError) {
    return 'failed';
  }
  const hasEnabledReminder = state.reminders.some(({ enabled }) => enabled);
  return hasEnabledReminder && !state.canScheduleExactly ? 'inexact' : null;
}

/** Names the most serious obstacle to delivery, and opens the system setting that removes it. */
export function NotificationBanner() {
  const { t } = useTranslation();
  const { links, notifier } = useAdapters();
  const problem = useAppStore(selectProblem);
  const attemptOpen = useAttemptOpen();
  if (problem === null) {
    return null;
  }
  const isInexact = problem === 'inexact';

  const openSettings = isInexact
    ? notifier.openExactAlarmSettings
    : links.openSystemSettings;

  return (
    <Banner
      icon={isInexact ? AlarmClock : BellOff}
      title={t(`reminders.${problem}.title`)}
      message={t(`reminders.${problem}.message`)}
    >
      <Button
        variant="outline"
        label={
          isInexact
            ? t('reminders.inexact.action')
            : t('common.actions.openSystemSettings')
        }
        onPress={() => attemptOpen(openSettings)}
      />
    </Banner>
  );
}
