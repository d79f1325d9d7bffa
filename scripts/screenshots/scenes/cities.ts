import { findNetworkById } from '@/lib/networks/find-networks';
import type { Scene } from '../scene';

export const scenes: Scene[] = [
  {
    name: 'switched',
    async run(app, capture) {
      await app.tap(app.t('common.tabs.settings'));
      await app.tap(new RegExp(`^${app.t('cities.title')},`));
      await capture('all');
      await app.page.getByRole('searchbox').fill('Lisboa');
      await capture('no-match');
      await app.page.getByRole('searchbox').fill('oslo');
      await app.tap(app.page.getByRole('radio', { name: /Oslo/ }));
    },
  },
  {
    name: 'confirmation',
    async run(app) {
      await app.evaluateStores(async ({ arrival }) => {
        const destination = { lat: 41.4036, lon: 2.1744, label: 'Carrer de Mallorca, 401' };
        await arrival.startWatch(destination, { opensNavigation: false });
      });
      await app.tap(app.t('common.tabs.settings'));
      await app.tap(new RegExp(`^${app.t('cities.title')},`));
      await app.tap(app.page.getByRole('radio', { name: /Madrid/ }));
    },
  },
  {
    name: 'offer',
    async run(app) {
      await app.setPhoneState({ riderPoint: findNetworkById('paris')!.center });
      await app.advanceClock(5000);
    },
  },
  {
    name: 'no-position',
    options: { phone: { foreground: 'denied', background: 'denied' } },
  },
];
