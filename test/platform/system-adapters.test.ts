import NetInfo from '@react-native-community/netinfo';
import Constants from 'expo-constants';
import * as ExpoHaptics from 'expo-haptics';
import * as Linking from 'expo-linking';
import { getCalendars, getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { AppState, Platform, Share } from 'react-native';
import { createConnectivity } from '@/platform/connectivity';
import { deviceInfo } from '@/platform/device-info';
import { externalApps } from '@/platform/external-apps';
import { haptics } from '@/platform/haptics';
import { createLifecycle } from '@/platform/lifecycle';
import { getMapPrimitives } from '@/platform/map-primitives';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));
jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }));
jest.mock('expo-haptics', () => ({
  impactAsync: jest.fn(),
  selectionAsync: jest.fn(),
  ImpactFeedbackStyle: { Light: 'light' },
}));
jest.mock('expo-linking', () => ({ canOpenURL: jest.fn(), openURL: jest.fn() }));
jest.mock('expo-localization', () => ({ getLocales: jest.fn(), getCalendars: jest.fn() }));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView' }));

beforeEach(() => jest.clearAllMocks());

describe('connectivity', () => {
  test('turns off the reachability probe', () => {
    createConnectivity();

    expect(NetInfo.configure.mock.calls[0][0].reachabilityShouldRun()).toBe(false);
  });

  test.each([
    [true, true],
    [null, true],
    [false, false],
  ])('reports isConnected %s as %s', (isConnected, expected) => {
    const listener = jest.fn();
    createConnectivity().subscribe(listener);

    NetInfo.addEventListener.mock.calls[0][0]({ isConnected, isInternetReachable: false });

    expect(listener).toHaveBeenCalledWith(expected);
  });
});

describe('lifecycle', () => {
  test('holds the splash screen until asked to hide it', () => {
    const lifecycle = createLifecycle();
    expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalled();
    expect(SplashScreen.hide).not.toHaveBeenCalled();

    lifecycle.hideSplashScreen();

    expect(SplashScreen.hide).toHaveBeenCalled();
  });

  test.each([
    ['active', true],
    ['inactive', false],
    ['background', false],
  ])('reports the app state %s as isActive %s', (state, expected) => {
    const listener = jest.fn();
    createLifecycle().subscribe(listener);

    AppState.addEventListener.mock.calls[0][1](state);

    expect(listener).toHaveBeenCalledWith(expected);
  });
});

describe('deviceInfo', () => {
  test('reports the OS and the app version', () => {
    expect(deviceInfo).toMatchObject({ os: Platform.OS, appVersion: '1.2.3' });
  });

  test.each([
    ['us', true],
    ['uk', false],
    ['metric', false],
    [null, false],
  ])('reads the measurement system %s as usesImperialUnits %s', (measurementSystem, expected) => {
    getLocales.mockReturnValue([{ languageTag: 'en-US', measurementSystem }]);
    getCalendars.mockReturnValue([{ uses24hourClock: false }]);

    expect(deviceInfo.getLocale()).toEqual({
      languageTags: ['en-US'],
      usesImperialUnits: expected,
      uses24HourClock: false,
    });
  });
});

describe('externalApps', () => {
  test('reads a rejected scheme query as not installed', async () => {
    Linking.canOpenURL.mockRejectedValue(new Error('Scheme is not declared'));

    await expect(externalApps.canOpenUrl('citymapper://')).resolves.toBe(false);
  });

  test('rejects when no app opens the URL', async () => {
    Linking.openURL.mockRejectedValue(new Error('No handler'));

    await expect(externalApps.openUrl('geo:0,0')).rejects.toThrow('No handler');
  });

  test('shares text as the message', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

    await externalApps.shareText('Log');

    expect(share).toHaveBeenCalledWith({ message: 'Log' });
  });
});

test('an impact haptic is light', () => {
  haptics.playImpact();

  expect(ExpoHaptics.impactAsync).toHaveBeenCalledWith('light');
});

describe('getMapPrimitives', () => {
  test('provides the map when the build has a Google Maps key', () => {
    Constants.expoConfig.extra = { hasGoogleMapsKey: true };

    expect(getMapPrimitives().MapView).toBe('MapView');
  });

  test('without a key, provides the map on iOS alone', () => {
    Constants.expoConfig.extra = { hasGoogleMapsKey: false };

    expect(getMapPrimitives() !== null).toBe(Platform.OS === 'ios');
  });
});
