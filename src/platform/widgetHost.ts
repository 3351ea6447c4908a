export interface WidgetHost {
  /** Stores the serialized timeline where the widget reads it, and requests a redraw. */
  publishTimeline(timelineJson: string): Promise<void>;
  /** Removes the timeline, so that the widget shows "Open app". */
  clearTimeline(): Promise<void>;
}
