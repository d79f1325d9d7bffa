import type { Destination } from '@/lib/directions/directions-links';
import { getDistanceM } from '@/lib/geo/geo-point';
import type { Position } from '@/lib/position/location-provider';
import { MAX_FRESH_AGE_MS } from '@/lib/stations/data-age';
import { findNearestStations } from '@/lib/stations/find-nearest-stations';
import { MINUTE_MS } from '@/lib/time';
import { isMonitoring, type ArrivalWatch } from './arrival-watch';
import { canAcceptBike, SEARCH_RADIUS_M, suggestDock } from './dock-suggestion';
import { contradictsEntry, isPositionUsable } from './position-rules';
import {
  CHECK_INTERVAL_MS,
  CHECK_PERIOD_MS,
  correctClockRollback,
  FALLBACK_DELAY_MS,
  getFailureNotice,
  WATCH_LIFETIME_MS,
} from './watch-deadlines';
import type {
  DockNotice,
  DocksCheckedEvent,
  Transition,
  WatchContext,
  WatchEvent,
  WatchNotice,
} from './watch-events';

/** Within this distance of the radius the counts are kept fresh, in case the fetch on entry fails. */
const APPROACH_DISTANCE_M = 2000;
const AT_STATION_DISTANCE_M = 50;
const DWELL_DURATION_MS = 2 * MINUTE_MS;
/** A feed that answers with counts older than this is lagging, and the alert says so. */
const LIVE_COUNTS_AGE_MS = 2 * MINUTE_MS;

export function createWatch(
  { lat, lon, label }: Destination,
  fields: Pick<ArrivalWatch, 'id' | 'networkId' | 'radiusM' | 'minDocks' | 'createdAt'>,
): ArrivalWatch {
  return {
    ...fields,
    lat,
    lon,
    label,
    state: 'pending',
    suggestedStationId: null,
    expiresAt: fields.createdAt + WATCH_LIFETIME_MS,
    enteredAt: null,
    triggeredAt: null,
    nextCheckAt: null,
    shortage: null,
    dwell: null,
    monitoringEndedAt: null,
  };
}

/** The state machine of a watch. It is pure, and a repeated event changes nothing. */
export function transitionWatch(
  storedWatch: ArrivalWatch,
  event: WatchEvent,
  context: WatchContext,
): Transition {
  if (!isMonitoring(storedWatch)) return { watch: storedWatch };
  const { now } = context;
  const watch = correctClockRollback(storedWatch, now);
  if (watch.state === 'triggered') return transitionTriggered(watch, event, context);

  if (now >= watch.expiresAt) return endWatch(watch, 'expired', now, { kind: 'expired' });
  if (event.type === 'stopRequested') return endWatch(watch, 'cancelled', now);
  if (event.type === 'monitoringLost') {
    return endWatch(watch, 'failed', now, { kind: 'interrupted' });
  }
  if (watch.state === 'pending') return transitionPending(watch, event, now);
  if ('watchId' in event && event.watchId !== watch.id) return { watch };
  if (event.type === 'alertRecovered') return { watch: triggerWatch(watch, event.stationId, now) };
  if (watch.enteredAt === null) return transitionApproaching(watch, event, now);
  return transitionSearching(watch, watch.enteredAt + CHECK_PERIOD_MS, event, context);
}

function transitionPending(watch: ArrivalWatch, event: WatchEvent, now: number): Transition {
  if (event.type === 'tasksStarted') return { watch: { ...watch, state: 'armed' } };
  if (event.type === 'tasksRefused') return endWatch(watch, 'failed', now);
  return { watch };
}

/** Armed, with the rider still outside the radius. */
function transitionApproaching(watch: ArrivalWatch, event: WatchEvent, now: number): Transition {
  const entry = { watch: { ...watch, enteredAt: now, nextCheckAt: now } };
  switch (event.type) {
    case 'positionReceived': {
      if (!isPositionUsable(event.position, now)) return { watch };
      const distanceToRadiusM = getDistanceM(event.position, watch) - watch.radiusM;
      if (distanceToRadiusM <= 0) return entry;
      const isNear = distanceToRadiusM <= APPROACH_DISTANCE_M;
      if (isNear === (watch.nextCheckAt !== null)) return { watch };
      return { watch: { ...watch, nextCheckAt: isNear ? now : null } };
    }
    case 'geofenceEntered':
      return event.latestPosition && contradictsEntry(event.latestPosition, watch, now)
        ? { watch }
        : entry;
    case 'docksChecked':
      return { watch: watch.nextCheckAt === null ? watch : scheduleNextCheck(watch, event) };
    default:
      return { watch };
  }
}

/** Armed, after entry: checks until a station can take the bike or `failsAt` is reached. */
function transitionSearching(
  watch: ArrivalWatch,
  failsAt: number,
  event: WatchEvent,
  context: WatchContext,
): Transition {
  const { now } = context;
  if (now >= failsAt + FALLBACK_DELAY_MS) {
    return endWatch(watch, 'failed', now, getFailureNotice(watch));
  }
  if (event.type !== 'docksChecked') return { watch };

  const checked = scheduleNextCheck(watch, event, failsAt);
  const notice = findDockNotice('suggestion', watch, event, context);
  if (notice) return { watch: triggerWatch(checked, notice.best.station.id, now), notice };

  const isConfirmedFull = event.isRefreshed && areCountsUsable(context);
  const shortage = isConfirmedFull ? 'docksFull' : (watch.shortage ?? 'docksUnknown');
  const waiting = { ...checked, shortage };
  if (now >= failsAt) return endWatch(waiting, 'failed', now, getFailureNotice(waiting));
  return watch.shortage ? { watch: waiting } : { watch: waiting, notice: { kind: shortage } };
}

