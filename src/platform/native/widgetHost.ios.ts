import RNFS from 'react-native-fs';
import SharedGroupPreferences from 'react-native-shared-group-preferences';
import type { WidgetHost } from '../widgetHost';

/** WidgetStorage.swift and both entitlements files repeat these identifiers. */
export const APP_GROUP = 'group.app.ebbnote';
export const TIMELINE_KEY = 'widgetTimeline';

async function excludePreferencesFromBackup(): Promise<void> {
  const groupDirectory = await RNFS.pathForGroup(APP_GROUP);
  await RNFS.mkdir(`${groupDirectory}/Library/Preferences`, {
    NSURLIsExcludedFromBackupKey: true,
  });
}

/** WidgetReloader.swift observes the write and redraws the widget. */
async function storeTimeline(timelineJson: string): Promise<void> {
  try {
    await SharedGroupPreferences.setItem(TIMELINE_KEY, timelineJson, APP_GROUP);
  } catch (errorCode) {
    // The library rejects with a bare number.
    throw new Error(`setItem failed for ${APP_GROUP} with code ${errorCode}`);
  }
}

export function createWidgetHost(): WidgetHost {
  return {
    async publishTimeline(timelineJson) {
      await excludePreferencesFromBackup();
      await storeTimeline(timelineJson);
    },
    // The library cannot remove a key. The widget treats an empty string as no timeline.
    clearTimeline: () => storeTimeline(''),
  };
}
