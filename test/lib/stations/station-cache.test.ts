import { MAX_STATION_COUNT } from '@/lib/gbfs/feed-body';
import { METADATA_RECORD, SNAPSHOT_RECORD } from '@/lib/stations/station-cache-records';
import { MINUTE_MS } from '@/lib/time';
import { buildStation, getPointFromCenter, SAMPLE_STATIONS } from '@/test/support/build-station';
import { createTestPhone, launchApp, START_TIME } from '@/test/support/test-phone';

const ANDROID_ROW_BYTES = 2 * 1024 * 1024;

async function createPhoneWithCache() {
  const phone = createTestPhone();
  await launchApp(phone);
  phone.killProcess();
  phone.feed.requestedUrls.length = 0;
  return phone;
}

test('cached stations appear with their age before any request completes', async () => {
  const phone = await createPhoneWithCache();
  await phone.clock.advance(12 * MINUTE_MS);
  phone.feed.setFault('slow');

  const { stations } = await launchApp(phone);
  expect(stations.getState()).toMatchObject({ isRefreshing: true, ageMinutes: 12, isStale: true });
  expect(stations.getState().stations).toHaveLength(SAMPLE_STATIONS.length);
});

test('a restart within 24 hours requests only status', async () => {
  const phone = await createPhoneWithCache();
  await launchApp(phone);
  expect(phone.feed.requestedUrls).toEqual([expect.stringContaining('station_status')]);
});

test('an invalid cached station drops only itself', async () => {
  const phone = await createPhoneWithCache();
  const { items } = phone.storage;
  items.set(
    SNAPSHOT_RECORD.key,
    items.get(SNAPSHOT_RECORD.key)!.replace('"docks":13', '"docks":-1'),
  );
  phone.state.setState({ isConnected: false });

  const { stations } = await launchApp(phone);
  expect(stations.getState().stations.map(({ id }) => id)).toEqual(['79', '15', '76', '25', '31']);
});

test.each([SNAPSHOT_RECORD.key, METADATA_RECORD.key])(
  'an unreadable %s is replaced from the feed',
  async (key) => {
    const phone = await createPhoneWithCache();
    const intactText = phone.storage.items.get(key)!;
    phone.storage.items.set(key, intactText.slice(0, 40));

    await launchApp(phone);
    expect(JSON.parse(phone.storage.items.get(key)!)).toEqual(JSON.parse(intactText));
  },
);

test('stations load from the feed when storage cannot be read', async () => {
  const { stations } = await launchApp(createTestPhone({ storageFault: 'read' }));
  expect(stations.getState().stations).toHaveLength(SAMPLE_STATIONS.length);
});

test('a full disk neither fails a refresh nor reports lost changes', async () => {
  const phone = await createPhoneWithCache();
  const { stations, records } = await launchApp(phone);
  phone.state.setState({ storageFault: 'write' });

  expect(await stations.refresh()).toBe(true);
  expect(records.getState().failure).toBeNull();
});

test('the cache is written at the next refresh once the disk has space', async () => {
  const phone = createTestPhone({ storageFault: 'write' });
  await launchApp(phone);
  phone.state.setState({ storageFault: null });
  await phone.clock.advance(MINUTE_MS);

  expect([...phone.storage.items.keys()]).toEqual(
    expect.arrayContaining([SNAPSHOT_RECORD.key, METADATA_RECORD.key]),
  );
});

test('6,000 stations with long ids and names fit in a storage row of Android', async () => {
  const stations = Array.from({ length: MAX_STATION_COUNT }, (_, index) =>
    buildStation({
      id: String(index).padStart(36, 'f'),
      publicCode: '8472.06',
      name: 'Avinguda de la Mare de Déu de Montserrat, 1062',
      ...getPointFromCenter(index, index),
      lastReported: START_TIME / 1000,
    }),
  );
  const phone = createTestPhone({ stations });
  await launchApp(phone);

  for (const { key } of [SNAPSHOT_RECORD, METADATA_RECORD]) {
    expect(Buffer.byteLength(phone.storage.items.get(key)!)).toBeLessThan(ANDROID_ROW_BYTES);
  }
});
