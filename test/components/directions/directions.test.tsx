import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { pressMarker } from '@/test/support/map-queries';
import { pressButton, pressElement, pressTab, renderApp } from '@/test/support/render-app';

const SYSTEM_APP = Platform.OS === 'ios' ? 'Apple Maps' : 'Google Maps';

describe('the chooser', () => {
  async function openChooser(options?: Parameters<typeof renderApp>[0]) {
    const app = await renderApp(options);
    await pressMarker(/València, 284/);
    await pressButton('Directions');
    return app;
  }

  it('opens the chosen app in the chosen mode', async () => {
    const { phone } = await openChooser();
    await pressTab('Cycling');
    await pressButton('Google Maps');
    expect(phone.state.getState().openedUrls).toEqual([
      expect.stringMatching(/google.*bicycling$/),
    ]);
  });

  it('offers Google Maps in the browser when its app is missing', async () => {
    await openChooser({ installedSchemes: ['geo'] });
    expect(
      screen.getByRole('button', { name: 'Google Maps, Opens in your browser' }),
    ).toBeOnTheScreen();
  });

  it('adds Citymapper when it is installed, and says that it takes no mode', async () => {
    await openChooser({ installedSchemes: ['citymapper'] });
    expect(
      screen.getByRole('button', { name: /^Citymapper, Choose how you travel/ }),
    ).toBeOnTheScreen();
  });

  it('says so when no app opens', async () => {
    const { stores } = await openChooser();
    jest.spyOn(stores.services.externalApps, 'openUrl').mockRejectedValue(new Error('No handler'));
    await pressButton('Google Maps');
    expect(screen.getByText('No maps app could be opened.')).toBeOnTheScreen();
  });
});

describe('the Settings row', () => {
  async function chooseCitymapper() {
    const installedSchemes = ['citymapper', 'google.navigation'];
    const app = await renderApp({ initialUrl: '/settings', installedSchemes });
    await pressButton(`Navigation app, ${SYSTEM_APP}`);
    await pressElement(screen.getByRole('radio', { name: 'Citymapper' }));
    return app;
  }

  it('shows the chosen app', async () => {
    await chooseCitymapper();
    expect(screen.getByRole('button', { name: 'Navigation app, Citymapper' })).toBeOnTheScreen();
  });

  it('falls back to the system app once the chosen one is removed', async () => {
    const { setPhoneState } = await chooseCitymapper();
    await setPhoneState({ isAppActive: false, installedSchemes: ['google.navigation'] });
    await setPhoneState({ isAppActive: true });
    expect(screen.getByRole('button', { name: `Navigation app, ${SYSTEM_APP}` })).toBeOnTheScreen();
  });
});
