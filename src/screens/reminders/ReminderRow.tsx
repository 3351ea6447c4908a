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

interface ReminderRowProps {
  reminder: Reminder;
  onPress(): void;
}

export function ReminderRow({ reminder, onPress }: ReminderRowProps) {
  const { t, formatTime } = useLocalization();
  const saveReminder = useAppStore(state => state.saveReminder);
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

  return (
    <View style={styles.row}>
      <Touchable onPress={onPress} style={styles.summary}>
        <AppText variant="display" weight="semibold" color={textColor}>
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
        onPress={() =>
          attemptWrite(() => saveReminder({ ...reminder, enabled: !enabled }))
        }
        style={styles.switch}
      >
        <SwitchIndicator isOn={enabled} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  summary: { flex: 1, gap: 2, paddingVertical: spacing.md },
  switch: {
    minHeight: MIN_TOUCH_SIZE,
    marginTop: spacing.sm,
    justifyContent: 'center',
  },
});
