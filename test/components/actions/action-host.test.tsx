import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Linking } from 'react-native';
import { SYSTEM_SETTINGS_URL } from '@/dev/stand-ins/stand-in-system';
import { buildAddressLink, buildStationLink } from '@/lib/actions/action-links';
import { storeAddresses, WORK } from '@/test/support/action-phone';
import { buildSavedAddress } from '@/test/support/build-favorites';
import { openLink, renderFromLink } from '@/test/support/open-link';
import { createPresetPhone, pressButton, renderApp, settleApp } from '@/test/support/render-app';

const WATCH_WORK_LINK = buildAddressLink('startWatch', 'Work');

async function renderThenOpenLink(link: string) {
  const app = await renderApp({
    phone: storeAddresses(createPresetPhone()),
    initialUrl: '/cities',
  });
  await openLink(app.phone, link);
  return app;
}

describe.each([
  ['a cold start', renderFromLink],
  ['another screen', renderThenOpenLink],
])('from %s', (_, openApp) => {
  test('a station link opens Station Sheet', async () => {
    const { view } = await openApp(buildStationLink('barcelona', '79'));

    expect(view.getPathname()).toBe('/');
    expect(screen.getByRole('heading', { name: 'Balmes, 72' })).toBeOnTheScreen();
  });

  test('an address link opens List at that address, over Map', async () => {
    const { view } = await openApp(buildAddressLink('showStationsNear', 'Work'));

    expect(screen.getByRole('heading', { name: /Work/ })).toBeOnTheScreen();
    expect(view.getSearchParams()).toMatchObject({ lat: `${WORK.lat}`, lon: `${WORK.lon}` });
    await pressButton('Back');
    expect(view.getPathname()).toBe('/');
  });

  test('a watch link shows the confirmation and the banner', async () => {
    await openApp(WATCH_WORK_LINK);

    expect(screen.getByText(/You’ll get an alert 400\sm from Work/)).toBeOnTheScreen();
    expect(screen.getByText('Watching docks at Work')).toBeOnTheScreen();
  });

  test('an internal route is not reachable', async () => {
    await openApp('dockbell://list?lat=1&lon=2&label=Anything');

    expect(screen.getByRole('heading', { name: 'This link leads nowhere' })).toBeOnTheScreen();
  });
});

test('the router ignores the URL events that it subscribes to', async () => {
  const addEventListener = jest.spyOn(Linking, 'addEventListener');
  const { view } = await renderApp();
  const [, routerListener] = addEventListener.mock.lastCall;

  await act(async () => routerListener({ url: 'dockbell://cities' }));
  await settleApp();

  expect(view.getPathname()).toBe('/');
});

test('repeated links do not stack their screens', async () => {
  const { phone, view } = await renderFromLink(buildAddressLink('showStationsNear', 'Work'));
  await openLink(phone, buildAddressLink('showStationsNear', 'Café'));
  expect(screen.getByRole('heading', { name: /Café/ })).toBeOnTheScreen();

  act(() => router.back());
  await settleApp();

  expect(view.getPathname()).toBe('/');
});

test('a label with URL syntax reaches List unchanged', async () => {
  const label = '50%20 & more?';
  const phone = storeAddresses(createPresetPhone(), [buildSavedAddress(label)]);
  await renderApp({ phone });

  await openLink(phone, buildAddressLink('showStationsNear', label));

  expect(screen.getByRole('heading', { name: /50%20 & more\?/ })).toBeOnTheScreen();
});

test('a watch link asks for missing permissions first', async () => {
  await renderFromLink(WATCH_WORK_LINK, { background: 'undetermined' });

  await pressButton('Continue');

  expect(screen.getByText('Watching docks at Work')).toBeOnTheScreen();
});

test('a refused watch gives the reason and leads to the system settings', async () => {
  const { phone } = await renderFromLink(WATCH_WORK_LINK, { notifications: 'denied' });
  expect(screen.getByText('Turn on notifications to get your dock alert.')).toBeOnTheScreen();

  await pressButton('Open Settings');

  expect(phone.state.getState().openedUrls).toEqual([SYSTEM_SETTINGS_URL]);
});

test('Retry starts a refused watch once the blocker is removed', async () => {
  const { setPhoneState } = await renderFromLink(WATCH_WORK_LINK, { notifications: 'denied' });
  await setPhoneState({ notifications: 'granted' });

  await pressButton('Retry');

  expect(screen.getByText('Watching docks at Work')).toBeOnTheScreen();
  expect(screen.queryByRole('heading', { name: 'No alert for Work yet' })).toBeNull();
});

test('an unknown label offers the saved addresses for the same action', async () => {
  await renderFromLink(buildAddressLink('startWatch', 'Walk'));
  expect(screen.getByText(/no saved address called “Walk” in Barcelona/)).toBeOnTheScreen();

  await pressButton(/^Alert at Work/);

  expect(screen.getByText('Watching docks at Work')).toBeOnTheScreen();
});

test('without saved addresses, an address link offers to save one', async () => {
  const { phone, view } = await renderApp();
  await openLink(phone, WATCH_WORK_LINK);

  await pressButton('Save an address');

  expect(view.getPathnameWithParams()).toBe('/search?intent=save-address');
});

test.each([
  ['dockbell://station', 'This link is incomplete', 'See working links', '/widgets-and-voice'],
  ['dockbell://station?id=9999', 'Station not found', 'Search stations', '/search'],
  [buildStationLink('oslo', '79'), 'This station is in another city', 'Change city', '/cities'],
])(
  '%s explains the failure and links to a recovery screen',
  async (link, title, buttonName, expectedPath) => {
    const { view } = await renderFromLink(link);
    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();

    await pressButton(buttonName);

    expect(view.getPathname()).toBe(expectedPath);
  },
);
