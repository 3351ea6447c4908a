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

/** An adapter threw while an effect started. The database is not the cause. */
export class EffectStartError extends Error {}

/**
 * Starts the subscriptions that run for as long as the app is mounted.
 * If one throws, it stops the earlier ones and throws an `EffectStartError`.
 */
export function startEffects(store: AppStore): Unsubscribe {
  const subscriptions: Unsubscribe[] = [];
  const stopEffects = () => subscriptions.forEach(unsubscribe => unsubscribe());
  try {
    EFFECTS.forEach(startEffect => subscriptions.push(startEffect(store)));
  } catch (error) {
    stopEffects();
    throw new EffectStartError(`An effect failed to start: ${String(error)}`);
  }
  return stopEffects;
}
