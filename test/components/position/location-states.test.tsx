import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { SYSTEM_SETTINGS_URL } from '@/dev/stand-ins/stand-in-system';
import { getDistanceM } from '@/lib/geo/geo-point';
import { CALIBRATION_DELAY_MS } from '@/lib/position/heading-store';
import { FIX_TIMEOUT_MS, MAX_FIX_AGE_MS } from '@/lib/position/position-store';
import { CITY_CENTER, getPointFromCenter } from '@/test/support/build-station';
import { getMapCamera, listCircles, listMarkers } from '@/test/support/map-queries';
import { pressButton, renderApp } from '@/test/support/render-app';

const RIDER_POINT = getPointFromCenter(600, 90);
const REMOTE_POINT = getPointFromCenter(12_000);
const INTRO_TITLE = 'Find the bikes closest to you';
const CALIBRATION_TITLE = 'Your compass needs calibrating';

const getCameraOffsetM = () => getDistanceM(getMapCamera().center, CITY_CENTER);

describe('before the first prompt', () => {
  it('explains the permission over a usable map, without prompting', async () => {
    const { phone } = await renderApp({ foreground: 'undetermined' });
    expect(screen.getByRole('heading', { name: INTRO_TITLE })).toBeOnTheScreen();
    expect(listMarkers(/València, 284/)).toHaveLength(1);
    expect(phone.location.shownPrompts).toEqual([]);
  });

  it('moves to the rider once the permission is granted', async () => {
    await renderApp({ foreground: 'undetermined', riderPoint: RIDER_POINT });
    await pressButton('Continue');
    expect(listMarkers('Your location')).toHaveLength(1);
    expect(getCameraOffsetM()).toBeCloseTo(600, -1);
  });

  it('remembers "Not now" after a restart', async () => {
    const { phone, view } = await renderApp({ foreground: 'undetermined' });
    await pressButton('Not now');
    view.unmount();
    await renderApp({ phone });
    expect(screen.queryByText(INTRO_TITLE)).toBeNull();
  });

  it('prompts from the recenter button after "Not now"', async () => {
    const { phone } = await renderApp({ foreground: 'undetermined' });
    await pressButton('Not now');
    await pressButton('Show my location');
    expect(phone.location.shownPrompts).toEqual(['foreground']);
  });
});

describe('locating', () => {
  it('shows a banner until the first fix', async () => {
    const { advanceClock, setPhoneState } = await renderApp({ riderPoint: null });
    await advanceClock(FIX_TIMEOUT_MS);
    expect(screen.getByText('Finding your location…')).toBeOnTheScreen();
    await setPhoneState({ riderPoint: RIDER_POINT });
    expect(screen.queryByText('Finding your location…')).toBeNull();
  });

  it('explains the grey dot after the fix goes stale', async () => {
    const { advanceClock, setPhoneState } = await renderApp();
    await setPhoneState({ riderPoint: null });
    await advanceClock(MAX_FIX_AGE_MS + FIX_TIMEOUT_MS);
    expect(screen.getByText('The grey dot is where you last were.')).toBeOnTheScreen();
  });
});

describe('denied', () => {
  it('shows the city center without a dot', async () => {
    await renderApp({ foreground: 'denied', riderPoint: RIDER_POINT });
    expect(getCameraOffsetM()).toBeLessThan(1);
    expect(listMarkers('Your location')).toEqual([]);
  });

  it('links to the system settings from the recenter button', async () => {
    const { phone } = await renderApp({ foreground: 'denied' });
    await pressButton('Turn on my location');
    expect(screen.getByText('Dockbell can’t see your location')).toBeOnTheScreen();
    await pressButton('Open Settings');
    expect(phone.state.getState().openedUrls).toEqual([SYSTEM_SETTINGS_URL]);
  });
});

describe('approximate location', () => {
  it('draws a wide circle', async () => {
    await renderApp({ isPrecise: false });
    expect(listCircles()).toMatchObject([{ radius: 2000 }]);
  });

  it('shows a rounded distance without an arrow', async () => {
    await renderApp({ isPrecise: false });
    expect(screen.getByRole('button', { name: /^Nearest bike.*under 1\skm/ })).toBeOnTheScreen();
    expect(screen.queryByTestId('direction-arrow')).toBeNull();
  });

  it('links to the system settings', async () => {
    const { phone } = await renderApp({ isPrecise: false });
    await pressButton('Open Settings');
    expect(phone.state.getState().openedUrls).toEqual([SYSTEM_SETTINGS_URL]);
  });
});

describe('location services off', () => {
  it('offers the way to turn them on that the platform has', async () => {
    await renderApp({ areServicesEnabled: false });
    expect(screen.getByText('Phone location is off')).toBeOnTheScreen();
    await pressButton('Turn on');
    if (Platform.OS === 'ios') expect(screen.getByText(/Privacy & Security/)).toBeOnTheScreen();
    else expect(listMarkers('Your location')).toHaveLength(1);
  });
});

describe('permission changed in the background', () => {
  it.each([
    ['granted', 'denied', 0],
    ['denied', 'granted', 1],
  ] as const)('from %s to %s leaves %d dots', async (initialStatus, nextStatus, expectedCount) => {
    const { setPhoneState } = await renderApp({ foreground: initialStatus });
    await setPhoneState({ isAppActive: false });
    await setPhoneState({ foreground: nextStatus });
    await setPhoneState({ isAppActive: true });
    expect(listMarkers('Your location')).toHaveLength(expectedCount);
  });
});

describe('far from every station', () => {
  it('shows the stations of the city and says so', async () => {
    await renderApp({ riderPoint: REMOTE_POINT });
    expect(screen.getByText('No stations near you')).toBeOnTheScreen();
    expect(listMarkers(/València, 284/)).toHaveLength(1);
  });

  it('returns to the city after recentering on the rider', async () => {
    await renderApp({ riderPoint: REMOTE_POINT });
    await pressButton('Show my location');
    await pressButton('Show Barcelona');
    expect(getCameraOffsetM()).toBeLessThan(1);
  });
});

describe('poor compass accuracy', () => {
  it('shows the calibration hint until it is dismissed', async () => {
    const compass = { headingDeg: 20, accuracyLevel: 1 };
    const { advanceClock } = await renderApp({ compass });
    await advanceClock(CALIBRATION_DELAY_MS);
    expect(screen.getByText(CALIBRATION_TITLE)).toBeOnTheScreen();
    await pressButton('Close');
    await advanceClock(CALIBRATION_DELAY_MS);
    expect(screen.queryByText(CALIBRATION_TITLE)).toBeNull();
  });
});
