import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Clock } from '@/lib/services';
import { SECOND_MS } from '@/lib/time';
import { getRidingCourseDeg, rejectJitter, getSmoothedHeadingDeg } from './heading-filter';
import type { CompassReading, Position } from './location-provider';
import { createRestartableTimer } from '@/lib/restartable-timer';

export const HEADING_INTERVAL_MS = 100;
/** The course stays the source for this long after the last fix at riding speed. */
export const COURSE_TIMEOUT_MS = 4 * SECOND_MS;
export const CALIBRATION_DELAY_MS = 10 * SECOND_MS;

const MIN_CALIBRATED_LEVEL = 2;
const NARROW_SPREAD_DEG = 60;
/** Indexed by `CompassReading.accuracyLevel`. */
const COMPASS_SPREADS_DEG = [140, 110, 80, NARROW_SPREAD_DEG];

interface HeadingState {
  /** The smoothed direction that the rider faces; null without a compass reading or a course. */
  headingDeg: number | null;
  /** The opening angle of the cone, which grows with the uncertainty of `headingDeg`. */
  spreadDeg: number;
  needsCalibration: boolean;
}

export interface HeadingStore extends StoreApi<HeadingState> {
  reportCompass(reading: CompassReading): void;
  reportMotion(position: Pick<Position, 'speedMps' | 'courseDeg'>): void;
  /** Discards both sources and cancels every timer. */
  reset(): void;
}

/** Merges compass and GPS course into a heading that changes once per interval at most. */
export function createHeadingStore(clock: Clock): HeadingStore {
  const store = createStore<HeadingState>(() => ({
    headingDeg: null,
    spreadDeg: NARROW_SPREAD_DEG,
    needsCalibration: false,
  }));
  let compass: CompassReading | null = null;
  let courseDeg: number | null = null;
  let targetDeg: number | null = null;

  // Android stops emitting when the phone stops turning, so a timer completes the smoothing.
  const stepTimer = createRestartableTimer(clock, publishStep);
  const courseTimer = createRestartableTimer(clock, () => {
    courseDeg = null;
    updateTarget();
  });
  const calibrationTimer = createRestartableTimer(clock, () =>
    store.setState({ needsCalibration: true }),
  );

  function publishStep(): void {
    const state = store.getState();
    const headingDeg =
      targetDeg === null ? null : getSmoothedHeadingDeg(state.headingDeg, targetDeg);
    const compassSpreadDeg = compass && COMPASS_SPREADS_DEG[compass.accuracyLevel];
    const spreadDeg = (courseDeg === null ? compassSpreadDeg : null) ?? NARROW_SPREAD_DEG;
    if (headingDeg === state.headingDeg && spreadDeg === state.spreadDeg) return;
    stepTimer.start(HEADING_INTERVAL_MS);
    store.setState({ headingDeg, spreadDeg });
  }

  function updateCalibration(): void {
    const { needsCalibration } = store.getState();
    if (courseDeg === null && compass && compass.accuracyLevel < MIN_CALIBRATED_LEVEL) {
      if (!needsCalibration && !calibrationTimer.isPending()) {
        calibrationTimer.start(CALIBRATION_DELAY_MS);
      }
      return;
    }
    calibrationTimer.cancel();
    if (needsCalibration) store.setState({ needsCalibration: false });
  }

  function updateTarget(): void {
    const readingDeg = courseDeg ?? compass?.headingDeg ?? null;
    targetDeg = readingDeg === null ? null : rejectJitter(targetDeg, readingDeg);
    updateCalibration();
    if (!stepTimer.isPending()) publishStep();
  }

  return {
    ...store,
    reportCompass(reading) {
      compass = reading;
      updateTarget();
    },
    reportMotion(position) {
      const ridingCourseDeg = getRidingCourseDeg(position, courseDeg !== null);
      if (ridingCourseDeg === null) return;
      courseDeg = ridingCourseDeg;
      courseTimer.start(COURSE_TIMEOUT_MS);
      updateTarget();
    },
    reset() {
      compass = courseDeg = targetDeg = null;
      for (const timer of [stepTimer, courseTimer, calibrationTimer]) timer.cancel();
      store.setState(store.getInitialState());
    },
  };
}
