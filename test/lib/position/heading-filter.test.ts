import * as fc from 'fast-check';
import { getTurnDeg, normalizeDeg } from '@/lib/position/angles';
import {
  getRidingCourseDeg,
  JITTER_THRESHOLD_DEG,
  rejectJitter,
  getSmoothedHeadingDeg,
} from '@/lib/position/heading-filter';

const PROPERTY_OPTIONS = { seed: 4 };
const headingArbitrary = fc.double({ min: 0, max: 360, maxExcluded: true, noNaN: true });

describe('normalizeDeg', () => {
  it('maps every angle into [0, 360)', () => {
    const property = fc.property(fc.double({ min: -1e4, max: 1e4, noNaN: true }), (angleDeg) => {
      expect(normalizeDeg(angleDeg)).toBeGreaterThanOrEqual(0);
      expect(normalizeDeg(angleDeg)).toBeLessThan(360);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('getTurnDeg', () => {
  it.each([
    [359, 1, 2],
    [1, 359, -2],
    [90, 200, 110],
    [725, 0, -5],
  ])('turns from %d° to %d° by %d°', (fromDeg, toDeg, expectedDeg) => {
    expect(getTurnDeg(fromDeg, toDeg)).toBe(expectedDeg);
  });

  it('reaches the target direction within half a turn', () => {
    const property = fc.property(headingArbitrary, headingArbitrary, (fromDeg, toDeg) => {
      const turnDeg = getTurnDeg(fromDeg, toDeg);
      expect(Math.abs(turnDeg)).toBeLessThanOrEqual(180);
      expect(Math.cos(((fromDeg + turnDeg - toDeg) * Math.PI) / 180)).toBeCloseTo(1, 9);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('getSmoothedHeadingDeg', () => {
  it('adopts the first heading at once', () => {
    expect(getSmoothedHeadingDeg(null, 200)).toBe(200);
  });

  it('passes through north between 359° and 1°', () => {
    expect(getSmoothedHeadingDeg(359, 1)).toBeCloseTo(359.9);
  });

  it('stays on the shortest arc between the current heading and the target', () => {
    const property = fc.property(headingArbitrary, headingArbitrary, (currentDeg, targetDeg) => {
      const nextDeg = getSmoothedHeadingDeg(currentDeg, targetDeg);
      const pathDeg =
        Math.abs(getTurnDeg(currentDeg, nextDeg)) + Math.abs(getTurnDeg(nextDeg, targetDeg));
      expect(pathDeg).toBeCloseTo(Math.abs(getTurnDeg(currentDeg, targetDeg)));
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('reaches any target exactly within ten steps', () => {
    const property = fc.property(headingArbitrary, headingArbitrary, (startDeg, targetDeg) => {
      let headingDeg = startDeg;
      for (let step = 0; step < 10; step += 1)
        headingDeg = getSmoothedHeadingDeg(headingDeg, targetDeg);
      expect(headingDeg).toBe(targetDeg);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('rejectJitter', () => {
  it('keeps the target under any noise below the threshold', () => {
    const maxNoiseDeg = JITTER_THRESHOLD_DEG - 0.01;
    const noiseArbitrary = fc.double({ min: -maxNoiseDeg, max: maxNoiseDeg, noNaN: true });
    const property = fc.property(headingArbitrary, noiseArbitrary, (targetDeg, noiseDeg) => {
      expect(rejectJitter(targetDeg, normalizeDeg(targetDeg + noiseDeg))).toBe(targetDeg);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('accepts a turn across north that reaches the threshold', () => {
    expect(rejectJitter(358, 3)).toBe(3);
  });
});

describe('getRidingCourseDeg', () => {
  it.each([
    { speedMps: 4, isUsingCourse: false, expectedDeg: 90 },
    { speedMps: 2, isUsingCourse: false, expectedDeg: null },
    { speedMps: 2, isUsingCourse: true, expectedDeg: 90 },
    { speedMps: 1, isUsingCourse: true, expectedDeg: null },
    { speedMps: null, isUsingCourse: true, expectedDeg: null },
  ])(
    'returns $expectedDeg at $speedMps m/s when isUsingCourse is $isUsingCourse',
    ({ speedMps, isUsingCourse, expectedDeg }) => {
      expect(getRidingCourseDeg({ speedMps, courseDeg: 90 }, isUsingCourse)).toBe(expectedDeg);
    },
  );
});
