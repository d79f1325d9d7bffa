import { DEFAULT_NETWORK } from '@/constants/networks';
import type { AppDriver } from '@/dev/driver/app-driver';
import { offsetPoint } from '@/lib/geo/geo-point';
import { expect, test } from './fixtures';

const DESTINATION = offsetPoint(DEFAULT_NETWORK.center, 900, 20);

async function pressStart(app: AppDriver) {
  await app.evaluateStores(({ map }, point) => map.selectPoint(point), DESTINATION);
  await app.tap('Start monitored route');
}

test('the disclosure leads to a running route', async ({ openApp }) => {
  const app = await openApp({
    phone: { background: 'undetermined', notifications: 'undetermined' },
  });
  await pressStart(app);
  await app.tap('Continue');
  await expect(app.page.getByText(/^Watching docks at/)).toBeVisible();
});

test('a route survives a restart, and the Directions action leads to the station', async ({
  openApp,
}) => {
  const app = await openApp({ phone: { os: 'android' } });
  await pressStart(app);
  await app.restartApp();
  await app.setPhoneState({ isAppActive: false, openedUrls: [] });
  await app.rideTo(DESTINATION, 350);
  await app.tap(app.page.getByTestId('notification').getByRole('button', { name: 'Directions' }));

  await expect(app.page.getByTestId('map-polyline')).toBeVisible();
  const openedUrls = await app.evaluatePreview(({ phone }) => phone.state.getState().openedUrls);
  expect(openedUrls).toEqual([expect.stringMatching(/travelmode=bicycling$/)]);
});
