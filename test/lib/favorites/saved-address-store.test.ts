import { createAppStores, type AppStores } from '@/lib/create-app-stores';
import { MINUTE_MS } from '@/lib/time';
import {
  buildSavedAddress,
  encodeEntries,
  SAVED_ADDRESSES_KEY,
} from '@/test/support/build-favorites';
import { CITY_CENTER, getPointFromCenter } from '@/test/support/build-station';
import { MADRID } from '@/test/support/networks';
import {
  createTestPhone,
  flushPromises,
  launchApp,
  type TestPhoneOptions,
} from '@/test/support/test-phone';

const HOME = buildSavedAddress('Home', getPointFromCenter(500));
const WORK = buildSavedAddress('Work', { ...getPointFromCenter(900), sortOrder: 1 });
const ADDRESS = { title: 'Carrer de Verdi, 32', locality: 'Gràcia, Barcelona' };
const CENTER_ADDRESS_TITLE = 'Passeig de Gràcia, 140';

const getAddresses = (app: AppStores) => app.savedAddresses.getState().addresses;
const getLabels = (app: AppStores) => getAddresses(app).map((address) => address.label);

function createPhone(options: TestPhoneOptions = {}) {
  const phone = createTestPhone(options);
  phone.storage.items.set(SAVED_ADDRESSES_KEY, encodeEntries([HOME, WORK]));
  return phone;
}

async function launchWithAddresses(options?: TestPhoneOptions) {
  const phone = createPhone(options);
  const app = await launchApp(phone);
  return { phone, app, store: app.savedAddresses };
}

describe('labels', () => {
  it('stores a new address last, with its trimmed label', async () => {
    const { phone, store } = await launchWithAddresses();

    store.addAddress(CITY_CENTER, ADDRESS, ' Pool ');
    await flushPromises();

    expect(getAddresses(await launchApp(phone))[2]).toMatchObject({
      ...CITY_CENTER,
      label: 'Pool',
      formatted: ADDRESS.title,
    });
  });

  it('refuses to add a label that differs only in case and accents', async () => {
    const { app, store } = await launchWithAddresses();

    expect(store.addAddress(CITY_CENTER, ADDRESS, 'HÔME')).toBe('duplicate');
    expect(getLabels(app)).toEqual(['Home', 'Work']);
  });

  it('refuses to rename to the label of another address', async () => {
    const { app, store } = await launchWithAddresses();

    expect(store.renameAddress(WORK.id, 'home')).toBe('duplicate');
    expect(getLabels(app)).toEqual(['Home', 'Work']);
  });

  it('renames an address to another spelling of its own label', async () => {
    const { app, store } = await launchWithAddresses();

    store.renameAddress(HOME.id, 'HOME');

    expect(getLabels(app)).toEqual(['HOME', 'Work']);
  });

  it('accepts the same label in another city', async () => {
    const { app, store } = await launchWithAddresses();
    app.network.selectNetwork(MADRID);

    store.addAddress(MADRID.center, ADDRESS, 'Home');

    expect(getAddresses(app)).toMatchObject([{ networkId: 'madrid', label: 'Home' }]);
  });

  it('numbers a restored label that has been taken since the removal', async () => {
    const { app, store } = await launchWithAddresses();
    const undoRemoval = store.removeAddress(HOME.id);
    store.renameAddress(WORK.id, 'Home');

    undoRemoval();

    expect(getLabels(app)).toEqual(['Home 2', 'Home']);
  });

  it('numbers a label that was saved before an equal one had loaded', async () => {
    const app = createAppStores(createPhone().startProcess());

    app.savedAddresses.addAddress(CITY_CENTER, ADDRESS, 'Home');
    await flushPromises();

    expect(getLabels(app)).toEqual(['Home', 'Work', 'Home 2']);
  });
});

describe('finding', () => {
  it('finds a label regardless of case, accents and spacing', async () => {
    const { store } = await launchWithAddresses();

    expect(store.findByLabel(' wörk')).toEqual(WORK);
  });

  it('does not match part of a label', async () => {
    const { store } = await launchWithAddresses();

    expect(store.findByLabel('Wor')).toBeNull();
  });

  it.each([
    [509, HOME],
    [511, null],
  ])('matches a point within 10 m: at %d m', async (distanceM, expectedAddress) => {
    const { store } = await launchWithAddresses();

    expect(store.findAt(getPointFromCenter(distanceM))).toEqual(expectedAddress);
  });
});

describe('filling in the address text', () => {
  async function saveWithoutText(options: TestPhoneOptions) {
    const { phone, store } = await launchWithAddresses(options);
    store.addAddress(CITY_CENTER, null, 'Pool');
    await flushPromises();
    return { phone, store, getText: () => store.findByLabel('Pool')?.formatted };
  }

  it('geocodes an address that was saved before its lookup finished', async () => {
    const { getText } = await saveWithoutText({});

    expect(getText()).toBe(CENTER_ADDRESS_TITLE);
  });

  it('saves offline and geocodes on reconnection', async () => {
    const { phone, getText } = await saveWithoutText({ isConnected: false });
    expect(getText()).toBe('');

    phone.state.setState({ isConnected: true });
    await flushPromises();

    expect(getText()).toBe(CENTER_ADDRESS_TITLE);
  });

  it('retries a failed request after a minute', async () => {
    const { phone, getText } = await saveWithoutText({ geocoderFault: 'failing' });
    expect(getText()).toBe('');

    phone.state.setState({ geocoderFault: null });
    await phone.clock.advance(MINUTE_MS);

    expect(getText()).toBe(CENTER_ADDRESS_TITLE);
  });

  it('geocodes at the next launch', async () => {
    const { phone } = await saveWithoutText({ geocoderFault: 'failing' });
    phone.killProcess();
    phone.state.setState({ geocoderFault: null });

    const { savedAddresses } = await launchApp(phone);

    expect(savedAddresses.findByLabel('Pool')?.formatted).toBe(CENTER_ADDRESS_TITLE);
  });

  it('sends no request in the background', async () => {
    const { phone } = await saveWithoutText({ isAppActive: false });

    expect(phone.geocoder.reverseGeocodedPoints).toEqual([]);
  });

  it('continues with the next address when one has no match', async () => {
    const { phone, store } = await launchWithAddresses();
    const unmatchedPoint = getPointFromCenter(2000);
    phone.geocoder.setAddressParts(unmatchedPoint, null);

    store.addAddress(unmatchedPoint, null, 'Park');
    store.addAddress(CITY_CENTER, null, 'Pool');
    await flushPromises();

    expect(store.findByLabel('Park')?.formatted).toBe('');
    expect(store.findByLabel('Pool')?.formatted).toBe(CENTER_ADDRESS_TITLE);
  });

  it('does not restore an address that was removed during its request', async () => {
    const { phone, store } = await saveWithoutText({ geocoderFault: 'slow' });

    store.removeAddress(store.findByLabel('Pool')!.id);
    await phone.clock.advance(MINUTE_MS);

    expect(store.findByLabel('Pool')).toBeNull();
  });
});
