import { buildAddressLink } from '@/lib/actions/action-links';
import { createAppStores } from '@/lib/create-app-stores';
import { updateSettings } from '@/lib/settings/settings';
import { CAFE, storeAddresses, WORK } from '@/test/support/action-phone';
import { getPointFromCenter } from '@/test/support/build-station';
import { PARIS } from '@/test/support/networks';
import {
  createTestPhone,
  flushPromises,
  launchApp,
  type TestPhone,
  type TestPhoneOptions,
} from '@/test/support/test-phone';

async function launchWithAddresses(options: TestPhoneOptions) {
  const phone = storeAddresses(createTestPhone(options));
  return { phone, stores: await launchApp(phone) };
}

const listTitles = (phone: TestPhone) =>
  phone.actions.state.getState().launcherShortcuts.map(({ title }) => title);
const listLabels = (phone: TestPhone) =>
  phone.actions.state.getState().addressEntities.map(({ label }) => label);

describe('App Intent entities', () => {
  test('carry links by id, and no coordinates', async () => {
    const { phone } = await launchWithAddresses({ os: 'ios' });

    expect(phone.actions.state.getState().addressEntities[0]).toEqual({
      id: WORK.id,
      label: 'Work',
      stationsLink: buildAddressLink('showStationsNear', WORK.id),
      watchLink: buildAddressLink('startWatch', WORK.id),
    });
  });

  test('follow a rename and a removal', async () => {
    const { phone, stores } = await launchWithAddresses({ os: 'ios' });

    stores.savedAddresses.renameAddress(WORK.id, 'Office');
    stores.savedAddresses.removeAddress(CAFE.id);

    expect(listLabels(phone)).toEqual(['Office']);
  });

  test('follow the selected network', async () => {
    const { phone, stores } = await launchWithAddresses({ os: 'ios' });

    stores.network.selectNetwork(PARIS);
    await flushPromises();

    expect(listLabels(phone)).toEqual(['Hotel']);
  });

  test('survive a launch that cannot read storage', async () => {
    const { phone } = await launchWithAddresses({ os: 'ios' });

    phone.state.setState({ storageFault: 'read' });
    await launchApp(phone);

    expect(listLabels(phone)).toEqual(['Work', 'Café']);
  });
});

describe('launcher shortcuts', () => {
  test('offer both actions for the first two addresses', async () => {
    const { phone, stores } = await launchWithAddresses({ os: 'android' });

    stores.savedAddresses.addAddress(getPointFromCenter(900), null, 'Gym');
    await flushPromises();

    expect(listTitles(phone)).toEqual(['Alert at Work', 'Near Work', 'Alert at Café', 'Near Café']);
  });

  test('follow the language', async () => {
    const { phone, stores } = await launchWithAddresses({ os: 'android' });

    updateSettings(stores.settings, { language: 'es' });
    await flushPromises();

    expect(listTitles(phone)[0]).toBe('Aviso en Work');
  });

  test('are published when a headless process gains an activity', async () => {
    const { phone } = await launchWithAddresses({ os: 'android', isAppActive: false });
    expect(listTitles(phone)).toEqual([]);

    phone.state.setState({ isAppActive: true });
    await flushPromises();

    expect(listTitles(phone)).toHaveLength(4);
  });

  test('are published again after a refusal', async () => {
    const phone = storeAddresses(createTestPhone({ os: 'android' }));
    const services = phone.startProcess();
    const refusal = jest
      .spyOn(services.systemShortcuts, 'setLauncherShortcuts')
      .mockRejectedValue(new Error('Refused'));
    createAppStores(services);
    await flushPromises();
    refusal.mockRestore();

    phone.state.setState({ isAppActive: false });
    phone.state.setState({ isAppActive: true });
    await flushPromises();

    expect(listTitles(phone)).toHaveLength(4);
  });
});
