import type {
  WidgetInfo,
  WidgetRepresentation,
} from 'react-native-android-widget';
import { DEFAULT_SETTINGS } from '../domain/model';
import {
  findWidgetEntry,
  parseWidgetTimeline,
  type WidgetTimeline,
} from '../domain/widget';
import { loadLocalization } from '../i18n/localization';
import type { PlatformAdapters } from '../platform/adapters';
import { readClock } from '../platform/clock';
import { readDevicePreferences } from '../platform/deviceLocale';
import type { FileSystem } from '../platform/fileSystem';
import { createEmptyTimeline } from '../services/widget/createWidgetTimeline';
import { TodayWidget } from './TodayWidget';

/** The simple name of the provider class, TodayWidget.kt. */
export const ANDROID_WIDGET_NAME = 'TodayWidget';

/** In dp. Two launcher cells are narrower than this, and four are wider. */
const MIN_MEDIUM_WIDTH = 250;

export type WidgetAdapters = Pick<
  PlatformAdapters,
  'clock' | 'deviceLocale' | 'fileSystem'
>;

export function getTimelinePath(fileSystem: FileSystem): string {
  return `${fileSystem.privateDirectory}/widgetTimeline.json`;
}

/** A missing, unreadable or invalid file gives an empty timeline in the device's language. */
async function loadTimeline({
  deviceLocale,
  fileSystem,
}: WidgetAdapters): Promise<WidgetTimeline> {
  const storedTimeline = await fileSystem
    .readTextFile(getTimelinePath(fileSystem))
    .then(parseWidgetTimeline, () => null);
  return (
    storedTimeline ??
    createEmptyTimeline(
      DEFAULT_SETTINGS,
      await loadLocalization(
        DEFAULT_SETTINGS,
        readDevicePreferences(deviceLocale),
      ),
    )
  );
}

/** Returns a function that renders the stored entry for the current date. It does not open the database. */
export async function loadWidgetRenderer(
  adapters: WidgetAdapters,
): Promise<(widgetInfo: WidgetInfo) => WidgetRepresentation> {
  const timeline = await loadTimeline(adapters);
  const entry = findWidgetEntry(timeline, readClock(adapters.clock).date);
  return ({ width }) => {
    const size = width >= MIN_MEDIUM_WIDTH ? 'medium' : 'small';
    const props = { timeline, entry, size } as const;
    return {
      light: <TodayWidget {...props} colorScheme="light" />,
      dark: <TodayWidget {...props} colorScheme="dark" />,
    };
  };
}
