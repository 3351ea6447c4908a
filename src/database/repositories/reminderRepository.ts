import type { Reminder } from '../../domain/model';
import type { SqlConnection } from '../../platform/sqlDriver';
import { createTable } from '../table';

interface ReminderRow extends Omit<Reminder, 'enabled' | 'cycleWindow'> {
  enabled: number;
  daysBeforePeriod: number | null;
  durationDays: number | null;
}

function toRow({ enabled, cycleWindow, ...fields }: Reminder): ReminderRow {
  return {
    ...fields,
    enabled: Number(enabled),
    daysBeforePeriod: cycleWindow?.daysBeforePeriod ?? null,
    durationDays: cycleWindow?.durationDays ?? null,
  };
}

function toReminder({
  enabled,
  daysBeforePeriod,
  durationDays,
  ...fields
}: ReminderRow): Reminder {
  const hasCycleWindow = daysBeforePeriod !== null && durationDays !== null;
  return {
    ...fields,
    enabled: enabled === 1,
    cycleWindow: hasCycleWindow ? { daysBeforePeriod, durationDays } : null,
  };
}

export function createReminderRepository(connection: SqlConnection) {
  const table = createTable<ReminderRow>(connection, {
    name: 'reminders',
    columns: [
      'id',
      'time',
      'message',
      'enabled',
      'notificationId',
      'daysBeforePeriod',
      'durationDays',
    ],
    key: 'id',
    orderBy: 'time, id',
  });
  return {
    listAll: () => table.selectRows().map(toReminder),
    save: (reminder: Reminder) => table.saveRow(toRow(reminder)),
    remove: (id: string) => table.deleteRows('id = ?', [id]),
    removeAll: () => table.deleteRows(),
  };
}
