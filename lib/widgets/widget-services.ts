import type { WidgetSnapshot } from './widget-snapshot';

export interface WidgetHost {
  /** Android redraws the placed widgets. iOS stores `snapshot` in the App Group and reloads them. */
  publishSnapshot(snapshot: WidgetSnapshot): Promise<void>;
}

export interface WidgetServices {
  widgetHost: WidgetHost;
}
