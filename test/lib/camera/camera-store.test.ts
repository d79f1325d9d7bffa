import * as fc from 'fast-check';
import { DISTRICT_ZOOM, STREET_ZOOM } from '@/lib/camera/camera-geometry';
import { FOLLOW_INTERVAL_MS } from '@/lib/camera/camera-store';
import { getDistanceM, type GeoPoint } from '@/lib/geo/geo-point';
import { SECOND_MS } from '@/lib/time';
import { CITY_CENTER, getPointFromCenter } from '@/test/support/build-station';
import { launchWithSensors } from '@/test/support/launch-with-sensors';
import { PARIS } from '@/test/support/networks';
import type { TestPhoneOptions } from '@/test/support/test-phone';

const FRAME = { width: 390, height: 760, topInset: 0, bottomInset: 0 };
const RIDER_POINT = getPointFromCenter(400, 90);
const OTHER_POINT = getPointFromCenter(700, 200);
const REMOTE_POINT = getPointFromCenter(12_000);

async function launchMap(options: TestPhoneOptions = {}) {
  const app = await launchWithSensors({ riderPoint: RIDER_POINT, ...options });
  app.camera.setFrame(FRAME);
  const getCamera = () => app.camera.getState().camera;
  return {
    ...app,
    getCamera,
    getMode: () => app.camera.getState().mode,
    expectCenter: (point: GeoPoint) =>
      expect(getDistanceM(getCamera().center, point)).toBeLessThan(1),
  };
}

describe('initial view', () => {
  it('follows the rider north-up at street zoom', async () => {
    const { getMode, getCamera, expectCenter } = await launchMap();
    expect(getMode()).toBe('northUp');
    expect(getCamera()).toMatchObject({ zoom: STREET_ZOOM, headingDeg: 0 });
    expectCenter(RIDER_POINT);
  });

  it('zooms out for approximate location', async () => {
    const { getCamera } = await launchMap({ isPrecise: false });
    expect(getCamera().zoom).toBe(DISTRICT_ZOOM);
  });

  it('shows the city center without permission', async () => {
    const { getMode, expectCenter } = await launchMap({ foreground: 'denied' });
    expect(getMode()).toBe('free');
    expectCenter(CITY_CENTER);
  });

  it('shows the city center to a rider far from every station', async () => {
    const { getMode, expectCenter } = await launchMap({ riderPoint: REMOTE_POINT });
    expect(getMode()).toBe('free');
    expectCenter(CITY_CENTER);
  });

  it('ignores a first fix that arrives after a gesture', async () => {
    const { camera, setPhoneState, expectCenter } = await launchMap({ riderPoint: null });
    camera.reportGesture();
    await setPhoneState({ riderPoint: RIDER_POINT });
    expectCenter(CITY_CENTER);
  });

  it('moves to the center of a newly selected network', async () => {
    const { network, expectCenter } = await launchMap();
    network.selectNetwork(PARIS);
    expectCenter(PARIS.center);
  });
});

describe('recenter', () => {
  it('steps from free to north-up, heading-up and north-up', async () => {
    const { camera, getMode } = await launchMap();
    camera.reportGesture();
    const modes = [1, 2, 3].map(() => {
      camera.recenter();
      return getMode();
    });
    expect(modes).toEqual(['northUp', 'headingUp', 'northUp']);
  });

  it('skips heading-up without a heading', async () => {
    const { camera, getMode } = await launchMap({ compass: null });
    camera.recenter();
    expect(getMode()).toBe('northUp');
  });

  it('follows the first fix when pressed before it', async () => {
    const { camera, setPhoneState, expectCenter } = await launchMap({ riderPoint: null });
    camera.reportGesture();
    camera.recenter();
    await setPhoneState({ riderPoint: RIDER_POINT });
    expectCenter(RIDER_POINT);
  });

  it('goes to a rider far from every station', async () => {
    const { camera, expectCenter } = await launchMap({ riderPoint: REMOTE_POINT });
    camera.recenter();
    expectCenter(REMOTE_POINT);
  });
});

