import type { Unsubscribe } from '../../platform/unsubscribe';
import type { AppStore } from '../appStore';
import { startCurrentDateEffect } from './currentDateEffect';
import { startLocalizationEffect } from './localizationEffect';
import { startLockEffect } from './lockEffect';
import { startBackgroundPhotoEffect } from './backgroundPhotoEffect';
import { startReminderEffect } from './reminderEffect';
import { startWidgetEffect } from './widgetEffect';
import { startSharedFileEffect } from './sharedFileEffect';

const EFFECTS = [
  startCurrentDateEffect,
  startLocalizationEffect,
  startLockEffect,
  startBackgroundPhotoEffect,
  startReminderEffect,
  startWidgetEffect,
  startSharedFileEffect,
];

/** Starts the subscriptions that run for as long as the app is mounted. */
export function startEffects(store: AppStore): Unsubscribe {
  const subscriptions = EFFECTS.map(startEffect => startEffect(store));
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}
