import * as fc from 'fast-check';
import { createStandInClock } from '@/dev/stand-ins/stand-in-clock';
import {
  CALIBRATION_DELAY_MS,
  COURSE_TIMEOUT_MS,
  createHeadingStore,
  HEADING_INTERVAL_MS,
} from '@/lib/position/heading-store';
import { SECOND_MS } from '@/lib/time';

function createHeading() {
  const clock = createStandInClock(0, async () => {});
  return { clock, heading: createHeadingStore(clock) };
}

describe('heading source', () => {
  it('has no heading before the first reading', () => {
    expect(createHeading().heading.getState().headingDeg).toBeNull();
  });

  it('uses the compass at walking speed', async () => {
    const { clock, heading } = createHeading();
    heading.reportCompass({ headingDeg: 20, accuracyLevel: 3 });
    heading.reportMotion({ speedMps: 1.4, courseDeg: 90 });
    await clock.advance(SECOND_MS);
    expect(heading.getState().headingDeg).toBe(20);
  });

  it('uses the course at riding speed', async () => {
    const { clock, heading } = createHeading();
    heading.reportMotion({ speedMps: 5, courseDeg: 90 });
    heading.reportCompass({ headingDeg: 20, accuracyLevel: 3 });
    await clock.advance(SECOND_MS);
    expect(heading.getState().headingDeg).toBe(90);
  });

  it('keeps the course while the speed varies around the entry threshold', async () => {
    const speedsArbitrary = fc.array(fc.double({ min: 1.5, max: 4, noNaN: true }), {
      minLength: 8,
    });
    const property = fc.asyncProperty(speedsArbitrary, async (speedsMps) => {
      const { clock, heading } = createHeading();
      for (const speedMps of [3, ...speedsMps]) {
        heading.reportMotion({ speedMps, courseDeg: 90 });
        heading.reportCompass({ headingDeg: 20, accuracyLevel: 3 });
        await clock.advance(SECOND_MS);
        expect(heading.getState().headingDeg).toBe(90);
      }
    });
    await fc.assert(property, { seed: 4 });
  });

  it('keeps the course through one fix that has none', async () => {
    const { clock, heading } = createHeading();
    heading.reportMotion({ speedMps: 5, courseDeg: 90 });
    heading.reportCompass({ headingDeg: 20, accuracyLevel: 3 });
    heading.reportMotion({ speedMps: null, courseDeg: null });
    await clock.advance(SECOND_MS);
    expect(heading.getState().headingDeg).toBe(90);
  });

  it('returns to the compass after the course timeout', async () => {
    const { clock, heading } = createHeading();
    heading.reportMotion({ speedMps: 5, courseDeg: 90 });
    heading.reportCompass({ headingDeg: 20, accuracyLevel: 3 });
    await clock.advance(COURSE_TIMEOUT_MS + SECOND_MS);
    expect(heading.getState().headingDeg).toBe(20);
  });

  it('has no heading after the course timeout on a phone without a compass', async () => {
    const { clock, heading } = createHeading();
    heading.reportMotion({ speedMps: 5, courseDeg: 90 });
    await clock.advance(COURSE_TIMEOUT_MS);
    expect(heading.getState().headingDeg).toBeNull();
  });
});

describe('heading updates', () => {
  it('publishes nothing under jitter around north', async () => {
    const { clock, heading } = createHeading();
    heading.reportCompass({ headingDeg: 0, accuracyLevel: 3 });
    const listener = jest.fn();
    heading.subscribe(listener);
    for (const headingDeg of [3, 357, 2, 358, 4]) {
      heading.reportCompass({ headingDeg, accuracyLevel: 3 });
      await clock.advance(HEADING_INTERVAL_MS);
    }
    expect(listener).not.toHaveBeenCalled();
  });

  it('publishes 10 updates for 100 readings in one second', async () => {
    const { clock, heading } = createHeading();
    const listener = jest.fn();
    heading.subscribe(listener);
    for (let index = 0; index < 100; index += 1) {
      await clock.advance(10);
      heading.reportCompass({ headingDeg: index * 3, accuracyLevel: 3 });
    }
    expect(listener).toHaveBeenCalledTimes(10);
  });

  it('widens the cone with each lower accuracy level', () => {
    const spreadsDeg = [3, 2, 1, 0].map((accuracyLevel) => {
      const { heading } = createHeading();
      heading.reportCompass({ headingDeg: 20, accuracyLevel });
      return heading.getState().spreadDeg;
    });
    expect(spreadsDeg).toEqual([60, 80, 110, 140]);
  });

  it('ignores compass accuracy while the course is the source', () => {
    const { heading } = createHeading();
    heading.reportMotion({ speedMps: 5, courseDeg: 90 });
    heading.reportCompass({ headingDeg: 20, accuracyLevel: 0 });
    expect(heading.getState().spreadDeg).toBe(60);
  });
});

describe('calibration', () => {
  it('is needed after poor accuracy persists', async () => {
    const { clock, heading } = createHeading();
    heading.reportCompass({ headingDeg: 20, accuracyLevel: 1 });
    await clock.advance(CALIBRATION_DELAY_MS / 2);
    heading.reportCompass({ headingDeg: 40, accuracyLevel: 0 });
    await clock.advance(CALIBRATION_DELAY_MS / 2);
    expect(heading.getState().needsCalibration).toBe(true);
  });

  it('is not needed after a brief loss of accuracy', async () => {
    const { clock, heading } = createHeading();
    heading.reportCompass({ headingDeg: 20, accuracyLevel: 1 });
    await clock.advance(CALIBRATION_DELAY_MS - 1);
    heading.reportCompass({ headingDeg: 20, accuracyLevel: 3 });
    await clock.advance(CALIBRATION_DELAY_MS);
    expect(heading.getState().needsCalibration).toBe(false);
  });

  it('is no longer needed once accuracy recovers', async () => {
    const { clock, heading } = createHeading();
    heading.reportCompass({ headingDeg: 20, accuracyLevel: 0 });
    await clock.advance(CALIBRATION_DELAY_MS);
    heading.reportCompass({ headingDeg: 20, accuracyLevel: 2 });
    expect(heading.getState().needsCalibration).toBe(false);
  });
});
