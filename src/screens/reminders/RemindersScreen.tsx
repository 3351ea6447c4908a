import Bell from 'lucide-react-native/icons/bell';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { MAX_REMINDER_COUNT } from '../../domain/model';
import { useAppStore } from '../../hooks/useAppStore';
import type { ScreenProps } from '../../navigation/routes';
import { NotificationBanner } from './NotificationBanner';
import { ReminderRow } from './ReminderRow';

export function RemindersScreen({ navigation }: ScreenProps<'Reminders'>) {
  const { t } = useTranslation();
  const reminders = useAppStore(state => state.reminders);
  const isEmpty = reminders.length === 0;

  const addControl =
    reminders.length < MAX_REMINDER_COUNT ? (
      <Button
        icon={Plus}
        label={t('reminders.add')}
        onPress={() => navigation.navigate('ReminderEditor')}
      />
    ) : (
      <AppText variant="footnote" color="textMuted" align="center">
        {t('reminders.limitReached', { count: MAX_REMINDER_COUNT })}
      </AppText>
    );

  return (
    <Screen title={t('reminders.title')} footer={!isEmpty && addControl}>
      <NotificationBanner />
      {isEmpty ? (
        <EmptyState
          icon={Bell}
          title={t('reminders.empty.title')}
          message={t('reminders.empty.message')}
        >
          {addControl}
        </EmptyState>
      ) : (
        <RowGroup>
          {reminders.map(reminder => (
            <ReminderRow
              key={reminder.id}
              reminder={reminder}
              onPress={() =>
                navigation.navigate('ReminderEditor', {
                  reminderId: reminder.id,
                })
              }
            />
          ))}
        </RowGroup>
      )}
    </Screen>
  );
}
