import type { AppDriver } from '@/dev/driver/app-driver';
import { expect, test } from './fixtures';

function getViewport(app: AppDriver) {
  return app.evaluateStores(({ map }) => map.getState().viewport!);
}

test('spreading two fingers to twice their distance zooms in one level', async ({ openApp }) => {
  const app = await openApp();
  const { zoom } = await getViewport(app);

  await app.moveFingers([
    [
      { x: 145, y: 300 },
      { x: 95, y: 300 },
    ],
    [
      { x: 245, y: 300 },
      { x: 295, y: 300 },
    ],
  ]);

  expect((await getViewport(app)).zoom).toBeCloseTo(zoom + 1, 1);
});

test('a drag that starts on a marker pans without selecting it', async ({ openApp }) => {
  const app = await openApp();
  const { center } = await getViewport(app);
  const name = await app.evaluateStores(({ stations }) => stations.getState().stations[0]!.name);

  await app.drag(app.page.getByTestId('map-marker').and(app.page.getByLabel(name)), {
    x: 0,
    y: 90,
  });

  expect((await getViewport(app)).center.lat).toBeGreaterThan(center.lat);
  await expect(app.page.getByRole('dialog')).toBeHidden();
});
