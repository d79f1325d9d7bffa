import type { GeoPoint } from '@/lib/geo/geo-point';
import { getTurnDeg } from '@/lib/position/angles';
import type {
  CompassReading,
  LocationPermissions,
  LocationProvider,
  Position,
} from '@/lib/position/location-provider';
import { createRestartableTimer } from '@/lib/restartable-timer';
import type { Unsubscribe } from '@/lib/services';
import { SECOND_MS } from '@/lib/time';
import type { AppProcess } from './app-process';
import type { PhoneState } from './phone-state';
import type { StandIn, StandInContext } from './stand-in';

const MOVING_FIX_INTERVAL_MS = SECOND_MS;
const STATIONARY_FIX_INTERVAL_MS = 30 * SECOND_MS;
const APPROXIMATE_ACCURACY_M = 2000;
const APPROXIMATE_GRID_DEG = 0.01;
const ANDROID_MIN_HEADING_CHANGE_DEG = 2;
const ANDROID_MAX_REFUSAL_COUNT = 2;

const FIX_FIELDS = [
  'riderPoint',
  'accuracyM',
  'speedMps',
  'courseDeg',
  'foreground',
  'isPrecise',
  'areServicesEnabled',
] as const;

type Prompt = 'foreground' | 'background' | 'services';

export interface StandInLocation extends StandIn<LocationProvider> {
  /** The system prompts that the rider has seen, oldest first. */
  shownPrompts: Prompt[];
  getWatcherCounts(): { position: number; heading: number };
  /** Replaces the fix that the OS has cached, which is returned while `riderPoint` is null. */
  setCachedPosition(position: Position): void;
}

const hasAccess = (phone: PhoneState): boolean =>
  phone.foreground === 'granted' && phone.areServicesEnabled;

function snapToGrid({ lat, lon }: GeoPoint): GeoPoint {
  const snapDegrees = (degrees: number): number =>
    Math.round(degrees / APPROXIMATE_GRID_DEG) * APPROXIMATE_GRID_DEG;
  return { lat: snapDegrees(lat), lon: snapDegrees(lon) };
}

/** Returns the fix that the phone would deliver at `timestamp`, or null when it has none. */
export function readPosition(phone: PhoneState, timestamp: number): Position | null {
  const { riderPoint, accuracyM, speedMps, courseDeg } = phone;
  if (!riderPoint || !hasAccess(phone)) return null;
  if (phone.isPrecise) {
    return { lat: riderPoint.lat, lon: riderPoint.lon, accuracyM, speedMps, courseDeg, timestamp };
  }
  const coarseFields = { accuracyM: APPROXIMATE_ACCURACY_M, speedMps: null, courseDeg: null };
  return { ...snapToGrid(riderPoint), ...coarseFields, timestamp };
}

