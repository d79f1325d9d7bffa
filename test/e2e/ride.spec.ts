import type { AppDriver } from '@/dev/driver/app-driver';
import { expect, test } from './fixtures';

function getWatch(app: AppDriver) {
  return app.evaluateStores(({ arrival }) => arrival.getState().watch!);
}

for (const os of ['ios', 'android'] as const) {
  test(`a long press starts a ride that ends with an alert and a route on ${os}`, async ({
    openApp,
  }) => {
    const app = await openApp({ phone: { os } });
    const { page } = app;
    const notification = page.getByTestId('notification');
    await expect(page.getByText('Nearest bike')).toBeVisible();

    await test.step('choose a destination about 1 km north', async () => {
      await app.drag({ x: 120, y: 250 }, { x: 0, y: 350 });
      await app.longPress(await app.findEmptyMapPoint({ x: 195, y: 240 }));
      await expect(page.getByText('Free docks nearby')).toBeVisible();
    });

    await test.step('start the monitored route', async () => {
      await app.tap('Start monitored route');
      await expect(page.getByText(/^Watching docks at/)).toBeVisible();
      const openedUrls = await app.evaluatePreview(
        ({ phone }) => phone.state.getState().openedUrls,
      );
      expect(openedUrls).toEqual([expect.stringContaining('maps')]);
    });

    await test.step('ride into the alert radius with the app in the background', async () => {
      const { lat, lon } = await getWatch(app);
      await app.setPhoneState({ isAppActive: false });
      await app.rideTo({ lat, lon }, 500);
      await expect(notification).toBeHidden();
      await app.rideTo({ lat, lon }, 300);
      await expect(notification).toContainText('Dock at');
    });

    await test.step('open the notification', async () => {
      const title = await notification.locator('strong').innerText();
      await app.tap(notification.getByRole('button').first());
      await expect(page.getByText(title.replace('Dock at ', ''), { exact: true })).toBeVisible();
      await expect(page.getByTestId('map-polyline')).toBeVisible();
      await expect(app.getControl('Directions')).toBeVisible();
    });
  });
}
