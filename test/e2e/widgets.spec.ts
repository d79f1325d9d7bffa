import { MINUTE_MS } from '@/lib/time';
import { expect, test } from './fixtures';

test('a widget row opens its station in an app that was closed', async ({ openApp }) => {
  const app = await openApp();
  await app.evaluatePreview((preview) => preview.killApp());
  const row = app.page.getByRole('region', { name: 'Small widget' }).getByRole('button').nth(1);
  const stationName = (await row.getAttribute('aria-label'))!.split(' is ')[0];

  await app.tap(row);

  await expect(app.page.getByRole('heading', { name: stationName })).toBeVisible();
});

test('the refresh control updates a widget while the app is closed', async ({ openApp }) => {
  const app = await openApp();
  await app.evaluatePreview((preview) => preview.killApp());
  await app.advanceClock(20 * MINUTE_MS);
  const widget = app.page.getByRole('region', { name: 'Medium widget' });

  await app.tap(widget.getByRole('button', { name: app.t('widgets.refresh') }));

  await expect(widget).toContainText(/Updated 10:0\d/);
});