/** After the alert: keeps the suggestion valid until the rider has docked. */
function transitionTriggered(
  watch: ArrivalWatch,
  event: WatchEvent,
  context: WatchContext,
): Transition {
  const { now } = context;
  const endsAt = Math.min(watch.expiresAt, (watch.triggeredAt ?? now) + CHECK_PERIOD_MS);
  if (now >= endsAt) return endWatch(watch, 'triggered', now);

  switch (event.type) {
    case 'stopRequested':
      return endWatch(watch, 'triggered', now);
    case 'monitoringLost':
      return endWatch(watch, 'triggered', now, { kind: 'interrupted' });
    case 'positionReceived':
      return detectDocking(watch, event.position, context);
    case 'docksChecked':
      return event.watchId === watch.id ? reviseSuggestion(watch, event, context) : { watch };
    default:
      return { watch };
  }
}

/** Switches station only when the suggested one can no longer take the bike. */
function reviseSuggestion(
  watch: ArrivalWatch,
  event: DocksCheckedEvent,
  context: WatchContext,
): Transition {
  const checked = scheduleNextCheck(watch, event);
  const suggested = context.stations.find(({ id }) => id === watch.suggestedStationId);
  const isStillValid = !watch.shortage && suggested && canAcceptBike(suggested, watch.minDocks);
  if (isStillValid || !areCountsUsable(context)) return { watch: checked };

  const notice = findDockNotice('replacement', watch, event, context);
  if (notice) {
    const suggestedStationId = notice.best.station.id;
    return { watch: { ...checked, suggestedStationId, shortage: null, dwell: null }, notice };
  }
  if (watch.shortage) return { watch: checked };
  return { watch: { ...checked, shortage: 'docksFull' }, notice: { kind: 'docksFull' } };
}

function detectDocking(watch: ArrivalWatch, position: Position, context: WatchContext): Transition {
  const { now, stations } = context;
  if (!isPositionUsable(position, now)) return { watch };
  if (getDistanceM(position, watch) > SEARCH_RADIUS_M) return endWatch(watch, 'triggered', now);

  const nearbyIds = findNearestStations(stations, position, {
    limit: Infinity,
    countKind: 'docks',
    maxDistanceM: AT_STATION_DISTANCE_M,
  }).map(({ station }) => station.id);

  const otherIds = nearbyIds.filter((id) => id !== watch.suggestedStationId);
  const isAtSuggested = otherIds.length < nearbyIds.length;
  // A rider who waits at the station after it filled up still needs the next alert.
  if (isAtSuggested && !watch.shortage) return endWatch(watch, 'triggered', now);

  const { dwell } = watch;
  if (dwell && otherIds.includes(dwell.stationId)) {
    const hasDocked = position.timestamp - dwell.since >= DWELL_DURATION_MS;
    return hasDocked ? endWatch(watch, 'triggered', now) : { watch };
  }
  const [stationId] = otherIds;
  if (stationId) return { watch: { ...watch, dwell: { stationId, since: position.timestamp } } };
  return { watch: dwell ? { ...watch, dwell: null } : watch };
}

function getCountsAgeMs({ now, countsUpdatedAt }: WatchContext): number {
  return now - (countsUpdatedAt ?? -Infinity);
}

function areCountsUsable(context: WatchContext): boolean {
  return getCountsAgeMs(context) < MAX_FRESH_AGE_MS;
}

function findDockNotice(
  kind: DockNotice['kind'],
  watch: ArrivalWatch,
  { isRefreshed }: DocksCheckedEvent,
  context: WatchContext,
): DockNotice | null {
  const suggestion = areCountsUsable(context) ? suggestDock(context.stations, watch) : null;
  if (!suggestion) return null;
  const ageMs = getCountsAgeMs(context);
  const isLive = isRefreshed && ageMs < LIVE_COUNTS_AGE_MS;
  return { kind, ...suggestion, countsAgeMs: isLive ? null : ageMs };
}

function scheduleNextCheck(
  watch: ArrivalWatch,
  { startedAt }: DocksCheckedEvent,
  latestAt = Infinity,
): ArrivalWatch {
  return { ...watch, nextCheckAt: Math.min(startedAt + CHECK_INTERVAL_MS, latestAt) };
}

function triggerWatch(watch: ArrivalWatch, suggestedStationId: string, now: number): ArrivalWatch {
  // A recovered alert may belong to an entry that was never stored, and so has no check scheduled.
  const nextCheckAt = watch.nextCheckAt ?? now;
  return {
    ...watch,
    state: 'triggered',
    suggestedStationId,
    triggeredAt: now,
    nextCheckAt,
    shortage: null,
  };
}

function endWatch(
  watch: ArrivalWatch,
  state: ArrivalWatch['state'],
  now: number,
  notice?: WatchNotice,
): Transition {
  return { watch: { ...watch, state, monitoringEndedAt: now }, notice };
}
