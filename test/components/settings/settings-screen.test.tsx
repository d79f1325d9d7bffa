import Slider from '@react-native-community/slider';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { SYSTEM_SETTINGS_URL } from '@/dev/stand-ins/stand-in-system';
import {
  pressButton,
  pressElement,
  pressTab,
  renderApp,
  settleApp,
} from '@/test/support/render-app';
import { launchApp } from '@/test/support/test-phone';

const renderSettings = (options = {}) => renderApp({ initialUrl: '/settings', ...options });

test.each([
  ['Alert radius', 650, 'alertRadiusM'],
  ['Minimum free docks', 3, 'minDocks'],
])('the %s slider stores its value', async (label, value, key) => {
  const { phone, view } = await renderSettings();

  fireEvent(within(screen.getByLabelText(label)).UNSAFE_getByType(Slider), 'valueChange', value);
  await settleApp();
  view.unmount();

  expect((await launchApp(phone)).settings.getState().value[key]).toBe(value);
});

test.each([
  ['Alert radius', 'increment', '450\u00a0m'],
  ['Alert radius', 'decrement', '350\u00a0m'],
  ['Minimum free docks', 'decrement', '1'],
])(
  'the %s slider answers the screen-reader action %s with %s',
  async (name, actionName, expectedText) => {
    await renderSettings();
    const slider = screen.getByRole('adjustable', { name });

    fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName } });
    await settleApp();

    expect(slider).toHaveAccessibilityValue({ text: expectedText });
  },
);

test('the widget mode is stored', async () => {
  const { stores } = await renderSettings();

  await pressTab('Docks');

  expect(stores.settings.getState().value.widgetMode).toBe('docks');
});

test('choosing a language translates the screen at once', async () => {
  await renderSettings();

  await pressButton(/^Language/);
  await pressElement(screen.getByRole('radio', { name: 'Català' }));

  expect(screen.getByRole('heading', { name: 'Avisos d’arribada' })).toBeOnTheScreen();
});

test.each([
  [{}, 'Location, Always'],
  [{ background: 'denied' }, /^Location, While using the app/],
  [{ isPrecise: false }, /^Location, Approximate/],
  [{ foreground: 'denied', background: 'denied' }, /^Location, Off\. Turn/],
  [{ areServicesEnabled: false }, /^Location, Off for the whole phone/],
  [{ notifications: 'denied' }, /^Notifications, Off/],
])('with %j, the row "%s" opens the system settings', async (phoneState, name) => {
  const { phone } = await renderSettings(phoneState);

  await pressButton(name);

  expect(phone.state.getState().openedUrls).toEqual([SYSTEM_SETTINGS_URL]);
});

test('a permission that was never requested prompts', async () => {
  await renderSettings({ notifications: 'undetermined' });

  await pressButton(/^Notifications/);

  expect(screen.getByRole('button', { name: 'Notifications, On' })).toBeOnTheScreen();
});

test('permissions are read again on return from the system settings', async () => {
  const { setPhoneState } = await renderSettings({ notifications: 'denied' });

  await setPhoneState({ isAppActive: false, notifications: 'granted' });
  await setPhoneState({ isAppActive: true });

  expect(screen.getByRole('button', { name: 'Notifications, On' })).toBeOnTheScreen();
});

test('About says that the app is not the official one', async () => {
  await renderSettings();

  await pressButton(/^Dockbell \d/);

  expect(screen.getByText(/^Dockbell is not the official Bicing app/)).toBeOnTheScreen();
});

test('About names the data source of the selected city', async () => {
  await renderSettings({ riderPoint: { lat: 59.92, lon: 10.75 }, initialUrl: '/' });
  await pressElement(screen.getByLabelText('Settings'));

  await pressButton(/^Dockbell \d/);

  expect(
    screen.getByText(/^Oslo Bysykkel publishes them .* gbfs\.urbansharing\.com/),
  ).toBeOnTheScreen();
});

test('Privacy names the map provider of the phone', async () => {
  const { phone } = await renderSettings();
  const provider = phone.state.getState().os === 'ios' ? 'Apple' : 'Google';

  await pressButton('Privacy');

  expect(screen.getByText(new RegExp(`map service, from ${provider}`))).toBeOnTheScreen();
});

test('Privacy warns on Android alone that other apps can read the widget', async () => {
  const { phone } = await renderSettings();

  await pressButton('Privacy');

  const isWarningShown = screen.queryByText(/other apps on this phone can read/) !== null;
  expect(isWarningShown).toBe(phone.state.getState().os === 'android');
});
