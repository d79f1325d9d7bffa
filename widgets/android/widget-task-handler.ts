import type { WidgetTaskHandler } from 'react-native-android-widget';
import type { DiagnosticsRecorder } from '@/lib/diagnostics/diagnostic-event';
import type { Clock } from '@/lib/services';
import { buildWidgetContent } from '@/lib/widgets/widget-content';
import type { WidgetController } from '@/lib/widgets/widget-controller';
import type { WidgetSnapshot } from '@/lib/widgets/widget-snapshot';
import { REFRESH_CLICK_ACTION } from './nearest-stations-widget';
import { renderWidgetTrees } from './render-widget';

interface Dependencies {
  services: { clock: Clock };
  diagnostics: DiagnosticsRecorder;
  widgets: WidgetController;
}

/** Handles launcher events, usually in a headless process that Android ends after 30 s. */
export function createWidgetTaskHandler({
  services,
  diagnostics,
  widgets,
}: Dependencies): WidgetTaskHandler {
  return async ({ widgetAction, clickAction, widgetInfo, renderWidget }) => {
    function drawSnapshot(snapshot: WidgetSnapshot, isUpdating: boolean): void {
      const content = buildWidgetContent(snapshot, services.clock.getNow(), { isUpdating });
      renderWidget(renderWidgetTrees(content, widgetInfo));
    }

    if (widgetAction === 'WIDGET_DELETED') return;
    if (widgetAction === 'WIDGET_RESIZED') return drawSnapshot(await widgets.loadSnapshot(), false);

    const isRiderWaiting = widgetAction === 'WIDGET_ADDED' || clickAction === REFRESH_CLICK_ACTION;
    if (isRiderWaiting) {
      diagnostics.recordEvent({ type: 'featureUsed', feature: 'widget' });
      drawSnapshot(await widgets.loadSnapshot(), true);
    }
    drawSnapshot(await widgets.refreshSnapshot(), false);
  };
}
