import * as Location from 'expo-location';
import { locationProvider } from '@/platform/location-provider';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getForegroundPermissionsAsync: jest.fn(),
  getBackgroundPermissionsAsync: jest.fn(async () => ({ status: 'denied' })),
  hasServicesEnabledAsync: jest.fn(async () => true),
  enableNetworkProviderAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
  watchHeadingAsync: jest.fn(),
}));

const nativeLocation = jest.mocked(Location);
const removeSubscription = jest.fn();

function buildLocation(overrides: Partial<Location.LocationObjectCoords>): Location.LocationObject {
  const coords = { latitude: 41.4, longitude: 2.2, accuracy: 8, speed: 5, heading: 90 };
  return {
    coords: { ...coords, altitude: null, altitudeAccuracy: null, ...overrides },
    timestamp: 1000,
  };
}

async function emitHeading(heading: Location.LocationHeadingObject) {
  const listener = jest.fn();
  await locationProvider.watchHeading(listener);
  nativeLocation.watchHeadingAsync.mock.lastCall?.[0](heading);
  return listener;
}

beforeEach(() => {
  jest.clearAllMocks();
  nativeLocation.watchHeadingAsync.mockResolvedValue({ remove: removeSubscription });
  nativeLocation.watchPositionAsync.mockResolvedValue({ remove: removeSubscription });
});

describe('watchHeading', () => {
  it.each([
    ['uses the true heading', 12, 10, 12],
    ['uses the magnetic heading when trueHeading is -1', -1, 10, 10],
    ['wraps a true heading that a western declination made negative', -9, 4, 351],
  ])('%s', async (_title, trueHeading, magHeading, headingDeg) => {
    const listener = await emitHeading({ trueHeading, magHeading, accuracy: 2 });
    expect(listener).toHaveBeenCalledWith({ headingDeg, accuracyLevel: 2 });
  });

  it('drops a reading that has neither heading', async () => {
    const listener = await emitHeading({ trueHeading: -1, magHeading: -1, accuracy: 0 });
    expect(listener).not.toHaveBeenCalled();
  });
});

describe('watchPosition', () => {
  it('converts each fix', async () => {
    const listener = jest.fn();
    await locationProvider.watchPosition(listener);
    nativeLocation.watchPositionAsync.mock.lastCall?.[1](buildLocation({}));
    expect(listener).toHaveBeenCalledWith({
      lat: 41.4,
      lon: 2.2,
      accuracyM: 8,
      speedMps: 5,
      courseDeg: 90,
      timestamp: 1000,
    });
  });

  it('requests fixes without a distance filter or a settings dialog', async () => {
    await locationProvider.watchPosition(jest.fn());
    expect(nativeLocation.watchPositionAsync.mock.lastCall?.[0]).toEqual({
      accuracy: Location.Accuracy.High,
      timeInterval: 1000,
      distanceInterval: 0,
      mayShowUserSettingsDialog: false,
    });
  });
});

it.each(['watchHeading', 'watchPosition'] as const)(
  '%s removes the native subscription on unsubscribe',
  async (method) => {
    const unsubscribe = await locationProvider[method](jest.fn());
    expect(removeSubscription).not.toHaveBeenCalled();
    unsubscribe();
    expect(removeSubscription).toHaveBeenCalledTimes(1);
  },
);

describe('getLastKnownPosition', () => {
  it('returns null without a cached fix', async () => {
    nativeLocation.getLastKnownPositionAsync.mockResolvedValue(null);
    expect(await locationProvider.getLastKnownPosition()).toBeNull();
  });

  it.each([-1, 0])('treats an accuracy, speed and course of %d as unknown', async (value) => {
    const location = buildLocation({ accuracy: value, speed: value, heading: value });
    nativeLocation.getLastKnownPositionAsync.mockResolvedValue(location);
    expect(await locationProvider.getLastKnownPosition()).toMatchObject({
      accuracyM: null,
      courseDeg: null,
    });
  });
});

it.each([
  [{ ios: { scope: 'whenInUse', accuracy: 'full' } }, true],
  [{ ios: { scope: 'whenInUse', accuracy: 'reduced' } }, false],
  [{ android: { accuracy: 'fine' } }, true],
  [{ android: { accuracy: 'coarse' } }, false],
] as const)('getPermissions reads %j as isPrecise %s', async (details, isPrecise) => {
  nativeLocation.getForegroundPermissionsAsync.mockResolvedValue({
    status: 'granted' as Location.PermissionStatus,
    granted: true,
    canAskAgain: true,
    expires: 'never',
    ...details,
  });
  expect(await locationProvider.getPermissions()).toEqual({
    foreground: 'granted',
    background: 'denied',
    isPrecise,
    areServicesEnabled: true,
  });
});

it.each([
  [true, 'undetermined'],
  [false, 'denied'],
])('getPermissions reads a denial with canAskAgain %s as %s', async (canAskAgain, foreground) => {
  nativeLocation.getForegroundPermissionsAsync.mockResolvedValue({
    status: 'denied' as Location.PermissionStatus,
    granted: false,
    canAskAgain,
    expires: 'never',
  });
  expect(await locationProvider.getPermissions()).toMatchObject({ foreground });
});

it('requestLocationServices resolves when the rider declines the dialog', async () => {
  nativeLocation.enableNetworkProviderAsync.mockRejectedValue(new Error('Settings unsatisfied'));
  await expect(locationProvider.requestLocationServices()).resolves.toBeUndefined();
});
