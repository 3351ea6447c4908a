import { requestWidgetUpdate } from 'react-native-android-widget';
import {
  ANDROID_WIDGET_NAME,
  getTimelinePath,
  loadWidgetRenderer,
} from '../../widget/widgetRenderer';
import type { WidgetHost } from '../widgetHost';
import { createClock } from './clock';
import { createDeviceLocale } from './deviceLocale';
import { createFileSystem } from './fileSystem';

export function createWidgetHost(): WidgetHost {
  const fileSystem = createFileSystem();
  const timelinePath = getTimelinePath(fileSystem);

  async function redrawWidgets(): Promise<void> {
    await requestWidgetUpdate({
      widgetName: ANDROID_WIDGET_NAME,
      renderWidget: await loadWidgetRenderer({
        fileSystem,
        clock: createClock(),
        deviceLocale: createDeviceLocale(),
      }),
    });
  }

  return {
    async publishTimeline(timelineJson) {
      await fileSystem.writeTextFile(timelinePath, timelineJson);
      await redrawWidgets();
    },
    async clearTimeline() {
      await fileSystem.removePath(timelinePath);
      await redrawWidgets();
    },
  };
}
