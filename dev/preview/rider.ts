import { createStore, type StoreApi } from 'zustand/vanilla';
import type { PhoneStateStore } from '@/dev/stand-ins/phone-state';
import { getBearingDeg, getDistanceM, offsetPoint, type GeoPoint } from '@/lib/geo/geo-point';
import { SECOND_MS } from '@/lib/time';

const RIDE_SPEED_MPS = 5;
const STEP_DURATION_S = 5;
const STEP_DISTANCE_M = RIDE_SPEED_MPS * STEP_DURATION_S;

interface RideOptions {
  /** The ride ends within this distance of the destination. */
  stopDistanceM: number;
  /** Real time between two steps, which sets how fast the ride plays. */
  stepDelayMs: number;
}

export interface Rider extends StoreApi<{ isRiding: boolean }> {
  moveBy(distanceM: number, bearingDeg: number): void;
  /** Rides in a straight line and advances the phone's clock accordingly. */
  rideTo(destination: GeoPoint, options: RideOptions): Promise<void>;
  stopRide(): void;
}

export function createRider(
  phoneState: PhoneStateStore,
  advanceClock: (durationMs: number) => Promise<void>,
): Rider {
  const store = createStore(() => ({ isRiding: false }));
  const stopRide = (): void => store.setState({ isRiding: false });

  function moveBy(distanceM: number, bearingDeg: number): void {
    phoneState.setState(({ riderPoint }) => ({
      riderPoint: riderPoint && offsetPoint(riderPoint, distanceM, bearingDeg),
    }));
  }

  async function rideTo(destination: GeoPoint, options: RideOptions): Promise<void> {
    store.setState({ isRiding: true });
    while (store.getState().isRiding) {
      const { riderPoint, compass } = phoneState.getState();
      if (!riderPoint) break;
      const remainingM = getDistanceM(riderPoint, destination) - options.stopDistanceM;
      if (remainingM < 1) break;
      const courseDeg = getBearingDeg(riderPoint, destination);
      phoneState.setState({
        courseDeg,
        speedMps: RIDE_SPEED_MPS,
        compass: compass && { ...compass, headingDeg: courseDeg },
      });
      moveBy(Math.min(remainingM, STEP_DISTANCE_M), courseDeg);
      await advanceClock(STEP_DURATION_S * SECOND_MS);
      await new Promise((resolve) => setTimeout(resolve, options.stepDelayMs));
    }
    phoneState.setState({ speedMps: 0, courseDeg: null });
    stopRide();
  }

  return { ...store, moveBy, rideTo, stopRide };
}
