import { updateSettings } from '@/lib/settings/settings';
import { MINUTE_MS } from '@/lib/time';
import { LOCATE_TIMEOUT_MS } from '@/lib/widgets/widget-position';
import { OSLO } from '@/test/support/networks';
import { CITY_CENTER, getPointFromCenter, SAMPLE_STATIONS } from '@/test/support/build-station';
import {
  createTestPhone,
  flushPromises,
  launchApp,
  START_TIME,
  type TestPhone,
  type TestPhoneOptions,
} from '@/test/support/test-phone';

async function launchPhone(options: TestPhoneOptions = {}) {
  const phone = createTestPhone(options);
  return { phone, stores: await launchApp(phone) };
}

async function getPublishedSnapshot(phone: TestPhone) {
  await flushPromises();
  return phone.widgets.published.getState()?.snapshot;
}

describe('publication', () => {
  test('holds only the 5 stations that a widget can show', async () => {
    const { phone } = await launchPhone();

    const snapshot = await getPublishedSnapshot(phone);

    expect(snapshot?.data?.stations.map(({ id }) => id)).toEqual(['218', '79', '15', '76', '25']);
  });

  test('follows a refresh', async () => {
    const { phone } = await launchPhone();
    phone.feed.updateStation('218', { docks: 2 });

    await phone.clock.advance(MINUTE_MS);

    expect((await getPublishedSnapshot(phone))?.data?.stations[0]?.docks).toBe(2);
  });

  test.each([
    [{ widgetMode: 'docks' }, { mode: 'docks' }],
    [{ language: 'ca' }, { locale: { language: 'ca' } }],
  ] as const)('follows the setting %j', async (changes, expected) => {
    const { phone, stores } = await launchPhone();

    updateSettings(stores.settings, changes);

    expect(await getPublishedSnapshot(phone)).toMatchObject(expected);
  });

  test('follows the selected network', async () => {
    const { phone, stores } = await launchPhone();
    phone.feed.setFault('slow');

    stores.network.selectNetwork(OSLO);

    expect(await getPublishedSnapshot(phone)).toMatchObject({ networkId: 'oslo', data: null });
  });

  test('names only the favorites that have a label', async () => {
    const { phone, stores } = await launchPhone();

    stores.favoriteStations.addFavorite(SAMPLE_STATIONS[0]!);
    stores.favoriteStations.addFavorite(SAMPLE_STATIONS[1]!);
    stores.favoriteStations.renameFavorite('79', 'Gym');

    expect((await getPublishedSnapshot(phone))?.labels).toEqual([
      { stationId: '79', label: 'Gym' },
    ]);
  });

  test('is skipped for a change that no widget shows', async () => {
    const { phone, stores } = await launchPhone();
    const published = phone.widgets.published.getState();

    updateSettings(stores.settings, { minDocks: 3 });
    await flushPromises();

    expect(phone.widgets.published.getState()).toBe(published);
  });

  test('defers a short movement until the rider leaves the app', async () => {
    const { phone, stores } = await launchPhone();
    stores.position.acquireSensors();
    const riderPoint = getPointFromCenter(50);

    phone.state.setState({ riderPoint });
    expect((await getPublishedSnapshot(phone))?.position).toMatchObject(CITY_CENTER);
    phone.state.setState({ isAppActive: false });

    expect((await getPublishedSnapshot(phone))?.position).toMatchObject(riderPoint);
  });

  test('is withheld while the settings cannot be read', async () => {
    const { phone, stores } = await launchPhone();
    updateSettings(stores.settings, { widgetMode: 'docks' });
    await flushPromises();
    phone.state.setState({ storageFault: 'read' });

    await launchApp(phone);

    expect((await getPublishedSnapshot(phone))?.mode).toBe('docks');
  });
});

describe('position', () => {
  async function refreshHeadlessAfterMoving(background: 'granted' | 'denied') {
    const { phone } = await launchPhone({ os: 'android', background });
    phone.state.setState({ isAppActive: false });
    await flushPromises();
    phone.killProcess();
    await phone.clock.advance(30 * MINUTE_MS);
    phone.state.setState({ riderPoint: getPointFromCenter(300) });
    return (await launchApp(phone)).widgets.refreshSnapshot();
  }

  test('is current in the background with the "Always" permission', async () => {
    const { position } = await refreshHeadlessAfterMoving('granted');

    expect(position).toMatchObject(getPointFromCenter(300));
  });

  test('is the stored one in the background without that permission', async () => {
    const { position } = await refreshHeadlessAfterMoving('denied');

    expect(position).toMatchObject({ ...CITY_CENTER, timestamp: START_TIME });
  });

  test('is erased from storage and from the widget when permission is withdrawn', async () => {
    const { phone } = await launchPhone();
    phone.state.setState({ foreground: 'denied' });

    await launchApp(phone);

    expect(await getPublishedSnapshot(phone)).toMatchObject({
      position: null,
      data: { stations: [] },
    });
    expect(JSON.parse(phone.storage.items.get('widget-position')!).data).toBeNull();
  });
});

describe('refreshSnapshot', () => {
  test('fetches the status first', async () => {
    const { phone, stores } = await launchPhone();
    phone.feed.updateStation('218', { docks: 2 });

    expect((await stores.widgets.refreshSnapshot()).data?.stations[0]?.docks).toBe(2);
  });

  test('resolves at the timeout when no fix arrives', async () => {
    const { phone, stores } = await launchPhone({ riderPoint: null });

    const snapshot = stores.widgets.refreshSnapshot();
    await phone.clock.advance(LOCATE_TIMEOUT_MS);

    expect((await snapshot).position).toBeNull();
  });
});