describe('following', () => {
  it('turns with the rider in heading-up mode', async () => {
    const { phone, camera, setPhoneState, getCamera } = await launchMap();
    camera.recenter();
    await setPhoneState({ compass: { headingDeg: 300, accuracyLevel: 3 } });
    await phone.clock.advance(2 * SECOND_MS);
    expect(getCamera().headingDeg).toBeCloseTo(300, -0.5);
  });

  it('defers a move until the follow interval has elapsed', async () => {
    const { phone, setPhoneState, expectCenter } = await launchMap();
    await setPhoneState({ riderPoint: CITY_CENTER });
    await setPhoneState({ riderPoint: OTHER_POINT });
    expectCenter(CITY_CENTER);
    await phone.clock.advance(FOLLOW_INTERVAL_MS);
    expectCenter(OTHER_POINT);
  });

  it('returns to north-up when north is restored', async () => {
    const { camera, getMode, getCamera } = await launchMap();
    camera.recenter();
    camera.restoreNorth();
    expect([getMode(), getCamera().headingDeg]).toEqual(['northUp', 0]);
  });

  it('never moves after a gesture or a selection, whatever preceded it', async () => {
    const stepsArbitrary = fc.array(fc.constantFrom('recenter', 'north', 'fix', 'turn', 'timeout'));
    const property = fc.asyncProperty(stepsArbitrary, fc.boolean(), async (steps, isGesture) => {
      const { phone, camera, map, setPhoneState } = await launchMap();
      for (const [index, step] of steps.entries()) {
        const compass = { headingDeg: index * 30, accuracyLevel: 3 };
        if (step === 'recenter') camera.recenter();
        if (step === 'north') camera.restoreNorth();
        if (step === 'fix') await setPhoneState({ riderPoint: getPointFromCenter(index * 30) });
        if (step === 'turn') await setPhoneState({ compass });
        if (step === 'timeout') await phone.clock.advance(FOLLOW_INTERVAL_MS);
      }
      if (isGesture) camera.reportGesture();
      else map.selectPoint(CITY_CENTER);
      const { requestedCamera } = camera.getState();

      await setPhoneState({
        riderPoint: OTHER_POINT,
        compass: { headingDeg: 7, accuracyLevel: 3 },
      });
      await phone.clock.advance(2 * SECOND_MS);
      expect(camera.getState().mode).toBe('free');
      expect(camera.getState().requestedCamera).toBe(requestedCamera);
    });
    await fc.assert(property, { seed: 4, numRuns: 30 });
  });
});

describe('focus requests', () => {
  it('zooms in to a selection from a distant view', async () => {
    const { camera, map, getCamera } = await launchMap();
    camera.reportCamera({ center: CITY_CENTER, zoom: 11, headingDeg: 0 }, { isAtRest: true });
    map.selectPoint(OTHER_POINT);
    expect(getCamera().zoom).toBe(STREET_ZOOM);
  });

  it('keeps a closer zoom and the rotation for a selection', async () => {
    const { camera, map, getCamera } = await launchMap();
    camera.reportCamera({ center: CITY_CENTER, zoom: 18, headingDeg: 40 }, { isAtRest: true });
    map.selectPoint(OTHER_POINT);
    expect(getCamera()).toMatchObject({ zoom: 18, headingDeg: 40 });
  });

  it('keeps the requested zoom when an interrupted animation is reported', async () => {
    const { camera, map, getCamera } = await launchMap();
    map.requestFocus({ points: [OTHER_POINT], zoom: 17 });
    camera.reportCamera({ center: CITY_CENTER, zoom: 16.2, headingDeg: 0 }, { isAtRest: true });
    expect(getCamera().zoom).toBe(17);
  });

  it('moves the selection above a sheet that is measured later', async () => {
    const { camera, map, getCamera } = await launchMap();
    map.selectPoint(OTHER_POINT);
    camera.setFrame({ ...FRAME, bottomInset: 400 });
    expect(getCamera().center.lat).toBeLessThan(OTHER_POINT.lat);
  });

  it('does not move when the sheet closes', async () => {
    const { camera, map, getCamera } = await launchMap();
    camera.setFrame({ ...FRAME, bottomInset: 400 });
    map.selectPoint(OTHER_POINT);
    const cameraWithSheet = getCamera();
    map.clearSelection();
    camera.setFrame(FRAME);
    expect(getCamera()).toBe(cameraWithSheet);
  });
});

describe('viewport', () => {
  it('is not published during a gesture', async () => {
    const { camera, map, getCamera } = await launchMap();
    camera.reportCamera(getCamera(), { isAtRest: false });
    expect(map.getState().viewport).toBeNull();
  });

  it('is kept through a small move while following', async () => {
    const { camera, map, getCamera } = await launchMap({ riderPoint: CITY_CENTER });
    camera.reportCamera(getCamera(), { isAtRest: true });
    const { viewport } = map.getState();
    camera.reportCamera({ ...getCamera(), center: getPointFromCenter(10) }, { isAtRest: true });
    expect(map.getState().viewport).toBe(viewport);
  });
});
