import { createStore, type StoreApi } from 'zustand/vanilla';
import type { WidgetServices } from '@/lib/widgets/widget-services';
import type { WidgetSnapshot } from '@/lib/widgets/widget-snapshot';
import type { StandIn, StandInContext } from './stand-in';

export interface PublishedSnapshot {
  snapshot: WidgetSnapshot;
  /** Epoch milliseconds. A widget is a static image of that moment. */
  publishedAt: number;
}

export interface StandInWidgets extends StandIn<WidgetServices> {
  /** The last publication, which outlives the app process. */
  published: StoreApi<PublishedSnapshot | null>;
}

export function createStandInWidgets({ clock }: StandInContext): StandInWidgets {
  const published = createStore<PublishedSnapshot | null>(() => null);

  return {
    published,
    connect: (process) => ({
      widgetHost: {
        publishSnapshot: (snapshot) =>
          process.runNativeCall(() =>
            published.setState({
              // The App Group stores JSON, so the stand-in keeps only what JSON preserves.
              snapshot: JSON.parse(JSON.stringify(snapshot)),
              publishedAt: clock.getNow(),
            }),
          ),
      },
    }),
  };
}
