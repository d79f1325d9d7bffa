import { createAppStores } from '@/lib/create-app-stores';
import { decodeRecord } from '@/lib/storage/record-definition';
import storedData from '@/test/fixtures/stored-data-v1.json';
import { createTestPhone, flushPromises } from '@/test/support/test-phone';

// The fixture holds format version 1 of every record. A format change adds a migration and a new
// fixture, and leaves this one as it is.

jest.mock('@/lib/storage/record-definition', () => {
  const actualModule = jest.requireActual('@/lib/storage/record-definition');
  return { ...actualModule, decodeRecord: jest.fn(actualModule.decodeRecord) };
});

/** Launches offline at the time of the fixture, so that every value comes from storage. */
async function launchOnFixture() {
  const phone = createTestPhone({ isConnected: false });
  phone.clock.shiftWallClock(storedData['station-cache'].data.updatedAt - phone.clock.getNow());
  for (const [key, value] of Object.entries(storedData)) {
    phone.storage.items.set(key, JSON.stringify(value));
  }
  const services = phone.startProcess();
  const getItem = jest.spyOn(services.storage, 'getItem');
  jest.mocked(decodeRecord).mockClear();

  const app = createAppStores(services);
  await flushPromises();
  return { app, readKeys: new Set(getItem.mock.calls.map(([key]) => key)) };
}

it('holds exactly the keys that the app reads', async () => {
  const { readKeys } = await launchOnFixture();

  expect(readKeys).toEqual(new Set(Object.keys(storedData)));
});

it.each(Object.entries(storedData))('decodes %s without loss', async (key, { data }) => {
  await launchOnFixture();

  const { calls, results } = jest.mocked(decodeRecord).mock;
  const callIndex = calls.findIndex(([definition]) => definition.key === key);
  expect(results[callIndex]?.value).toMatchObject({ value: data, isComplete: true });
});

it('opens the favorites of the selected city with their labels and order', async () => {
  const { app } = await launchOnFixture();

  expect(app.favoriteStations.getState().favorites).toMatchObject([
    { name: 'Balmes, 72', label: null },
    { name: 'València, 284', label: 'Morning dock' },
  ]);
  expect(app.savedAddresses.getState().addresses).toMatchObject([
    { label: 'Home', formatted: 'Carrer de Verdi, 32' },
    { label: 'Feina d’estiu', formatted: 'Passeig de Gràcia, 60' },
  ]);
});
