import * as fc from 'fast-check';
import {
  convertAltitudeToZoom,
  getAltitude,
  getMetersPerDp,
  projectCoordinate,
  unprojectPoint,
  type MapProjection,
} from '@/dev/map/map-projection';
import { convertToLatLng } from '@/lib/geo/geo-point';
import { CITY_CENTER, getPointFromCenter } from '@/test/support/build-station';

const PROJECTION: MapProjection = {
  center: convertToLatLng(CITY_CENTER),
  zoom: 16,
  heading: 0,
  width: 400,
  height: 800,
  padding: { top: 0, right: 0, bottom: 0, left: 0 },
};

test('the camera center is drawn in the middle of the padded area', () => {
  const projection = { ...PROJECTION, padding: { top: 100, right: 0, bottom: 300, left: 0 } };

  expect(projectCoordinate(projection, projection.center)).toEqual({ x: 200, y: 300 });
});

test('a camera heading of 90 degrees draws east at the top, to scale', () => {
  const eastPoint = convertToLatLng(getPointFromCenter(400, 90));

  const { x, y } = projectCoordinate({ ...PROJECTION, heading: 90 }, eastPoint);

  expect(x).toBeCloseTo(200, 0);
  expect(y).toBeCloseTo(400 - 400 / getMetersPerDp(CITY_CENTER.lat, 16), 0);
});

test('unprojectPoint inverts projectCoordinate at every zoom and heading', () => {
  const createRange = (min: number, max: number) => fc.double({ min, max, noNaN: true });
  const pose = fc.record({ zoom: createRange(3, 20), heading: createRange(0, 360) });
  const point = fc.record({ x: createRange(0, 400), y: createRange(0, 800) });

  fc.assert(
    fc.property(pose, point, (cameraPose, expected) => {
      const projection = { ...PROJECTION, ...cameraPose };
      const actual = projectCoordinate(projection, unprojectPoint(projection, expected));
      expect(Math.hypot(actual.x - expected.x, actual.y - expected.y)).toBeLessThan(0.01);
    }),
    { seed: 1 },
  );
});

test('halving the altitude zooms in one level', () => {
  expect(convertAltitudeToZoom(PROJECTION, getAltitude(PROJECTION) / 2)).toBeCloseTo(17);
});
