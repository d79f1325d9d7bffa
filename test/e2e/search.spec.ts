import type { AppDriver } from '@/dev/driver/app-driver';
import { expect, test } from './fixtures';

const SWIPE_LEFT = { x: -120, y: 0 };

async function openRecent(app: AppDriver, entryCount: number) {
  await app.evaluateStores(({ searchHistory }, count) => {
    for (let number = count; number >= 1; number -= 1) {
      const address = { title: `Carrer Major, ${number}`, locality: null };
      searchHistory.addAddress({ point: { lat: 41.39, lon: 2.17 }, address });
    }
  }, entryCount);
  await app.tap('Search a station or address');
}

const getRow = (app: AppDriver, number: number) =>
  app.getControl(`Carrer Major, ${number}, Address · today`);

const getRowLeft = async (app: AppDriver, number: number) =>
  (await getRow(app, number).boundingBox())!.x;

test('a swipe reveals Delete, which removes that entry from storage', async ({ openApp }) => {
  const app = await openApp();
  await openRecent(app, 3);
  await app.drag(getRow(app, 2), SWIPE_LEFT);
  // A tap fails while the row covers the button.
  await app.tap(app.page.getByLabel('Delete').nth(1));
  await expect(getRow(app, 2)).toBeHidden();

  await app.restartApp();
  await app.tap('Search a station or address');
  await expect(app.page.getByRole('button', { name: /^Carrer Major/ })).toHaveCount(2);
});

test('swiping a row closes the row that was open', async ({ openApp }) => {
  const app = await openApp();
  await openRecent(app, 3);
  const closedLeft = await getRowLeft(app, 1);
  await app.drag(getRow(app, 1), SWIPE_LEFT);
  expect(await getRowLeft(app, 1)).toBeLessThan(closedLeft);
  await app.drag(getRow(app, 2), SWIPE_LEFT);
  expect(await getRowLeft(app, 1)).toBeCloseTo(closedLeft, 0);
});

test('a tap on an open row closes it and stays on Search', async ({ openApp }) => {
  const app = await openApp();
  await openRecent(app, 1);
  const closedLeft = await getRowLeft(app, 1);
  await app.drag(getRow(app, 1), SWIPE_LEFT);
  await app.tap(getRow(app, 1));
  expect(await getRowLeft(app, 1)).toBeCloseTo(closedLeft, 0);
});

test('typing brings the results into view after scrolling', async ({ openApp }) => {
  const app = await openApp();
  await openRecent(app, 50);
  await app.drag({ x: 200, y: 750 }, { x: 0, y: -600 });
  await app.page.getByRole('searchbox').fill('#218');
  await expect(app.page.getByRole('heading', { name: 'Stations', exact: true })).toBeInViewport();
});

test('a full Recent list scrolls to its oldest entry', async ({ openApp }) => {
  const app = await openApp();
  await openRecent(app, 50);
  await expect(async () => {
    await app.drag({ x: 200, y: 750 }, { x: 0, y: -600 });
    await expect(getRow(app, 50)).toBeInViewport({ timeout: 1 });
  }).toPass();
});

test('Search opens ready for typing, and a result opens Point Sheet', async ({ openApp }) => {
  const app = await openApp();
  await app.tap('Search a station or address');
  await app.page.keyboard.type('mallorca 200');
  await app.page.keyboard.press('Enter');
  await app.tap(/^Carrer de Mallorca, 200/);
  await expect(app.page.getByRole('heading', { name: 'Carrer de Mallorca, 200' })).toBeVisible();
});
