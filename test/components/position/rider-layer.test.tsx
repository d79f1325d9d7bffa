import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { PALETTES } from '@/constants/theme';
import { convertToGeoPoint, getDistanceM } from '@/lib/geo/geo-point';
import { normalizeDeg } from '@/lib/position/angles';
import { MAX_FIX_AGE_MS } from '@/lib/position/position-store';
import { SECOND_MS } from '@/lib/time';
import { CITY_CENTER, getPointFromCenter } from '@/test/support/build-station';
import { finishAnimations, getRotationDeg } from '@/test/support/get-rotation';
import {
  getMapCamera,
  listCircles,
  listMarkers,
  pressMarker,
  rotateMapTo,
  zoomMapTo,
} from '@/test/support/map-queries';
import { pressButton, renderApp } from '@/test/support/render-app';

const getRiderMarker = () => listMarkers(/^Your/)[0]!;
const getDotOffsetM = () =>
  getDistanceM(convertToGeoPoint(getRiderMarker().coordinate), CITY_CENTER);

/** Returns the angle of the cone on screen, by each map provider's rules. */
function getConeScreenAngleDeg() {
  finishAnimations();
  if (Platform.OS === 'ios') return getRotationDeg(screen.getByTestId('cone-rotation'));
  const { rotation = 0, flat } = getRiderMarker();
  return normalizeDeg(Math.round(rotation - (flat ? getMapCamera().heading : 0)));
}

describe('dot', () => {
  it('has an accuracy circle in meters', async () => {
    await renderApp({ accuracyM: 35 });
    expect(listCircles()).toMatchObject([{ radius: 35, center: getRiderMarker().coordinate }]);
  });

  it('glides to a new fix', async () => {
    const { setPhoneState } = await renderApp();
    await setPhoneState({ riderPoint: getPointFromCenter(40) });
    act(() => jest.advanceTimersByTime(100));
    expect(getDotOffsetM()).toBeGreaterThan(0);
    expect(getDotOffsetM()).toBeLessThan(39);
    finishAnimations();
    expect(getDotOffsetM()).toBeCloseTo(40);
  });

  it('turns grey and loses its cone when the fix is stale', async () => {
    const { advanceClock, setPhoneState } = await renderApp();
    await setPhoneState({ riderPoint: null });
    await advanceClock(MAX_FIX_AGE_MS);
    expect(screen.getByTestId('rider-dot')).toHaveStyle({ backgroundColor: PALETTES.light.stale });
    expect(screen.queryByTestId(/heading-cone/)).toBeNull();
  });

  it('lies under every station, so that the station receives the tap', async () => {
    await renderApp();
    const stationZIndexes = listMarkers(/^(?!Your)/).map(({ zIndex = 0 }) => zIndex);
    expect(stationZIndexes).not.toEqual([]);
    expect(getRiderMarker().zIndex).toBeLessThan(Math.min(...stationZIndexes));
  });

  it('lies above a cluster', async () => {
    await renderApp();
    await zoomMapTo(11);
    expect(getRiderMarker().zIndex).toBeGreaterThan(listMarkers(/^6 stations/)[0].zIndex);
  });

  it.each([
    [11, 12],
    [16, 16],
  ])('a tap at zoom %i leaves the map at zoom %i', async (zoom, expectedZoom) => {
    await renderApp();
    await zoomMapTo(zoom);
    await pressMarker(/^Your/);
    expect(getMapCamera().zoom).toBeCloseTo(expectedZoom, 1);
  });
});

describe('cone', () => {
  it('is absent without a heading', async () => {
    await renderApp({ compass: null });
    expect(getRiderMarker()).toBeDefined();
    expect(screen.queryByTestId(/heading-cone/)).toBeNull();
  });

  it('widens when compass accuracy falls', async () => {
    const { advanceClock, setPhoneState } = await renderApp();
    expect(screen.getByTestId('heading-cone-60')).toBeOnTheScreen();
    await setPhoneState({ compass: { headingDeg: 30, accuracyLevel: 1 } });
    await advanceClock(SECOND_MS);
    expect(screen.getByTestId('heading-cone-110')).toBeOnTheScreen();
  });

  it('turns with the rider', async () => {
    const { advanceClock, setPhoneState } = await renderApp();
    await setPhoneState({ compass: { headingDeg: 300, accuracyLevel: 3 } });
    await advanceClock(SECOND_MS);
    expect(getConeScreenAngleDeg()).toBe(300);
  });

  it('keeps its geographic direction on a rotated map', async () => {
    await renderApp({ compass: { headingDeg: 100, accuracyLevel: 3 } });
    await rotateMapTo(70);
    expect(getConeScreenAngleDeg()).toBe(30);
  });

  it('points up in heading-up mode', async () => {
    await renderApp({ compass: { headingDeg: 100, accuracyLevel: 3 } });
    await pressButton('Following you, north up');
    expect(getConeScreenAngleDeg()).toBe(0);
  });
});
