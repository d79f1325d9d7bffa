import { act, screen } from '@testing-library/react-native';
import { Dimensions, useColorScheme } from 'react-native';
import { createStore, useStore } from 'zustand';
import { MapCanvas } from '@/components/map/map-canvas';
import { MapSurface } from '@/dev/map/map-surface';
import { StandInMapView } from '@/dev/map/stand-in-map-view';
import { StandInCircle } from '@/dev/map/stand-in-shapes';
import { STREET_ZOOM } from '@/lib/camera/camera-geometry';
import { getDistanceM, type GeoPoint } from '@/lib/geo/geo-point';
import { SECOND_MS } from '@/lib/time';
import { getPointFromCenter } from '@/test/support/build-station';
import {
  getMapCamera,
  getScreenPosition,
  panMapTo,
  pressMap,
  pressMarker,
  rotateMapTo,
  zoomMapTo,
} from '@/test/support/map-queries';
import { pressButton, renderApp, settleApp } from '@/test/support/render-app';

const NORTH_UP_LABEL = 'Following you, north up';
const RESTORE_NORTH_LABEL = 'Turn the map to north';
const RIDER_POINT = getPointFromCenter(200, 90);
const OTHER_POINT = getPointFromCenter(300, 200);

function expectMapCenter(point: GeoPoint) {
  expect(getDistanceM(getMapCamera().center, point)).toBeLessThan(1);
}

function expectBetweenInsets(point: GeoPoint) {
  const { topInset, bottomInset } = screen.UNSAFE_getByType(MapCanvas).props;
  const { width, height } = Dimensions.get('window');
  const { x, y } = getScreenPosition(point);
  expect(x).toBeCloseTo(width / 2, 0);
  expect(y).toBeCloseTo((topInset + height - bottomInset) / 2, 0);
}

function emitMapEvent(name: string, event?: unknown) {
  act(() => void screen.UNSAFE_getByType(StandInMapView).props[name](event));
}

it('opens on the rider at street zoom', async () => {
  await renderApp({ riderPoint: RIDER_POINT });
  expectBetweenInsets(RIDER_POINT);
  expect(getMapCamera().zoom).toBeCloseTo(STREET_ZOOM);
});

it('follows the rider', async () => {
  const { advanceClock, setPhoneState } = await renderApp();
  await setPhoneState({ riderPoint: RIDER_POINT });
  await advanceClock(SECOND_MS);
  expectBetweenInsets(RIDER_POINT);
});

it('stops following after a pan', async () => {
  const { advanceClock, setPhoneState } = await renderApp();
  await panMapTo(OTHER_POINT);
  await setPhoneState({ riderPoint: RIDER_POINT });
  await advanceClock(SECOND_MS);
  expectMapCenter(OTHER_POINT);
  expect(screen.getByRole('button', { name: 'Show my location' })).toBeOnTheScreen();
});

it.each([
  ['onDoublePress', undefined],
  ['onTouchStart', { nativeEvent: { touches: [{}, {}] } }],
])('stops following on a zoom that is reported only by %s', async (name, event) => {
  await renderApp();
  emitMapEvent(name, event);
  expect(screen.getByRole('button', { name: 'Show my location' })).toBeOnTheScreen();
});

it('rotates to the heading in heading-up mode', async () => {
  await renderApp({ compass: { headingDeg: 100, accuracyLevel: 3 } });
  await pressButton(NORTH_UP_LABEL);
  expect(getMapCamera().heading).toBe(100);
  expect(screen.getByRole('button', { name: /turning as you turn/ })).toBeOnTheScreen();
});

it('shows a compass that restores north only while the map is rotated', async () => {
  await renderApp();
  await rotateMapTo(70);
  await pressButton(RESTORE_NORTH_LABEL);
  expect(getMapCamera().heading).toBe(0);
  expect(screen.queryByRole('button', { name: RESTORE_NORTH_LABEL })).toBeNull();
});

it('publishes the zoom level of a gesture', async () => {
  const { stores } = await renderApp();
  await zoomMapTo(12.5);
  expect(stores.map.getState().viewport?.zoom).toBeCloseTo(12.5);
});

it('keeps the selection when a marker tap is reported again as a map tap', async () => {
  const { stores } = await renderApp();
  await pressMarker(/València, 284/);
  emitMapEvent('onMarkerPress');
  await pressMap();
  expect(stores.map.getState().selection).not.toBeNull();
});

describe('when Android recreates the native map', () => {
  it('repeats the move that the detached map dropped', async () => {
    const { stores } = await renderApp();
    const { engine } = screen.UNSAFE_getByType(MapSurface).props;
    engine.start()();
    act(() => stores.map.selectPoint(OTHER_POINT));

    engine.start();
    await settleApp();

    expectBetweenInsets(OTHER_POINT);
  });

  it('replaces a circle, which would return to its initial position', async () => {
    await renderApp();
    const initialCircle = screen.UNSAFE_getByType(StandInCircle);

    emitMapEvent('onMapReady');

    expect(screen.UNSAFE_getByType(StandInCircle) === initialCircle).toBe(false);
  });
});

it('turns dark with the system and keeps its camera', async () => {
  const systemScheme = createStore<'light' | 'dark'>(() => 'light');
  jest.mocked(useColorScheme).mockImplementation(function useSystemScheme() {
    return useStore(systemScheme);
  });
  await renderApp();
  await panMapTo(OTHER_POINT);
  act(() => systemScheme.setState('dark'));
  await settleApp();
  expect(screen.UNSAFE_getByType(MapSurface).props.scheme).toBe('dark');
  expectMapCenter(OTHER_POINT);
});
