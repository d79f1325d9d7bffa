import type { AppDriver } from '@/dev/driver/app-driver';
import { generateStations } from '@/dev/feed-server/generate-stations';
import {
  buildFavoriteStation,
  buildSavedAddress,
  encodeEntries,
  FAVORITE_STATIONS_KEY,
  SAVED_ADDRESSES_KEY,
} from '@/test/support/build-favorites';
import { CITY_CENTER, getPointFromCenter } from '@/test/support/build-station';
import { expect, test } from './fixtures';

const LABELS = ['Home', 'Work', 'Pool'];
const MANY_LABELS = Array.from({ length: 200 }, (_, index) => `Stop ${index + 1}`);

function buildStorageItems(labels: string[]) {
  const stations = generateStations({ count: labels.length, seed: 1, center: CITY_CENTER });
  return {
    [FAVORITE_STATIONS_KEY]: encodeEntries(
      stations.map((station, index) => buildFavoriteStation(station, { label: labels[index] })),
    ),
    [SAVED_ADDRESSES_KEY]: encodeEntries(
      LABELS.map((label, index) => buildSavedAddress(label, getPointFromCenter(300 * index))),
    ),
  };
}

async function openEditMode(app: AppDriver, tab: string) {
  await app.tap('Favorites');
  await app.tap(tab);
  await app.tap('Edit');
}

/** Returns the titles in edit mode from top to bottom, as they are drawn. */
function listRowTitles(app: AppDriver) {
  return app.page
    .getByRole('button', { name: /^Rename / })
    .evaluateAll((rows) =>
      rows
        .sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y)
        .map((row) => row.ariaLabel!.replace('Rename ', '')),
    );
}

const getHandle = (app: AppDriver, title: string) => app.page.getByTestId(`drag-handle-${title}`);

async function dragRowOnto(app: AppDriver, title: string, targetTitle: string) {
  const handle = getHandle(app, title);
  await handle.scrollIntoViewIfNeeded();
  const from = (await handle.boundingBox())!;
  const to = (await getHandle(app, targetTitle).boundingBox())!;
  await app.drag(handle, { x: 0, y: to.y - from.y }, { holdMs: 300 });
}

for (const tab of ['Stations', 'Addresses']) {
  test(`${tab}: a new label persists across a restart`, async ({ openApp }) => {
    const app = await openApp({ storageItems: buildStorageItems(LABELS) });
    await openEditMode(app, tab);

    await app.tap('Rename Work');
    await app.page.getByRole('textbox', { name: 'Label' }).fill('Office');
    await app.tap('Save');
    await expect.poll(() => listRowTitles(app)).toEqual(['Home', 'Office', 'Pool']);

    await app.restartApp();
    await openEditMode(app, tab);
    await expect.poll(() => listRowTitles(app)).toEqual(['Home', 'Office', 'Pool']);
  });

  test(`${tab}: Undo restores an entry at its dragged index, which persists`, async ({
    openApp,
  }) => {
    const app = await openApp({ storageItems: buildStorageItems(LABELS) });
    await openEditMode(app, tab);

    await dragRowOnto(app, 'Home', 'Pool');
    await expect.poll(() => listRowTitles(app)).toEqual(['Work', 'Pool', 'Home']);

    await app.tap('Remove Work');
    await expect.poll(() => listRowTitles(app)).toEqual(['Pool', 'Home']);
    await app.tap('Undo');
    await expect.poll(() => listRowTitles(app)).toEqual(['Work', 'Pool', 'Home']);

    await app.restartApp();
    await openEditMode(app, tab);
    await expect.poll(() => listRowTitles(app)).toEqual(['Work', 'Pool', 'Home']);
  });
}

test('200 favorites scroll to the last one', async ({ openApp }) => {
  const app = await openApp({ storageItems: buildStorageItems(MANY_LABELS) });
  await app.tap('Favorites');
  const rows = app.page.getByRole('button', { name: /^Stop \d+, .* (m|km), / });

  // The list is virtualized, so each scroll renders further rows.
  await expect(async () => {
    await rows.last().scrollIntoViewIfNeeded();
    await expect(rows.filter({ hasText: 'Stop 200' })).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [100] });
});

test('200 favorites reorder at the end of the list', async ({ openApp }) => {
  const app = await openApp({ storageItems: buildStorageItems(MANY_LABELS) });
  await openEditMode(app, 'Stations');

  await dragRowOnto(app, 'Stop 200', 'Stop 197');

  const expectedTitles = [...MANY_LABELS.slice(0, 196), 'Stop 200', ...MANY_LABELS.slice(196, 199)];
  await expect.poll(() => listRowTitles(app)).toEqual(expectedTitles);
  const storedLabels = await app.evaluateStores(({ favoriteStations }) =>
    favoriteStations.getState().favorites.map((favorite) => favorite.label),
  );
  expect(storedLabels).toEqual(expectedTitles);
});

test('edit mode scrolls on a drag that starts outside a handle', async ({ openApp }) => {
  const app = await openApp({ storageItems: buildStorageItems(MANY_LABELS.slice(0, 30)) });
  await openEditMode(app, 'Stations');

  await app.drag(app.getControl('Rename Stop 7'), { x: 0, y: -300 });

  await expect(app.getControl('Rename Stop 1')).not.toBeInViewport();
  expect(await listRowTitles(app)).toEqual(MANY_LABELS.slice(0, 30));
});

test('a row held at the bottom edge scrolls the list and drops beyond the first screen', async ({
  openApp,
}) => {
  const app = await openApp({ storageItems: buildStorageItems(MANY_LABELS.slice(0, 30)) });
  await openEditMode(app, 'Stations');
  const handleBox = (await getHandle(app, 'Stop 1').boundingBox())!;
  const tabBarBox = (await app.getControl('Favorites').boundingBox())!;
  const x = handleBox.x + handleBox.width / 2;
  const session = await app.page.context().newCDPSession(app.page);
  const dispatchTouch = (type: 'touchStart' | 'touchMove', y: number) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints: [{ x, y }] });

  await dispatchTouch('touchStart', handleBox.y + handleBox.height / 2);
  await app.waitForIdle();
  for (let y = handleBox.y + handleBox.height; y < tabBarBox.y; y += 20) {
    await dispatchTouch('touchMove', y);
  }
  await expect(app.getControl('Rename Stop 30')).toBeInViewport();
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

  await app.waitForIdle();
  const storedIndex = await app.evaluateStores(({ favoriteStations }) =>
    favoriteStations.getState().favorites.findIndex((favorite) => favorite.label === 'Stop 1'),
  );
  expect(storedIndex).toBeGreaterThan(25);
});

test('swiping the label sheet away asks for confirmation and keeps the typed text', async ({
  openApp,
}) => {
  const app = await openApp({ storageItems: buildStorageItems(LABELS) });
  await openEditMode(app, 'Addresses');
  await app.tap('Rename Work');
  const field = app.page.getByRole('textbox', { name: 'Label' });
  await field.fill('Office');

  await app.drag(app.page.getByRole('heading', { name: 'Rename address' }), { x: 0, y: 280 });
  await app.tap('Keep editing');

  await expect(field).toHaveValue('Office');
  await expect(field).toBeInViewport();
});
