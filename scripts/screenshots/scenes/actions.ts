import type { AppDriver } from '@/dev/driver/app-driver';
import {
  buildAddressLink,
  buildStationLink,
  NEAREST_STATIONS_LINK,
} from '@/lib/actions/action-links';
import { MINUTE_MS } from '@/lib/time';
import type { Scene } from '../scene';

function saveAddresses(app: AppDriver): Promise<void> {
  return app.evaluateStores(({ savedAddresses }) => {
    savedAddresses.addAddress({ lat: 41.3985, lon: 2.1862 }, null, 'Work');
    savedAddresses.addAddress({ lat: 41.3791, lon: 2.1512 }, null, 'Home');
    savedAddresses.addAddress({ lat: 41.4036, lon: 2.1564 }, null, 'Piscina Sant Jordi');
  });
}

async function scrollToEnd(app: AppDriver): Promise<void> {
  await app.page.mouse.move(160, 400);
  await app.page.mouse.wheel(0, 3000);
  await app.waitForIdle();
}

export const scenes: Scene[] = [
  {
    name: 'settings',
    async run(app, capture) {
      await app.tap(app.t('common.tabs.settings'));
      await app.tap(new RegExp(`^${app.t('actions.settings.title')}`));
      await capture('settings-top');
      await scrollToEnd(app);
      await capture('settings-no-addresses');
      await saveAddresses(app);
      await scrollToEnd(app);
    },
  },
  {
    name: 'nearest-old-counts',
    async run(app, capture) {
      await app.openLink(NEAREST_STATIONS_LINK);
      await capture('nearest-speaking');
      await app.setPhoneState({ isConnected: false });
      await app.advanceClock(12 * MINUTE_MS);
      await app.evaluatePreview(({ phone }) =>
        phone.actions.state.setState({ hasSpeechEngine: false }),
      );
      await app.openLink(NEAREST_STATIONS_LINK);
    },
  },
  {
    name: 'nearest-loading',
    async run(app) {
      await app.setPreviewSettings({ feedFault: 'slow' });
      await app.openLink(NEAREST_STATIONS_LINK);
    },
  },
  {
    name: 'nearest-failed',
    options: { feedFault: 'failing' },
    run: (app) => app.openLink(NEAREST_STATIONS_LINK),
  },
  {
    name: 'nearest-no-location',
    options: { phone: { foreground: 'denied' } },
    run: (app) => app.openLink(NEAREST_STATIONS_LINK),
  },
  {
    name: 'link-watch-started',
    async run(app, capture) {
      await app.openLink(buildAddressLink('startWatch', 'Work'));
      await capture('link-no-addresses');
      await saveAddresses(app);
      await app.openLink(buildAddressLink('startWatch', 'Walk'));
      await capture('link-unknown-address');
      await app.openLink('dockbell://stations-near');
      await capture('link-malformed');
      await app.openLink(buildStationLink('oslo', '1'));
      await capture('link-other-city');
      await app.openLink(buildStationLink('barcelona', 'removed'));
      await capture('link-unknown-station');
      await app.setPhoneState({ notifications: 'denied' });
      await app.openLink(buildAddressLink('startWatch', 'Work'));
      await capture('link-watch-refused');
      await app.setPhoneState({ notifications: 'granted' });
      await app.tap(app.t('common.retry'));
    },
  },
];
