import { DEFAULT_NETWORK } from '@/constants/networks';
import type { AppDriver } from '@/dev/driver/app-driver';
import { offsetPoint } from '@/lib/geo/geo-point';
import { SECOND_MS } from '@/lib/time';
import { expect, test } from './fixtures';

async function getDotBox(app: AppDriver) {
  return (await app.page.getByTestId('rider-dot').boundingBox())!;
}

for (const os of ['ios', 'android'] as const) {
  test(`${os}: the dot keeps its screen position while the map follows a ride`, async ({
    openApp,
  }) => {
    const app = await openApp({ phone: { os, compass: { headingDeg: 0, accuracyLevel: 3 } } });
    await app.advanceClock(SECOND_MS);
    const initialBox = await getDotBox(app);

    await app.rideTo(offsetPoint(DEFAULT_NETWORK.center, 150, 0));
    await app.advanceClock(SECOND_MS);

    expect((await getDotBox(app)).y).toBeCloseTo(initialBox.y, -1);
  });
}

test('a drag ends following, and recenter resumes it', async ({ openApp }) => {
  const app = await openApp();
  await app.advanceClock(SECOND_MS);
  const initialBox = await getDotBox(app);

  await app.drag({ x: 120, y: 420 }, { x: 90, y: 0 });
  await app.advanceClock(SECOND_MS);
  expect((await getDotBox(app)).x).toBeGreaterThan(initialBox.x + 50);

  await app.tap(app.t('position.recenter.free'));
  expect((await getDotBox(app)).x).toBeCloseTo(initialBox.x, -1);
});
