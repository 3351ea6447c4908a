import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { SwitchIndicator } from '../../components/SwitchIndicator';
import { Touchable } from '../../components/Touchable';
import type { Reminder } from '../../domain/model';
import { useAppStore } from '../../hooks/useAppStore';
import { useAttemptWrite } from '../../hooks/useAttemptWrite';
import { useLocalization } from '../../hooks/useLocalization';
import { MIN_TOUCH_SIZE, spacing } from '../../theme';
import { CycleWindowStatus } from './CycleWindowStatus';

const SWITCH_WIDTH = 64;

interface ReminderRowProps {
  reminder: Reminder;
  onPress(): void;
}

export function ReminderRow({ reminder, onPress }: ReminderRowProps) {
  const { t, formatTime } = useLocalization();
  const saveReminder = useAppStore(state => state.saveReminder);
  const showToast = useAppStore(state => state.showToast);
  const attemptWrite = useAttemptWrite();
  const { enabled, cycleWindow } = reminder;
  const time = formatTime(reminder.time);
  const message = reminder.message || t('reminders.defaultMessage');
  const textColor = enabled ? 'text' : 'textMuted';
  const schedule = cycleWindow
    ? t('reminders.schedule.startAndDuration', {
        start: t('reminders.schedule.start', {
          count: cycleWindow.daysBeforePeriod,
        }),
        duration: t('reminders.schedule.duration', {
          count: cycleWindow.durationDays,
        }),
      })
    : t('reminders.schedule.daily');

  function toggleReminder(): void {
    saveReminder({ ...reminder, enabled: !enabled }).then(isEnabled => {
      // The banner gives the reason, but it can be scrolled out of view.
      if (!enabled && !isEnabled) {
        showToast({ message: t('reminders.stillOff'), tone: 'error' });
      }
    });
  }

  return (
    <View>
      <Touchable onPress={onPress} style={styles.summary}>
        <AppText
          variant="display"
          weight="semibold"
          color={textColor}
          style={styles.time}
        >
          {time}
        </AppText>
        <AppText color={textColor}>{message}</AppText>
        <AppText variant="footnote" color="textMuted">
          {schedule}
        </AppText>
        {enabled && cycleWindow && (
          <CycleWindowStatus cycleWindow={cycleWindow} />
        )}
      </Touchable>
      <Touchable
        role="switch"
        aria-checked={enabled}
        aria-label={t('reminders.switchLabel', { time, message })}
        onPress={() => attemptWrite(toggleReminder)}
        style={styles.switch}
      >
        <SwitchIndicator isOn={enabled} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 2, paddingVertical: spacing.md },
  time: { marginEnd: SWITCH_WIDTH },
  // Only the time shares a line with the switch, so the other text keeps the full width.
  switch: {
    position: 'absolute',
    top: spacing.xs,
    end: 0,
    width: SWITCH_WIDTH,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
