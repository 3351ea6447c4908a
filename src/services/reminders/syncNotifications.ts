import type { Database } from '../../database/database';
import { getCycleStatus } from '../../domain/cycle';
import type { Reminder } from '../../domain/model';
import {
  planNotifications,
  type PlannedNotification,
} from '../../domain/reminder';
import type { Localization } from '../../i18n/localization';
import type { PlatformAdapters } from '../../platform/adapters';
import { readClock } from '../../platform/clock';
import type { Notifier, PermissionStatus } from '../../platform/notifier';
import { withTimeout } from '../../platform/timeout';
import {
  initializeApp,
  loadCurrentLocalization,
  type ServiceContext,
} from '../initializeApp';

export const NOTIFIER_TIMEOUT_MILLISECONDS = 10_000;

export interface ReminderOutcome {
  /** The reminder as the sync read it. */
  reminder: Reminder;
  /** The id of its first planned notification, or null if it has none. */
  notificationId: string | null;
  hasFailed: boolean;
}

export interface SyncResult {
  permissionStatus: PermissionStatus;
  canScheduleExactly: boolean;
  outcomes: ReminderOutcome[];
}

const latestSyncs = new WeakMap<Database, Promise<unknown>>();

function withNotifierTimeout<Result>(call: Promise<Result>): Promise<Result> {
  return withTimeout(call, NOTIFIER_TIMEOUT_MILLISECONDS);
}

function createPlan(
  { adapters: { clock }, database }: ServiceContext,
  reminders: Reminder[],
  { t }: Localization,
): PlannedNotification[] {
  const { date, instant } = readClock(clock);
  const { predictedStarts } = getCycleStatus(database.periods.listAll(), date, {
    pmsWindowDays: database.settings.read().pmsWindowDays,
    trackingPauses: database.trackingPauses.listAll(),
  });
  return planNotifications({
    reminders,
    predictedStart: predictedStarts[0] ?? null,
    defaultMessage: t('reminders.defaultMessage'),
    currentInstant: instant,
    timeZone: clock.getTimeZone(),
  });
}

/** Pending notifications are scheduled again too: Android drops alarms on a force stop and still lists them. */
async function scheduleNotifications(
  notifier: Notifier,
  notifications: PlannedNotification[],
  pendingIds: string[],
): Promise<void> {
  for (const notification of notifications) {
    const { id, time, instant, message, repeatsDaily, isDue } = notification;
    if (repeatsDaily && !(isDue && pendingIds.includes(id))) {
      await withNotifierTimeout(notifier.scheduleReminder(id, time, message));
    } else if (!repeatsDaily && !isDue) {
      await withNotifierTimeout(notifier.scheduleOnce(id, instant, message));
    }
  }
}

async function runSync(
  context: ServiceContext,
  localization: Localization,
): Promise<SyncResult> {
  const { notifier } = context.adapters;
  // Read first, so that a reminder enabled after a prompt is never judged by the status before it.
  const reminders = context.database.reminders.listAll();
  const permissionStatus = await withNotifierTimeout(
    notifier.getPermissionStatus(),
  );
  const canScheduleExactly = await withNotifierTimeout(
    notifier.canScheduleExactly(),
  );
  const pendingIds = await withNotifierTimeout(notifier.listPendingIds());

  const plan =
    permissionStatus === 'granted'
      ? createPlan(context, reminders, localization)
      : [];

  for (const pendingId of pendingIds) {
    if (!plan.some(({ id }) => id === pendingId)) {
      await withNotifierTimeout(notifier.cancelNotification(pendingId));
    }
  }
  if (plan.length > 0) {
    await withNotifierTimeout(
      notifier.setChannelName(localization.t('reminders.title')),
    );
  }

  const outcomes: ReminderOutcome[] = [];
  for (const reminder of reminders) {
    const notifications = plan.filter(
      ({ reminderId }) => reminderId === reminder.id,
    );
    try {
      await scheduleNotifications(notifier, notifications, pendingIds);
      const notificationId = notifications[0]?.id ?? null;
      outcomes.push({ reminder, notificationId, hasFailed: false });
    } catch {
      outcomes.push({ reminder, notificationId: null, hasFailed: true });
    }
  }
  return { permissionStatus, canScheduleExactly, outcomes };
}

/**
 * Makes the pending notifications match the database, and writes nothing.
 * Calls run one at a time, because the app and the background handler can share a process.
 */
export function syncNotifications(
  context: ServiceContext,
  localization: Localization,
): Promise<SyncResult> {
  const startSync = () => runSync(context, localization);
  const previousSync = latestSyncs.get(context.database) ?? Promise.resolve();
  const sync = previousSync.then(startSync, startSync);
  latestSyncs.set(context.database, sync);
  return sync;
}

/** Runs after a delivery with no UI mounted, to follow an offset change and refill cycle notifications. */
export async function syncNotificationsInBackground(
  adapters: PlatformAdapters,
): Promise<void> {
  try {
    const context = await initializeApp(adapters);
    await syncNotifications(context, await loadCurrentLocalization(context));
  } catch {
    // There is no UI to report to, and the next launch syncs again.
  }
}

export async function requestNotificationPermission(
  notifier: Notifier,
  { t }: Localization,
): Promise<PermissionStatus> {
  await withNotifierTimeout(notifier.setChannelName(t('reminders.title')));
  // No timeout: the system prompt waits for the user.
  return notifier.requestPermission();
}
