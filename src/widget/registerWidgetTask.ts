import { registerWidgetTaskHandler } from 'react-native-android-widget';
import { loadWidgetRenderer, type WidgetAdapters } from './widgetRenderer';

/** Android runs the task when a widget is added or resized, and every 30 minutes. iOS never runs it. */
export function registerWidgetTask(adapters: WidgetAdapters): void {
  registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) => {
    const renderViews = await loadWidgetRenderer(adapters);
    renderWidget(renderViews(widgetInfo));
  });
}
