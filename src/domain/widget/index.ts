export * from './widgetTimeline';
