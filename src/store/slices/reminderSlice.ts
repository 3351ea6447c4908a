import type { Reminder } from '../../domain/model';
import {
  serializeReminder,
  validateReminder,
  type ReminderDraft,
} from '../../domain/reminder';
import { sanitizeText } from '../../domain/text';
import type { PermissionStatus } from '../../platform/notifier';
import { createId } from '../../services/createId';
import {
  requestNotificationPermission,
  syncNotifications,
  type SyncResult,
} from '../../services/reminders/syncNotifications';
import type { LockSlice } from './lockSlice';
import type { SliceCreator } from './sliceCreator';

export interface ReminderSlice {
  /** Null until the first sync. */
  notificationPermission: PermissionStatus | null;
  canScheduleExactly: boolean;
  hasSchedulingError: boolean;
  /**
   * Writes synchronously, so a storage failure throws at the call; an invalid `draft` writes nothing.
   * The promise never rejects. It resolves, after scheduling, to whether the reminder is enabled.
   */
  saveReminder(draft: ReminderDraft): Promise<boolean>;
  deleteReminder(id: string): void;
  /** Never rejects. Resolves to the ids of the reminders that could not be scheduled. */
  syncReminders(): Promise<string[]>;
  /** Never rejects. Resolves to whether permission is granted. */
  requestReminderPermission(): Promise<boolean>;
}

export const createReminderSlice: SliceCreator<ReminderSlice, LockSlice> = (
  set,
  get,
  { adapters },
) => {
  /** Shared by every caller in the same tick, such as a save and the effect that it triggers. */
  let queuedSync: Promise<string[]> | null = null;

  function writeReminder(reminder: Reminder): void {
    get().commitWrite(['reminders'], database =>
      database.reminders.save(reminder),
    );
  }

  /** Does nothing if `reminder` was edited or deleted while the notifier was working. */
  function updateIfCurrent(
    reminder: Reminder,
    changes: Pick<Reminder, 'enabled' | 'notificationId'>,
  ): void {
    const stored = get().reminders.find(
      candidate => serializeReminder(candidate) === serializeReminder(reminder),
    );
    if (
      stored &&
      (stored.enabled !== changes.enabled ||
        stored.notificationId !== changes.notificationId)
    ) {
      writeReminder({ ...stored, ...changes });
    }
  }

  function applySyncResult(result: SyncResult): void {
    const { permissionStatus, canScheduleExactly, outcomes } = result;
    set({ notificationPermission: permissionStatus, canScheduleExactly });
    for (const { reminder, notificationId } of outcomes) {
      const enabled = reminder.enabled && permissionStatus !== 'denied';
      updateIfCurrent(reminder, { enabled, notificationId });
    }
  }

  async function runSync(): Promise<string[]> {
    try {
      const result = await syncNotifications(get(), get().localization);
      applySyncResult(result);
      return result.outcomes
        .filter(({ hasFailed }) => hasFailed)
        .map(({ reminder }) => reminder.id);
    } catch {
      return get()
        .reminders.filter(({ enabled }) => enabled)
        .map(({ id }) => id);
    }
  }

  async function scheduleSavedReminder(saved: Reminder): Promise<boolean> {
    const reminder = { ...saved, enabled: true };
    if (!saved.enabled && (await get().requestReminderPermission())) {
      updateIfCurrent(saved, reminder);
    }
    const failedIds = await get().syncReminders();
    if (failedIds.includes(reminder.id)) {
      updateIfCurrent(reminder, { enabled: false, notificationId: null });
    }
    return get().reminders.some(
      ({ id, enabled }) => id === reminder.id && enabled,
    );
  }

  return {
    notificationPermission: null,
    canScheduleExactly: true,
    hasSchedulingError: false,

    saveReminder(draft) {
      if (validateReminder(draft, get().reminders) !== null) {
        return Promise.resolve(false);
      }
      const reminder: Reminder = {
        ...draft,
        id: draft.id ?? createId(),
        message: sanitizeText(draft.message),
        // It stays disabled until the permission prompt is answered.
        enabled: draft.enabled && get().notificationPermission === 'granted',
        notificationId: null,
      };
      writeReminder(reminder);
      if (!draft.enabled) {
        return Promise.resolve(false);
      }
      set({ hasSchedulingError: false });
      return scheduleSavedReminder(reminder).catch(() => {
        set({ hasSchedulingError: true });
        return false;
      });
    },

    deleteReminder(id) {
      get().commitWrite(['reminders'], database =>
        database.reminders.remove(id),
      );
    },

    syncReminders() {
      queuedSync ??= Promise.resolve().then(async () => {
        queuedSync = null;
        const failedIds = await runSync();
        if (failedIds.length > 0) {
          set({ hasSchedulingError: true });
        }
        return failedIds;
      });
      return queuedSync;
    },

    async requestReminderPermission() {
      try {
        const notificationPermission = await get().runWithLockSuspended(() =>
          requestNotificationPermission(adapters.notifier, get().localization),
        );
        set({ notificationPermission });
        return notificationPermission === 'granted';
      } catch {
        set({ hasSchedulingError: true });
        return false;
      }
    },
  };
};
