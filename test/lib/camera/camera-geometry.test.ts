import * as fc from 'fast-check';
import {
  centerBetweenInsets,
  fitPoints,
  getAltitudeM,
  getMetersPerDp,
  getViewport,
  getZoomAtAltitude,
} from '@/lib/camera/camera-geometry';
import { getBearingDeg, getDistanceM } from '@/lib/geo/geo-point';
import { CITY_CENTER, getPointFromCenter } from '@/test/support/build-station';

const FRAME = { width: 390, height: 760, topInset: 160, bottomInset: 360 };
const CAMERA = { center: CITY_CENTER, zoom: 16, headingDeg: 0 };

it('matches the Web Mercator resolution at the equator', () => {
  expect(getMetersPerDp(0, 16)).toBeCloseTo(2.389, 2);
});

it('recovers the zoom level from its altitude', () => {
  const property = fc.property(
    fc.integer({ min: -70, max: 70 }),
    fc.double({ min: 2, max: 20, noNaN: true }),
    (lat, zoom) => {
      expect(getZoomAtAltitude(lat, getAltitudeM(lat, zoom, 760), 760)).toBeCloseTo(zoom);
    },
  );
  fc.assert(property, { seed: 4 });
});

it('shifts a rotated camera along the vertical axis of the screen', () => {
  const { center } = centerBetweenInsets({ ...CAMERA, headingDeg: 90 }, FRAME);
  expect(getBearingDeg(CITY_CENTER, center)).toBeCloseTo(270, 1);
  expect(getDistanceM(CITY_CENTER, center)).toBeCloseTo(100 * getMetersPerDp(CITY_CENTER.lat, 16));
});

it('fits any points into the uncovered area', () => {
  const pointArbitrary = fc
    .tuple(fc.integer({ min: 0, max: 9000 }), fc.integer({ min: 0, max: 359 }))
    .map(([distanceM, bearingDeg]) => getPointFromCenter(distanceM, bearingDeg));
  const uncoveredFrame = { ...FRAME, height: FRAME.height - FRAME.topInset - FRAME.bottomInset };
  const property = fc.property(fc.array(pointArbitrary, { minLength: 2 }), (points) => {
    const [west, south, east, north] = getViewport(fitPoints(points, FRAME), uncoveredFrame).bounds;
    return points.every(({ lat, lon }) => lat > south && lat < north && lon > west && lon < east);
  });
  fc.assert(property, { seed: 4 });
});

it('fits identical points at a finite zoom', () => {
  expect(fitPoints([CITY_CENTER, CITY_CENTER], FRAME).zoom).toBe(17);
});

it('gives every rotated camera the same bounds', () => {
  expect(getViewport({ ...CAMERA, headingDeg: 30 }, FRAME).bounds).toEqual(
    getViewport({ ...CAMERA, headingDeg: 200 }, FRAME).bounds,
  );
});