export function createStandInLocation({ state, clock }: StandInContext): StandInLocation {
  const shownPrompts: Prompt[] = [];
  const watchers = { position: new Set<Unsubscribe>(), heading: new Set<Unsubscribe>() };
  let cachedPosition: Position | null = null;

  const countPrompts = (prompt: Prompt): number =>
    shownPrompts.filter((shownPrompt) => shownPrompt === prompt).length;

  function takeFix(): Position | null {
    const position = readPosition(state.getState(), clock.getNow());
    cachedPosition = position ?? cachedPosition;
    return position;
  }

  function assertPermission(): void {
    const { os, foreground, areServicesEnabled } = state.getState();
    if (foreground !== 'granted' || (os === 'ios' && !areServicesEnabled)) {
      throw new Error('Foreground location permission is not granted');
    }
  }

  function readPermissions(hasRequestedBackground: boolean): LocationPermissions {
    const { os, foreground, background, isPrecise, areServicesEnabled } = state.getState();
    const permissions = { foreground, background, isPrecise, areServicesEnabled };
    if (os === 'ios' && !areServicesEnabled) {
      return { ...permissions, foreground: 'denied', background: 'denied' };
    }
    if (foreground !== 'granted') return { ...permissions, background: foreground };
    // After a relaunch, iOS reports a refusal of its "Always" prompt as undetermined.
    const isRefusalHidden =
      os === 'ios' &&
      background === 'denied' &&
      countPrompts('background') > 0 &&
      !hasRequestedBackground;
    return isRefusalHidden ? { ...permissions, background: 'undetermined' } : permissions;
  }

  function requestPermission(kind: 'foreground' | 'background'): void {
    const phone = state.getState();
    if (kind === 'background' && phone.foreground !== 'granted') return;
    // iOS prompts once. Android prompts again until the second refusal.
    const promptCount = countPrompts(kind);
    const canPromptAgain =
      phone.os === 'android' && promptCount > 0 && promptCount < ANDROID_MAX_REFUSAL_COUNT;
    if (phone[kind] === 'granted' || (phone[kind] === 'denied' && !canPromptAgain)) return;

    // A system prompt, or Android's settings page for background location, deactivates the app.
    shownPrompts.push(kind);
    state.setState({ isAppActive: false });
    state.setState({ [kind]: phone.promptAnswers[kind] });
    state.setState({ isAppActive: phone.isAppActive });
  }

  function requestLocationServices(): void {
    const { os, areServicesEnabled, promptAnswers } = state.getState();
    if (os === 'ios' || areServicesEnabled) return;
    shownPrompts.push('services');
    state.setState({ areServicesEnabled: promptAnswers.foreground === 'granted' });
  }

  function waitForFix(process: AppProcess): Promise<Position> {
    assertPermission();
    if (!state.getState().areServicesEnabled) throw new Error('Location services are disabled');
    return new Promise((resolve) => {
      const unsubscribe = process.trackSubscription(state.subscribe(resolveWithFix));
      function resolveWithFix(): void {
        const position = takeFix();
        if (!position) return;
        unsubscribe();
        resolve(position);
      }
      resolveWithFix();
    });
  }

  function trackWatcher(kind: keyof typeof watchers, stop: Unsubscribe): Unsubscribe {
    watchers[kind].add(stop);
    return () => {
      watchers[kind].delete(stop);
      stop();
    };
  }

  function watchPosition(listener: (position: Position) => void): Unsubscribe {
    assertPermission();
    const timer = createRestartableTimer(clock, emitFix);
    function emitFix(): void {
      const { speedMps, isAppActive } = state.getState();
      timer.start(speedMps > 0 ? MOVING_FIX_INTERVAL_MS : STATIONARY_FIX_INTERVAL_MS);
      const position = isAppActive ? takeFix() : null;
      if (position) listener(position);
    }
    const unsubscribe = state.subscribe((next, previous) => {
      if (FIX_FIELDS.some((field) => next[field] !== previous[field])) emitFix();
    });
    emitFix();
    return trackWatcher('position', () => {
      timer.cancel();
      unsubscribe();
    });
  }

  function watchHeading(listener: (reading: CompassReading) => void): Unsubscribe {
    const isAndroid = state.getState().os === 'android';
    // Without permission iOS rejects and Android stays silent. Android keeps only one watcher.
    if (isAndroid) watchers.heading.forEach((stop) => stop());
    else assertPermission();
    if (state.getState().foreground !== 'granted') return () => {};

    let lastReading: CompassReading | null = null;
    function emitReading({ compass, isAppActive }: PhoneState): void {
      if (!compass || !isAppActive || compass === lastReading) return;
      const turnDeg = lastReading ? getTurnDeg(lastReading.headingDeg, compass.headingDeg) : 180;
      if (isAndroid && Math.abs(turnDeg) <= ANDROID_MIN_HEADING_CHANGE_DEG) return;
      lastReading = compass;
      listener(compass);
    }
    emitReading(state.getState());
    return trackWatcher('heading', state.subscribe(emitReading));
  }

  function connect(process: AppProcess): LocationProvider {
    const { runNativeCall, trackSubscription } = process;
    let hasRequestedBackground = false;
    return {
      getPermissions: () => runNativeCall(() => readPermissions(hasRequestedBackground)),
      requestForegroundPermission: () => runNativeCall(() => requestPermission('foreground')),
      requestBackgroundPermission: () =>
        runNativeCall(() => {
          hasRequestedBackground = true;
          requestPermission('background');
        }),
      requestLocationServices: () => runNativeCall(requestLocationServices),
      getLastKnownPosition: () =>
        runNativeCall(() => {
          assertPermission();
          return state.getState().areServicesEnabled ? (takeFix() ?? cachedPosition) : null;
        }),
      getCurrentPosition: () => runNativeCall(() => waitForFix(process)),
      watchPosition: (listener) => runNativeCall(() => trackSubscription(watchPosition(listener))),
      watchHeading: (listener) => runNativeCall(() => trackSubscription(watchHeading(listener))),
    };
  }

  return {
    connect,
    shownPrompts,
    getWatcherCounts: () => ({ position: watchers.position.size, heading: watchers.heading.size }),
    setCachedPosition(position) {
      cachedPosition = position;
    },
  };
}
