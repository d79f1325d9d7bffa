import { OSLO, PARIS } from '@/test/support/networks';
import { expect, test } from './fixtures';

test('a city chosen from the list is still shown after a restart', async ({ openApp }) => {
  const app = await openApp({ phone: { foreground: 'denied', background: 'denied' } });
  await app.tap('Change city');
  await app.page.getByRole('searchbox').fill('oslo');
  await app.tap(app.page.getByRole('radio', { name: /Oslo/ }));
  await expect(app.page.getByTestId('map-marker').first()).toBeAttached();

  await app.restartApp();

  await expect(app.page.getByTestId('map-marker').first()).toBeAttached();
  const center = await app.evaluateStores(({ map }) => map.getState().viewport?.center);
  expect(center?.lat).toBeCloseTo(OSLO.center.lat, 1);
});

test('a rider who travels to Paris accepts the offer and finds a bike', async ({ openApp }) => {
  const app = await openApp();
  await app.setPhoneState({ riderPoint: PARIS.center });

  await app.tap('Switch to Paris');

  await expect(app.page.getByText(/min walk/)).toBeVisible();
});

test('a failing feed shows a banner that clears at the next refresh', async ({ openApp }) => {
  const app = await openApp();
  const banner = app.page.getByText('Can’t reach live counts');
  await app.setPreviewSettings({ feedFault: 'failing' });
  await app.advanceClock(60_000);
  await expect(banner).toBeVisible();

  await app.setPreviewSettings({ feedFault: null });
  await app.advanceClock(60_000);

  await expect(banner).toBeHidden();
});
