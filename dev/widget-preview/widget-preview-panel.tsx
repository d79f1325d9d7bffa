import { useState, type ReactNode } from 'react';
import { Dimensions } from 'react-native';
import type { ClickActionProps, WidgetRepresentation } from 'react-native-android-widget';
import { useStore } from 'zustand';
import widgetConstants from '@/constants/widget.json';
import type { StandInPhone } from '@/dev/stand-ins/stand-in-phone';
import type { PublishedSnapshot } from '@/dev/stand-ins/stand-in-widgets';
import { useAppColorScheme } from '@/hooks/use-palette';
import { APP_LINK } from '@/lib/actions/action-links';
import type { AppStores } from '@/lib/create-app-stores';
import { buildWidgetContent } from '@/lib/widgets/widget-content';
import { renderWidgetTrees } from '@/widgets/android/render-widget';
import type { WidgetDimensions } from '@/widgets/android/widget-layout';
import { createWidgetTaskHandler } from '@/widgets/android/widget-task-handler';
import { renderWidgetElement } from './widget-element';

const GUTTER_DP = 16;
/** About two launcher cells. */
const HEIGHT_DP = 180;

interface WidgetPreviewProps {
  phone: StandInPhone;
  /** Returns the stores of the running process, starting a headless one if the app is killed. */
  ensureProcess(): AppStores;
}

/** The Android widget in both sizes, drawn from its element tree and run by its task handler. */
export function WidgetPreviewPanel(props: WidgetPreviewProps): ReactNode {
  const mediumWidth = Dimensions.get('window').width - 2 * GUTTER_DP;
  const smallWidth = (mediumWidth - GUTTER_DP) / 2;
  return (
    <div style={{ display: 'grid', gap: GUTTER_DP, justifyContent: 'center' }}>
      <PlacedWidget {...props} label="Small widget" width={smallWidth} height={HEIGHT_DP} />
      <PlacedWidget {...props} label="Medium widget" width={mediumWidth} height={HEIGHT_DP} />
    </div>
  );
}

interface HandlerDrawing {
  trees: WidgetRepresentation;
  /** The publication that was current at the time. A later one replaces the drawing. */
  published: PublishedSnapshot | null;
}

function PlacedWidget({
  phone,
  ensureProcess,
  label,
  width,
  height,
}: WidgetPreviewProps & WidgetDimensions & { label: string }): ReactNode {
  const scheme = useAppColorScheme();
  const published = useStore(phone.widgets.published);
  const [drawing, setDrawing] = useState<HandlerDrawing | null>(null);
  if (!published) return null;

  function handleClick({ clickAction, clickActionData }: ClickActionProps): void {
    if (clickAction === 'OPEN_APP') return phone.actions.openLink(APP_LINK);
    if (clickAction === 'OPEN_URI') return phone.actions.openLink(String(clickActionData?.uri));
    const screenInfo = {
      screenWidthDp: width,
      screenHeightDp: height,
      density: 1,
      densityDpi: 160,
    };
    const widgetName = widgetConstants.androidWidgetName;
    void createWidgetTaskHandler(ensureProcess())({
      widgetAction: 'WIDGET_CLICK',
      clickAction,
      widgetInfo: { widgetName, widgetId: 1, width, height, screenInfo },
      renderWidget: (trees) => setDrawing({ trees, published: phone.widgets.published.getState() }),
    });
  }

  const content = buildWidgetContent(published.snapshot, published.publishedAt);
  const trees =
    drawing?.published === published
      ? drawing.trees
      : renderWidgetTrees(content, { width, height });
  return (
    <section aria-label={label} style={{ width, height }}>
      {renderWidgetElement('light' in trees ? trees[scheme] : trees, handleClick)}
    </section>
  );
}
