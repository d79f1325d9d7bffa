import { DEFAULT_NETWORK } from '@/constants/networks';
import type { AppDriver } from '@/dev/driver/app-driver';
import { offsetPoint } from '@/lib/geo/geo-point';
import { MINUTE_MS } from '@/lib/time';
import type { Scene } from '../scene';

const showHomeScreen = (app: AppDriver): Promise<void> => app.setPhoneState({ isAppActive: false });

const refreshWidget = (app: AppDriver): Promise<void> =>
  app.tap(new RegExp(app.t('widgets.refresh')));

export const scenes: Scene[] = [
  {
    name: 'failed-with-old-position',
    async run(app, capture) {
      await showHomeScreen(app);
      await capture('bikes');
      await app.evaluateStores(({ settings }) =>
        settings.update((value) => ({ ...value, widgetMode: 'docks' })),
      );
      await refreshWidget(app);
      await capture('docks');
      await app.setPhoneState({ isConnected: false, background: 'denied' });
      await app.advanceClock(40 * MINUTE_MS);
      await refreshWidget(app);
    },
  },
  { name: 'no-location', options: { phone: { foreground: 'denied' } }, run: showHomeScreen },
  { name: 'no-data', options: { phone: { isConnected: false } }, run: showHomeScreen },
  { name: 'approximate', options: { phone: { isPrecise: false } }, run: showHomeScreen },
  {
    name: 'no-stations',
    options: { phone: { riderPoint: offsetPoint(DEFAULT_NETWORK.center, 90_000, 0) } },
    run: showHomeScreen,
  },
];
