import { DEFAULT_NETWORK } from '@/constants/networks';
import { offsetPoint, type GeoPoint } from '@/lib/geo/geo-point';
import { HOUR_MS } from '@/lib/time';
import { OSLO, PARIS, UNCOVERED_POINT } from '@/test/support/networks';
import {
  createTestPhone,
  flushPromises,
  launchApp,
  type TestPhone,
} from '@/test/support/test-phone';

/** Starts a new process and delivers one fix at `point`. */
async function launchAtPoint(phone: TestPhone, point: GeoPoint | null) {
  phone.killProcess();
  phone.state.setState({ riderPoint: point });
  const { network, position } = await launchApp(phone);
  const timestamp = phone.clock.getNow();
  if (point) {
    position.reportPosition({ ...point, accuracyM: 10, speedMps: 0, courseDeg: null, timestamp });
  }
  await flushPromises();
  return network;
}

async function createBarcelonaPhone() {
  const phone = createTestPhone();
  await launchAtPoint(phone, DEFAULT_NETWORK.center);
  return phone;
}

describe('first position', () => {
  test('selects the network whose center is within 50 km, without a prompt', async () => {
    const network = await launchAtPoint(createTestPhone(), offsetPoint(PARIS.center, 49_000, 0));
    expect(network.getState()).toEqual({
      network: PARIS,
      isLoaded: true,
      offeredNetwork: null,
      hasDefaultCityNotice: false,
    });
  });

  test('selects Barcelona when every center is farther', async () => {
    const network = await launchAtPoint(createTestPhone(), offsetPoint(PARIS.center, 51_000, 0));
    expect(network.getState()).toMatchObject({
      network: DEFAULT_NETWORK,
      hasDefaultCityNotice: false,
    });
  });

  test('is not a fix that the system cached hours ago', async () => {
    const phone = createTestPhone({ riderPoint: null });
    const timestamp = phone.clock.getNow() - 5 * HOUR_MS;
    phone.location.setCachedPosition({
      ...PARIS.center,
      accuracyM: 10,
      speedMps: 0,
      courseDeg: null,
      timestamp,
    });
    await launchAtPoint(phone, null);
    expect((await launchAtPoint(phone, OSLO.center)).getState().network).toBe(OSLO);
  });

  test('is awaited with a notice', async () => {
    const network = await launchAtPoint(createTestPhone(), null);
    expect(network.getState()).toMatchObject({
      network: DEFAULT_NETWORK,
      hasDefaultCityNotice: true,
    });
  });

  test('still selects the network when it arrives in a later run', async () => {
    const phone = createTestPhone();
    (await launchAtPoint(phone, null)).dismissNotice();
    await flushPromises();

    expect((await launchAtPoint(phone, OSLO.center)).getState().network).toBe(OSLO);
  });

  test('does not replace a city that the rider chose', async () => {
    const phone = createTestPhone();
    (await launchAtPoint(phone, null)).selectNetwork(OSLO);
    await flushPromises();

    expect((await launchAtPoint(phone, PARIS.center)).getState().network).toBe(OSLO);
  });

  test('does not replace a stored choice that cannot be read yet', async () => {
    const phone = await createBarcelonaPhone();
    phone.state.setState({ storageFault: 'read' });
    const network = await launchAtPoint(phone, PARIS.center);
    phone.state.setState({ storageFault: null });
    await network.load();

    expect(network.getState()).toMatchObject({ network: DEFAULT_NETWORK, offeredNetwork: PARIS });
  });
});

describe('later runs', () => {
  test('keep the selection without a position, and show no notice', async () => {
    const phone = createTestPhone();
    await launchAtPoint(phone, PARIS.center);

    const network = await launchAtPoint(phone, null);
    expect(network.getState()).toEqual({
      network: PARIS,
      isLoaded: true,
      offeredNetwork: null,
      hasDefaultCityNotice: false,
    });
  });

  test('offer another city instead of switching to it', async () => {
    const network = await launchAtPoint(await createBarcelonaPhone(), PARIS.center);
    expect(network.getState()).toMatchObject({ network: DEFAULT_NETWORK, offeredNetwork: PARIS });
  });

  test('offer a city even when the first position was far from every network', async () => {
    const phone = createTestPhone();
    await launchAtPoint(phone, UNCOVERED_POINT);

    const network = await launchAtPoint(phone, PARIS.center);
    expect(network.getState()).toMatchObject({ network: DEFAULT_NETWORK, offeredNetwork: PARIS });
  });

  test('offer each city once', async () => {
    const phone = await createBarcelonaPhone();
    await launchAtPoint(phone, PARIS.center);

    expect((await launchAtPoint(phone, PARIS.center)).getState().offeredNetwork).toBeNull();
    expect((await launchAtPoint(phone, OSLO.center)).getState().offeredNetwork).toBe(OSLO);
  });

  test('keep the offer for the foreground when the position arrives in the background', async () => {
    const phone = await createBarcelonaPhone();
    phone.state.setState({ isAppActive: false });
    await launchAtPoint(phone, PARIS.center);
    phone.state.setState({ isAppActive: true });

    expect((await launchAtPoint(phone, PARIS.center)).getState().offeredNetwork).toBe(PARIS);
  });

  test('offer the home city again after an accepted offer', async () => {
    const phone = await createBarcelonaPhone();
    (await launchAtPoint(phone, PARIS.center)).selectNetwork(PARIS);
    await flushPromises();

    const network = await launchAtPoint(phone, DEFAULT_NETWORK.center);
    expect(network.getState()).toMatchObject({ network: PARIS, offeredNetwork: DEFAULT_NETWORK });
  });

  test('do not offer the city that the rider is in and has just deselected', async () => {
    const network = await launchAtPoint(createTestPhone(), DEFAULT_NETWORK.center);
    network.selectNetwork(OSLO);
    expect(network.getState()).toEqual({
      network: OSLO,
      isLoaded: true,
      offeredNetwork: null,
      hasDefaultCityNotice: false,
    });
  });

  test('do not repeat a dismissed notice', async () => {
    const phone = createTestPhone();
    (await launchAtPoint(phone, null)).dismissNotice();
    await flushPromises();

    expect((await launchAtPoint(phone, null)).getState().hasDefaultCityNotice).toBe(false);
  });

  test('fall back to Barcelona when the stored network is no longer bundled', async () => {
    const phone = createTestPhone();
    phone.storage.items.set('network', JSON.stringify({ version: 1, data: { networkId: 'gone' } }));
    expect((await launchAtPoint(phone, null)).getState().network).toBe(DEFAULT_NETWORK);
  });
});
